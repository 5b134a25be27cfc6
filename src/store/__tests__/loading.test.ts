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
  expect(store.getState().loadStatus).toBe('readFailed');

  device.storage.store.setState({ isUnreadable: false });
  await actions.refreshApp();

  expect(getData().wallet.balanceMinutes).toBe(15);
});

describe('after both copies fail to read once', () => {
  async function launchWithFailedReads() {
    const device = await createFakeDevice({ balanceMinutes: 15, light: 60 });
    device.storage.failNextRead(PRIMARY_KEY, BACKUP_KEY);
    return launchStoreOnDevice(device);
  }

  it('loads the data on Retry', async () => {
    const { actions, getData } = await launchWithFailedReads();

    await actions.refreshApp();

    expect(getData().creature.light).toBe(60);
  });

  it('keeps the lock', async () => {
    const { actions, device } = await launchWithFailedReads();

    await actions.refreshApp();

    expect(device.screenTime.isShielded('glimpse')).toBe(true);
  });
});

describe('with a stale backup and a primary that fails to read once', () => {
  async function launchWithStaleBackup() {
    const { actions, device, killApp } = await launchStore();
    const staleJson = device.storage.items.get(BACKUP_KEY);
    for (let index = 0; index < 60; index++) await actions.recordRep('pushup', 'full');
    await actions.finishWorkout();
    killApp();
    device.storage.items.set(BACKUP_KEY, staleJson);
    device.storage.failNextRead(PRIMARY_KEY);
    return launchStoreOnDevice(device);
  }

  it('loads the primary on Retry', async () => {
    const { actions, getData } = await launchWithStaleBackup();

    await actions.refreshApp();

    expect(getData().creature.light).toBe(60);
  });

  it('loads the backup only when the user chooses it', async () => {
    const { actions, store } = await launchWithStaleBackup();
    expect(store.getState().loadStatus).toBe('readFailed');

    await actions.loadBackup();

    expect(store.getState().loadStatus).toBe('ready');
  });
});

describe('missing data', () => {
  it('is not a first launch beside an archive', async () => {
    const device = await createFakeDevice({ historyDayCount: 60 });
    device.storage.items.delete(PRIMARY_KEY);
    device.storage.items.delete(BACKUP_KEY);
    device.screenTime.loseState();

    expect((await launchStoreOnDevice(device)).store.getState().loadStatus).toBe('unreadable');
  });

  it('is not a first launch beside a Shield snapshot', async () => {
    const device = await createFakeDevice();
    device.storage.items.clear();

    expect((await launchStoreOnDevice(device)).store.getState().loadStatus).toBe('unreadable');
  });
});

it('never overwrites a newer schema version, even with a valid backup', async () => {
  const device = await createCorruptDevice([PRIMARY_KEY], (json) =>
    json.replace(/"schemaVersion":\d+/, '"schemaVersion":99'),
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

  it('keeps the lock when the disk is full', async () => {
    const device = await createCorruptDevice([PRIMARY_KEY, BACKUP_KEY]);
    const { actions } = await launchStoreOnDevice(device);
    device.storage.store.setState({ isFull: true });

    await expect(actions.replaceUnreadableData()).rejects.toThrow('full disk');

    expect(device.screenTime.isShielded('glimpse')).toBe(true);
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

    await actions.replaceUnreadableData();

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
