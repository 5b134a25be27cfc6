import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { useServices } from '../services/ServicesContext';
import { fixedColors, nightPalette } from '../theme/colors';
import { corners, sizes, spacing } from '../theme/layout';
import { springs } from '../theme/motion';
import { BAR_MAX_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';

interface SegmentedControlProps<Option> {
  label: string;
  options: readonly Option[];
  getTitle: (option: Option) => string;
  value: Option;
  onChange: (option: Option) => void;
}

/** A choice on a night screen. Its thumb slides to the selected option. */
export function SegmentedControl<Option extends string>({
  label,
  options,
  getTitle,
  value,
  onChange,
}: SegmentedControlProps<Option>) {
  const { haptics } = useServices();
  const selectedIndex = options.indexOf(value);
  const thumbIndex = useDerivedValue(() => withSpring(selectedIndex, springs.press));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${thumbIndex.get() * 100}%` }],
  }));

  function selectOption(option: Option): void {
    haptics.playHaptic('selection');
    onChange(option);
  }

  return (
    <View style={styles.track}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        <Animated.View style={[styles.thumb, { width: `${100 / options.length}%` }, thumbStyle]} />
        {options.map((option) => (
          <Pressable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => selectOption(option)}
            style={({ pressed }) => [styles.segment, pressed && styles.pressed]}
          >
            <AppText
              variant="headline"
              style={option === value && styles.selectedTitle}
              isCentered
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {getTitle(option)}
            </AppText>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { ...corners.pill, padding: spacing.xs, backgroundColor: nightPalette.card },
  row: { flexDirection: 'row' },
  thumb: {
    ...corners.pill,
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: fixedColors.white,
  },
  selectedTitle: { color: fixedColors.ink },
  segment: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
