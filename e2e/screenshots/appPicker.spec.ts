import type { DeviceSetup } from '../../dev/deviceSetup';
import type { AppDriver } from '../support/AppDriver';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';

const ITEM_IDS = ['chirp', 'games', 'news-site'];

async function openEmptyPicker(app: AppDriver, setup: Partial<DeviceSetup> = {}) {
  await app.loadSetup({ lockedItemIds: [], ...setup });
  await app.pressLocalizedButton('common.chooseApps');
  await app.findText(app.getText('appPicker.empty.title')).waitFor();
}

async function openLapsedPicker(app: AppDriver) {
  await app.loadSetup({ lockedItemIds: ITEM_IDS, light: 742 });
  await app.pressLocalizedButton('home.lapse.action');
}

async function pickItems(app: AppDriver, itemIds: string[]) {
  await app.runScript(({ device }, ids) => device.screenTime.setNextPickerResult(ids), itemIds);
  await app.pressLocalizedButton('common.chooseApps');
}

async function changeSelection(app: AppDriver, itemIds: string[]) {
  await app.runScript(({ device }, ids) => device.screenTime.setNextPickerResult(ids), itemIds);
  await app.pressLocalizedButton('appPicker.change');
}

test('app-picker-empty', async ({ app }) => {
  await openEmptyPicker(app);
  await captureState(app, 'app-picker-empty', 'appPicker.empty.title');
  await pickItems(app, []);
  await captureState(app, 'app-picker-empty-result', 'appPicker.results.empty');
});

test('app-picker-over-50', async ({ app }) => {
  await openEmptyPicker(app, { plan: 'yearly', light: 90 });
  await pickItems(
    app,
    Array.from({ length: 51 }, (_, index) => `app-${index}`),
  );
  await captureState(app, 'app-picker-over-50', 'appPicker.results.tooManyItems', { limit: 50 });
});

test('app-picker-requires-pro', async ({ app }) => {
  await openEmptyPicker(app);
  await pickItems(app, ITEM_IDS);
  await app.pressLocalizedButton('common.close');
  await captureState(app, 'app-picker-requires-pro', 'appPicker.results.requiresPro');
});

test('app-picker-chosen', async ({ app }) => {
  await openLapsedPicker(app);
  await app.pressPanelButton('Subscription', 'Renew');
  await captureState(app, 'app-picker-chosen', 'appPicker.locked.title');
  await app.pressLocalizedButton('appPicker.clear.action');
  await captureState(app, 'app-picker-confirm-clearing', 'appPicker.clear.title');
});

test('app-picker-lapse', async ({ app }) => {
  await openLapsedPicker(app);
  await captureState(app, 'app-picker-lapse', 'appPicker.lapse.title');
  await app.pressLocalizedButton('appPicker.lapse.confirm');
  await captureState(app, 'app-picker-paused', 'appPicker.paused.footer');
  await changeSelection(app, []);
  await captureState(app, 'app-picker-emptied', 'appPicker.results.emptied');
  await changeSelection(app, ['tiles']);
  await captureState(app, 'app-picker-confirm-replacing', 'appPicker.replacePaused.title');
});

test('app-picker-repair', async ({ app }) => {
  await app.loadSetup({ light: 320, authorizationRefusal: 'declined' });
  await app.pressPanelButton('Screen Time', 'Revoke');
  await app.pressLocalizedButton('home.repairLock');
  await captureState(app, 'app-picker-repair', 'appPicker.revoked.title');
  await app.pressLocalizedButton('common.chooseApps');
  await captureState(app, 'app-picker-refused', 'authorizationRefusals.declined');
});

test('app-picker-lock-status', async ({ app }) => {
  await app.loadSetup({ balanceMinutes: 15, light: 1_400 });
  await app.pressLocalizedButton('titles.settings');
  await app.pressButton(new RegExp(app.getText('settings.lock.edit')));
  await app.runScript(({ store }) => store.actions.spendMinutes(5));
  await captureState(app, 'app-picker-apps-open', 'appPicker.unlocked.title');
  await app.runScript(({ device, store }) => {
    device.nativeCalls.setFault('screenTime.reconcileLock', 'failure');
    return store.actions.reconcileLock();
  });
  await captureState(app, 'app-picker-lock-failed', 'appPicker.failed.title');
});
