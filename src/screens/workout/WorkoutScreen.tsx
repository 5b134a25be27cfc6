import { useState } from 'react';

import type { Exercise, WorkoutSession } from '../../domain/records';
import { useStorageCheck } from '../../hooks/useStorageCheck';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/StoreContext';
import { CameraNotice } from './CameraNotice';
import { ExerciseSetup } from './ExerciseSetup';
import { LiveWorkout } from './LiveWorkout';
import { useCameraAccess } from './useCameraAccess';
import { WorkoutDisclaimer } from './WorkoutDisclaimer';

export function WorkoutScreen({ navigation, route }: ScreenProps<'Workout'>) {
  const hasAcceptedDisclaimer = useAppState(
    ({ data }) => data.settings.workoutDisclaimerAcceptedAt !== null,
  );
  const lastExercise = useAppState(({ data }) => data.workoutSessions.at(-1)?.exercise);
  const [exercise, setExercise] = useState<Exercise>(lastExercise ?? 'pushup');
  const [cameraStatus, requestCamera] = useCameraAccess();
  useStorageCheck();

  function handleFinish(session: WorkoutSession | null): void {
    // The user can close the screen while the session is being saved.
    if (!navigation.isFocused()) return;
    if (session) navigation.replace('SessionSummary', { session, ...route.params });
    else navigation.goBack();
  }

  if (!hasAcceptedDisclaimer) return <WorkoutDisclaimer onClose={navigation.goBack} />;

  switch (cameraStatus) {
    case 'notDetermined':
      return (
        <ExerciseSetup
          exercise={exercise}
          onExerciseChange={setExercise}
          onStart={requestCamera}
          onClose={navigation.goBack}
        />
      );
    case 'granted':
      return (
        <LiveWorkout exercise={exercise} onFinish={handleFinish} onClose={navigation.goBack} />
      );
    case 'denied':
    case 'unavailable':
      return <CameraNotice status={cameraStatus} onClose={navigation.goBack} />;
  }
}
