import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { fixedColors } from '../theme/colors';

const STAR_COUNT = 44;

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

/** Stars across the upper half of the parent view. */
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
  field: { position: 'absolute', top: 0, left: 0, right: 0, height: '50%', pointerEvents: 'none' },
});
