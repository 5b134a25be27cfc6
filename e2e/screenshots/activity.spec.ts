import type { DeviceSetup } from '../../dev/deviceSetup';
import type { AppDriver } from '../support/AppDriver';
import { captureScreenshot } from '../support/captureScreenshot';
import { test } from '../support/fixtures';
import { scrollUntilVisible } from '../support/scrollUntilVisible';

const FILLED_SETUP: Partial<DeviceSetup> = { plan: 'yearly', historyDayCount: 24 };

async function openActivity(app: AppDriver, setup: Partial<DeviceSetup>) {
  await app.loadSetup(setup);
  await app.pressLocalizedButton('titles.activity');
  await app.findText(app.getText('titles.forms')).waitFor();
}

test('activity-empty', async ({ app }) => {
  await openActivity(app, {});
  await captureScreenshot(app, 'activity-empty');
});

test('activity-filled', async ({ app }) => {
  await openActivity(app, FILLED_SETUP);
  await captureScreenshot(app, 'activity-filled');
});

test('activity-inactive-week', async ({ app }) => {
  await openActivity(app, { historyDayCount: 2 });
  await app.pressPanelButton('Clock', '+30 days');
  await app.findText(app.getText('activity.week.spent', { minutes: 0 })).waitFor();
  await captureScreenshot(app, 'activity-inactive-week');
});

test('activity-ledger', async ({ app }) => {
  await openActivity(app, FILLED_SETUP);
  await scrollUntilVisible(app, app.findText(/2026$/).first());
  await captureScreenshot(app, 'activity-ledger');
});

test('activity-read-failed', async ({ app }) => {
  await openActivity(app, FILLED_SETUP);
  await app.runScript(({ device }) => device.storage.store.setState({ isUnreadable: true }));
  await scrollUntilVisible(app, app.findButton(app.getText('common.retry')));
  await captureScreenshot(app, 'activity-read-failed');
});

for (const [name, light] of Object.entries({ 'forms-partial': 742, 'forms-complete': 5_200 })) {
  test(name, async ({ app }) => {
    await openActivity(app, { light });
    await app.findText(app.getText('titles.forms')).click();
    await app.findText(app.getText('activity.forms.note')).waitFor();
    await captureScreenshot(app, name);
  });
}
