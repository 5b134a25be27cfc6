import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';

test('workout with a camera that keeps failing', async ({ app }) => {
  await app.loadSetup({ light: 300 });
  await app.pressPanelButton('Faults', 'Camera fails');
  await app.pressLocalizedButton('titles.workout');
  await app.pressLocalizedButton('workout.start');

  await captureState(app, 'workout-camera-failed', 'workout.camera.failed.title');
});
