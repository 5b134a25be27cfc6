import { createFakeStorage } from '../../../dev/storage.fake';
import fixture from '../../../test/fixtures/storage/schema-version-1.json';
import { readAppData } from '../appDataStorage';
import { readArchive } from '../archiveStorage';

// The fixture is a released format: it is never edited, and every later version must open it.
function createFixtureStorage() {
  const storage = createFakeStorage();
  for (const [key, value] of Object.entries(fixture)) storage.items.set(key, JSON.stringify(value));
  return storage;
}

it('opens every record of the app data', async () => {
  expect(await readAppData(createFixtureStorage())).toEqual({
    status: 'valid',
    data: fixture['lumova.data'].data,
  });
});

it('opens every record of an archive', async () => {
  expect(await readArchive(createFixtureStorage(), 'archive-1', '2026-11')).toEqual(
    fixture['lumova.archive.archive-1.2026-11'].data,
  );
});
