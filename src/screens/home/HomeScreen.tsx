import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { isKeptItemChoicePending } from '../../domain/lock/selection';
import { calculateClaimableReward } from '../../domain/steps/stepCredits';
import { selectLockStatus } from '../../store/selectors';
import { useAppState } from '../../store/StoreContext';
import { nightPalette } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { LockAgainCard } from '../limits/LockAgainCard';
import { SuggestionCard } from '../limits/SuggestionCard';
import { useNotificationOffer } from '../onboarding/useNotificationOffer';
import { BalanceCard } from './BalanceCard';
import { CountdownCard } from './CountdownCard';
import { CreatureScene } from './CreatureScene';
import { EarningCards } from './EarningCards';
import { LapseCard } from './LapseCard';
import { StepsCard } from './StepsCard';
import { usePendingCelebration } from './usePendingCelebration';

/** Below this height the last card is off screen, so claimable steps move up. */
const MIN_TALL_SCREEN_HEIGHT = 750;

export function HomeScreen() {
  const insets = useSafeAreaInsets();
  const isTallScreen = useSafeAreaFrame().height >= MIN_TALL_SCREEN_HEIGHT;
  const canClaimSteps = useAppState(
    ({ data }) => calculateClaimableReward(data.stepDays).minutes > 0,
  );
  const areStepsFirst = canClaimSteps && !isTallScreen;
  const lockStatus = useAppState(selectLockStatus);
  const hasLapsed = useAppState(({ data }) =>
    isKeptItemChoicePending(data.lockSelection, data.entitlement.tier),
  );
  useNotificationOffer();
  usePendingCelebration();

  return (
    <>
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <View style={[styles.sky, styles.overscrollSky]} />
        <CreatureScene />
        <View style={styles.cards}>
          {lockStatus === 'unlocked' ? <CountdownCard /> : <BalanceCard lockStatus={lockStatus} />}
          {hasLapsed && lockStatus !== 'revoked' && <LapseCard />}
          {areStepsFirst && <StepsCard />}
          <LockAgainCard />
          <SuggestionCard />
          <EarningCards />
          {!areStepsFirst && <StepsCard />}
        </View>
      </ScrollView>
      {/* Keeps the light status bar readable while the cards scroll beneath it. */}
      <View style={[styles.sky, { height: insets.top }]} />
    </>
  );
}

const OVERSCROLL_HEIGHT = 1_000;

const styles = StyleSheet.create({
  sky: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: nightPalette.background,
  },
  overscrollSky: { top: -OVERSCROLL_HEIGHT, height: OVERSCROLL_HEIGHT },
  cards: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
