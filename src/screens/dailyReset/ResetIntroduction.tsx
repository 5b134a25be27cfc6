import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { NightScreen } from '../../components/NightScreen';
import { PillButton } from '../../components/PillButton';
import { SpokenCuesButton } from '../../components/SpokenCuesButton';
import { TopBar } from '../../components/TopBar';
import { useTranslator } from '../../hooks/useTranslator';
import { useAppState } from '../../store/StoreContext';
import { gradients } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { MoveGrid } from './MoveGrid';
import { RewardChips } from './RewardChips';
import { StanceControl } from './StanceControl';

interface ResetIntroductionProps {
  onBegin: () => void;
  onClose: () => void;
}

export function ResetIntroduction({ onBegin, onClose }: ResetIntroductionProps) {
  const { getText } = useTranslator();
  const isFreeRun = useAppState((state) => state.data.entitlement.tier === 'free');
  return (
    <NightScreen
      gradient={gradients.dawn}
      contentStyle={styles.content}
      topBar={
        <TopBar
          title={getText('titles.dailyReset')}
          onClose={onClose}
          accessory={<SpokenCuesButton />}
        />
      }
      actions={
        <>
          <StanceControl />
          <PillButton
            title={getText(
              isFreeRun ? 'dailyReset.introduction.beginFree' : 'dailyReset.introduction.begin',
            )}
            icon="play"
            onPress={onBegin}
          />
        </>
      }
    >
      <View style={styles.summary}>
        <AppText role="heading" variant="title" isCentered>
          {getText('dailyReset.introduction.title')}
        </AppText>
        <AppText variant="subhead" color="secondaryText" isCentered>
          {getText('dailyReset.introduction.message')}
        </AppText>
      </View>
      <RewardChips />
      <MoveGrid />
    </NightScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingVertical: spacing.xs },
  summary: { gap: spacing.xs },
});
