import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { fixedColors } from '../theme/colors';
import { spacing } from '../theme/layout';
import { createStarsPath } from './sky/figureLayout';

const STARS_PER_LEVEL = 28;
const FIELD_WIDTH = 440;
const FIELD_HEIGHT = 420;
const BRIGHTNESS_LEVELS = [
  { radius: 0.6, opacity: 0.28 },
  { radius: 0.9, opacity: 0.45 },
  { radius: 1.2, opacity: 0.62 },
];

/** Returns a fixed pseudorandom number in [0, 1) for `seed`. */
function hashToUnitInterval(seed: number): number {
  return Math.abs(Math.sin(seed) * 10_000) % 1;
}

/** One path for each brightness, which is three native nodes in all. */
const LAYERS = BRIGHTNESS_LEVELS.map(({ radius, opacity }, level) => {
  const stars = Array.from({ length: STARS_PER_LEVEL }, (_, index) => {
    const seed = level * STARS_PER_LEVEL + index;
    return {
      x: hashToUnitInterval(seed + 1) * FIELD_WIDTH,
      y: hashToUnitInterval(seed + 100) * FIELD_HEIGHT,
      radius,
    };
  });
  return { d: createStarsPath(stars), fillOpacity: opacity };
});

/**
 * Stars from the bottom of the parent view upward, until a card or a scroll view clips them. The
 * parent is an illustration, because a star behind text reads as punctuation.
 */
export const StarField = memo(function StarField() {
  return (
    <View aria-hidden style={styles.field}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${FIELD_WIDTH} ${FIELD_HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        {LAYERS.map((layer) => (
          <Path key={layer.fillOpacity} fill={fixedColors.white} {...layer} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  field: {
    position: 'absolute',
    bottom: spacing.sm,
    left: -spacing.xl,
    right: -spacing.xl,
    height: FIELD_HEIGHT,
    pointerEvents: 'none',
  },
});
