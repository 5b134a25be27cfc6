import { screen } from '@testing-library/react-native';

import { pickItems } from '../../../../test/lockSteps';
import { pressButton, renderApp } from '../../../../test/renderApp';

const TITLE = 'A few useful notifications';

async function lockFirstAppFromHome(notificationPermission: 'notDetermined' | 'denied') {
  const app = await renderApp({ lockedItemIds: [], notificationPermission });
  await pressButton('Choose apps');
  await pickItems(app.device, ['chirp']);
  return app;
}

it('offers notifications after a first lock that is made from Home', async () => {
  await lockFirstAppFromHome('notDetermined');

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

it('returns to Home with the answer to the prompt', async () => {
  const { store } = await lockFirstAppFromHome('notDetermined');

  await pressButton('Continue');

  expect(store.getState().notificationPermission).toBe('granted');
  expect(screen.queryByText(TITLE)).toBeNull();
});

it('returns to Home, and stays there, when the prompt fails', async () => {
  const { device } = await lockFirstAppFromHome('notDetermined');
  jest.spyOn(device.notifications, 'requestPermission').mockRejectedValue(new Error('No prompt'));

  await pressButton('Continue');

  expect(screen.queryByText(TITLE)).toBeNull();
});

it('does not ask a user who has refused', async () => {
  await lockFirstAppFromHome('denied');

  expect(screen.queryByText(TITLE)).toBeNull();
});

it('does not ask before there is a lock', async () => {
  await renderApp({ lockedItemIds: [], notificationPermission: 'notDetermined' });

  expect(screen.queryByText(TITLE)).toBeNull();
});
