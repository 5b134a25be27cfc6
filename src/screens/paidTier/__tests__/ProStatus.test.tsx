import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { pressButton, simulateEvent, skipTime } from '../../../../test/renderApp';
import { renderPaidTier, renderSettings } from '../../../../test/renderSettings';

it('shows the plan and its date until the user closes the screen', async () => {
  const { device } = await renderPaidTier({ plan: 'yearly' });

  await skipTime(device, 10_000);

  expect(screen.getByText('Yearly')).toBeOnTheScreen();
  expect(screen.getByText('Jan 9, 2028')).toBeOnTheScreen();
});

it("opens Apple's subscription sheet", async () => {
  const { device } = await renderPaidTier({ plan: 'monthly' });

  await pressButton('Manage subscription');

  expect(device.billing.store.getState().hasShownSubscriptionSheet).toBe(true);
});

it('offers nothing to manage for a one-time purchase', async () => {
  await renderPaidTier({ plan: 'lifetime' });

  expect(screen.getByText('Never expires')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Manage subscription' })).toBeNull();
});

it.each([
  ['ok', /up to date/],
  ['offline', /You still have Pro/],
])('answers a Restore with outcome %s', async (billingOutcome, expectedMessage) => {
  await renderPaidTier({ plan: 'monthly', billingOutcome });

  await pressButton('Restore');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('explains the grace period', async () => {
  const { device } = await renderSettings({ plan: 'monthly', billingOutcome: 'offline' });
  await skipTime(device, 33 * millisecondsInDay);

  await pressButton(/Lumova Pro/);

  expect(screen.getByText(/Your renewal is not confirmed yet/)).toBeOnTheScreen();
});

it('confirms a purchase that follows a lapse on the same screen', async () => {
  const { device } = await renderPaidTier({ plan: 'monthly' });
  await simulateEvent(() => device.billing.sendUpdate(null));

  await pressButton('Buy for $24.99 a year');

  expect(screen.getByText(/^Thank you/)).toBeOnTheScreen();
});
