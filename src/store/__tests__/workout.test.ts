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

describe('when the user leaves the app', () => {
  async function leaveApp({ device }, state = 'background') {
    device.lifecycle.setState(state);
    await jest.advanceTimersByTimeAsync(0);
  }

  async function returnToApp({ device }) {
    device.lifecycle.setState('active');
    await jest.advanceTimersByTimeAsync(0);
  }

  async function launchAfterFivePushups() {
    const app = await launchStore();
    await recordPushups(app.actions, 5);
    await leaveApp(app);
    return app;
  }

  it.each(['inactive', 'background'])('shows the minutes on the Shield when %s', async (state) => {
    const app = await launchStore();
    await recordPushups(app.actions, 5);

    await leaveApp(app, state);

    expect(app.device.screenTime.getShieldContent().title).toBe('You have 5 min');
  });

  it('sums up the whole workout after a return', async () => {
    const app = await launchAfterFivePushups();
    await returnToApp(app);
    await recordPushups(app.actions, 3);

    const session = await app.actions.finishWorkout();

    expect(session).toMatchObject({ fullReps: 8, minutesEarned: 8, lightEarned: 8 });
    expect(app.getData().workoutSessions).toEqual([session]);
  });

  it('keeps one ledger entry for the workout, also across a Shield spend', async () => {
    const app = await launchAfterFivePushups();
    app.device.screenTime.pressShieldButton('secondary');
    await returnToApp(app);
    await recordPushups(app.actions, 3);

    await app.actions.finishWorkout();

    expect(app.getData().ledger.map((entry) => entry.minutes)).toEqual([8, -5]);
  });

  it('enters the reps of the next day on that day', async () => {
    const app = await launchAfterFivePushups();
    app.device.clock.advanceTime(24 * 3_600_000);
    await returnToApp(app);
    await recordPushups(app.actions, 3);

    await app.actions.finishWorkout();

    expect(app.getData().ledger.map((entry) => entry.minutes)).toEqual([5, 3]);
  });

  it('adds up half points of light', async () => {
    const app = await launchStore();
    await app.actions.recordRep('pushup', 'partial');
    await leaveApp(app);
    await returnToApp(app);
    await app.actions.recordRep('pushup', 'partial');

    await app.actions.finishWorkout();

    expect(app.getData().creature.light).toBe(1);
  });

  it('credits only the later reps after a kill', async () => {
    const app = await launchAfterFivePushups();
    await returnToApp(app);
    await recordPushups(app.actions, 3);
    app.killApp();

    const { getData } = await launchStoreOnDevice(app.device);

    expect(getData()).toMatchObject({ wallet: { balanceMinutes: 8 }, creature: { light: 8 } });
  });
});
