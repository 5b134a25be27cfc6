import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/renderApp';
import { renderPaidTier } from '../../../../test/renderPaidTier';

it('shows the paid state of an earlier purchase', async () => {
  const { device } = await renderPaidTier();
  device.billing.setPurchase('lifetime');

  await pressButton('Restore');

  expect(screen.getByText('Never expires')).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await renderPaidTier();

  await pressButton('Restore');

  expect(screen.getByRole('alert')).toHaveTextContent(/nothing to restore/);
});

it('says when the App Store is unreachable on a working network', async () => {
  const { device } = await renderPaidTier();
  jest.spyOn(device.billing, 'restore').mockResolvedValue({ status: 'offline' });

  await pressButton('Restore');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be reached/);
});

it('answers at once while offline', async () => {
  await renderPaidTier({ billingOutcome: 'offline' });

  await pressButton('Restore');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be reached/);
});

it('explains the prices that it shows after finding an expiry', async () => {
  const { device } = await renderPaidTier({ plan: 'monthly' });
  device.billing.setPurchase(null);

  await pressButton('Restore');

  expect(screen.getByRole('alert')).toHaveTextContent(/Pro has ended/);
});
