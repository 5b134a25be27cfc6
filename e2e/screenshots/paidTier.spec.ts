import type { DeviceSetup } from '../../dev/deviceSetup';
import type { AppDriver } from '../support/AppDriver';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { openSettingsPage } from '../support/settingsNavigation';

async function openPaidTier(app: AppDriver, setup: Partial<DeviceSetup> = {}) {
  await app.loadSetup({ light: 742, ...setup });
  await openSettingsPage(app, 'titles.paidTier');
}

async function buyYearlyPlan(app: AppDriver, outcome: string) {
  await openPaidTier(app);
  await app.pressPanelButton('Outcome', outcome);
  await app.pressLocalizedButton('paidTier.plans.yearly.buy', { price: '$24.99' });
}

async function enterCode(app: AppDriver) {
  await app.pressLocalizedButton('paidTier.redeemCode');
  await app.phone.getByLabel(app.getText('paidTier.code.label')).fill('SPRING27');
}

test('paid-tier-loading', async ({ app }) => {
  await openPaidTier(app, { billingOutcome: 'slow' });
  await captureState(app, 'paid-tier-loading', 'paidTier.buy');
  await app.runScript(({ device }) => device.clock.advanceTime(20_000));
  await captureState(app, 'paid-tier-loading-failed', 'paidTier.loadFailure.online');
});

test('paid-tier-plans', async ({ app }) => {
  await openPaidTier(app);
  await captureState(app, 'paid-tier-plans', 'paidTier.planNames.yearly');
});

test('paid-tier-in-progress', async ({ app }) => {
  await buyYearlyPlan(app, 'slow');
  await captureState(app, 'paid-tier-in-progress', 'paidTier.inProgress');
  await app.runScript(({ device }) => device.clock.advanceTime(20_000));
  await captureState(app, 'paid-tier-timeout', 'paidTier.outcomes.timeout');
});

for (const outcome of ['declined', 'unverified', 'pending'] as const) {
  test(`paid-tier-${outcome}`, async ({ app }) => {
    await buyYearlyPlan(app, outcome);
    await captureState(app, `paid-tier-${outcome}`, `paidTier.outcomes.${outcome}`);
  });
}

test('paid-tier-offline', async ({ app }) => {
  await openPaidTier(app);
  await app.pressPanelButton('Outcome', 'offline');
  await captureState(app, 'paid-tier-offline', 'paidTier.offlineNote');
});

test('paid-tier-offline-without-plans', async ({ app }) => {
  await openPaidTier(app, { billingOutcome: 'offline' });
  await captureState(app, 'paid-tier-offline-without-plans', 'paidTier.loadFailure.offline');
});

test('paid-tier-nothing-to-restore', async ({ app }) => {
  await openPaidTier(app, { light: 20 });
  await app.pressLocalizedButton('paidTier.restore');
  await captureState(app, 'paid-tier-nothing-to-restore', 'paidTier.outcomes.noPurchase');
});

test('paid-tier-code', async ({ app }) => {
  await openPaidTier(app, { billingOutcome: 'badCode' });
  await enterCode(app);
  await captureState(app, 'paid-tier-code-entry', 'paidTier.code.message');
  await app.pressLocalizedButton('paidTier.code.submit');
  await captureState(app, 'paid-tier-code-unknown', 'paidTier.outcomes.badCode');
});

test('paid-tier-code-not-applied', async ({ app }) => {
  await openPaidTier(app, { plan: 'monthly', billingOutcome: 'noCodeApplied' });
  await enterCode(app);
  await app.pressLocalizedButton('paidTier.code.submit');
  await captureState(app, 'paid-tier-code-not-applied', 'paidTier.outcomes.noCodeApplied');
});

test('paid-tier-lapsed', async ({ app }) => {
  await openPaidTier(app, { plan: 'monthly' });
  await app.pressPanelButton('Subscription', 'Expire');
  await captureState(app, 'paid-tier-lapsed', 'paidTier.outcomes.lapsed');
});

test('paid-tier-pro-extra-subscription', async ({ app }) => {
  await app.loadSetup({ light: 742, plan: 'lifetime' });
  await app.runScript(({ device }) =>
    device.billing.store.setState({ hasOutrankedSubscription: true }),
  );
  await openSettingsPage(app, 'titles.paidTier');
  await captureState(app, 'paid-tier-pro-extra-subscription', 'paidTier.status.extraSubscription');
});

test('paid-tier-purchased', async ({ app }) => {
  await openPaidTier(app);
  // An inactive app stays on the confirmation.
  await app.runScript(({ device }) => device.lifecycle.setState('inactive'));
  await app.pressLocalizedButton('paidTier.plans.yearly.buy', { price: '$24.99' });
  await captureState(app, 'paid-tier-purchased', 'paidTier.status.thanks');
});

test('paid-tier-pro', async ({ app }) => {
  await openPaidTier(app, { plan: 'yearly' });
  await captureState(app, 'paid-tier-pro', 'paidTier.status.manage');
  await app.pressPanelButton('Outcome', 'offline');
  await app.pressLocalizedButton('paidTier.restore');
  await captureState(app, 'paid-tier-pro-restore-failed', 'paidTier.status.restoreFailed');
});

test('paid-tier-pro-lifetime', async ({ app }) => {
  await openPaidTier(app, { plan: 'lifetime', light: 2_800 });
  await captureState(app, 'paid-tier-pro-lifetime', 'paidTier.status.neverExpires');
});

test('paid-tier-pro-grace-period', async ({ app }) => {
  await app.loadSetup({ light: 742, plan: 'monthly', billingOutcome: 'offline' });
  await app.runScript(({ device }) => device.clock.setTime(new Date('2027-02-11T09:41:00Z')));
  await openSettingsPage(app, 'titles.paidTier');
  await captureState(app, 'paid-tier-pro-grace-period', 'paidTier.status.gracePeriod');
});
