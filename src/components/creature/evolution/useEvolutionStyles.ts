import {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { FADE_TIMING, springs } from '../../../theme/motion';
import { getRamp, getSine } from '../motion/waveforms';
import { BRIGHTENING_DURATION_MS } from './useEvolutionStage';

const FLASH_DECAY_DURATION_MS = 600;

/** Returns the styles of an evolution's layers. Under Reduce Motion the forms only cross-fade. */
export function useEvolutionStyles(hasStarted: boolean, isRevealed: boolean) {
  const canMove = !useReducedMotion();
  const brightness = useDerivedValue<number>(() =>
    withTiming(hasStarted && canMove ? 1 : 0, { duration: BRIGHTENING_DURATION_MS }),
  );
  const crossFade = useDerivedValue<number>(() => withTiming(isRevealed ? 1 : 0, FADE_TIMING));
  const flashDecay = useDerivedValue<number>(() =>
    withTiming(isRevealed ? 1 : 0, { duration: FLASH_DECAY_DURATION_MS }),
  );
  const newFormScale = useDerivedValue<number>(() =>
    withSpring(isRevealed ? 1 : 0.6, springs.bounce),
  );

  const oldFormStyle = useAnimatedStyle(() => ({
    opacity: 1 - crossFade.get(),
    transform: [
      { scale: 1 - 0.16 * brightness.get() },
      { rotate: `${(5 * brightness.get() * getSine(3 * brightness.get())).toFixed(3)}deg` },
    ],
  }));
  const whiteOverlayStyle = useAnimatedStyle(() => ({ opacity: brightness.get() }));
  const newFormStyle = useAnimatedStyle(() => ({
    opacity: crossFade.get(),
    transform: [{ scale: newFormScale.get() }],
  }));
  const flashStyle = useAnimatedStyle(() => ({
    opacity: getRamp(brightness.get(), 0.6, 1) * (1 - flashDecay.get()),
    transform: [{ scale: 0.3 + 0.65 * brightness.get() + 0.25 * flashDecay.get() }],
  }));

  return { oldFormStyle, whiteOverlayStyle, newFormStyle, flashStyle };
}
