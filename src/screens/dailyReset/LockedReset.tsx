import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { HeroMessage } from '../../components/HeroMessage';
import { NightScreen } from '../../components/NightScreen';
import { PillButton } from '../../components/PillButton';
import { TopBar } from '../../components/TopBar';
import { useTranslator } from '../../hooks/useTranslator';
import { gradients } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { MoveRing } from './MoveRing';
import { RewardChips } from './RewardChips';

interface LockedResetProps {
  onUpgrade: () => void;
  onClose: () => void;
}

export function LockedReset({ onUpgrade, onClose }: LockedResetProps) {
  const { getText } = useTranslator();
  const isMotionReduced = useReducedMotion();
  return (
    <NightScreen
      gradient={gradients.dawn}
      topBar={<TopBar title={getText('titles.dailyReset')} onClose={onClose} />}
      actions={<PillButton title={getText('dailyReset.locked.action')} onPress={onUpgrade} />}
    >
      <HeroMessage
        illustration={
          <View style={styles.ring}>
            <MoveRing
              move="reachAndRelease"
              fraction={1}
              isPlaying={!isMotionReduced}
              badge={{ icon: 'lock-closed', label: getText('home.resetLockedDetail') }}
            />
          </View>
        }
        title={getText('dailyReset.locked.title')}
        message={getText('dailyReset.locked.message')}
      />
      <RewardChips />
    </NightScreen>
  );
}

const styles = StyleSheet.create({
  ring: { marginBottom: spacing.lg },
});
