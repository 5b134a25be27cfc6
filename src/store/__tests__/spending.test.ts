import { launchStore, launchStoreOnDevice } from '../../../test/launchStore';

const MINUTE_MS = 60_000;

async function launchWithOpenWindow(minutes) {
  const app = await launchStore({ balanceMinutes: 30 });
  await app.actions.spendMinutes(minutes);
  return app;
}

describe('in the app', () => {
  it('charges a double tap once', async () => {
    const { actions, getData } = await launchStore({ balanceMinutes: 15 });

    await Promise.all([actions.spendMinutes(5), actions.spendMinutes(5)]);

    expect(getData().wallet.balanceMinutes).toBe(10);
  });

  it('refuses another choice while a spend is in progress', async () => {
    const { actions } = await launchStore({ balanceMinutes: 120 });

    const [, secondResult] = await Promise.all([
      actions.spendMinutes('all'),
      actions.spendMinutes(5),
    ]);

    expect(secondResult).toEqual({ status: 'busy' });
  });

  it('spends nothing at balance 0', async () => {
    const { actions } = await launchStore();

    expect(await actions.spendMinutes(5)).toEqual({ status: 'nothingToSpend' });
  });

  it('extends the open window', async () => {
    const { actions, getData } = await launchWithOpenWindow(15);
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    await actions.spendMinutes(5);

    expect(getData().wallet.unlockEndsAt).toBe('2027-01-09T10:20:00.000Z');
  });

  it('costs nothing when the relock cannot be scheduled', async () => {
    const { actions, device, getData } = await launchStore({ balanceMinutes: 15 });
    device.screenTime.store.setState({ isSchedulingBroken: true });

    expect(await actions.spendMinutes(5)).toEqual({ status: 'unlockFailed' });
    expect(getData().wallet).toMatchObject({ balanceMinutes: 15, unlockState: 'locked' });
  });

  it('is refused when the disk is full', async () => {
    const { actions, device, getData } = await launchStore({ balanceMinutes: 15 });
    device.storage.store.setState({ isFull: true });

    expect(await actions.spendMinutes(5)).toEqual({ status: 'saveFailed' });
    expect(getData().wallet.balanceMinutes).toBe(15);
    expect(device.screenTime.isShielded('glimpse')).toBe(true);
  });
});

describe('the end of a window', () => {
  it('refunds the unused whole minutes once', async () => {
    const { actions, getData } = await launchWithOpenWindow(15);
    await jest.advanceTimersByTimeAsync(250_000);

    await Promise.all([actions.relockApps(), actions.relockApps()]);

    expect(getData().wallet.balanceMinutes).toBe(25);
  });

  it('refunds when the selection is cleared', async () => {
    const { actions, getData } = await launchWithOpenWindow(15);
    await jest.advanceTimersByTimeAsync(250_000);

    await actions.clearSelection();

    expect(getData().wallet.balanceMinutes).toBe(25);
  });

  it('locks and refunds the unused minutes when the clock is set before the start', async () => {
    const { actions, device, getData } = await launchWithOpenWindow(30);
    device.clock.setTime(new Date('2027-01-09T08:00:00Z'));

    await actions.refreshApp();

    expect(getData().wallet).toMatchObject({ balanceMinutes: 30, unlockState: 'locked' });
    expect(device.screenTime.isShielded('glimpse')).toBe(true);
  });

  it('refunds the unused minutes when the App Group has lost its state', async () => {
    const { actions, device, getData } = await launchStore({ balanceMinutes: 240 });
    await actions.spendMinutes('all');
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
    device.screenTime.loseState();

    await actions.refreshApp();

    expect(getData().wallet).toMatchObject({ balanceMinutes: 230, unlockState: 'locked' });
  });

  it('refunds a relock that storage version 1 recorded', async () => {
    const { actions, device, getData } = await launchWithOpenWindow(15);
    const relock = { kind: 'relock', id: 'version-1', atSeconds: Date.now() / 1000 + 250 };
    device.screenTime.store.setState({ unlockWindow: null, events: [relock] });

    await actions.reconcileLock();

    expect(getData().wallet.balanceMinutes).toBe(25);
  });

  it('locks at the deadline while the app runs, even when the monitor callback is lost', async () => {
    const { device } = await launchWithOpenWindow(5);
    device.screenTime.store.setState({ isMonitorRunning: false });

    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(device.screenTime.isShielded('glimpse')).toBe(true);
  });

  it('locks at the next launch when the monitor callback is lost', async () => {
    const { device, killApp } = await launchWithOpenWindow(5);
    device.screenTime.store.setState({ isMonitorRunning: false });
    killApp();
    await jest.advanceTimersByTimeAsync(6 * MINUTE_MS);
    expect(device.screenTime.isShielded('glimpse')).toBe(false);

    await launchStoreOnDevice(device);

    expect(device.screenTime.isShielded('glimpse')).toBe(true);
  });
});

describe('on the Shield', () => {
  it('imports each spend made while the app was closed', async () => {
    const { device, killApp } = await launchStore({ balanceMinutes: 7 });
    killApp();
    device.screenTime.pressShieldButton('secondary');
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    device.screenTime.pressShieldButton('secondary');
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
    expect(device.screenTime.getShieldContent().title).toBe('Move to earn minutes');

    const { getData } = await launchStoreOnDevice(device);

    expect(getData().ledger.map((entry) => entry.minutes)).toEqual([7, -5, -2]);
  });

  it('imports a spend before the next wallet change', async () => {
    const { actions, device } = await launchStore({ balanceMinutes: 7 });
    device.screenTime.pressShieldButton('secondary');

    expect(await actions.spendMinutes('all')).toMatchObject({ minutes: 2 });
  });
});
