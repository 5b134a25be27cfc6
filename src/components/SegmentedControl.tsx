import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { useServices } from '../services/ServicesContext';
import { corners, sizes, spacing } from '../theme/layout';
import { springs } from '../theme/motion';
import { BAR_MAX_FONT_SCALE } from '../theme/typography';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { GuardedPressable } from './GuardedPressable';

interface SegmentedControlProps<Option> {
  label: string;
  options: readonly Option[];
  getTitle: (option: Option) => string;
  value: Option;
  isCompact?: boolean;
  onChange: (option: Option) => void;
}

/** With its track, a compact segment is as high as a touch target. */
const COMPACT_HEIGHT = sizes.touchTarget - 2 * spacing.xs;

/** A choice between a few options. Its thumb slides to the selected option. */
export function SegmentedControl<Option extends string>({
  label,
  options,
  getTitle,
  value,
  isCompact,
  onChange,
}: SegmentedControlProps<Option>) {
  const { haptics } = useServices();
  const palette = usePalette();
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
    <View style={[styles.track, { backgroundColor: palette.segmentTrack }]}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        <Animated.View
          style={[
            styles.thumb,
            { width: `${100 / options.length}%`, backgroundColor: palette.segmentThumb },
            thumbStyle,
          ]}
        />
        {options.map((option) => (
          <GuardedPressable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => selectOption(option)}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            style={({ pressed }) => [
              styles.segment,
              isCompact && styles.compact,
              pressed && styles.pressed,
            ]}
          >
            <AppText
              variant={isCompact ? 'subheadStrong' : 'headline'}
              color={option === value ? 'segmentThumbText' : 'text'}
              isCentered
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {getTitle(option)}
            </AppText>
          </GuardedPressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { ...corners.pill, padding: spacing.xs },
  row: { flexDirection: 'row' },
  thumb: { ...corners.pill, position: 'absolute', top: 0, bottom: 0 },
  segment: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  compact: { minHeight: COMPACT_HEIGHT },
  pressed: { opacity: 0.6 },
});
