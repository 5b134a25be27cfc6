import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../test/renderApp';

it('returns to Home with the balance after a rendering error', async () => {
  const { device } = await renderApp({ balanceMinutes: 15 });
  Object.defineProperty(device.system, 'appVersion', {
    get() {
      throw new Error('Simulated rendering error');
    },
  });
  // React reports the caught error on the console.
  const consoleError = jest.mocked(console.error).mockImplementation(() => {});
  await pressButton('Settings');
  consoleError.mockClear();

  await pressButton('Try again');

  expect(screen.getByLabelText('Your minutes: 15 min')).toBeOnTheScreen();
});
