import { captureScreenshot } from '../support/captureScreenshot';
import { test } from '../support/fixtures';

const SETUPS = {
  'home-empty': { lockedItemIds: [], todayStepCount: 310 },
  'home-locked': { balanceMinutes: 23.5, light: 742, todayStepCount: 2_400 },
  'home-zero-balance': { light: 34, todayStepCount: 820 },
  'home-steps-not-asked': { balanceMinutes: 4, light: 90, stepsPermission: 'notDetermined' },
  'home-steps-refused': { balanceMinutes: 7.75, light: 320, stepsPermission: 'denied' },
  'home-steps-unavailable': { balanceMinutes: 12, light: 1_400, stepsPermission: 'unavailable' },
  'home-pro-lapsed': {
    balanceMinutes: 12,
    light: 1_400,
    lockedItemIds: ['chirp', 'games'],
    hasCompletedReset: true,
  },
  'home-final-form': { balanceMinutes: 1_284.25, light: 12_480, todayStepCount: 12_730 },
  'recovery-unreadable': { storedData: 'invalid' },
  'recovery-newer-version': { storedData: 'newerVersion' },
};

for (const [name, setup] of Object.entries(SETUPS)) {
  test(name, async ({ app }) => {
    await app.loadSetup(setup);
    await captureScreenshot(app, name);
  });
}

test('home-apps-open', async ({ app }) => {
  await app.loadSetup({ balanceMinutes: 23.5, light: 3_120, todayStepCount: 730 });
  await app.runScript(({ store }) => store.actions.spendMinutes(15));
  await app.runScript(({ device }) => device.clock.advanceTime(198_000));
  await captureScreenshot(app, 'home-apps-open');
});

test('home-apps-open-zero-balance', async ({ app }) => {
  await app.loadSetup({ balanceMinutes: 15, light: 742 });
  await app.runScript(({ store }) => store.actions.spendMinutes(15));
  await captureScreenshot(app, 'home-apps-open-zero-balance');
  await app.pressLocalizedButton('common.relockNow');
  await captureScreenshot(app, 'home-relocked');
});

test('home-authorization-lost', async ({ app }) => {
  await app.loadSetup({ balanceMinutes: 23.5, light: 742 });
  await app.pressPanelButton('Screen Time', 'Revoke');
  await captureScreenshot(app, 'home-authorization-lost');
});

test('home-save-failed', async ({ app }) => {
  await app.loadSetup({ light: 742, todayStepCount: 2_400 });
  await app.pressPanelButton('Faults', 'Disk full');
  await app.pressLocalizedButton('home.steps.claim');
  await captureScreenshot(app, 'home-save-failed');
});

test('home-lock-failed', async ({ app }) => {
  await app.loadSetup({ balanceMinutes: 23.5, light: 742 });
  await app.runScript(({ device, store }) => {
    device.nativeCalls.setFault('screenTime.reconcileLock', 'failure');
    return store.actions.reconcileLock();
  });
  await captureScreenshot(app, 'home-lock-failed');
});

test('home-evolution', async ({ app }) => {
  await app.loadSetup({ light: 48, todayStepCount: 1_200 });
  await app.pressLocalizedButton('home.steps.claim');
  await app.waitForEvolution();
  await captureScreenshot(app, 'home-evolution');
});
