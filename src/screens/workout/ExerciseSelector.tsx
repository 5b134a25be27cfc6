import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import type { Exercise } from '../../domain/records';
import { useTranslator } from '../../i18n/useTranslator';
import { useServices } from '../../services/ServicesContext';
import { fixedColors, nightPalette } from '../../theme/colors';
import { corners, sizes, spacing } from '../../theme/layout';
import { springs } from '../../theme/motion';
import { BAR_MAX_FONT_SCALE } from '../../theme/typography';

interface ExerciseSelectorProps {
  value: Exercise;
  onChange: (exercise: Exercise) => void;
}

const EXERCISES: Exercise[] = ['pushup', 'squat'];

/** A segmented control whose thumb slides to the selected exercise. */
export function ExerciseSelector({ value, onChange }: ExerciseSelectorProps) {
  const { getText } = useTranslator();
  const { haptics } = useServices();
  const selectedIndex = EXERCISES.indexOf(value);
  const thumbIndex = useDerivedValue(() => withSpring(selectedIndex, springs.press));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${thumbIndex.get() * 100}%` }],
  }));

  function selectExercise(exercise: Exercise): void {
    haptics.playHaptic('selection');
    onChange(exercise);
  }

  return (
    <View style={styles.track}>
      <View role="radiogroup" aria-label={getText('workout.exerciseChoice')} style={styles.row}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
        {EXERCISES.map((exercise) => (
          <Pressable
            key={exercise}
            role="radio"
            aria-checked={exercise === value}
            onPress={() => selectExercise(exercise)}
            style={({ pressed }) => [styles.segment, pressed && styles.pressed]}
          >
            <AppText
              variant="headline"
              color={exercise === value ? 'text' : 'secondaryText'}
              isCentered
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {getText(`exercises.${exercise}`)}
            </AppText>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { ...corners.pill, padding: spacing.xs, backgroundColor: fixedColors.opaqueNightFill },
  row: { flexDirection: 'row' },
  thumb: {
    ...corners.pill,
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: `${100 / EXERCISES.length}%`,
    borderWidth: 1,
    borderColor: nightPalette.separator,
    backgroundColor: nightPalette.fill,
  },
  segment: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
