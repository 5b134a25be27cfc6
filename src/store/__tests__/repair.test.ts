import { createFakeDevice } from '../../../dev/createFakeDevice';
import { launchStoreOnDevice } from '../../../test/launchStore';

const KEYS = ['lumova.data', 'lumova.data.backup'];

/** Launches after `damageData` has changed the stored data under `keys`. */
async function launchDamaged(damageData, keys = KEYS) {
  const device = await createFakeDevice({ historyDayCount: 3, light: 60 });
  const { items } = device.storage;
  const originalData = JSON.parse(items.get(KEYS[0])).data;
  for (const key of keys) {
    const document = JSON.parse(items.get(key));
    damageData(document.data);
    items.set(key, JSON.stringify(document));
  }
  return { ...(await launchStoreOnDevice(device)), originalData };
}

function damageFirstEntry(data) {
  data.ledger[0].at = 'yesterday';
}

describe('a ledger entry with a bad timestamp', () => {
  it('costs only itself', async () => {
    const { getData, originalData } = await launchDamaged(damageFirstEntry);

    const { wallet, creature, ledger } = originalData;
    expect(getData()).toMatchObject({ wallet, creature, ledger: ledger.slice(1) });
  });

  it('is reported until the user dismisses the notice, also after a restart', async () => {
    const { device, killApp } = await launchDamaged(damageFirstEntry);
    killApp();

    expect((await launchStoreOnDevice(device)).getData().hasRepairNotice).toBe(true);
  });

  it('stays on the phone in a copy of the damaged data', async () => {
    const { device } = await launchDamaged(damageFirstEntry);

    expect([...device.storage.items.values()].join()).toContain('"at":"yesterday"');
  });

  it('costs nothing when the backup is intact', async () => {
    const { getData, originalData } = await launchDamaged(damageFirstEntry, [KEYS[0]]);

    expect(getData()).toMatchObject({ ledger: originalData.ledger, hasRepairNotice: false });
  });
});

it('resets only the damaged setting', async () => {
  const { getData, originalData } = await launchDamaged(
    (data) => (data.settings.reminderHour = 30),
  );

  expect(getData().settings).toEqual(originalData.settings);
});

it.each([
  ['light', (data) => (data.creature.light = -1)],
  ['creature', (data) => delete data.creature],
  ['balance', (data) => (data.wallet.balanceMinutes = null)],
  ['archive index', (data) => (data.archive.months = 7)],
])('never replaces a damaged %s with a default', async (_, damageData) => {
  const { store } = await launchDamaged(damageData);

  expect(store.getState().loadStatus).toBe('unreadable');
});
