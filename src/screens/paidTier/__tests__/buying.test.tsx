import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../../dev/createFakeDevice';
import { pressButton, pressControl, simulateEvent, skipTime } from '../../../../test/renderApp';
import { renderPaidTier } from '../../../../test/renderPaidTier';
import { renderScreens } from '../../../../test/renderScreens';

const BUY_BUTTON = 'Buy for $24.99 a year';

async function buyWithOutcome(outcome) {
  const app = await renderPaidTier();
  await app.setOutcome(outcome);
  await pressButton(BUY_BUTTON);
  return app;
}

async function buyFromSettings(outcome) {
  const app = await renderScreens(await createFakeDevice(), ['Settings', 'PaidTier']);
  await simulateEvent(() => app.device.billing.store.setState({ outcome }));
  await pressButton(BUY_BUTTON);
  return app;
}

/** Starts a purchase that the test settles, and lets it time out. */
async function buyUntilTimeout() {
  const app = await renderPaidTier();
  const purchase = {};
  jest
    .spyOn(app.device.billing, 'buy')
    .mockReturnValueOnce(
      new Promise((resolve, reject) => Object.assign(purchase, { resolve, reject })),
    );
  await pressButton(BUY_BUTTON);
  await skipTime(app.device, 20_000);
  return { ...app, purchase };
}

describe('a successful purchase', () => {
  it('shows the paid state of the selected plan', async () => {
    await renderPaidTier();
    await pressControl('radio', /Monthly/);

    await pressButton('Buy for $3.99 a month');

    expect(screen.getByRole('heading', { name: 'You have Pro' })).toBeOnTheScreen();
    expect(screen.getByText('Feb 9, 2027')).toBeOnTheScreen();
  });

  it('returns to the previous screen', async () => {
    const { device } = await buyFromSettings('ok');

    await skipTime(device, 3_000);

    expect(screen.getByRole('button', { name: /Active · Yearly/ })).toBeOnTheScreen();
  });

  it('keeps the paid state while a system sheet covers the app', async () => {
    const { device } = await buyWithOutcome('ok');
    await simulateEvent(() => device.lifecycle.setState('inactive'));

    await skipTime(device, 10_000);

    expect(screen.getByRole('heading', { name: 'You have Pro' })).toBeOnTheScreen();
  });

  it('is requested once on a double tap', async () => {
    const { device } = await renderPaidTier();
    const buySpy = jest.spyOn(device.billing, 'buy');
    const button = screen.getByRole('button', { name: BUY_BUTTON });

    await simulateEvent(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(buySpy).toHaveBeenCalledTimes(1);
  });
});

it.each([
  ['declined', /The payment was declined/],
  ['unverified', /could not be verified/],
  ['pending', /once your purchase is approved/],
])('explains a purchase that is %s', async (outcome, expectedMessage) => {
  await buyWithOutcome(outcome);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('shows no message after a cancellation', async () => {
  await buyWithOutcome('cancelled');

  expect(screen.getByRole('button', { name: BUY_BUTTON })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

describe('a slow purchase', () => {
  it('shows progress until the timeout', async () => {
    const { device } = await buyWithOutcome('slow');

    await skipTime(device, 19_999);

    expect(screen.getByRole('button', { name: 'Waiting for the App Store' })).toBeBusy();
  });

  it('offers Try again at 20 s', async () => {
    const { device } = await buyWithOutcome('slow');

    await skipTime(device, 20_000);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  it('grants nothing at the timeout', async () => {
    const { device, getData } = await buyWithOutcome('slow');

    await skipTime(device, 20_000);

    expect(getData().entitlement.tier).toBe('free');
  });

  it('shows the paid state when it succeeds at 35 s', async () => {
    const { device } = await buyWithOutcome('slow');
    await skipTime(device, 20_000);

    await skipTime(device, 15_000);

    expect(screen.getByRole('heading', { name: 'You have Pro' })).toBeOnTheScreen();
  });

  it('is granted after the user has closed the screen', async () => {
    const { device } = await buyFromSettings('slow');
    await pressButton('Close');

    await skipTime(device, 35_000);

    expect(screen.getByRole('button', { name: /Active · Yearly/ })).toBeOnTheScreen();
  });

  it('removes the timeout message when the user then cancels', async () => {
    const { purchase } = await buyUntilTimeout();

    await simulateEvent(() => purchase.resolve({ status: 'cancelled' }));

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('reports an error that follows the timeout', async () => {
    const { purchase } = await buyUntilTimeout();

    await simulateEvent(() => purchase.reject(new Error('Simulated StoreKit error')));

    expect(screen.getByRole('alert')).toHaveTextContent(/That did not work/);
  });

  it('does not show its refusal during a newer attempt', async () => {
    const { purchase, setOutcome } = await buyUntilTimeout();
    await setOutcome('slow');
    await pressButton('Try again');

    await simulateEvent(() => purchase.resolve({ status: 'declined' }));

    expect(screen.getByRole('button', { name: 'Waiting for the App Store' })).toBeBusy();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
