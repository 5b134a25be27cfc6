import { generateRepFrames } from '../../dev/pose/generateFrames';
import { JOINT_NAMES } from '../../src/domain/workout/pose';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

/** Returns the contents of a clip file with `repCount` generated push-ups. */
function createClipJson(repCount: number): string {
  const frames = generateRepFrames({ exercise: 'pushup', style: 'full', repCount });
  return JSON.stringify({
    exercise: 'pushup',
    imageWidth: frames[0].imageWidth,
    imageHeight: frames[0].imageHeight,
    jointNames: JOINT_NAMES,
    frames: frames.map(({ timestampMs, joints }) => [
      timestampMs,
      ...JOINT_NAMES.flatMap((name) => [joints[name].x, joints[name].y, joints[name].confidence]),
    ]),
  });
}

async function replayClipInWorkout(app: AppDriver, fileContents: string) {
  await app.loadSetup();
  await app.pressButton('Workout');
  await app.pressButton('Start');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressPanelButton('Body', 'Replay a clip…');
  const file = {
    name: 'clip.json',
    mimeType: 'application/json',
    buffer: Buffer.from(fileContents),
  };
  await (await fileChooser).setFiles(file);
}

test('a new user locks an app, earns minutes, spends them and is locked out again', async ({
  app,
}) => {
  await test.step('complete onboarding', async () => {
    await app.pressPanelButton('Scenario', 'Fresh install');
    await app.pressButton('Continue');
    await app.pressButton('I understand');
    await app.pressButton('Continue');
    await app.pressButton('Continue');
  });

  await test.step('lock an app', async () => {
    await app.pressButton('Choose apps');
    await app.togglePickerItems(['Glimpse']);
    await expect(app.findButton('Earn minutes')).toBeVisible();
  });

  await test.step('earn 5 minutes', async () => {
    await app.pressButton('Workout');
    await app.pressButton('I understand');
    await app.pressButton('Start');
    await app.pressPanelButton('Push-ups', '5 full');
    await expect(app.phone.getByLabel('5 reps')).toBeVisible();
    await app.pressButton('Finish');
    await expect(app.phone.getByLabel('Minutes added: +5 min')).toBeVisible();
    await app.pressButton('Done');
  });

  await test.step('spend them from the Shield', async () => {
    await app.pressPanelButton('Open', 'Glimpse');
    await expect(app.findText('You have 5 min')).toBeVisible();
    await app.pressButton('Open with my minutes');
    await app.pressButton('Open for 5 minutes');
    await expect(app.findText('Your apps are open')).toBeVisible();
    await app.pressPanelButton('Open', 'Glimpse');
    await expect(app.findText('Glimpse is open')).toBeVisible();
  });

  await test.step('relock after 5 minutes', async () => {
    await app.pressPanelButton('Clock', '+5 min');
    await expect(app.findText('Move to earn minutes')).toBeVisible();
  });
});

test('Workout counts the reps of a replayed clip', async ({ app }) => {
  await replayClipInWorkout(app, createClipJson(2));

  await expect(app.phone.getByLabel('2 reps')).toBeVisible();
});

const INVALID_FILES = [
  { name: 'is not JSON', contents: 'push-ups', expectedError: /Clip not loaded.*not valid JSON/s },
  {
    name: 'has no frames',
    contents: '{"exercise":"pushup"}',
    expectedError: /Invalid pose clip.*at frames/s,
  },
];

for (const { name, contents, expectedError } of INVALID_FILES) {
  test(`the control panel reports a clip file that ${name}`, async ({ app }) => {
    await replayClipInWorkout(app, contents);

    await expect(app.page.getByTestId('control-panel')).toContainText(expectedError);
  });
}
