import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.loadSetup({ lockedItemIds: ['glimpse'], balanceMinutes: 15 });
});

test('the Shield hands off to Spend, and the app locks when the time is up', async ({ app }) => {
  await app.pressPanelButton('Open', 'Glimpse');
  await app.pressButton('Open with my minutes');
  await app.pressButton('Open for 5 minutes');
  await expect(app.findText('Your apps are open')).toBeVisible();
  await app.pressPanelButton('Open', 'Glimpse');
  await expect(app.findText('Glimpse is open')).toBeVisible();

  await app.pressPanelButton('Clock', '+5 min');

  await expect(app.findText('You have 10 min')).toBeVisible();
});

test('Spend appears when the user has to open Lumova by hand', async ({ app }) => {
  await app.pressPanelButton('Shield hand-off', 'manual');
  await app.pressPanelButton('Open', 'Glimpse');
  await app.pressButton('Open with my minutes');
  await expect(app.findText('Open Lumova to continue')).toBeVisible();

  await app.pressPanelButton('Open', 'Lumova');

  await expect(app.findText('How long?')).toBeVisible();
});

test('the countdown adds time to a window that the Shield opened', async ({ app }) => {
  await app.pressPanelButton('Open', 'Glimpse');
  await app.pressButton('Open now for 5 min');
  await app.pressPanelButton('Open', 'Lumova');

  await app.pressButton('Add time');
  await app.pressButton('Add 5 minutes');
  await app.pressButton('Done');

  await expect(app.findText(/· 5 min saved/)).toBeVisible();
});
