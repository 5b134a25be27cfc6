import { createFakeDevice } from '../../../dev/createFakeDevice';
import { createFakeStorage } from '../../../dev/storage.fake';
import fixture from '../../../test/fixtures/storage/schema-version-1.json';
import { launchStoreOnDevice } from '../../../test/launchStore';
import { readAppData } from '../appDataStorage';
import { readArchive } from '../archiveStorage';

const { archive: storedIndex, ...storedRecords } = fixture['lumova.data'].data;

// The fixture is a released format: it is never edited, and every later version must open it.
function addFixture(storage = createFakeStorage()) {
  for (const [key, value] of Object.entries(fixture)) storage.items.set(key, JSON.stringify(value));
  return storage;
}

it('opens every record of the app data', async () => {
  expect(await readAppData(addFixture(), new Date())).toMatchObject({
    status: 'valid',
    repairCount: 0,
    data: storedRecords,
  });
});

it('converts the archive index', async () => {
  const { data } = await readAppData(addFixture(), new Date());

  const { pushupCount, squatCount, ...otherTotals } = storedIndex.totals;
  expect(data.archive).toMatchObject({
    id: storedIndex.id,
    months: ['2026-11'],
    totals: { ...otherTotals, repCounts: { pushup: pushupCount, squat: squatCount } },
  });
});

it('lists only the months of the range that have an archive', async () => {
  const storage = addFixture();
  const json = storage.items.get('lumova.data').replace('"first":"2026-11"', '"first":"2026-07"');
  storage.items.set('lumova.data', json).set('lumova.archive.archive-1.2026-09.backup', '');

  const { data } = await readAppData(storage, new Date());

  expect(data.archive.months).toEqual(['2026-07', '2026-09', '2026-11']);
});

it('opens every record of an archive', async () => {
  const storage = addFixture();
  const { data } = await readAppData(storage, new Date());

  expect((await readArchive(storage, data.archive, '2026-11')).data).toMatchObject(
    fixture['lumova.archive.archive-1.2026-11'].data,
  );
});

it('credits the interrupted workout once across two launches', async () => {
  const device = await createFakeDevice({ storedData: 'empty' });
  addFixture(device.storage);
  (await launchStoreOnDevice(device)).killApp();

  expect((await launchStoreOnDevice(device)).getData().creature.light).toBe(80);
});
