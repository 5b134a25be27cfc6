import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { openSettingsPage } from '../support/settingsNavigation';

async function expectShieldedItems(app: AppDriver, itemIds: string[]) {
  await expect
    .poll(() => app.runScript(({ device }) => device.screenTime.store.getState().shieldedItemIds))
    .toEqual(itemIds);
}

test('buys Pro from App Picker and locks the second app', async ({ app }) => {
  await app.loadSetup();
  await openSettingsPage(app, 'settings.lock.edit');
  await app.pressButton('Change selection');
  await app.togglePickerItems(['Chirp']);

  await app.phone.getByRole('radio', { name: 'Monthly' }).click();
  await app.pressButton('Buy for $3.99 a month');

  await expect(app.findButton('Change selection')).toBeVisible();
  await expect(app.findText('Chirp')).toBeVisible();
  await expectShieldedItems(app, ['glimpse', 'chirp']);
});

test('redeems a code after correcting it', async ({ app }) => {
  await app.loadSetup({ billingOutcome: 'badCode' });
  await openSettingsPage(app, 'titles.paidTier');
  await app.pressButton('Redeem code');
  const codeField = app.phone.getByLabel('Offer code');

  await codeField.fill('spring72');
  await app.pressButton('Redeem');
  await expect(app.phone.getByRole('alert')).toContainText('That code was not redeemed');
  await expect(codeField).toHaveValue('spring72');

  await app.pressPanelButton('Outcome', 'ok');
  await codeField.fill('spring27');
  await codeField.press('Enter');
  await expect(app.findText('Active · Offer code')).toBeVisible();
});

test('keeps one item through a lapse and restores the rest on renewal', async ({ app }) => {
  await app.loadSetup({ plan: 'monthly', lockedItemIds: ['chirp', 'glimpse', 'games'] });

  await app.pressPanelButton('Subscription', 'Expire');
  await expect(app.findText('Pro has ended')).toBeVisible();
  await expectShieldedItems(app, ['chirp']);

  await app.pressButton('Choose');
  await app.phone.getByRole('radio').last().click();
  await app.pressButton('Keep this one locked');
  await expectShieldedItems(app, ['games']);

  await app.pressPanelButton('Subscription', 'Renew');
  await expectShieldedItems(app, ['chirp', 'glimpse', 'games']);
});

test('shows everything needed to buy without scrolling, beside a refusal too', async ({ app }) => {
  await app.loadSetup({ billingOutcome: 'declined' });
  await openSettingsPage(app, 'titles.paidTier');

  await app.pressButton('Buy for $24.99 a year');

  await expect(app.phone.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expect(app.phone.getByRole('radio', { name: 'One-time' })).toBeInViewport({ ratio: 1 });
  await expect(app.phone.getByRole('link', { name: 'Terms' })).toBeInViewport({ ratio: 1 });
});
