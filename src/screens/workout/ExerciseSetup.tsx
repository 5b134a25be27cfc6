import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { NightScreen } from '../../components/NightScreen';
import { PillButton } from '../../components/PillButton';
import { SpokenCuesButton } from '../../components/SpokenCuesButton';
import { StepMinutesOffer } from '../../components/StepMinutesOffer';
import { TopBar } from '../../components/TopBar';
import type { Exercise } from '../../domain/records';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslator } from '../../hooks/useTranslator';
import { nightPalette } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { ExerciseChoice } from './ExerciseChoice';
import { PlacementDrawing } from './placement/PlacementDrawing';

interface ExerciseSetupProps {
  exercise: Exercise;
  onExerciseChange: (exercise: Exercise) => void;
  onStart: () => void;
  onClose: () => void;
}

export function ExerciseSetup({
  exercise,
  onExerciseChange,
  onStart,
  onClose,
}: ExerciseSetupProps) {
  const { getText } = useTranslator();
  const isLargeText = useIsLargeText();
  return (
    <NightScreen
      topBar={
        <TopBar
          title={getText('titles.workout')}
          onClose={onClose}
          accessory={<SpokenCuesButton />}
        />
      }
      actions={
        <>
          <StepMinutesOffer offersSpend />
          <PillButton title={getText('workout.start')} onPress={onStart} />
        </>
      }
      hasNarrowMargins
      contentStyle={styles.content}
    >
      <ExerciseChoice value={exercise} onChange={onExerciseChange} />
      <PlacementDrawing exercise={exercise} />
      <View style={styles.instructions}>
        <AppText role="heading" variant="title" isCentered>
          {getText(`workout.placement.${exercise}.title`)}
        </AppText>
        <AppText variant="subhead" color="secondaryText" isCentered>
          {getText(`workout.placement.${exercise}.detail`)}
        </AppText>
      </View>
      <View style={styles.privacyNote}>
        {!isLargeText && (
          <Icon name="shield-checkmark" size={14} color={nightPalette.secondaryText} />
        )}
        <AppText variant="footnote" color="secondaryText" isCentered style={styles.privacyText}>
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
