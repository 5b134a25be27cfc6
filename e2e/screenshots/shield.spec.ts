import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';

test('shield-minutes', async ({ app }) => {
  await app.loadSetup({ balanceMinutes: 23.5, light: 742 });
  await app.pressPanelButton('Open', 'Glimpse');
  await captureState(app, 'shield-minutes', 'shield.balanceSubtitle');
});

test('shield-zero-balance', async ({ app }) => {
  await app.loadSetup({ light: 90 });
  await app.pressPanelButton('Open', 'Glimpse');
  await captureState(app, 'shield-zero-balance', 'shield.emptyTitle');
});

test('shield-confirmation', async ({ app }) => {
  await app.loadSetup({ balanceMinutes: 23.5, light: 742 });
  await app.runScript(({ device }) => {
    const enabledAtSeconds = Math.floor(device.clock.getCurrentTime().getTime() / 1000);
    device.screenTime.store.setState({ quickSpendConfirmation: { enabledAtSeconds } });
  });
  await app.pressPanelButton('Open', 'Glimpse');
  await app.pressLocalizedButton('shield.quickSpendButton', { minutes: 5 });
  await captureState(app, 'shield-confirmation', 'shield.confirmationSubtitle');
});

test('shield-hand-off', async ({ app }) => {
  await app.loadSetup({ balanceMinutes: 12, light: 1_400, notificationPermission: 'denied' });
  await app.pressPanelButton('Shield hand-off', 'manual');
  await app.pressPanelButton('Open', 'Glimpse');
  await app.pressLocalizedButton('shield.spendButton');
  await captureState(app, 'shield-hand-off', 'shield.handOffTitle');
});
