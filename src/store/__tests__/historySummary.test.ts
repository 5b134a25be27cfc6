import { createFakeDevice } from '../../../dev/createFakeDevice';
import fixture from '../../../test/fixtures/storage/schema-version-1.json';
import { launchStore, launchStoreOnDevice } from '../../../test/launchStore';
import { createLedgerEntry } from '../../domain/history/__tests__/createLedgerEntry';
import { createEmptyHistory } from '../../domain/history/archiving';
import { parseDayNumber } from '../../domain/history/dayNumbers';
import { appendToArchive } from '../../storage/archiveStorage';

const NOVEMBER_SUMMARY_KEY = 'lumova.summary.sample.2026-11';

/** Launches with archives from October to December. */
const launchWithArchives = () => launchStore({ historyDayCount: 90 });

function findDay({ days }, date) {
  return days.find(({ day }) => day === parseDayNumber(date));
}

function changeArchive({ storage }, month, changeJson) {
  for (const [key, json] of storage.items) {
    if (key.startsWith(`lumova.archive.sample.${month}`)) storage.items.set(key, changeJson(json));
  }
}

async function finishWorkout({ actions }, exercise, repCount) {
  for (let index = 0; index < repCount; index++) await actions.recordRep(exercise, 'full');
  return actions.finishWorkout();
}

it('reads no summary at launch', async () => {
  const device = await createFakeDevice({ historyDayCount: 90 });
  const getItem = jest.spyOn(device.storage, 'getItem');

  await launchStoreOnDevice(device);

  expect(getItem.mock.calls.filter(([key]) => key.includes('summary'))).toEqual([]);
});

it('reads no archive once its summary is stored', async () => {
  const { actions, device } = await launchWithArchives();
  await actions.loadHistorySummary();
  const getItem = jest.spyOn(device.storage, 'getItem');

  await actions.loadHistorySummary();

  expect(getItem.mock.calls.filter(([key]) => key.includes('archive'))).toEqual([]);
});

it('includes the archives of version 1', async () => {
  const device = await createFakeDevice({ storedData: 'empty' });
  for (const [key, value] of Object.entries(fixture)) {
    device.storage.items.set(key, JSON.stringify(value));
  }
  const [session] = fixture['lumova.archive.archive-1.2026-11'].data.workoutSessions;
  const { actions } = await launchStoreOnDevice(device);

  const summary = await actions.loadHistorySummary();

  expect(findDay(summary, session.endedAt.slice(0, 10)).repsCentiminutes).toBe(
    session.minutesEarned * 100,
  );
});

it.each([
  ['truncated', (json) => json.slice(0, 100)],
  ['invalid', (json) => json.replace('"openCount":', '"count":')],
  ['null', () => 'null'],
])('rebuilds a summary that is %s', async (_, changeJson) => {
  const { actions, device } = await launchWithArchives();
  const expectedSummary = await actions.loadHistorySummary();
  const { items } = device.storage;
  items.set(NOVEMBER_SUMMARY_KEY, changeJson(items.get(NOVEMBER_SUMMARY_KEY)));

  expect(await actions.loadHistorySummary()).toEqual(expectedSummary);
});

it('rebuilds a summary after its archive has grown', async () => {
  const { actions, device, getData } = await launchWithArchives();
  await actions.loadHistorySummary();
  const ledger = [createLedgerEntry('2026-10-01T10:00Z', 'reps', 7)];

  await appendToArchive(device.storage, getData().archive, '2026-10', {
    ...createEmptyHistory(),
    ledger,
  });

  expect(findDay(await actions.loadHistorySummary(), '2026-10-01').repsCentiminutes).toBe(700);
});

it('loads without a stored summary while the disk is full', async () => {
  const { actions, device } = await launchWithArchives();
  device.storage.store.setState({ isFull: true });
  const summary = await actions.loadHistorySummary();
  device.storage.store.setState({ isFull: false });

  expect(summary).toEqual(await actions.loadHistorySummary());
});

describe('with a damaged archive', () => {
  it.each([
    ['unreadable', () => '{'],
    ['missing one record', (json) => json.replace('"at":"', '"at":"x')],
  ])('reports a month that is %s at every load', async (_, changeJson) => {
    const { actions, device } = await launchWithArchives();
    changeArchive(device, '2026-11', changeJson);
    await actions.loadHistorySummary();

    expect((await actions.loadHistorySummary()).failedMonths).toEqual(['2026-11']);
  });

  it('loads the other months', async () => {
    const { actions, device } = await launchWithArchives();
    changeArchive(device, '2026-11', () => '{');

    expect(findDay(await actions.loadHistorySummary(), '2026-10-20').openCount).toBeGreaterThan(0);
  });
});

describe('checkNewBest', () => {
  it.each([
    [4, false],
    [5, false],
    [6, true],
  ])('resolves for %d push-ups after a best of 5 to %s', async (repCount, expectedResult) => {
    const app = await launchStore();
    await finishWorkout(app, 'pushup', 5);

    const session = await finishWorkout(app, 'pushup', repCount);

    expect(await app.actions.checkNewBest(session)).toBe(expectedResult);
  });

  it('resolves to false for the first workout of an exercise', async () => {
    const app = await launchStore();
    await finishWorkout(app, 'pushup', 1);

    const session = await finishWorkout(app, 'squat', 5);

    expect(await app.actions.checkNewBest(session)).toBe(false);
  });

  it('resolves to false while an archived month is unreadable', async () => {
    const app = await launchWithArchives();
    changeArchive(app.device, '2026-11', () => '{');
    await finishWorkout(app, 'pushup', 1);

    const session = await finishWorkout(app, 'pushup', 100);

    expect(await app.actions.checkNewBest(session)).toBe(false);
  });

  it('compares with an archived best', async () => {
    const app = await launchStore();
    await finishWorkout(app, 'pushup', 5);
    app.device.clock.advanceTime(2 * 86_400_000);
    for (let index = 0; index < 50; index++) await finishWorkout(app, 'pushup', 1);
    await app.actions.archiveHistory();

    const session = await finishWorkout(app, 'pushup', 4);

    expect(await app.actions.checkNewBest(session)).toBe(false);
  });
});
