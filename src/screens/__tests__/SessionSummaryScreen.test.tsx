import { screen } from '@testing-library/react-native';

import type { DeviceSetup } from '../../../dev/deviceSetup';
import { waitForReveal } from '../../../test/celebrationSteps';
import { pressButton, renderApp, runInBackground, simulateEvent } from '../../../test/renderApp';
import { performPushups, startWorkout } from '../../../test/workoutSteps';

/** Finishes a workout of two full push-ups and one partial. */
async function openSummary(setup: Partial<DeviceSetup> = {}) {
  const { device } = await startWorkout(setup);
  await performPushups(device, 2);
  await performPushups(device, 1, 'shallow');
  await pressButton('Finish');
}

it('shows the reps, minutes and light of the session', async () => {
  await openSummary();

  expect(screen.getByLabelText('Full push-ups: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Partial push-ups: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Minutes added: +2.5 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Light added: +2')).toBeOnTheScreen();
});

it('shows the new balance', async () => {
  await openSummary({ balanceMinutes: 4 });

  expect(screen.getByText('You have 6.5 min to spend.')).toBeOnTheScreen();
});

it('says when the workout is a new best', async () => {
  const { device, store } = await startWorkout();
  await simulateEvent(() => store.actions.recordRep('pushup', 'full'));
  await simulateEvent(() => store.actions.finishWorkout());
  await performPushups(device, 2);

  await pressButton('Finish');

  expect(screen.getByText('A new personal best: 2 push-ups!')).toBeOnTheScreen();
});

it('names no best after a smaller workout', async () => {
  await openSummary({ historyDayCount: 1 });

  expect(screen.queryByText(/personal best/)).toBeNull();
});

it('does not offer Spend after a workout that began on Home', async () => {
  await openSummary();

  expect(screen.queryByRole('button', { name: 'Open locked apps' })).toBeNull();
});

describe('with a new form', () => {
  beforeEach(async () => {
    await openSummary({ light: 48 });
    await waitForReveal();
  });

  it('plays the evolution', () => {
    expect(screen.getByRole('heading', { name: 'Meet Spark' })).toBeOnTheScreen();
  });

  it('leads Home without repeating the evolution', async () => {
    await pressButton('Done');

    expect(screen.getByRole('heading', { name: 'Spark' })).toBeOnTheScreen();
  });
});

describe('reached from the Shield', () => {
  beforeEach(async () => {
    const { device } = await renderApp();
    await runInBackground(device, () => device.screenTime.pressShieldButton('primary'));
    await pressButton('Start');
    await performPushups(device, 2);
    await pressButton('Finish');
    await pressButton('Open locked apps');
  });

  it('opens Spend with the earned minutes', () => {
    expect(screen.getByRole('button', { name: 'Open for 2 minutes' })).toBeOnTheScreen();
  });

  it('leads Home when Spend is closed', async () => {
    await pressButton('Close');

    expect(screen.getByLabelText('Your minutes: 2 min')).toBeOnTheScreen();
  });
});
