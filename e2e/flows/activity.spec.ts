import { expect, test } from '../support/fixtures';
import { scrollUntilVisible } from '../support/scrollUntilVisible';

test('shows claimed steps in the chart and the ledger', async ({ app }) => {
  await app.loadSetup({ todayStepCount: 2_400 });
  await app.pressButton('Claim steps');

  await app.pressButton('Activity');

  await expect(app.phone.getByLabel('Saturday: 10 min. Steps: 10 min')).toBeVisible();
  await expect(app.findText('2,000 steps')).toBeVisible();
});

test('scrolls through archived months to the first day', async ({ app }) => {
  await app.loadSetup({ historyDayCount: 14 });
  await app.pressButton('Activity');
  const firstDay = app.findText('Sunday, December 27, 2026');
  await expect(app.findText('Today')).toBeVisible();
  await expect(firstDay).toHaveCount(0);

  await scrollUntilVisible(app, firstDay);
});

test('loads the archive without scrolling when no entry is recent', async ({ app }) => {
  await app.loadSetup({ historyDayCount: 1 });
  await app.pressPanelButton('Clock', '+30 days');
  await app.runScript(({ store }) => store.actions.archiveHistory());

  await app.pressButton('Activity');

  await expect(app.findText('20 push-ups')).toBeVisible();
});

test('retries a failed archive read', async ({ app }) => {
  await app.loadSetup({ historyDayCount: 14 });
  await app.pressButton('Activity');
  await app.runScript(({ device }) => device.storage.store.setState({ isUnreadable: true }));
  await scrollUntilVisible(app, app.findButton('Retry'));
  await app.runScript(({ device }) => device.storage.store.setState({ isUnreadable: false }));

  await app.pressButton('Retry');

  await scrollUntilVisible(app, app.findText('Thursday, December 31, 2026'));
  await expect(app.findButton('Retry')).toHaveCount(0);
});

test('opens the forms gallery', async ({ app }) => {
  await app.loadSetup({ light: 742 });
  await app.pressButton('Activity');

  await app.pressButton('Forms: 4 of 7');

  await expect(app.phone.getByLabel('Aurora, 1,000 light, Still to come')).toBeVisible();
});
