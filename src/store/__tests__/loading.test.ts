import { createFakeDevice } from '../../../dev/createFakeDevice';
import { launchStore, launchStoreOnDevice, submitPickerResult } from '../../../test/launchStore';

const PRIMARY_KEY = 'lumova.data';
const BACKUP_KEY = 'lumova.data.backup';

const CORRUPTIONS = Object.entries({
  truncated: (json) => json.slice(0, json.length / 2),
  empty: () => '',
  null: () => 'null',
  'of a wrong type': (json) => json.replace('"light":0', '"light":"0"'),
  'out of balance': (json) => json.replace('"balanceMinutes":15', '"balanceMinutes":99'),
});

async function createCorruptDevice(keys, corruptJson = () => '{') {
  const device = await createFakeDevice({ balanceMinutes: 15 });
  const { items } = device.storage;
  for (const key of keys) items.set(key, corruptJson(items.get(key)));
  return device;
}

async function launchWithReadError(setup) {
  const device = await createFakeDevice(setup);
  device.storage.store.setState({ isUnreadable: true });
  return launchStoreOnDevice(device);
}

it.each(CORRUPTIONS)('loads the backup when the primary is %s', async (_, corruptJson) => {
  const { getData } = await launchStoreOnDevice(
    await createCorruptDevice([PRIMARY_KEY], corruptJson),
  );

  expect(getData().wallet.balanceMinutes).toBe(15);
});

it('loads the backup when the primary is missing', async () => {
  const device = await createFakeDevice({ balanceMinutes: 15 });
  device.storage.items.delete(PRIMARY_KEY);

  expect((await launchStoreOnDevice(device)).getData().wallet.balanceMinutes).toBe(15);
});

it.each(CORRUPTIONS)('writes nothing when both copies are %s', async (_, corruptJson) => {
  const device = await createCorruptDevice([PRIMARY_KEY, BACKUP_KEY], corruptJson);
  const previousItems = new Map(device.storage.items);

  const { store } = await launchStoreOnDevice(device);

  expect(store.getState().loadStatus).toBe('unreadable');
  expect(device.storage.items).toEqual(previousItems);
});

it('opens the data on a retry after a read error', async () => {
  const { store, actions, device, getData } = await launchWithReadError({ balanceMinutes: 15 });
  expect(store.getState().loadStatus).toBe('unreadable');

  device.storage.store.setState({ isUnreadable: false });
  await actions.refreshApp();

  expect(getData().wallet.balanceMinutes).toBe(15);
});

it('never overwrites a newer schema version, even with a valid backup', async () => {
  const device = await createCorruptDevice([PRIMARY_KEY], (json) =>
    json.replace('"schemaVersion":1', '"schemaVersion":2'),
  );
  const previousItems = new Map(device.storage.items);

  const { store, actions } = await launchStoreOnDevice(device);
  await actions.refreshSteps();
  await actions.replaceUnreadableData();

  expect(store.getState().loadStatus).toBe('newerVersion');
  expect(device.storage.items).toEqual(previousItems);
});

describe('Start over', () => {
  it('keeps the invalid data', async () => {
    const device = await createCorruptDevice([PRIMARY_KEY, BACKUP_KEY], () => '{"broken');
    const { actions } = await launchStoreOnDevice(device);

    await actions.replaceUnreadableData();

    expect([...device.storage.items.values()].filter((value) => value === '{"broken')).toHaveLength(
      2,
    );
  });

  it('lifts the lock', async () => {
    const device = await createCorruptDevice([PRIMARY_KEY, BACKUP_KEY]);
    const { actions } = await launchStoreOnDevice(device);
    expect(device.screenTime.isShielded('glimpse')).toBe(true);

    await actions.replaceUnreadableData();

    expect(device.screenTime.isShielded('glimpse')).toBe(false);
  });

  it('ends a window that the replaced data paid for', async () => {
    const device = await createCorruptDevice([PRIMARY_KEY, BACKUP_KEY]);
    device.screenTime.pressShieldButton('secondary');
    const app = await launchStoreOnDevice(device);
    await app.actions.replaceUnreadableData();

    await submitPickerResult(app, ['chirp']);

    expect(device.screenTime.isShielded('chirp')).toBe(true);
  });

  it('writes nothing while a read error prevents copying the data', async () => {
    const { actions, device } = await launchWithReadError({ balanceMinutes: 15 });
    const previousItems = new Map(device.storage.items);

    await expect(actions.replaceUnreadableData()).rejects.toThrow('Simulated read error');

    expect(device.storage.items).toEqual(previousItems);
  });

  it('opens valid data that has become readable', async () => {
    const { actions, device, getData } = await launchWithReadError({ balanceMinutes: 15 });
    device.storage.store.setState({ isUnreadable: false });

    await actions.replaceUnreadableData();

    expect(getData().wallet.balanceMinutes).toBe(15);
  });

  it('does not overwrite a newer schema version that has become readable', async () => {
    const { actions, device } = await launchWithReadError({ storedData: 'newerVersion' });
    const previousItems = new Map(device.storage.items);
    device.storage.store.setState({ isUnreadable: false });

    await actions.replaceUnreadableData();

    expect(device.storage.items).toEqual(previousItems);
  });
});

describe('archives', () => {
  it('reads no archive at launch with five years of history', async () => {
    const { actions, device, killApp } = await launchStore();
    killApp();
    for (let monthIndex = 0; monthIndex < 60; monthIndex++) {
      await actions.recordRep('pushup', 'full');
      await actions.finishWorkout();
      device.clock.advanceTime(31 * 86_400_000);
      await actions.archiveHistory();
    }
    const getItem = jest.spyOn(device.storage, 'getItem');

    const { getData } = await launchStoreOnDevice(device);

    expect(getData()).toMatchObject({ wallet: { balanceMinutes: 60 }, ledger: [] });
    expect(getItem.mock.calls).toEqual([[PRIMARY_KEY]]);
  });

  it('keeps Daily Reset locked once the free run is archived', async () => {
    const { actions, device } = await launchStore({ hasCompletedReset: true });
    device.clock.setTime(new Date('2027-03-01T10:00:00Z'));

    await actions.archiveHistory();

    expect(await actions.startReset()).toBeNull();
  });

  it('keeps records recent when their archive is unreadable', async () => {
    const { actions, device, getData } = await launchStore({ balanceMinutes: 15 });
    device.storage.items.set('lumova.archive.sample.2027-01', '{');
    device.clock.setTime(new Date('2027-03-01T10:00:00Z'));

    await actions.archiveHistory();

    expect(getData().ledger).toHaveLength(1);
  });
});
