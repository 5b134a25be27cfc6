import { FRESH_INSTALL } from '../../dev/deviceSetup';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';

const REFUSALS = [
  'declined',
  'noPasscode',
  'invalidAccount',
  'restricted',
  'offline',
  'unavailable',
] as const;

test('onboarding-pages', async ({ app }) => {
  await app.loadSetup(FRESH_INSTALL);
  await captureState(app, 'onboarding-welcome', 'onboarding.welcome.message');
  await app.pressLocalizedButton('common.continue');
  await captureState(app, 'onboarding-health', 'healthNotice.title');
  await app.pressLocalizedButton('healthNotice.accept');
  await captureState(app, 'onboarding-screen-time', 'onboarding.screenTime.title');
  await app.pressLocalizedButton('common.continue');
  await captureState(app, 'onboarding-notifications', 'onboarding.notifications.title');
});

test('notification-offer', async ({ app }) => {
  await app.loadSetup({ notificationPermission: 'notDetermined' });
  await captureState(app, 'notification-offer', 'onboarding.notifications.title');
});

for (const refusal of REFUSALS) {
  test(`onboarding-refused-${refusal}`, async ({ app }) => {
    await app.loadSetup({ ...FRESH_INSTALL, authorizationRefusal: refusal });
    await app.pressLocalizedButton('common.continue');
    await app.pressLocalizedButton('healthNotice.accept');
    await app.pressLocalizedButton('common.continue');
    await captureState(app, `onboarding-refused-${refusal}`, `authorizationRefusals.${refusal}`);
  });
}
