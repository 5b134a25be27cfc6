import type { DeviceSetup } from '../../dev/deviceSetup';
import type { RepStyle } from '../../dev/pose/generateFrames';
import { UNCOUNTED_MOVEMENTS } from '../../dev/uncountedMovements';
import { EXERCISES, type Exercise } from '../../src/domain/records';
import { REP_PROBLEMS } from '../../src/domain/repCounter/movement';
import type { AppDriver } from '../support/AppDriver';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';

async function openWorkout(app: AppDriver, setup: Partial<DeviceSetup> = {}) {
  await app.loadSetup({ balanceMinutes: 4, light: 742, ...setup });
  await app.pressLocalizedButton('titles.workout');
}

async function selectExercise(app: AppDriver, exercise: Exercise) {
  await app.phone.getByRole('radio', { name: app.getText(`exercises.${exercise}`) }).click();
}

async function queueReps(app: AppDriver, exercise: Exercise, style: RepStyle, repCount: number) {
  await app.runScript(({ device }, options) => device.camera.queueReps(options), {
    exercise,
    style,
    repCount,
  });
}

async function performFullReps(app: AppDriver, exercise: Exercise, repCount: number) {
  await queueReps(app, exercise, 'full', repCount);
  await app.phone.getByLabel(app.getText('workout.repCount', { count: repCount })).waitFor();
}

test('workout setup', async ({ app }) => {
  await openWorkout(app, { hasAcceptedWorkoutDisclaimer: false });
  await captureState(app, 'workout-disclaimer', 'healthNotice.title');
  await app.pressLocalizedButton('healthNotice.accept');
  for (const exercise of EXERCISES) {
    await selectExercise(app, exercise);
    await captureState(app, `workout-setup-${exercise}`, `workout.placement.${exercise}.detail`);
  }
});

for (const status of ['denied', 'unavailable'] as const) {
  test(`workout camera ${status}`, async ({ app }) => {
    await openWorkout(app, { cameraPermission: status });
    await app.pressLocalizedButton('workout.start');
    await captureState(app, `workout-camera-${status}`, `workout.camera.${status}.title`);
  });
}

test('workout without a body', async ({ app }) => {
  await openWorkout(app);
  await app.pressLocalizedButton('workout.start');
  await captureState(app, 'workout-finding-body', 'workout.cues.searching');
  await captureState(app, 'workout-no-body', 'workout.cues.noBody.pushup');
});

test('workout with push-ups', async ({ app }) => {
  await openWorkout(app);
  await app.pressLocalizedButton('workout.start');
  await performFullReps(app, 'pushup', 3);
  await captureState(app, 'workout-counting', 'workout.cues.fullRep');
  await queueReps(app, 'pushup', 'shallow', 1);
  await captureState(app, 'workout-partial-rep', 'workout.cues.partialRep.pushup');
  await app.pressLocalizedButton('workout.finish');
  await captureState(app, 'summary-plain', 'sessionSummary.title');
});

test('workout with an interrupted camera', async ({ app }) => {
  await openWorkout(app);
  await app.pressLocalizedButton('workout.start');
  await performFullReps(app, 'pushup', 1);
  await app.pressPanelButton('Faults', 'Camera fails');
  await captureState(app, 'workout-interrupted', 'workout.cues.interrupted');
});

test('workout with squats that reach a new form', async ({ app }) => {
  await openWorkout(app, { light: 998 });
  await selectExercise(app, 'squat');
  await app.pressLocalizedButton('workout.start');
  await queueReps(app, 'squat', 'full', 0);
  await captureState(app, 'workout-in-position', 'workout.cues.inPosition');
  await performFullReps(app, 'squat', 3);
  await captureState(app, 'workout-new-form', 'workout.newForm');
  await app.pressLocalizedButton('workout.finish');
  await app.waitForEvolution();
  await captureState(app, 'summary-evolution', 'sessionSummary.fullReps.squat');
});

for (const exercise of ['jumpingJack', 'armRaise'] as const) {
  test(`workout with ${exercise}`, async ({ app }) => {
    await openWorkout(app);
    await selectExercise(app, exercise);
    await app.pressLocalizedButton('workout.start');
    await captureState(app, `workout-${exercise}-framing`, 'workout.cues.searching');
    await queueReps(app, exercise, 'shallow', 1);
    await captureState(app, `workout-${exercise}-partial`, `workout.cues.partialRep.${exercise}`);
    await app.pressLocalizedButton('workout.finish');
    await captureState(app, `summary-${exercise}`, `sessionSummary.fullReps.${exercise}`);
  });
}

for (const cue of [...REP_PROBLEMS, 'phoneSideways'] as const) {
  test(`workout with the ${cue} cue`, async ({ app }) => {
    const { exercise, generateFrames } = UNCOUNTED_MOVEMENTS[cue];
    await openWorkout(app);
    await selectExercise(app, exercise);
    await app.pressLocalizedButton('workout.start');
    await app.runScript(({ device }, frames) => device.camera.queueClip(frames), generateFrames());
    await captureState(app, `workout-cue-${cue}`, `workout.cues.${cue}`);
  });
}

test('workout from the Shield', async ({ app }) => {
  await app.loadSetup({ light: 90 });
  await app.pressPanelButton('Open', 'Glimpse');
  await app.pressLocalizedButton('shield.workoutButton');
  await app.pressLocalizedButton('workout.start');
  await performFullReps(app, 'pushup', 2);
  await app.pressLocalizedButton('workout.finish');
  await captureState(app, 'summary-from-shield', 'sessionSummary.title');
});
