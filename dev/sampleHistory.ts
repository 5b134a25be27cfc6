import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { getUnixTime } from 'date-fns/getUnixTime';
import { startOfDay } from 'date-fns/startOfDay';

import { createResetRun, recordResetRun } from '../src/domain/dailyReset/dailyReset';
import { RESET_MOVES } from '../src/domain/dailyReset/resetMoves';
import type { AppData, Exercise } from '../src/domain/records';
import { creditSteps } from '../src/domain/steps/stepCredits';
import { recordStepReadings } from '../src/domain/steps/stepDays';
import { appendLedgerEntry } from '../src/domain/wallet/ledger';
import { createWorkout, creditActiveWorkout } from '../src/domain/workout/workout';
import { formatSequentialId } from './operatingSystem.fake';

const SAMPLE_EXERCISES: Exercise[] = ['pushup', 'squat', 'pushup', 'pushup', 'jumpingJack'];

/** The time keeps ids unique after archiving has shortened the ledger. */
export function createEntryId(data: AppData, time: Date): string {
  return formatSequentialId(getUnixTime(time).toString(16), 2 * data.ledger.length);
}

function createRecordId(data: AppData, time: Date): string {
  return formatSequentialId(getUnixTime(time).toString(16), 2 * data.ledger.length + 1);
}

export function addCompletedReset(data: AppData, time: Date): AppData {
  const run = {
    ...createResetRun(createRecordId(data, time), time),
    stepsDone: RESET_MOVES.length,
  };
  return recordResetRun(data, run, createEntryId(data, time), time);
}

function addWorkout(data: AppData, time: Date, seed: number): AppData {
  const exercise = SAMPLE_EXERCISES[seed % SAMPLE_EXERCISES.length] ?? 'pushup';
  const workout = createWorkout(createRecordId(data, time), exercise, time);
  const activeWorkout = {
    ...workout,
    fullReps: 10 + ((seed * 7 + 8) % 15),
    partialReps: (seed + 2) % 3,
  };
  return creditActiveWorkout({ ...data, activeWorkout }, createEntryId(data, time));
}

function addClaimedSteps(data: AppData, time: Date, seed: number): AppData {
  const reading = {
    startsAt: startOfDay(time).toISOString(),
    steps: 1_400 + ((seed * 1_730) % 5_000),
  };
  return creditSteps(recordStepReadings(data, [reading], time), createEntryId(data, time), time);
}

function addSpend(data: AppData, time: Date): AppData {
  const minutes = [30, 15, 5].find((choice) => choice + 5 <= data.wallet.balanceMinutes);
  if (!minutes) return data;
  return appendLedgerEntry(data, {
    id: createEntryId(data, time),
    at: time.toISOString(),
    kind: 'spend',
    minutes: -minutes,
    refId: null,
  });
}

function addKeepEvent(data: AppData, time: Date): AppData {
  const event = { id: createRecordId(data, time), at: time.toISOString() };
  return { ...data, keepEvents: [...data.keepEvents, event] };
}

const DAILY_EVENTS = [
  { minuteOffset: 7 * 60 + 41, dayInterval: 2, addEvent: addCompletedReset },
  { minuteOffset: 8 * 60 + 12, dayInterval: 1, addEvent: addWorkout },
  { minuteOffset: 9 * 60 + 5, dayInterval: 1, addEvent: addSpend },
  { minuteOffset: 13 * 60 + 30, dayInterval: 1, addEvent: addKeepEvent },
  { minuteOffset: 18 * 60 + 20, dayInterval: 1, addEvent: addClaimedSteps },
  { minuteOffset: 20 * 60 + 45, dayInterval: 1, addEvent: addSpend },
  { minuteOffset: 22 * 60 + 50, dayInterval: 2, addEvent: addKeepEvent },
];

/** Adds `entryCount` ledger entries to the day of `dayStart`: a claim, workouts and spends. */
export function addSampleDay(previousData: AppData, dayStart: Date, entryCount: number): AppData {
  let data = addClaimedSteps(previousData, addMinutes(dayStart, 7 * 60), dayStart.getDate());
  for (let index = 1; index < entryCount; index++) {
    const time = addMinutes(dayStart, 7 * 60 + (index / entryCount) * 16 * 60);
    data = index % 2 === 1 ? addWorkout(data, time, index) : addSpend(data, time);
  }
  return addKeepEvent(data, addMinutes(dayStart, 23 * 60));
}

/** Adds `dayCount` days of activity up to `now`, with one inactive day a week. */
export function addSampleHistory(initialData: AppData, dayCount: number, now: Date): AppData {
  let data = initialData;
  for (let dayOffset = dayCount - 1; dayOffset >= 0; dayOffset--) {
    if (dayOffset % 7 === 3) continue;
    for (const { minuteOffset, dayInterval, addEvent } of DAILY_EVENTS) {
      const time = addMinutes(startOfDay(addDays(now, -dayOffset)), minuteOffset + (dayOffset % 9));
      if (dayOffset % dayInterval === 0 && time <= now) data = addEvent(data, time, dayOffset);
    }
  }
  return data;
}
