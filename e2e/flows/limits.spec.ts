import { NIGHT_RANGE } from '../../dev/sampleLimits';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { selectOption, skipMinutes } from '../support/limitSteps';
import { openSettingsPage, pressSettingsRow } from '../support/settingsNavigation';

async function openSpendFromShield(app: AppDriver) {
  await app.pressPanelButton('Open', 'Glimpse');
  await app.pressButton('Open with my minutes');
}

test('a daily limit shortens a choice, then refuses until 04:00', async ({ app }) => {
  await app.loadSetup({ balanceMinutes: 100 });
  await openSettingsPage(app, 'titles.limits');
  await pressSettingsRow(app, 'limits.settings.dailyLimitMinutes.title');
  await selectOption(app, '15 min');
  await app.pressButton('Save');
  await expect(app.findText('15 min left today')).toBeVisible();

  await openSpendFromShield(app);
  await selectOption(app, '30 min');
  await app.pressButton('Open for 15 minutes');
  await expect(app.findText('Your apps are open')).toBeVisible();
  await skipMinutes(app, 15);
  await openSpendFromShield(app);

  await expect(app.findText(/^Resting until 4:00\sAM$/)).toBeVisible();
});

test('new quiet hours hold at once, on the Shield and in Spend', async ({ app }) => {
  await app.loadSetup({ balanceMinutes: 100, startTime: '2027-01-09T01:00:00Z' });
  await openSettingsPage(app, 'titles.limits');
  await app.pressButton('Add quiet hours');
  await app.pressButton('Save');
  await expect(app.findText('Every day')).toBeVisible();

  await app.pressPanelButton('Open', 'Glimpse');
  await expect(app.findButton('Not now')).toBeVisible();
  await app.pressButton('Open with my minutes');

  await expect(app.findText(/^Resting until 7:00\sAM$/)).toBeVisible();
});

test('the exception opens apps once in quiet hours', async ({ app }) => {
  await app.loadSetup({
    balanceMinutes: 100,
    startTime: '2027-01-09T01:00:00Z',
    limitRules: { quietRanges: [NIGHT_RANGE] },
  });
  await app.pressButton('Open locked apps');
  await app.pressButton('Make an exception');
  await app.pressButton('Open for 15 minutes');
  await app.pressPanelButton('Open', 'Glimpse');
  await expect(app.findText('Glimpse is open')).toBeVisible();

  await skipMinutes(app, 15);
  await app.pressButton('Open with my minutes');

  await expect(app.findText(/^Next exception on January 16/)).toBeVisible();
});

test('the pause comes before the choice', async ({ app }) => {
  await app.loadSetup({ balanceMinutes: 100, limitRules: { pauseSeconds: 30 } });
  await openSpendFromShield(app);
  await expect(app.findText(/^Continue in \d+$/)).toBeVisible();

  await skipMinutes(app, 0.5);
  await app.pressButton('Continue');
  await app.pressButton('Open for 5 minutes');

  await expect(app.findText('Your apps are open')).toBeVisible();
});

test('clearing the lock waits, and Home then offers the same items', async ({ app }) => {
  await app.loadSetup({ balanceMinutes: 100, limitRules: { waitHours: 1 } });
  await openSettingsPage(app, 'settings.lock.edit');
  await app.pressLocalizedButton('appPicker.clear.action');
  await app.pressButton('Start the wait');
  await expect(app.findText(/^Ready today at 10:4\d\sAM$/)).toBeVisible();

  await skipMinutes(app, 60);
  await app.pressButton('Apply now');
  await expect(app.findButton('Choose apps')).toBeVisible();
  await app.page.evaluate('simulator.launchApp(simulator.getProcess().device)');
  await app.pressButton('Lock again');

  await expect(app.findButton('Open locked apps')).toBeVisible();
});
