import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { useStepClaim } from '../hooks/useStepClaim';
import { useTranslator } from '../hooks/useTranslator';
import { useStackNavigation } from '../navigation/routes';
import { selectLockStatus } from '../store/selectors';
import { useAppState } from '../store/StoreContext';
import { sizes, spacing } from '../theme/layout';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { PillButton } from './PillButton';

interface StepMinutesOfferProps {
  /** After the claim, offers to replace the screen with Spend. */
  offersSpend?: boolean;
}

/** Offers unclaimed step minutes. It stays after the claim, so that nothing moves under the tap. */
export function StepMinutesOffer({ offersSpend }: StepMinutesOfferProps) {
  const { getText } = useTranslator();
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const navigation = useStackNavigation();
  const isLocked = useAppState(selectLockStatus) === 'locked';
  const { claimableMinutes, handleClaim } = useStepClaim();
  const [claimedMinutes, setClaimedMinutes] = useState(0);
  const canClaim = claimableMinutes > 0;
  if (!canClaim && claimedMinutes === 0) return null;

  function claimMinutes(): void {
    setClaimedMinutes(claimableMinutes);
    handleClaim();
  }

  return (
    <Card style={[styles.card, !isLargeText && styles.row]}>
      <View style={[styles.row, styles.summary, !isLargeText && styles.flexible]}>
        <Icon name={canClaim ? 'footsteps' : 'checkmark-circle'} size={22} color={palette.steps} />
        <AppText variant="subheadStrong" style={styles.flexible}>
          {canClaim
            ? getText('stepOffer.waiting', { minutes: claimableMinutes })
            : getText('stepOffer.claimed', { minutes: claimedMinutes })}
        </AppText>
      </View>
      {canClaim && (
        <PillButton
          title={getText('home.steps.claim')}
          variant="steps"
          isCompact
          onPress={claimMinutes}
        />
      )}
      {!canClaim && offersSpend && isLocked && (
        <PillButton
          title={getText('stepOffer.spend')}
          variant="steps"
          isCompact
          onPress={() => navigation.replace('Spend')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.sm, paddingRight: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { gap: spacing.md, minHeight: sizes.touchTarget },
  flexible: { flex: 1 },
});
