import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../../dev/createFakeDevice';
import { pressButton, pressControl, simulateEvent } from '../../../../test/renderApp';
import { renderScreens } from '../../../../test/renderScreens';

async function openKeptItemChoice() {
  const device = await createFakeDevice({ plan: null, lockedItemIds: ['chirp', 'games', 'loop'] });
  await renderScreens(device, ['AppPicker']);
  return device;
}

async function keepItem(optionName: string) {
  await pressControl('radio', optionName);
  await pressButton('Keep this one locked');
}

it('preselects the first saved item', async () => {
  await openKeptItemChoice();

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('App, 1 of 3');
});

it('keeps the first item locked until the choice is confirmed', async () => {
  const device = await openKeptItemChoice();

  await pressControl('radio', 'Group, 2 of 3');

  expect(device.screenTime.store.getState().shieldedItemIds).toEqual(['chirp']);
});

it('locks only the kept item', async () => {
  const device = await openKeptItemChoice();

  await keepItem('Group, 2 of 3');

  expect(device.screenTime.store.getState().shieldedItemIds).toEqual(['games']);
});

it('lists the other items as paused', async () => {
  await openKeptItemChoice();

  await keepItem('Group, 2 of 3');

  const labels = screen.getAllByText(/^(Paused|Chirp|Games|Loop)$/);
  expect(labels.map((label) => label.props.children)).toEqual(['Games', 'Paused', 'Chirp', 'Loop']);
});

it('lets the user keep another item later', async () => {
  const device = await openKeptItemChoice();
  await keepItem('Group, 2 of 3');

  await pressButton('Change what stays locked');
  await keepItem('App, 3 of 3');

  expect(device.screenTime.store.getState().shieldedItemIds).toEqual(['loop']);
});

it('shows no paused items after a renewal', async () => {
  const device = await openKeptItemChoice();
  await keepItem('Group, 2 of 3');

  await simulateEvent(() => device.billing.sendUpdate('monthly'));

  expect(screen.getByText('Chirp')).toBeOnTheScreen();
  expect(screen.queryByText('Paused')).toBeNull();
});
