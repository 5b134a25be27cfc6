import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { NightScreen } from '../../components/NightScreen';
import { PillButton } from '../../components/PillButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SpokenCuesButton } from '../../components/SpokenCuesButton';
import { StatGrid } from '../../components/StatGrid';
import { StepMinutesOffer } from '../../components/StepMinutesOffer';
import { TopBar } from '../../components/TopBar';
import { EXERCISES, type Exercise } from '../../domain/records';
import { calculateWorkoutReward } from '../../domain/workout/workout';
import { useTranslator } from '../../hooks/useTranslator';
import { nightPalette } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { PlacementDrawing } from './placement/PlacementDrawing';

interface ExerciseSetupProps {
  exercise: Exercise;
  onExerciseChange: (exercise: Exercise) => void;
  onStart: () => void;
  onClose: () => void;
}

const SINGLE_REPS = [
  { grade: 'full', counts: { fullReps: 1, partialReps: 0 } },
  { grade: 'partial', counts: { fullReps: 0, partialReps: 1 } },
] as const;

export function ExerciseSetup({
  exercise,
  onExerciseChange,
  onStart,
  onClose,
}: ExerciseSetupProps) {
  const { getText } = useTranslator();
  const rates = SINGLE_REPS.map(({ grade, counts }) => ({
    value: getText('common.addedMinutes', {
      minutes: calculateWorkoutReward(exercise, counts).minutes,
    }),
    label: getText(`workout.rates.${grade}`),
    isHighlighted: grade === 'full',
  }));

  return (
    <NightScreen
      topBar={
        <TopBar
          title={getText('titles.workout')}
          onClose={onClose}
          accessory={<SpokenCuesButton />}
        />
      }
      actions={<PillButton title={getText('workout.start')} onPress={onStart} />}
      hasNarrowMargins
      contentStyle={styles.content}
    >
      <StepMinutesOffer offersSpend />
      <SegmentedControl
        label={getText('workout.exerciseChoice')}
        options={EXERCISES}
        getTitle={(option) => getText(`exercises.${option}`)}
        value={exercise}
        onChange={onExerciseChange}
      />
      <PlacementDrawing exercise={exercise} />
      <View style={styles.instructions}>
        <AppText role="heading" variant="title" isCentered>
          {getText('workout.placement.title')}
        </AppText>
        <AppText variant="subhead" color="secondaryText" isCentered>
          {getText(`workout.placement.${exercise}`)}
        </AppText>
      </View>
      <StatGrid stats={rates} />
      <View style={styles.privacyNote}>
        <Icon name="shield-checkmark" size={14} color={nightPalette.secondaryText} />
        <AppText variant="footnote" color="secondaryText" style={styles.privacyText}>
          {getText('workout.privacyNote')}
        </AppText>
      </View>
    </NightScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: spacing.xs },
  instructions: { gap: spacing.xs, marginBottom: spacing.xs },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  privacyText: { flexShrink: 1 },
});
