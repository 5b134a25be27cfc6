import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';

const SETUP = { light: 742, todayStepCount: 8_400 };
const MINUTES = { minutes: 40 };

test('steps-from-shield', async ({ app }) => {
  await app.loadSetup(SETUP);
  await app.pressPanelButton('Open', 'Glimpse');
  await captureState(app, 'shield-steps-waiting', 'stepOffer.waiting', MINUTES);
  await app.pressLocalizedButton('shield.claimButton');
  await captureState(app, 'workout-steps-waiting', 'stepOffer.waiting', MINUTES);
  await app.findButton(app.getText('home.steps.claim')).last().click();
  await captureState(app, 'workout-steps-claimed', 'stepOffer.claimed', MINUTES);
});

test('spend-steps-waiting', async ({ app }) => {
  await app.loadSetup({ ...SETUP, balanceMinutes: 2 });
  await app.pressLocalizedButton('common.openLockedApps');
  await captureState(app, 'spend-steps-waiting', 'stepOffer.waiting', MINUTES);
});

test('home-steps-stopped', async ({ app }) => {
  await app.loadSetup(SETUP);
  await app.pressPanelButton('Motion', 'denied');
  await captureState(app, 'home-steps-stopped', 'home.steps.stopped');
});
