import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

async function beginFreeReset(app: AppDriver) {
  await app.loadSetup();
  await app.pressButton('Daily Reset');
  await app.pressButton('Begin your free Reset');
  await expect(app.findText('Move 1 of 9')).toBeVisible();
}

test('completes the free Daily Reset, which then locks', async ({ app }) => {
  await beginFreeReset(app);

  await app.pressPanelButton('Clock', '+5 min');
  await app.pressPanelButton('Clock', '+5 min');
  await expect(app.findText('Reset complete')).toBeVisible();
  await app.pressButton('Done');
  await expect(app.phone.getByLabel('Your minutes: 5 min')).toBeVisible();
  await app.pressButton('Daily Reset');

  await expect(app.findButton('See Lumova Pro')).toBeVisible();
});

test('pauses while another app is open', async ({ app }) => {
  await beginFreeReset(app);

  await app.pressPanelButton('Open', 'Chirp');
  await app.pressPanelButton('Clock', '+1 hour');
  await app.pressPanelButton('Open', 'Lumova');
  await app.pressButton('Resume');

  await expect(app.findText('Move 1 of 9')).toBeVisible();
});

test('changes to seated during a run', async ({ app }) => {
  await beginFreeReset(app);

  await app.phone.getByRole('switch', { name: 'Seated' }).click();

  await expect(app.findText(/^Sit tall and breathe slowly/)).toBeVisible();
});

test('keeps the free run after a confirmed exit', async ({ app }) => {
  await beginFreeReset(app);

  await app.pressButton('Close');
  await app.pressButton('Leave');
  await app.pressButton('Daily Reset');

  await expect(app.findButton('Begin your free Reset')).toBeVisible();
});

test('buys Pro from the locked Daily Reset and begins a run', async ({ app }) => {
  await app.loadSetup({ hasCompletedReset: true });
  await app.pressButton('Daily Reset');

  await app.pressButton('See Lumova Pro');
  await app.pressButton(/^Buy for/);
  await app.pressButton('Begin');

  await expect(app.findText('Move 1 of 9')).toBeVisible();
});
