import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PillButton } from '../../components/PillButton';
import { SpokenCuesButton } from '../../components/SpokenCuesButton';
import { TopBar } from '../../components/TopBar';
import type { Exercise, WorkoutSession } from '../../domain/records';
import { calculateWorkoutReward, countReps } from '../../domain/workout/workout';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useTranslator } from '../../hooks/useTranslator';
import { useActions } from '../../store/StoreContext';
import { nightPalette } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { PaletteContext } from '../../theme/usePalette';
import { CameraNotice } from './CameraNotice';
import { CameraPreview } from './CameraPreview';
import { CueBanner } from './CueBanner';
import { FramingGuide } from './FramingGuide';
import { LightCard } from './LightCard';
import { RepReadout } from './RepReadout';
import { useRepTracking } from './useRepTracking';

interface LiveWorkoutProps {
  exercise: Exercise;
  /** `session` is null when no rep was counted. */
  onFinish: (session: WorkoutSession | null) => void;
  onClose: () => void;
}

export function LiveWorkout({ exercise, onFinish, onClose }: LiveWorkoutProps) {
  const { getText } = useTranslator();
  const insets = useSafeAreaInsets();
  const { finishWorkout, reportError } = useActions();
  const { counts, cue, handleFrame, handleInterruption, stopCounting } = useRepTracking(exercise);
  const [handleFinish, isFinishing] = useAsyncHandler(async () => {
    stopCounting();
    onFinish(await finishWorkout());
  });
  const reward = calculateWorkoutReward(exercise, counts);
  const repCount = countReps(counts);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  useKeepAwake(!hasCameraFailed);

  // Credits the reps however the screen is left. After Finish there are none left to credit.
  useEffect(() => {
    return () => void finishWorkout().catch(reportError);
  }, [finishWorkout, reportError]);

  if (hasCameraFailed) {
    return (
      <CameraNotice
        status="failed"
        onRetry={() => setHasCameraFailed(false)}
        onClose={handleFinish}
      />
    );
  }

  return (
    <PaletteContext value={nightPalette}>
      <CameraPreview
        exercise={exercise}
        onFrame={handleFrame}
        onInterrupt={handleInterruption}
        onRetriesExhausted={() => setHasCameraFailed(true)}
      />
      <View style={[styles.controls, { marginTop: insets.top }]}>
        <TopBar
          title={getText(`exercises.${exercise}`)}
          onClose={onClose}
          accessory={<SpokenCuesButton />}
        />
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <RepReadout repCount={repCount} minutes={reward.minutes} />
          <FramingGuide exercise={exercise} isVisible={cue === 'searching' || cue === 'noBody'} />
          <CueBanner cue={cue} exercise={exercise} />
          <LightCard addedLight={reward.light} repCount={repCount} />
        </ScrollView>
        <PillButton
          title={getText('workout.finish')}
          isLoading={isFinishing}
          onPress={handleFinish}
          style={[styles.finishButton, { marginBottom: Math.max(insets.bottom, spacing.lg) }]}
        />
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  finishButton: { marginTop: spacing.md, marginHorizontal: spacing.lg },
});
