import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../../dev/createFakeDevice';
import type { DeviceSetup } from '../../../../dev/deviceSetup';
import { pickItems } from '../../../../test/lockSteps';
import { pressButton, renderApp, simulateEvent, swipeBack } from '../../../../test/renderApp';
import { renderScreens } from '../../../../test/renderScreens';

async function openAppPicker(setup: Partial<DeviceSetup>, routeNames = ['AppPicker']) {
  const { device } = await renderScreens(await createFakeDevice(setup), routeNames);
  return device;
}

function createAppIds(appCount: number) {
  return Array.from({ length: appCount }, (_, index) => `app-${index}`);
}

it('lists each saved item with its kind', async () => {
  await openAppPicker({ plan: 'yearly', lockedItemIds: ['chirp', 'games', 'news-site'] });

  for (const text of ['Chirp', 'App', 'Games', 'Group', 'news.example', 'Website']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

describe('picking', () => {
  it('replaces the lock', async () => {
    const device = await openAppPicker({ lockedItemIds: ['glimpse'] });

    await pickItems(device, ['tiles']);

    expect(device.screenTime.store.getState().shieldedItemIds).toEqual(['tiles']);
  });

  it('returns to Home', async () => {
    const device = await openAppPicker({ lockedItemIds: ['glimpse'] }, ['Home', 'AppPicker']);

    await pickItems(device, ['tiles']);

    expect(screen.getByLabelText('Your minutes: 0 min')).toBeOnTheScreen();
  });

  it('opens one picker on a double tap', async () => {
    const { screenTimeCalls } = await renderApp({ lockedItemIds: [] });
    await pressButton('Choose apps');
    const button = screen.getByRole('button', { name: 'Choose apps' });

    await simulateEvent(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(screenTimeCalls.filter(({ name }) => name === 'presentPicker')).toHaveLength(1);
  });

  it('keeps the old lock when the picker is cancelled', async () => {
    const device = await openAppPicker({ lockedItemIds: ['glimpse'] });

    await pickItems(device, null);

    expect(device.screenTime.isShielded('glimpse')).toBe(true);
    expect(screen.getByText('Glimpse')).toBeOnTheScreen();
  });

  it('shows no message when the picker is cancelled', async () => {
    const device = await openAppPicker({ lockedItemIds: ['glimpse'] });

    await pickItems(device, null);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('gives the picker a Reload button and help for a list that stops responding', async () => {
    const device = await openAppPicker({ lockedItemIds: [] });

    await pressButton('Choose apps');

    expect(device.screenTime.store.getState().pickerRequest?.texts).toMatchObject({
      reloadButton: 'Reload',
      footer: 'If the list is empty or stops responding, tap Reload.',
    });
  });

  it.each([
    ['Clear selection after the only item is unticked', ['glimpse'], /tap Clear selection/],
    ['Reload after an empty first choice', [], /tap Reload/],
  ])('suggests %s', async (_, lockedItemIds, expectedMessage) => {
    const device = await openAppPicker({ lockedItemIds });

    await pickItems(device, []);

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  });

  it('accepts 50 apps', async () => {
    const device = await openAppPicker({ plan: 'yearly' });

    await pickItems(device, createAppIds(50));

    expect(device.screenTime.store.getState().shieldedItemIds).toHaveLength(50);
  });

  it('suggests groups for 51 apps', async () => {
    const device = await openAppPicker({ plan: 'yearly', lockedItemIds: ['glimpse'] });

    await pickItems(device, createAppIds(51));

    expect(screen.getByRole('alert', { name: /up to 50 apps.*whole groups/ })).toBeOnTheScreen();
  });
});

describe('a second item on the free tier', () => {
  async function pickSecondItem(routeNames?: string[]) {
    const device = await openAppPicker({ lockedItemIds: ['glimpse'] }, routeNames);
    await pickItems(device, ['glimpse', 'news-site']);
    return device;
  }

  it('is left out, with the reason, when the user closes Paid Tier', async () => {
    await pickSecondItem();

    await pressButton('Close');

    expect(screen.getByRole('alert', { name: /needs Lumova Pro/ })).toBeOnTheScreen();
    expect(screen.queryByText('news.example')).toBeNull();
  });

  it('is left out of a purchase from a later visit to Paid Tier', async () => {
    const device = await pickSecondItem(['Settings', 'AppPicker']);
    await pressButton('Close');
    await swipeBack();

    await pressButton(/Lumova Pro/);
    await pressButton(/^Buy/);

    expect(screen.getByRole('heading', { name: 'You have Pro' })).toBeOnTheScreen();
    expect(device.screenTime.store.getState().shieldedItemIds).toEqual(['glimpse']);
  });

  it('is listed after the user buys Pro', async () => {
    await pickSecondItem();

    await pressButton(/^Buy/);
    await pressButton('Continue');

    expect(screen.getByText('news.example')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('clearing', () => {
  it('lifts the lock after the user confirms', async () => {
    const device = await openAppPicker({ lockedItemIds: ['glimpse'] });

    await pressButton('Clear selection');
    await simulateEvent(() => device.alerts.answerConfirmation(true));

    expect(device.screenTime.isShielded('glimpse')).toBe(false);
    expect(screen.getByText('What takes your time?')).toBeOnTheScreen();
  });

  it('keeps the lock when the user cancels', async () => {
    const device = await openAppPicker({ lockedItemIds: ['glimpse'] });

    await pressButton('Clear selection');
    await simulateEvent(() => device.alerts.answerConfirmation(false));

    expect(device.screenTime.isShielded('glimpse')).toBe(true);
  });
});
