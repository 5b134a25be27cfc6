import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderApp, simulateEvent, skipTime } from '../../../../test/renderApp';
import { renderRunningReset } from './renderRunningReset';

it('shows the reward before the run begins', async () => {
  await renderApp();

  await pressButton('Daily Reset');

  expect(screen.getByText('+5 min')).toBeOnTheScreen();
  expect(screen.getByText('+10 light')).toBeOnTheScreen();
});

it('stores no run when the introduction is closed', async () => {
  const { getData } = await renderApp();
  await pressButton('Daily Reset');

  await pressButton('Close');

  expect(screen.getByText('Your minutes')).toBeOnTheScreen();
  expect(getData().resetRuns).toEqual([]);
});

it('starts one run on a double tap', async () => {
  const { getData } = await renderApp();
  await pressButton('Daily Reset');
  const beginButton = screen.getByRole('button', { name: 'Begin your free Reset' });

  await simulateEvent(() => {
    fireEvent.press(beginButton);
    fireEvent.press(beginButton);
  });

  expect(getData().resetRuns).toHaveLength(1);
});

it('credits a second run on the same day for a Pro user', async () => {
  const { device } = await renderRunningReset({ plan: 'yearly', hasCompletedReset: true });

  await skipTime(device, 540_000);
  await pressButton('Done');

  expect(screen.getByLabelText('Your minutes: 10 min')).toBeOnTheScreen();
});

it('is unlocked on the return from a purchase', async () => {
  await renderApp({ hasCompletedReset: true });
  await pressButton('Daily Reset');
  await pressButton('See Lumova Pro');

  await pressButton(/^Buy for/);
  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Begin' })).toBeOnTheScreen();
});
