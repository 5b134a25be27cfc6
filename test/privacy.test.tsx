import { inspect } from 'node:util';

import { JOINT_NAMES } from '../src/domain/workout/pose';
import { pressButton, renderApp, simulateEvent } from './renderApp';
import { performPushups } from './workoutSteps';

const JOINT_PATTERN = new RegExp(JOINT_NAMES.join('|'));

async function completeWorkout(device) {
  await pressButton('Workout');
  await pressButton('Start');
  await performPushups(device, 2);
  await pressButton('Finish');
}

it('stores no joint', async () => {
  const { device } = await renderApp();

  await completeWorkout(device);

  const storedText = [...device.storage.items.values()].join();
  expect(storedText).toContain('"fullReps":2');
  expect(storedText).not.toMatch(JOINT_PATTERN);
});

it('logs no token or joint when writes and native calls fail', async () => {
  const { device, store, getData } = await renderApp({ balanceMinutes: 15 });
  device.screenTime.store.setState({ isSchedulingBroken: true });
  await simulateEvent(() => store.actions.spendMinutes(5));
  device.storage.store.setState({ isFull: true });

  await completeWorkout(device);

  const logText = inspect(device.operatingSystem.loggedErrors, { depth: null });
  expect(logText).toContain('writeAppData');
  expect(logText).not.toContain(getData().lockSelection.opaqueTokenData);
  expect(logText).not.toMatch(JOINT_PATTERN);
});
