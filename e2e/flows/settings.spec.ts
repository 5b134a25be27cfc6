import { expect, test } from '../support/fixtures';
import { openSettingsPage, pressSettingsRow } from '../support/settingsNavigation';

test('sets the reminder and opens Daily Reset from it', async ({ app }) => {
  await app.loadSetup({ lockedItemIds: [], notificationPermission: 'notDetermined' });
  await app.pressButton('Settings');
  const reminderSwitch = app.phone.getByRole('switch', { name: 'Reminder' });
  const timePicker = app.phone.getByLabel('Reminder time');

  await reminderSwitch.click();
  await expect(reminderSwitch).toBeChecked();
  await timePicker.fill('4:15');
  await timePicker.press('Enter');
  await expect(timePicker).toHaveValue(/^5:00\sAM$/);

  await app.pressPanelButton('App', 'Tap the reminder');
  await expect(app.findButton(/^Begin/)).toBeVisible();
});

test('changes the language of the screens and the Shield', async ({ app }) => {
  await app.loadSetup({ balanceMinutes: 7.75 });
  await openSettingsPage(app, 'titles.language');

  await app.phone.getByRole('radio', { name: 'Spanish' }).click();
  await expect(app.phone.getByRole('heading', { name: 'Idioma', exact: true })).toBeVisible();

  await app.pressPanelButton('Open', 'Glimpse');
  await expect(app.findText('Tienes 7,75 min')).toBeVisible();
});

test('relocks and refunds the minutes that the row shows', async ({ app }) => {
  await app.loadSetup({ balanceMinutes: 15 });
  await app.pressButton('Settings');
  await app.runScript(({ store }) => store.actions.spendMinutes(15));
  await app.pressPanelButton('Clock', '+5 min');
  await expect(app.findText('9 min back')).toBeVisible();

  await pressSettingsRow(app, 'common.relockNow');

  await app.pressPanelButton('Open', 'Glimpse');
  await expect(app.findText('You have 9 min')).toBeVisible();
});
