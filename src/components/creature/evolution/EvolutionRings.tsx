import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { nightPalette } from '../../../theme/colors';

/** `diameterRatio` is relative to the creature's size. */
const RINGS = [
  { diameterRatio: 0.7, finalOpacity: 0.3, durationMs: 1200 },
  { diameterRatio: 0.94, finalOpacity: 0.2, durationMs: 1050 },
  { diameterRatio: 1.2, finalOpacity: 0.08, durationMs: 900 },
];

interface EvolutionRingsProps {
  size: number;
  isExpanded: boolean;
}

type RingProps = EvolutionRingsProps & (typeof RINGS)[number];

const EXPANSION_EASING = Easing.out(Easing.cubic);

function Ring({ size, isExpanded, diameterRatio, finalOpacity, durationMs }: RingProps) {
  const expansion = useDerivedValue<number>(() =>
    withTiming(isExpanded ? 1 : 0, { duration: durationMs, easing: EXPANSION_EASING }),
  );
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(expansion.get(), [0, 0.2, 0.8, 1], [0, 1, 0.8, finalOpacity]),
    transform: [{ scale: interpolate(expansion.get(), [0, 1], [0.3, 1]) }],
  }));
  const diameter = size * diameterRatio;
  const offset = (size - diameter) / 2;
  const frame = { left: offset, top: offset, width: diameter, height: diameter };
  return (
    <Animated.View style={[styles.ring, frame, { borderRadius: diameter / 2 }, animatedStyle]} />
  );
}

/** Rings that expand from the creature and then stay, faintly. */
export function EvolutionRings(props: EvolutionRingsProps) {
  return RINGS.map((ring) => <Ring key={ring.diameterRatio} {...ring} {...props} />);
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', borderWidth: 1.5, borderColor: nightPalette.highlight },
});
