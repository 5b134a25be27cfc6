import { parseDayNumber } from '../dayNumbers';
import { createPeriodReport } from '../periodReport';
import { getPeriod } from '../periods';
import { createLedgerEntry } from './createLedgerEntry';
import { createStepDay, createTestTimeline } from './createTestTimeline';

function createReport(setup, kind = 'week') {
  const timeline = createTestTimeline(setup);
  return createPeriodReport(timeline, getPeriod(kind, timeline.today, timeline.today));
}

const createSpend = (time, minutes) => createLedgerEntry(time, 'spend', -minutes);
const listEarnedMinutes = ({ bars }) => bars.map((bar) => bar.earnedMinutes);
const listOpenMinutes = ({ bars }) => bars.map((bar) => bar.minutes.open);

describe('earned minutes', () => {
  it('splits a day by source', () => {
    const ledger = [
      createLedgerEntry('2027-01-09T07:00Z', 'reps', 0.1),
      createLedgerEntry('2027-01-09T08:00Z', 'reps', 0.2),
      createLedgerEntry('2027-01-09T09:00Z', 'reset', 5),
    ];

    const { bars } = createReport({ ledger, stepDays: [createStepDay('2027-01-09', 2_400)] });

    expect(bars.at(-1).minutes).toEqual({ reps: 0.3, steps: 10, reset: 5, open: 0 });
  });

  it('covers exactly the seven days that end today', () => {
    const ledger = [
      createLedgerEntry('2027-01-02T23:59:59.999Z', 'reps', 1),
      createLedgerEntry('2027-01-03T00:00Z', 'reps', 2),
      createLedgerEntry('2027-01-09T23:59:59.999Z', 'reps', 4),
      createLedgerEntry('2027-01-10T00:00Z', 'reps', 8),
    ];

    expect(listEarnedMinutes(createReport({ ledger }))).toEqual([2, 0, 0, 0, 0, 0, 4]);
  });

  it("charts Friday's steps on Friday when they are claimed on Monday", () => {
    const report = createReport({
      today: parseDayNumber('2027-01-11'),
      stepDays: [createStepDay('2027-01-08', 9_400)],
      ledger: [createLedgerEntry('2027-01-11T09:00Z', 'steps', 45)],
    });

    expect(listEarnedMinutes(report)).toEqual([0, 0, 0, 45, 0, 0, 0]);
  });

  it('assigns an entry to its local day', () => {
    setTimeZone('America/New_York');
    const ledger = [createLedgerEntry('2027-01-09T03:00Z')];

    expect(listEarnedMinutes(createReport({ ledger }))).toEqual([0, 0, 0, 0, 0, 1, 0]);
  });

  it('includes the 25th hour of a day on which daylight saving time ends', () => {
    setTimeZone('Europe/Madrid');
    const ledger = [
      createLedgerEntry('2026-10-25T00:30+02:00'),
      createLedgerEntry('2026-10-25T23:30+01:00'),
    ];

    const report = createReport({ ledger, today: parseDayNumber('2026-10-26') });

    expect(listEarnedMinutes(report)).toEqual([0, 0, 0, 0, 0, 2, 0]);
  });

  it('leaves out a record that is dated later in the current year', () => {
    const ledger = [createLedgerEntry('2027-01-09T08:00Z'), createLedgerEntry('2027-06-01T08:00Z')];

    expect(createReport({ ledger }, 'year').totals.earnedMinutes).toBe(1);
  });
});

describe('open minutes', () => {
  it('subtracts a refund from the spent minutes', () => {
    const ledger = [
      createSpend('2027-01-09T08:00Z', 15),
      createLedgerEntry('2027-01-09T08:04Z', 'refund', 10),
    ];

    expect(createReport({ ledger }).totals.minutes.open).toBe(5);
  });

  it('subtracts a refund after midnight from the day of its spend', () => {
    const ledger = [
      createSpend('2027-01-08T23:58Z', 30),
      createLedgerEntry('2027-01-09T00:02Z', 'refund', 26),
      createSpend('2027-01-09T09:00Z', 15),
    ];

    expect(listOpenMinutes(createReport({ ledger }))).toEqual([0, 0, 0, 0, 0, 4, 15]);
  });

  it('never falls below 0', () => {
    const ledger = [
      createSpend('2027-01-09T08:00Z', 5),
      createLedgerEntry('2027-01-09T08:01Z', 'refund', 20),
    ];

    expect(createReport({ ledger }).totals.minutes.open).toBe(0);
  });
});

describe('daily average', () => {
  const FIRST_DAYS = [createSpend('2027-01-07T20:00Z', 40), createSpend('2027-01-08T20:00Z', 20)];

  it('is 30 without a comparison after an install 2 days ago with 40 and 20 spent', () => {
    expect(createReport({ installDay: '2027-01-07', ledger: FIRST_DAYS })).toMatchObject({
      averageMinutes: 30,
      previousAverageMinutes: null,
    });
  });

  it('includes today once apps were open', () => {
    const ledger = [...FIRST_DAYS, createSpend('2027-01-09T08:00Z', 15)];

    expect(createReport({ installDay: '2027-01-07', ledger }).averageMinutes).toBe(25);
  });

  it('includes the days without a record since the install', () => {
    expect(createReport({ installDay: '2027-01-05', ledger: FIRST_DAYS }).averageMinutes).toBe(15);
  });

  it.each(['2028-01-07', '2001-01-01'])('ignores the wrong installDay %s', (installDay) => {
    expect(createReport({ installDay, ledger: FIRST_DAYS }).averageMinutes).toBe(30);
  });

  it('does not start at a record that is dated far in the past', () => {
    const ledger = [createLedgerEntry('2026-01-07T08:00Z'), ...FIRST_DAYS];

    expect(createReport({ installDay: '2027-01-07', ledger }).averageMinutes).toBe(30);
  });

  it('averages the period before over its own days since the install', () => {
    const ledger = [createSpend('2027-01-01T20:00Z', 50), ...FIRST_DAYS];

    expect(createReport({ installDay: '2027-01-01', ledger }).previousAverageMinutes).toBe(25);
  });

  it('is not compared with a period that did not load whole', () => {
    const ledger = [createSpend('2027-01-01T20:00Z', 50), ...FIRST_DAYS];

    expect(createReport({ ledger, failedMonths: ['2026-12'] }).previousAverageMinutes).toBeNull();
  });
});

it.each([
  ['UTC', []],
  ['Europe/Madrid', ['2026-12']],
])('in %s, lists the failed months that reach into January: %j', (timeZone, expectedMonths) => {
  setTimeZone(timeZone);

  const report = createReport({ failedMonths: ['2026-11', '2026-12'] }, 'month');

  expect(report.failedMonths).toEqual(expectedMonths);
});
