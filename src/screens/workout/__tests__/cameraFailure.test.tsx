import { screen } from '@testing-library/react-native';

import type { FakeDevice } from '../../../../dev/createFakes';
import { FakePoseCamera } from '../../../../dev/views/FakePoseCamera';
import { pressButton, runTimers, simulateEvent, skipTime } from '../../../../test/renderApp';
import { performPushups, startWorkout } from '../../../../test/workoutSteps';

const FAILURE_TITLE = 'The camera is not responding';
const RESTART_DELAY_MS = 2_000;

function setCameraBroken(device: FakeDevice, isBroken: boolean) {
  return simulateEvent(() => device.camera.store.setState({ isBroken }));
}

async function failRetries(device: FakeDevice, retryCount: number) {
  await setCameraBroken(device, true);
  for (let index = 0; index < retryCount; index += 1) await skipTime(device, RESTART_DELAY_MS);
}

it('unmounts a camera that failed, so that the retry gets a new capture session', async () => {
  const { device } = await startWorkout();

  await setCameraBroken(device, true);

  expect(screen.UNSAFE_queryByType(FakePoseCamera)).toBeNull();
});

it('says what to try after three failed retries', async () => {
  const { device } = await startWorkout();

  await failRetries(device, 3);

  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
});

it('counts failures again from zero after a frame', async () => {
  const { device } = await startWorkout();
  await failRetries(device, 2);
  await setCameraBroken(device, false);
  await skipTime(device, RESTART_DELAY_MS);
  await runTimers(100);

  await failRetries(device, 2);

  expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
});

it('continues the same workout after "Try again"', async () => {
  const { device, getData } = await startWorkout();
  await performPushups(device, 1);
  await failRetries(device, 3);
  await setCameraBroken(device, false);

  await pressButton('Try again');
  await performPushups(device, 1);
  await pressButton('Finish');

  expect(getData().workoutSessions).toMatchObject([{ fullReps: 2 }]);
});

it('keeps the reps after "Earn another way"', async () => {
  const { device, getData } = await startWorkout();
  await performPushups(device, 1);
  await failRetries(device, 3);

  await pressButton('Earn another way');

  expect(getData().ledger).toMatchObject([{ kind: 'reps', minutes: 1 }]);
});
