import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { scrollUntilVisible } from '../support/scrollUntilVisible';

async function openActivity(app: AppDriver, historyDayCount: number) {
  await app.loadSetup({ historyDayCount });
  await app.pressButton('Activity');
}

test('charts steps on the day of the walk', async ({ app }) => {
  await app.loadSetup({ todayStepCount: 2_400 });
  await app.runScript(({ device }) => device.clock.advanceTime(2 * 86_400_000));
  await app.pressButton('Claim steps');

  await app.pressButton('Activity');

  await expect(app.findButton('Saturday, Jan 9: 10 min earned, apps open 0 min')).toBeVisible();
});

test('compares the average with the week before', async ({ app }) => {
  await openActivity(app, 24);

  await expect(app.findText(/^\d+ min (less|more) than the week before$/)).toBeVisible();
});

test('steps back through the months to the first', async ({ app }) => {
  await openActivity(app, 90);
  await app.phone.getByRole('radio', { name: 'Month' }).click();

  for (const title of ['December 2026', 'November 2026', 'October 2026']) {
    await app.pressButton('Previous month');
    await app.findText(title).waitFor();
  }

  await expect(app.findButton('Previous month')).toBeDisabled();
});

test('goes from a year to one of its days', async ({ app }) => {
  await openActivity(app, 90);
  await app.phone.getByRole('radio', { name: 'Year' }).click();
  await app.pressButton('Previous year');
  await app.pressButton(/^November 2026:/);
  await app.pressButton('See its days');
  await app.pressButton(/^Monday, Nov 9:/);

  await app.pressButton('Next day');

  await expect(app.findText('Tuesday, Nov 10')).toBeVisible();
});

test('scrolls History through archived months to the first day', async ({ app }) => {
  await openActivity(app, 35);

  await app.pressButton('History');

  await scrollUntilVisible(app, app.findText('Sunday, December 6, 2026'));
});

test('retries a failed archive read', async ({ app }) => {
  await app.loadSetup({ historyDayCount: 40 });
  await app.runScript(({ device }) => device.storage.store.setState({ isUnreadable: true }));
  await app.pressButton('Activity');
  await app.pressButton('Previous week');
  await app.findButton('Retry').waitFor();
  await app.runScript(({ device }) => device.storage.store.setState({ isUnreadable: false }));

  await app.pressButton('Retry');

  await expect(app.findText(/did not load/)).toHaveCount(0);
});

test('opens the forms gallery', async ({ app }) => {
  await app.loadSetup({ light: 742 });
  await app.pressButton('Activity');

  await app.pressButton('Forms: 4 of 7');

  await expect(app.phone.getByLabel('Aurora, 1,000 light, Still to come')).toBeVisible();
});
