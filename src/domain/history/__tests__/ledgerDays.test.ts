import type { LedgerEntry, WorkoutSession } from '../../records';
import { createWorkout, createWorkoutSession } from '../../workout/workout';
import { createEmptyHistory } from '../archiving';
import { countCreditedSteps, groupLedgerByDay } from '../ledgerDays';
import { createLedgerEntry } from './createLedgerEntry';

const TODAY = new Date('2027-01-09T10:00Z');

function groupEntries(ledger: LedgerEntry[], workoutSessions: WorkoutSession[] = []) {
  return groupLedgerByDay({ ...createEmptyHistory(), ledger, workoutSessions }, TODAY);
}

function groupTimes(times: string[]): string[][] {
  const days = groupEntries(times.map((time) => createLedgerEntry(time)));
  return days.map((day) => day.items.map(({ entry }) => entry.id));
}

it('orders days and entries by time, whatever their order of insertion', () => {
  expect(groupTimes(['2027-01-09T09:00Z', '2027-01-07T12:00Z', '2027-01-09T00:00Z'])).toEqual([
    ['2027-01-09T09:00Z', '2027-01-09T00:00Z'],
    ['2027-01-07T12:00Z'],
  ]);
});

it('starts a day at local midnight', () => {
  setTimeZone('America/New_York');

  expect(groupTimes(['2027-01-08T20:00Z', '2027-01-09T04:59Z', '2027-01-09T05:00Z'])).toEqual([
    ['2027-01-09T05:00Z'],
    ['2027-01-09T04:59Z', '2027-01-08T20:00Z'],
  ]);
});

it('puts the later of two simultaneous entries first', () => {
  const [day] = groupEntries([
    createLedgerEntry('2027-01-09T09:00Z', 'spend', -5),
    createLedgerEntry('2027-01-09T09:00Z', 'refund', 5),
  ]);

  expect(day?.items.map(({ entry }) => entry.kind)).toEqual(['refund', 'spend']);
});

it('counts the age of a day in calendar days', () => {
  const days = groupEntries([
    createLedgerEntry('2027-01-08T23:59Z'),
    createLedgerEntry('2027-01-09T00:01Z'),
  ]);

  expect(days.map((day) => day.ageInDays)).toEqual([0, 1]);
});

it('attaches the session that an entry refers to', () => {
  const session = createWorkoutSession(createWorkout('session-1', 'squat', TODAY));
  const entry = { ...createLedgerEntry('2027-01-09T09:00Z'), refId: session.id };

  expect(groupEntries([entry], [session])[0]?.items).toEqual([{ entry, session }]);
});

it('derives the credited steps from the minutes', () => {
  expect(countCreditedSteps(createLedgerEntry('2027-01-09T09:00Z', 'steps', 50))).toBe(10_000);
});
