import { addMinutes } from 'date-fns/addMinutes';
import { Decimal } from 'decimal.js';
import * as fc from 'fast-check';

import { createFakeDevice } from '../../dev/createFakeDevice';
import { getDayKey } from '../../src/domain/calendar';
import { createStepDay } from '../../src/domain/history/__tests__/createTestTimeline';
import { groupArchivableRecords } from '../../src/domain/history/archiving';
import { parseDayNumber, toUtcDate } from '../../src/domain/history/dayNumbers';
import { findBestStepCount } from '../../src/domain/history/historySummary';
import { createPeriodReport } from '../../src/domain/history/periodReport';
import { findEarlierDay, getPeriod, PERIOD_KINDS } from '../../src/domain/history/periods';
import { createTimeline } from '../../src/domain/history/timeline';
import { createInitialData } from '../../src/domain/initialData';
import { EXERCISES } from '../../src/domain/records';
import { appendLedgerEntry } from '../../src/domain/wallet/ledger';
import { createWorkout, creditActiveWorkout } from '../../src/domain/workout/workout';
import { writeAppData } from '../../src/storage/appDataStorage';
import { appendToArchive } from '../../src/storage/archiveStorage';
import { launchStoreOnDevice } from '../launchStore';
import { PROPERTY_PARAMETERS } from './propertyParameters';

const NOW = new Date('2027-01-09T10:00:00Z');
const FIRST_TIME = new Date('2026-10-20T00:00:00Z');
const SLOT_MINUTES = 120;

const timeZoneArbitrary = fc.constantFrom(
  'UTC',
  'America/Los_Angeles',
  'Europe/Madrid',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
);

/** Each event has its own time slot, so that windows do not overlap. */
const eventsArbitrary = fc.uniqueArray(
  fc.record({
    slotIndex: fc.oneof(
      { weight: 60, arbitrary: fc.noBias(fc.integer({ min: 0, max: 970 })) },
      // Wrong dates, years back and ahead.
      { weight: 1, arbitrary: fc.constantFrom(-100_000, -4_000, 1_100, 5_000) },
    ),
    kind: fc.constantFrom('workout', 'reset', 'window', 'window', 'keep', 'walk'),
    exercise: fc.constantFrom(...EXERCISES),
    amount: fc.integer({ min: 1, max: 100 }),
    usedMinutes: fc.integer({ min: 0, max: 100 }),
  }),
  { selector: ({ slotIndex }) => slotIndex, minLength: 200, maxLength: 260 },
);

function getEventTime({ slotIndex }) {
  return addMinutes(FIRST_TIME, slotIndex * SLOT_MINUTES + 100);
}

function addEvent(data, event) {
  const { slotIndex, kind, exercise, amount, usedMinutes } = event;
  const id = `event-${slotIndex}`;
  const time = getEventTime(event);
  const at = time.toISOString();
  switch (kind) {
    case 'workout': {
      const workout = { ...createWorkout(id, exercise, time), fullReps: amount, partialReps: 1 };
      return creditActiveWorkout({ ...data, activeWorkout: workout }, id);
    }
    case 'reset':
      return appendLedgerEntry(data, { id, at, kind, minutes: 5, refId: null });
    case 'keep':
      return { ...data, keepEvents: [...data.keepEvents, { id, at }] };
    case 'walk': {
      const day = createStepDay(at.slice(0, 10), amount * 150);
      const otherDays = data.stepDays.filter(({ date }) => date !== day.date);
      return { ...data, stepDays: [...otherDays, day] };
    }
    case 'window': {
      const spend = { id, at, kind: 'spend', minutes: -amount, refId: null };
      const refund = {
        id: `${id}-refund`,
        at: addMinutes(time, usedMinutes).toISOString(),
        kind: 'refund',
        minutes: amount - usedMinutes,
        refId: id,
      };
      return (usedMinutes < amount ? [spend, refund] : [spend]).reduce(appendLedgerEntry, data);
    }
  }
}

function createFullHistory(events) {
  const claim = { id: 'claim', at: NOW.toISOString(), kind: 'steps', minutes: 30_000, refId: null };
  return events.reduce(addEvent, appendLedgerEntry(createInitialData('test', FIRST_TIME), claim));
}

/** Lists each record's local date and what it adds. A refund has the date of its spend. */
function listContributions({ ledger, stepDays, keepEvents }) {
  const times = new Map(ledger.map(({ id, at }) => [id, at]));
  const toDate = (at) => getDayKey(new Date(at));
  return [
    ...ledger.flatMap(({ at, kind, minutes, refId }) => {
      if (kind === 'spend') return { date: toDate(at), open: -minutes, openCount: 1 };
      if (kind === 'refund') return { date: toDate(times.get(refId)), open: -minutes };
      return kind === 'steps' ? [] : { date: toDate(at), [kind]: minutes };
    }),
    ...stepDays.map(({ date, steps }) => ({ date, steps: Math.floor(steps / 1_000) * 5 })),
    ...keepEvents.map(({ at }) => ({ date: toDate(at), keepCount: 1 })),
  ].filter(({ date }) => date <= getDayKey(NOW));
}

function sumContributions(contributions, { firstDay, lastDay }) {
  const [firstDate, lastDate] = [firstDay, lastDay].map((day) =>
    toUtcDate(day).toISOString().slice(0, 10),
  );
  const included = contributions.filter(({ date }) => firstDate <= date && date <= lastDate);
  const sumFields = (...names) =>
    Decimal.sum(
      0,
      ...included.flatMap((item) => names.flatMap((name) => item[name] ?? [])),
    ).toNumber();
  const [reps, steps, reset, open] = ['reps', 'steps', 'reset', 'open'].map((name) =>
    sumFields(name),
  );
  return {
    firstDay,
    lastDay,
    minutes: { reps, steps, reset, open },
    earnedMinutes: sumFields('reps', 'steps', 'reset'),
    openCount: sumFields('openCount'),
    keepCount: sumFields('keepCount'),
  };
}

function expectPlainSums(summary, history) {
  const contributions = listContributions(history);
  const today = parseDayNumber(getDayKey(NOW));
  const timeline = createTimeline(summary, today);
  for (const kind of PERIOD_KINDS) {
    let period;
    for (let day = today; day !== null; day = findEarlierDay(timeline, period)) {
      period = getPeriod(kind, day, today);
      const { totals, bars } = createPeriodReport(timeline, period);
      const ranges = [totals, ...bars];
      expect(ranges).toEqual(ranges.map((range) => sumContributions(contributions, range)));
    }
    expect(contributions.filter(({ date }) => parseDayNumber(date) < period.firstDay)).toEqual([]);
  }

  expect(findBestStepCount(summary)).toBe(Math.max(0, ...history.stepDays.map((day) => day.steps)));
  for (const exercise of EXERCISES) {
    const repCounts = history.workoutSessions
      .filter((session) => session.exercise === exercise)
      .map((session) => session.fullReps + session.partialReps);
    expect(summary.bestRepCounts[exercise] ?? 0).toBe(Math.max(0, ...repCounts));
  }
}

it('gives every period the plain sum over the full history', async () => {
  const property = fc.asyncProperty(
    eventsArbitrary,
    fc.tuple(timeZoneArbitrary, timeZoneArbitrary),
    fc.boolean(),
    async (events, timeZones, isArchivingInterrupted) => {
      setTimeZone(timeZones[0]);
      const history = createFullHistory(events);
      const device = await createFakeDevice({ storedData: 'empty', stepsPermission: 'denied' });
      const { storage } = device;

      // An interrupted archiving leaves the same records in an archive and in the main document.
      const duplicates = isArchivingInterrupted ? [...groupArchivableRecords(history, NOW)] : [];
      for (const [month, records] of duplicates) {
        await appendToArchive(storage, history.archive, month, records);
      }
      const archive = { ...history.archive, months: duplicates.map(([month]) => month).sort() };
      await writeAppData(storage, { data: { ...history, archive }, revision: 1 });
      const { actions, killApp } = await launchStoreOnDevice(device);
      expectPlainSums(await actions.loadHistorySummary(), history);

      await actions.archiveHistory();
      expectPlainSums(await actions.loadHistorySummary(), history);

      setTimeZone(timeZones[1]);
      expectPlainSums(await actions.loadHistorySummary(), history);
      killApp();
    },
  );

  await fc.assert(property, { ...PROPERTY_PARAMETERS, endOnFailure: true });
});
