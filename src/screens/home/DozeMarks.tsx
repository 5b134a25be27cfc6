import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import { useLoopPhase } from '../../components/creature/motion/useLoopPhase';
import { getCosine } from '../../components/creature/motion/waveforms';
import { useTranslator } from '../../hooks/useTranslator';
import { skyColors } from '../../theme/skyColors';

/** The length of the creature's breath. */
const PERIOD_MS = 4_000;
const DRIFT_DISTANCE = 4;
const LETTERS_PATH = 'M2 38h7l-7 8h7M14 21h10l-10 11h10M29 2h13l-13 14h13';

/** Three letters Z that drift beside the head of a dozing creature. */
export function DozeMarks() {
  const { getText } = useTranslator();
  const phase = useLoopPhase(PERIOD_MS, !useReducedMotion());
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.7 + 0.25 * getCosine(phase.get()),
    transform: [{ translateY: DRIFT_DISTANCE * getCosine(phase.get()) }],
  }));
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={getText('creature.dozing')}
      style={[styles.marks, animatedStyle]}
    >
      <Svg width={44} height={48}>
        <Path
          d={LETTERS_PATH}
          fill="none"
          stroke={skyColors.star}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marks: { position: 'absolute', top: '24%', left: '90%' },
});
