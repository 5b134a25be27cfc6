import type { DeviceSetup } from '../../dev/deviceSetup';
import type { PeriodKind } from '../../src/domain/history/periods';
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

async function showEarlierPeriod(app: AppDriver, kind: PeriodKind) {
  await app.phone.getByRole('radio', { name: app.getText(`activity.periods.${kind}`) }).click();
  await app.waitForTapInterval();
  await app.pressLocalizedButton(`activity.earlier.${kind}`);
}

/** `index` counts the bars that are not in the future. */
async function pressBar(app: AppDriver, index: number) {
  await app
    .findButton(/: [\d.,]+ min .+ min$/)
    .nth(index)
    .click();
}

test('activity-week', async ({ app }) => {
  await openActivity(app, FILLED_SETUP);
  await captureScreenshot(app, 'activity-filled');
  await pressBar(app, 4);
  await captureScreenshot(app, 'activity-day');
  await scrollUntilVisible(app, app.findText(app.getText('activity.explanation')));
  await captureScreenshot(app, 'activity-bests');
});

test('activity-month-and-year', async ({ app }) => {
  await openActivity(app, { ...FILLED_SETUP, historyDayCount: 330 });
  await showEarlierPeriod(app, 'month');
  await captureScreenshot(app, 'activity-month');
  await pressBar(app, 14);
  await captureScreenshot(app, 'activity-month-day');
  await showEarlierPeriod(app, 'year');
  await captureScreenshot(app, 'activity-year');
  await pressBar(app, 6);
  await captureScreenshot(app, 'activity-year-month');
});

test('activity-first-day', async ({ app }) => {
  await openActivity(app, { balanceMinutes: 7.75 });
  await captureScreenshot(app, 'activity-first-day');
});

test('activity-inactive-week', async ({ app }) => {
  await openActivity(app, { historyDayCount: 2 });
  await app.pressPanelButton('Clock', '+30 days');
  await app.findText(app.getText('activity.chart.empty')).waitFor();
  await captureScreenshot(app, 'activity-inactive-week');
});

test('activity-ledger', async ({ app }) => {
  await openActivity(app, FILLED_SETUP);
  await app.pressLocalizedButton('titles.ledger');
  await captureScreenshot(app, 'activity-ledger');
});

test('activity-read-failed', async ({ app }) => {
  await app.loadSetup({ historyDayCount: 40 });
  await app.runScript(({ device }) => device.storage.store.setState({ isUnreadable: true }));
  await app.pressLocalizedButton('titles.activity');
  await showEarlierPeriod(app, 'month');
  await app.findButton(app.getText('common.retry')).waitFor();
  await captureScreenshot(app, 'activity-read-failed');
});

test('session-summary-new-best', async ({ app }) => {
  await app.loadSetup({ historyDayCount: 1, light: 40 });
  await app.pressButton(new RegExp(`^${app.getText('titles.workout')}`));
  await app.pressLocalizedButton('workout.start');
  await app.runScript(async ({ store }) => {
    for (let index = 0; index < 26; index++) await store.actions.recordRep('pushup', 'full');
  });
  await app.pressLocalizedButton('workout.finish');
  await app.findText(app.getText('sessionSummary.title')).waitFor();
  await captureScreenshot(app, 'session-summary-new-best');
});

for (const [name, light] of Object.entries({ 'forms-partial': 742, 'forms-complete': 5_200 })) {
  test(name, async ({ app }) => {
    await openActivity(app, { light });
    await app.findText(app.getText('titles.forms')).click();
    await app.findText(app.getText('activity.forms.note')).waitFor();
    await captureScreenshot(app, name);
  });
}
