import { FRESH_INSTALL, type DeviceSetup } from '../../dev/deviceSetup';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

async function requestScreenTime(app: AppDriver, setup: Partial<DeviceSetup> = {}) {
  await app.loadSetup({ ...FRESH_INSTALL, ...setup });
  await app.pressButton('Continue');
  await app.pressButton('I understand');
  await app.pressButton('Continue');
}

test('a new user locks a group and sees the Shield on one of its apps', async ({ app }) => {
  await requestScreenTime(app);
  await app.pressButton('Continue');
  await app.pressButton('Choose apps');
  await app.togglePickerItems(['Social']);
  await expect(app.findButton('Earn minutes')).toBeVisible();

  await app.pressPanelButton('Open', 'Chirp');

  await expect(app.findText('Move to earn minutes')).toBeVisible();
});

test('Back from App Picker leads to Home, not to onboarding', async ({ app }) => {
  await requestScreenTime(app);
  await app.pressButton('Continue');

  await app.phone.getByLabel('Home, back').click();

  await expect(app.findText('Nothing is locked yet. Start with one app.')).toBeVisible();
});

test('a user who refuses Screen Time locks an app later from Home', async ({ app }) => {
  await requestScreenTime(app, { authorizationRefusal: 'declined' });
  await expect(app.findText('Screen Time access is off')).toBeVisible();
  await app.pressButton('Not now');
  await app.pressButton('Choose apps');

  await app.pressPanelButton('Screen Time', 'Allow prompts');
  await app.pressButton('Choose apps');
  await app.togglePickerItems(['Glimpse']);
  await expect(app.findText('A few useful notifications')).toBeVisible();
  await app.pressButton('Continue');

  await expect(app.findButton('Earn minutes')).toBeVisible();
});
