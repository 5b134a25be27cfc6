import { screen } from '@testing-library/react-native';

import { pressButton } from '../renderApp';
import { renderSettings } from '../renderSettings';

async function addSecondApp() {
  const { device } = await renderSettings({ lockedItemIds: ['glimpse'] });
  await pressButton(/Edit locked apps/);
  device.screenTime.setNextPickerResult(['glimpse', 'chirp']);
  await pressButton('Change selection');
  return device.screenTime;
}

it('opens Paid Tier for a second app', async () => {
  await addSecondApp();

  expect(screen.getByRole('button', { name: 'Buy for $24.99 a year' })).toBeOnTheScreen();
});

it('applies no second lock without a purchase', async () => {
  const screenTime = await addSecondApp();

  await pressButton('Close');

  expect(screenTime.store.getState().shieldedItemIds).toEqual(['glimpse']);
});

it('applies the second lock after a purchase', async () => {
  const screenTime = await addSecondApp();

  await pressButton('Buy for $24.99 a year');

  expect(screenTime.store.getState().shieldedItemIds).toEqual(['glimpse', 'chirp']);
});
