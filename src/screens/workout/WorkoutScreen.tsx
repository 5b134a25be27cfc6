import { useState } from 'react';

import type { Exercise, WorkoutSession } from '../../domain/records';
import { useStorageCheck } from '../../hooks/useStorageCheck';
import type { ScreenProps } from '../../navigation/routes';
import { useActions, useAppState } from '../../store/StoreContext';
import { CameraNotice } from './CameraNotice';
import { ExerciseSetup } from './ExerciseSetup';
import { LiveWorkout } from './LiveWorkout';
import { useCameraAccess } from './useCameraAccess';
import { WorkoutDisclaimer } from './WorkoutDisclaimer';

export function WorkoutScreen({ navigation, route }: ScreenProps<'Workout'>) {
  const hasAcceptedDisclaimer = useAppState(
    ({ data }) => data.settings.workoutDisclaimerAcceptedAt !== null,
  );
  const { setWorkoutExercise, reportError } = useActions();
  // The choice is shown at once, without waiting for the store's queue.
  const [exercise, setExercise] = useState(
    useAppState(({ data }) => data.settings.workoutExercise),
  );
  const [cameraStatus, requestCamera] = useCameraAccess();
  useStorageCheck();

  function chooseExercise(chosenExercise: Exercise): void {
    setExercise(chosenExercise);
    setWorkoutExercise(chosenExercise).catch(reportError);
  }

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
          onExerciseChange={chooseExercise}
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
