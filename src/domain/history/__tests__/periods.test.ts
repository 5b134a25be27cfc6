import { parseDayNumber, toUtcDate } from '../dayNumbers';
import { findEarlierDay, findLaterDay, getPeriod, splitPeriod } from '../periods';
import { createLedgerEntry } from './createLedgerEntry';
import { createTestTimeline, TODAY } from './createTestTimeline';

/** Steps by month from `startDay` until `findDay` returns null, and returns the months visited. */
function listVisitedMonths(timeline, findDay, startDay = TODAY) {
  const months = [];
  for (let day = startDay; day !== null; day = findDay(timeline, getPeriod('month', day, TODAY))) {
    months.push(toUtcDate(day).toISOString().slice(0, 7));
  }
  return months;
}

function createTimelineWithRecords(installDay, ...dates) {
  return createTestTimeline({ installDay, ledger: dates.map((date) => createLedgerEntry(date)) });
}

it.each([
  ['week', '2027-01-02', '2026-12-27', '2027-01-02'],
  ['month', '2024-02-10', '2024-02-01', '2024-02-29'],
  ['year', '2026-07-01', '2026-01-01', '2026-12-31'],
])('gives the %s of %s the days from %s to %s', (kind, date, firstDate, lastDate) => {
  expect(getPeriod(kind, parseDayNumber(date), TODAY)).toEqual({
    kind,
    firstDay: parseDayNumber(firstDate),
    lastDay: parseDayNumber(lastDate),
  });
});

it.each([
  ['week', 7],
  ['month', 31],
  ['year', 12],
])('splits the current %s into %d bars', (kind, expectedCount) => {
  expect(splitPeriod(getPeriod(kind, TODAY, TODAY))).toHaveLength(expectedCount);
});

it('steps back through an empty month to the first record', () => {
  const timeline = createTimelineWithRecords('2026-11-20', '2026-11-20', '2027-01-05');

  expect(listVisitedMonths(timeline, findEarlierDay)).toEqual(['2027-01', '2026-12', '2026-11']);
});

it.each(['2028-01-07', '2001-01-01'])(
  'steps by the records when installDay is %s',
  (installDay) => {
    const timeline = createTimelineWithRecords(installDay, '2026-12-20');

    expect(listVisitedMonths(timeline, findEarlierDay)).toEqual(['2027-01', '2026-12']);
  },
);

it('reaches a record that is dated far in the past in one step', () => {
  const timeline = createTimelineWithRecords('2027-01-05', '2001-01-01', '2027-01-05');

  expect(listVisitedMonths(timeline, findEarlierDay)).toEqual(['2027-01', '2001-01']);
});

it('steps forward to the current period and not to a future record', () => {
  const timeline = createTimelineWithRecords('2027-01-05', '2001-01-01', '2028-01-05');

  expect(listVisitedMonths(timeline, findLaterDay, parseDayNumber('2001-01-01'))).toEqual([
    '2001-01',
    '2027-01',
  ]);
});

it('steps back to a month that did not load', () => {
  const timeline = createTestTimeline({ installDay: '2027-01-05', failedMonths: ['2026-03'] });

  expect(listVisitedMonths(timeline, findEarlierDay)).toEqual(['2027-01', '2026-03']);
});
