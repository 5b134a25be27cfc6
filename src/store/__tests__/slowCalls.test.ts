import { launchStore, launchStoreOnDevice, submitPickerResult } from '../../../test/launchStore';
import { CALL_TIMEOUT_MS } from '../../services/callTimeouts';
import { selectLockStatus } from '../selectors';

describe('while applyLock never answers', () => {
  async function launchWithHungLock() {
    const app = await launchStore();
    app.device.nativeCalls.setFault('screenTime.applyLock', 'hang');
    void submitPickerResult(app, ['chirp']);
    await jest.advanceTimersByTimeAsync(0);
    return app;
  }

  it('saves a finished workout', async () => {
    const { actions, device, killApp } = await launchWithHungLock();
    for (let index = 0; index < 30; index++) await actions.recordRep('pushup', 'full');
    await actions.finishWorkout();
    killApp();

    expect((await launchStoreOnDevice(device)).getData().wallet.balanceMinutes).toBe(30);
  });

  it('reports a failed lock after the timeout', async () => {
    const { store } = await launchWithHungLock();

    await jest.advanceTimersByTimeAsync(CALL_TIMEOUT_MS);

    expect(selectLockStatus(store.getState())).toBe('failed');
  });

  it('applies the lock once Screen Time answers again', async () => {
    const { device } = await launchWithHungLock();
    device.nativeCalls.setFault('screenTime.applyLock', undefined);

    await jest.advanceTimersByTimeAsync(2 * CALL_TIMEOUT_MS);

    expect(device.screenTime.isShielded('chirp')).toBe(true);
  });
});

it('sends the system nothing when spoken cues are switched off', async () => {
  const { actions, device } = await launchStore();
  await actions.setReminderEnabled(true);
  await jest.advanceTimersByTimeAsync(0);
  device.nativeCalls.history.length = 0;

  await actions.setSpokenCuesEnabled(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(new Set(device.nativeCalls.history)).toEqual(new Set(['storage.setItem']));
});

it('sends the snapshot again after the App Group has lost it', async () => {
  const { actions, device } = await launchStore({ balanceMinutes: 15 });
  device.screenTime.loseState();

  await actions.refreshApp();

  expect(device.screenTime.getShieldContent().title).toBe('You have 15 min');
});

it('writes less than 2 kB for a rep', async () => {
  const { actions, device } = await launchStore({ historyDayCount: 30 });
  const setItem = jest.spyOn(device.storage, 'setItem');

  await actions.recordRep('pushup', 'full');

  expect(setItem.mock.calls.flat().join('').length).toBeLessThan(2_000);
});

it("records today's steps while the query for an earlier day hangs", async () => {
  const { actions, device, getData } = await launchStore({ historyDayCount: 3 });
  device.nativeCalls.setFault('steps.getStepCount', 'hang');
  device.steps.addSteps(2_400);

  void actions.refreshSteps();
  await jest.advanceTimersByTimeAsync(0);

  expect(getData().stepDays.find((day) => day.date === '2027-01-09').steps).toBe(2_400);
});

it('queries only today in a periodic refresh', async () => {
  const { actions, device } = await launchStore({ historyDayCount: 10 });
  device.nativeCalls.history.length = 0;

  await actions.refreshTodaySteps();

  expect(device.nativeCalls.history).toEqual(['steps.getPermission', 'steps.todaySteps']);
});

it('gives the user unlimited time in the system picker', async () => {
  const { actions, device } = await launchStore();
  const result = actions.pickItems();

  await jest.advanceTimersByTimeAsync(10 * CALL_TIMEOUT_MS);
  device.screenTime.completePicker(['chirp']);

  expect(await result).toBe('valid');
});
