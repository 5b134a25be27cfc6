import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { fixedColors } from '../theme/colors';
import { spacing } from '../theme/layout';

const STAR_COUNT = 76;
const FIELD_HEIGHT = 420;

/** Returns a fixed pseudorandom number in [0, 1) for `seed`. */
function hashToUnitInterval(seed: number): number {
  return Math.abs(Math.sin(seed) * 10_000) % 1;
}

const STARS = Array.from({ length: STAR_COUNT }, (_, index) => {
  const brightness = hashToUnitInterval(index + 200);
  return {
    cx: `${hashToUnitInterval(index + 1) * 100}%`,
    cy: `${hashToUnitInterval(index + 100) * 100}%`,
    r: 0.5 + brightness * 0.8,
    opacity: 0.2 + brightness * 0.5,
  };
});

/**
 * Stars from the bottom of the parent view upward, until a card or a scroll view clips them. The
 * parent is an illustration, because a star behind text reads as punctuation.
 */
export const StarField = memo(function StarField() {
  return (
    <View aria-hidden style={styles.field}>
      <Svg width="100%" height="100%">
        {STARS.map((star) => (
          <Circle key={star.cx} fill={fixedColors.white} {...star} />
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
