import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../test/renderApp';

it('returns to Home with the balance after a rendering error', async () => {
  const { device } = await renderApp({ balanceMinutes: 15 });
  const consoleError = jest.mocked(console.error).mockImplementation(() => {});
  const getCurrentTime = jest.spyOn(device.clock, 'getCurrentTime').mockImplementation(() => {
    throw new Error('Simulated rendering error');
  });
  await pressButton('Settings');
  getCurrentTime.mockRestore();
  // React reports the caught error on the console.
  consoleError.mockClear();

  await pressButton('Try again');

  expect(screen.getByLabelText('Your minutes: 15 min')).toBeOnTheScreen();
});
