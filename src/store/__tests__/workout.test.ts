import { launchStore, launchStoreOnDevice } from '../../../test/launchStore';

async function recordPushups(actions, repCount) {
  for (let index = 0; index < repCount; index++) await actions.recordRep('pushup', 'full');
}

it('stores nothing for a workout without reps', async () => {
  const { actions, getData } = await launchStore();

  expect(await actions.finishWorkout()).toBeNull();
  expect(getData()).toMatchObject({ workoutSessions: [], ledger: [] });
});

it('credits the reps of a killed workout once', async () => {
  const { actions, device, killApp } = await launchStore();
  await recordPushups(actions, 18);
  killApp();
  (await launchStoreOnDevice(device)).killApp();

  const { getData } = await launchStoreOnDevice(device);

  expect(getData().wallet.balanceMinutes).toBe(18);
});

it('retries the write of an earning', async () => {
  const { actions, device, killApp } = await launchStore();
  device.storage.store.setState({ isFull: true });
  await recordPushups(actions, 3);
  await actions.finishWorkout();
  await jest.advanceTimersByTimeAsync(60_000);

  device.storage.store.setState({ isFull: false });
  await jest.advanceTimersByTimeAsync(5_000);
  killApp();

  expect((await launchStoreOnDevice(device)).getData().wallet.balanceMinutes).toBe(3);
});
