import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { EXERCISES, type Exercise } from '../../domain/records';
import { calculateFullRepReward } from '../../domain/workout/workout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslator } from '../../hooks/useTranslator';
import { nightPalette } from '../../theme/colors';
import { corners, spacing } from '../../theme/layout';

interface ExerciseChoiceProps {
  value: Exercise;
  onChange: (exercise: Exercise) => void;
}

export function ExerciseChoice({ value, onChange }: ExerciseChoiceProps) {
  const { getText } = useTranslator();
  return (
    <View role="radiogroup" aria-label={getText('workout.exerciseChoice')} style={styles.grid}>
      {EXERCISES.map((exercise) => (
        <ExerciseOption
          key={exercise}
          exercise={exercise}
          isSelected={exercise === value}
          onPress={() => onChange(exercise)}
        />
      ))}
    </View>
  );
}

interface ExerciseOptionProps {
  exercise: Exercise;
  isSelected: boolean;
  onPress: () => void;
}

function ExerciseOption({ exercise, isSelected, onPress }: ExerciseOptionProps) {
  const { getText } = useTranslator();
  const isLargeText = useIsLargeText();
  const name = getText(`exercises.${exercise}`);
  const rate = getText('workout.rate', { minutes: calculateFullRepReward(exercise).minutes });
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={name}
      accessibilityHint={rate}
      onPress={onPress}
      style={[
        styles.option,
        isSelected && styles.selectedOption,
        isLargeText && styles.stackedOption,
      ]}
    >
      <Icon
        name={exercise}
        size={30}
        color={isSelected ? nightPalette.highlight : nightPalette.secondaryText}
      />
      <View style={!isLargeText && styles.labels}>
        <AppText variant="subheadStrong">{name}</AppText>
        <AppText variant="footnote" color="secondaryText">
          {rate}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    ...corners.option,
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: nightPalette.card,
  },
  stackedOption: {
    flexBasis: '100%',
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  selectedOption: {
    borderColor: nightPalette.highlightBorder,
    backgroundColor: nightPalette.highlightFill,
  },
  labels: { flex: 1 },
});
