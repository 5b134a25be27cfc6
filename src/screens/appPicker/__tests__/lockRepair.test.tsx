import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../../dev/createFakeDevice';
import type { DeviceSetup } from '../../../../dev/deviceSetup';
import { pickItems } from '../../../../test/lockSteps';
import {
  pressButton,
  renderApp,
  renderAppOnDevice,
  runInBackground,
} from '../../../../test/renderApp';

async function openRepair(setup: Partial<DeviceSetup> = {}) {
  const { device } = await renderApp({ lockedItemIds: ['glimpse'], ...setup });
  await runInBackground(device, device.screenTime.revokeAuthorization);
  await pressButton('Restore the lock');
  return device;
}

it('offers a repair at the first launch after a restore has dropped the authorization', async () => {
  const device = await createFakeDevice();
  device.screenTime.revokeAuthorization();

  await renderAppOnDevice(device);

  expect(screen.getByRole('button', { name: 'Restore the lock' })).toBeOnTheScreen();
});

it('asks for a new selection and does not list the void one', async () => {
  await openRepair();

  expect(screen.getByText('Choose your apps again')).toBeOnTheScreen();
  expect(screen.queryByText('Glimpse')).toBeNull();
});

it('takes priority over the choice after a lapse', async () => {
  await openRepair({ plan: null, lockedItemIds: ['glimpse', 'chirp'] });

  expect(screen.getByText('Choose your apps again')).toBeOnTheScreen();
});

it('locks the app that is picked again', async () => {
  const device = await openRepair();

  await pickItems(device, ['glimpse']);

  expect(device.screenTime.isShielded('glimpse')).toBe(true);
});

it('keeps the balance and the light', async () => {
  const device = await openRepair({ balanceMinutes: 12, light: 120 });

  await pickItems(device, ['glimpse']);

  expect(screen.getByLabelText('Your minutes: 12 min')).toBeOnTheScreen();
  expect(screen.getByText('120 light')).toBeOnTheScreen();
});

it('explains a refusal and does not open the picker', async () => {
  const device = await openRepair({ authorizationRefusal: 'noPasscode' });

  await pressButton('Choose apps');

  expect(screen.getByRole('alert', { name: /has no passcode/ })).toBeOnTheScreen();
  expect(device.screenTime.store.getState().pickerRequest).toBeNull();
});

it('opens the picker when a retry is approved', async () => {
  const device = await openRepair({ authorizationRefusal: 'declined' });
  await pressButton('Choose apps');
  device.screenTime.store.setState({ authorizationRefusal: null });

  await pressButton('Retry');

  expect(device.screenTime.store.getState().pickerRequest).not.toBeNull();
});

it('opens the picker on a second tap when the first request never returns', async () => {
  const device = await openRepair();
  jest.spyOn(device.screenTime, 'requestAuthorization').mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Choose apps');

  await pressButton('Choose apps');

  expect(device.screenTime.store.getState().pickerRequest).not.toBeNull();
});
