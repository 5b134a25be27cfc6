import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { renderApp, runInBackground } from '../renderApp';

it('keeps 120 light after the clock moves forward 3 days', async () => {
  const { device } = await renderApp({ light: 120 });

  await runInBackground(device, () =>
    device.clock.setTime(addDays(device.clock.getCurrentTime(), 3)),
  );

  expect(screen.getByText('120 light')).toBeOnTheScreen();
});
