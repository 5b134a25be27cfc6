import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { pressButton, simulateEvent, skipTime } from '../../../../test/renderApp';
import { renderPaidTier } from '../../../../test/renderPaidTier';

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

describe('a one-time owner who still has a subscription', () => {
  function renderWithSubscription() {
    return renderPaidTier({ plan: 'lifetime' }, ({ billing }) =>
      billing.store.setState({ hasOutrankedSubscription: true }),
    );
  }

  it('is told about it', async () => {
    await renderWithSubscription();

    expect(screen.getByText(/You also have a subscription/)).toBeOnTheScreen();
  });

  it('can manage it', async () => {
    const { device } = await renderWithSubscription();

    await pressButton('Manage subscription');

    expect(device.billing.store.getState().hasShownSubscriptionSheet).toBe(true);
  });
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
  await renderPaidTier({ plan: 'monthly', billingOutcome: 'offline' }, ({ clock }) =>
    clock.advanceTime(33 * millisecondsInDay),
  );

  expect(screen.getByText(/Your renewal is not confirmed yet/)).toBeOnTheScreen();
});

it('confirms a purchase that follows a lapse on the same screen', async () => {
  const { device } = await renderPaidTier({ plan: 'monthly' });
  await simulateEvent(() => device.billing.sendUpdate(null));

  await pressButton('Buy for $24.99 a year');

  expect(screen.getByText(/^Thank you/)).toBeOnTheScreen();
});
