import { captureScreenshot } from '../support/captureScreenshot';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';

test('recovery-read-failed', async ({ app }) => {
  await app.loadSetup();
  await app.pressPanelButton('Faults', 'Read error at launch');
  await captureState(app, 'recovery-read-failed', 'errors.useBackup.action');
});

test('recovery-start-over-failed', async ({ app }) => {
  await app.loadSetup({ storedData: 'invalid' });
  await app.pressPanelButton('Faults', 'Disk full');
  await app.pressLocalizedButton('errors.startOver.action');
  await app.runScript(({ device }) => device.alerts.answerConfirmation(true));
  await captureState(app, 'recovery-start-over-failed', 'errors.startOver.failed');
});

test('home-repaired', async ({ app }) => {
  await app.loadSetup({ balanceMinutes: 12, light: 320 });
  await app.runScript(({ device }) => void device.storage.items.set('lumova.data', '{'));
  await app.pressPanelButton('App', 'Restart');
  await captureState(app, 'home-repaired', 'errors.repaired');
});

test('home-time-zone', async ({ app }) => {
  await app.loadSetup({ balanceMinutes: 12, light: 320 });
  await app.runScript(({ device, store }) => {
    device.operatingSystem.store.setState({ isTimeZoneOutdated: true });
    return store.actions.refreshApp();
  });
  await captureState(app, 'home-time-zone', 'errors.timeZone');
});

test('home-steps-failed', async ({ app }) => {
  await app.loadSetup();
  await app.runScript(({ device }) => device.nativeCalls.setFault('steps.todaySteps', 'failure'));
  await app.pressPanelButton('App', 'Restart');
  await app.findText(app.getText('home.steps.readFailed')).scrollIntoViewIfNeeded();
  await captureScreenshot(app, 'home-steps-failed');
});

test('workout-disk-full', async ({ app }) => {
  await app.loadSetup();
  await app.pressPanelButton('Faults', 'Disk full');
  await app.pressLocalizedButton('titles.workout');
  await captureState(app, 'workout-setup-disk-full', 'errors.unsaved');
  await app.pressLocalizedButton('workout.start');
  await captureState(app, 'workout-disk-full', 'workout.finish');
});

test('unexpected-error', async ({ app }) => {
  await app.loadSetup();
  app.expectedErrorText = 'Simulated rendering error';
  await app.runScript(({ device: { clock } }) => {
    const { getCurrentTime } = clock;
    clock.getCurrentTime = () => {
      if (new Error().stack.includes('ReminderSection'))
        throw new Error('Simulated rendering error');
      return getCurrentTime();
    };
  });
  await app.pressLocalizedButton('titles.settings');
  await captureState(app, 'unexpected-error', 'errors.crash.title');
});
