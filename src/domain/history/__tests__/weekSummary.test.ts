import type { LedgerEntry } from '../../records';
import { summarizeWeek } from '../weekSummary';
import { createLedgerEntry } from './createLedgerEntry';

const TODAY = new Date('2027-01-09T10:00Z');

function getDailyMinutes(ledger: LedgerEntry[], today = TODAY): number[] {
  return summarizeWeek(ledger, today).days.map((day) => day.earnedMinutes);
}

it('splits the minutes of a day by source', () => {
  const ledger = [
    createLedgerEntry('2027-01-09T07:00Z', 'reps', 0.25),
    createLedgerEntry('2027-01-09T08:00Z', 'reps', 11.5),
    createLedgerEntry('2027-01-09T08:30Z', 'steps', 10),
    createLedgerEntry('2027-01-09T09:00Z', 'reset', 5),
  ];

  expect(summarizeWeek(ledger, TODAY).days.at(-1)).toEqual({
    startsAt: new Date('2027-01-09T00:00Z'),
    minutesByKind: { reps: 11.75, steps: 10, reset: 5 },
    earnedMinutes: 26.75,
  });
});

it('covers exactly seven days', () => {
  const ledger = [
    createLedgerEntry('2027-01-02T23:59:59.999Z', 'reps', 1),
    createLedgerEntry('2027-01-03T00:00Z', 'reps', 2),
    createLedgerEntry('2027-01-09T23:59:59.999Z', 'reps', 4),
    createLedgerEntry('2027-01-10T00:00Z', 'reps', 8),
  ];

  expect(getDailyMinutes(ledger)).toEqual([2, 0, 0, 0, 0, 0, 4]);
});

it('assigns an entry to its local day', () => {
  setTimeZone('America/New_York');

  expect(getDailyMinutes([createLedgerEntry('2027-01-09T03:00Z')])).toEqual([0, 0, 0, 0, 0, 1, 0]);
});

it('includes the 25th hour of a day on which daylight saving time ends', () => {
  setTimeZone('Europe/Madrid');
  const ledger = [
    createLedgerEntry('2026-10-25T00:30+02:00'),
    createLedgerEntry('2026-10-25T23:30+01:00'),
  ];

  expect(getDailyMinutes(ledger, new Date('2026-10-26T10:00Z'))).toEqual([0, 0, 0, 0, 0, 2, 0]);
});

it('counts a refund against the spent minutes, not as an earning', () => {
  const ledger = [
    createLedgerEntry('2027-01-08T08:00Z', 'reps', 20),
    createLedgerEntry('2027-01-09T08:00Z', 'spend', -15),
    createLedgerEntry('2027-01-09T08:04Z', 'refund', 10),
  ];

  expect(summarizeWeek(ledger, TODAY)).toMatchObject({ earnedMinutes: 20, spentMinutes: 5 });
});

it('reports 0 spent minutes when only the refund of a spend is within the seven days', () => {
  const ledger = [
    createLedgerEntry('2027-01-02T23:58Z', 'spend', -15),
    createLedgerEntry('2027-01-03T00:02Z', 'refund', 11),
  ];

  expect(summarizeWeek(ledger, TODAY).spentMinutes).toBe(0);
});
