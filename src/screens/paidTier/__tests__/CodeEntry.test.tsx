import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, simulateEvent, skipTime } from '../../../../test/renderApp';
import { renderPaidTier } from '../../../../test/renderPaidTier';

async function enterCode(code, outcome = 'ok', plan = null) {
  const app = await renderPaidTier({ plan });
  await pressButton('Redeem code');
  fireEvent.changeText(screen.getByLabelText('Offer code'), code);
  await app.setOutcome(outcome);
  return app;
}

async function pressReturnKey() {
  await simulateEvent(() => fireEvent(screen.getByLabelText('Offer code'), 'submitEditing'));
}

it('shows the paid state for a valid code', async () => {
  await enterCode('SPRING27');

  await pressButton('Redeem');

  expect(screen.getByRole('heading', { name: 'You have Pro' })).toBeOnTheScreen();
});

it('submits with the return key', async () => {
  const { device } = await enterCode('SPRING27');

  await pressReturnKey();

  expect(device.billing.store.getState().redeemedCodes).toEqual(['SPRING27']);
});

it.each([
  ['a blank code', '  ', 'ok'],
  ['a code while offline', 'SPRING27', 'offline'],
])('does not submit %s', async (_, code, outcome) => {
  const { device } = await enterCode(code, outcome);

  await pressReturnKey();

  expect(screen.getByRole('button', { name: 'Redeem' })).toBeDisabled();
  expect(device.billing.store.getState().redeemedCodes).toEqual([]);
});

it('shows a Pro user the redeemed offer', async () => {
  await enterCode('SPRING27', 'ok', 'monthly');

  await pressButton('Redeem');

  expect(screen.getByText(/^Thank you/)).toBeOnTheScreen();
});

it.each([
  ['badCode', /That code was not redeemed/],
  ['noCodeApplied', /No code has been applied/],
])('explains the outcome %s', async (outcome, expectedMessage) => {
  await enterCode('SPRING72', outcome);

  await pressButton('Redeem');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('keeps the typed text after an error', async () => {
  await enterCode('SPRING72', 'badCode');

  await pressButton('Redeem');

  expect(screen.getByLabelText('Offer code')).toHaveDisplayValue('SPRING72');
});

it('removes the error when the field is cleared', async () => {
  await enterCode('SPRING72', 'badCode');
  await pressButton('Redeem');

  fireEvent.changeText(screen.getByLabelText('Offer code'), '');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('sends the same code again after the timeout', async () => {
  const { device } = await enterCode('SPRING27', 'slow');
  await pressButton('Redeem');
  await skipTime(device, 20_000);

  await pressButton('Try again');

  expect(device.billing.store.getState().redeemedCodes).toEqual(['SPRING27', 'SPRING27']);
});

it('leads back to the plans', async () => {
  await enterCode('');

  await pressButton('Back');

  expect(screen.getAllByRole('radio')).toHaveLength(3);
});
