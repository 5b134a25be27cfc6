import { MAX_WINDOW_HOURS } from '../../src/domain/wallet/wallet';
import type { AppDriver } from '../support/AppDriver';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';

async function openSpend(app: AppDriver, balanceMinutes = 42.5) {
  await app.loadSetup({ balanceMinutes, light: 742 });
  await app.pressLocalizedButton('common.openLockedApps');
}

async function selectOption(app: AppDriver, title: string) {
  await app.phone.getByRole('radio', { name: new RegExp(`^${title} `) }).click();
}

async function openSpendDuringWindow(app: AppDriver, balanceMinutes: number, choice: 15 | 'all') {
  await app.loadSetup({ balanceMinutes, light: 742 });
  await app.findButton(app.getText('common.openLockedApps')).waitFor();
  await app.runScript(({ store }, argument) => store.actions.spendMinutes(argument), choice);
  await app.pressLocalizedButton('home.addTime');
}

test('spend-choice', async ({ app }) => {
  await openSpend(app);
  await selectOption(app, '15');
  await captureState(app, 'spend-choice', 'spend.open.confirm', { count: 15 });
  await app.pressLocalizedButton('spend.open.confirm', { count: 15 });
  await captureState(app, 'spend-apps-open', 'spend.opened.title');
});

test('spend-capped', async ({ app }) => {
  await openSpend(app, 7.75);
  await selectOption(app, '15');
  await captureState(app, 'spend-capped', 'spend.notes.balance');
});

test('spend-capped-at-24-hours', async ({ app }) => {
  await openSpend(app, 2_000.25);
  await selectOption(app, app.getText('spend.all'));
  await captureState(app, 'spend-capped-at-24-hours', 'spend.notes.windowLimit', {
    hours: MAX_WINDOW_HOURS,
  });
});

test('spend-adding-time', async ({ app }) => {
  await openSpendDuringWindow(app, 42.5, 15);
  await captureState(app, 'spend-adding-time', 'spend.extend.title');
});

test('spend-zero-balance', async ({ app }) => {
  await app.loadSetup({ light: 742 });
  await app.findButton(app.getText('home.earnMinutes')).waitFor();
  await app.runScript(({ device }) => device.operatingSystem.receiveUrl('lumova://spend'));
  await captureState(app, 'spend-zero-balance', 'spend.zero.title');
});

test('spend-window-limit', async ({ app }) => {
  await openSpendDuringWindow(app, 2_000, 'all');
  await captureState(app, 'spend-window-limit', 'spend.windowLimit.title');
});

test('spend-unlock-failed', async ({ app }) => {
  await openSpend(app);
  await app.pressPanelButton('Faults', 'Scheduling fails');
  await app.pressLocalizedButton('spend.open.confirm', { count: 5 });
  await captureState(app, 'spend-unlock-failed', 'spend.failures.unlockFailed');
});

test('spend-save-failed', async ({ app }) => {
  await openSpend(app);
  await app.pressPanelButton('Faults', 'Disk full');
  await app.pressLocalizedButton('spend.open.confirm', { count: 5 });
  await captureState(app, 'spend-save-failed', 'spend.failures.saveFailed');
});

test('spend-lock-failed', async ({ app }) => {
  await openSpend(app);
  await app.runScript(({ device }) => {
    device.screenTime.reconcileLock = () => Promise.reject(new Error('Simulated journal error'));
  });
  await app.pressLocalizedButton('spend.open.confirm', { count: 5 });
  await captureState(app, 'spend-lock-failed', 'spend.failed.title');
});

test('spend-nothing-locked', async ({ app }) => {
  await openSpend(app);
  await app.runScript(({ store }) => store.actions.clearSelection());
  await captureState(app, 'spend-nothing-locked', 'spend.empty.title');
});

test('spend-authorization-lost', async ({ app }) => {
  await openSpend(app);
  await app.pressPanelButton('Screen Time', 'Revoke');
  await captureState(app, 'spend-authorization-lost', 'spend.revoked.title');
});
