import { createFakeDevice } from '../../../dev/createFakeDevice';
import { launchStore, launchStoreOnDevice } from '../../../test/launchStore';
import { readFullLedger } from '../../../test/reliability/readFullLedger';
import { createExportText, importText } from '../../../test/transferSteps';
import { calculateLifetimeTotals } from '../../domain/history/historyTotals';
import { sumMinutes } from '../../domain/wallet/minutes';

/** Launches with 110 workouts that are two days old, so that the first ten entries are archivable. */
async function launchWithArchivableRecords(setup = {}) {
  const app = await launchStore(setup);
  for (let index = 0; index < 110; index++) {
    await app.actions.recordRep('pushup', 'full');
    await app.actions.finishWorkout();
  }
  app.device.clock.advanceTime(2 * 86_400_000);
  return app;
}

it('reads no archive at launch with five years of history', async () => {
  const device = await createFakeDevice({ historyDayCount: 1_826 });
  const getItem = jest.spyOn(device.storage, 'getItem');

  await launchStoreOnDevice(device);

  expect(getItem.mock.calls.filter(([key]) => key.includes('archive'))).toEqual([]);
});

it('keeps the last 100 ledger entries recent', async () => {
  const { actions, getData } = await launchWithArchivableRecords();

  await actions.archiveHistory();

  expect(getData().ledger).toHaveLength(100);
});

it('keeps the lifetime totals', async () => {
  const { actions, getData } = await launchWithArchivableRecords();
  const expectedTotals = calculateLifetimeTotals(getData());

  await actions.archiveHistory();

  expect(calculateLifetimeTotals(getData())).toEqual(expectedTotals);
});

it('keeps the full ledger equal to the balance', async () => {
  const app = await launchStore({ historyDayCount: 90 });

  const ledger = await readFullLedger(app);

  expect(sumMinutes(ledger.map((entry) => entry.minutes))).toBe(
    app.getData().wallet.balanceMinutes,
  );
});

it('keeps Daily Reset locked once the free run is archived', async () => {
  const { actions, device, getData } = await launchStore({
    plan: 'monthly',
    hasCompletedReset: true,
  });
  for (let index = 0; index < 10; index++) await actions.startReset();
  device.clock.advanceTime(60 * 86_400_000);
  await actions.refreshApp();

  await actions.archiveHistory();

  expect(getData().archive.totals.completedResetCount).toBe(1);
  expect(await actions.startReset()).toBeNull();
});

it('adds nothing to a history that was imported during archiving', async () => {
  const text = await createExportText();
  const app = await launchWithArchivableRecords({ storedData: 'empty' });
  await jest.advanceTimersByTimeAsync(0);
  jest
    .spyOn(app.device.storage, 'setItem')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 5_000)));
  const archiving = app.actions.archiveHistory();

  await importText(app, text);
  await jest.advanceTimersByTimeAsync(5_000);
  await archiving;

  expect(app.getData().archive.months).toEqual([]);
});

it('keeps records recent when their archive is unreadable', async () => {
  const { actions, device, getData } = await launchWithArchivableRecords();
  device.storage.items.set('lumova.archive.sample.2027-01', '{');

  await actions.archiveHistory();

  expect(getData().ledger).toHaveLength(110);
});

it('drops only the damaged record of an archive', async () => {
  const { actions, device } = await launchWithArchivableRecords();
  await actions.archiveHistory();
  for (const [key, json] of device.storage.items) {
    if (key.includes('archive')) device.storage.items.set(key, json.replace('"at":"', '"at":"x'));
  }

  const { data, isIncomplete } = await actions.readArchivedMonth('2027-01');

  expect({ entryCount: data.ledger.length, isIncomplete }).toEqual({
    entryCount: 9,
    isIncomplete: true,
  });
});
