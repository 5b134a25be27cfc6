import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { DayKey, MonthKey } from '../records';

/** A calendar date as the number of days since 1970-01-01. It has no time zone. */
export type DayNumber = number;

/** Both bounds are inclusive. */
export interface DayRange {
  firstDay: DayNumber;
  lastDay: DayNumber;
}

export function getLocalDayNumber(time: Date): DayNumber {
  const localMs = time.getTime() - time.getTimezoneOffset() * millisecondsInMinute;
  return Math.floor(localMs / millisecondsInDay);
}

/** A month key gives the first day of its month. */
export function parseDayNumber(key: DayKey | MonthKey): DayNumber {
  return Date.parse(key) / millisecondsInDay;
}

/** Returns the UTC midnight of `day`. Read and format it in UTC only. */
export function toUtcDate(day: DayNumber): Date {
  return new Date(day * millisecondsInDay);
}

/** Returns the range of `monthCount` months from the zero-based `monthIndex` of `year`. */
export function createMonthRange(year: number, monthIndex: number, monthCount = 1): DayRange {
  return {
    firstDay: Date.UTC(year, monthIndex) / millisecondsInDay,
    lastDay: Date.UTC(year, monthIndex + monthCount) / millisecondsInDay - 1,
  };
}

export function getMonthRange(day: DayNumber): DayRange {
  const date = toUtcDate(day);
  return createMonthRange(date.getUTCFullYear(), date.getUTCMonth());
}

/** Returns the local days on which a record of the UTC month `month` can fall. */
export function getArchiveRange(month: MonthKey): DayRange {
  const { firstDay, lastDay } = getMonthRange(parseDayNumber(month));
  return {
    firstDay: getLocalDayNumber(toUtcDate(firstDay)),
    lastDay: getLocalDayNumber(new Date(toUtcDate(lastDay + 1).getTime() - 1)),
  };
}

export function listDays({ firstDay, lastDay }: DayRange): DayNumber[] {
  return Array.from({ length: lastDay - firstDay + 1 }, (_, index) => firstDay + index);
}

export function countSharedDays(first: DayRange, second: DayRange): number {
  const firstDay = Math.max(first.firstDay, second.firstDay);
  return Math.max(0, Math.min(first.lastDay, second.lastDay) - firstDay + 1);
}
