import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, Ellipse, LinearGradient, Path, RadialGradient, Stop, Svg } from 'react-native-svg';

import { fixedColors, hillColors } from '../../theme/colors';

const HEIGHT = 100;
/** Points from the bottom of the hills to the center of the glow, where the creature stands. */
export const GLOW_ELEVATION = 38;

/** The hills and the glow beneath the creature, along the bottom of the parent view. */
export const Hills = memo(function Hills() {
  return (
    <View aria-hidden style={styles.hills}>
      <Svg width="100%" height="100%" viewBox="0 0 390 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id="nearHill" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={hillColors.nearTop} />
            <Stop offset="1" stopColor={hillColors.nearMiddle} />
          </LinearGradient>
          <RadialGradient id="groundGlow">
            <Stop offset="0" stopColor={fixedColors.amber} stopOpacity={0.7} />
            <Stop offset="1" stopColor={fixedColors.amber} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d="M0 20C28 4 62 2 96 20S190 38 250 20 350 4 390 2V100H0Z" fill={hillColors.far} />
        <Path
          d="M0 42C50 22 96 40 150 46S270 22 320 28 372 36 390 34V100H0Z"
          fill={hillColors.middle}
        />
        <Path d="M0 80Q195 10 390 80V100H0Z" fill="url(#nearHill)" />
        <Ellipse cx={195} cy={HEIGHT - GLOW_ELEVATION} rx={96} ry={16} fill="url(#groundGlow)" />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  hills: { position: 'absolute', left: 0, right: 0, bottom: 0, height: HEIGHT },
});
