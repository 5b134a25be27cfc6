import { daysInWeek, monthsInYear } from 'date-fns/constants';

import {
  createMonthRange,
  getMonthRange,
  listDays,
  toUtcDate,
  type DayNumber,
  type DayRange,
} from './dayNumbers';
import type { Timeline } from './timeline';

export const PERIOD_KINDS = ['week', 'month', 'year'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

export interface Period extends DayRange {
  kind: PeriodKind;
}

/** Returns the period that contains `day`. Weeks count back from `today` in steps of seven days. */
export function getPeriod(kind: PeriodKind, day: DayNumber, today: DayNumber): Period {
  switch (kind) {
    case 'week': {
      const lastDay = today - daysInWeek * Math.floor((today - day) / daysInWeek);
      return { kind, firstDay: lastDay - daysInWeek + 1, lastDay };
    }
    case 'month':
      return { kind, ...getMonthRange(day) };
    case 'year':
      return { kind, ...createMonthRange(toUtcDate(day).getUTCFullYear(), 0, monthsInYear) };
  }
}

/** Returns the months of a year, and the days of a week or a month. */
export function splitPeriod(period: Period): DayRange[] {
  if (period.kind !== 'year') {
    return listDays(period).map((day) => ({ firstDay: day, lastDay: day }));
  }
  const year = toUtcDate(period.firstDay).getUTCFullYear();
  return Array.from({ length: monthsInYear }, (_, index) => createMonthRange(year, index));
}

/** Returns the last day of use before `period`; null at the start of the history. */
export function findEarlierDay({ usageRanges }: Timeline, period: Period): DayNumber | null {
  const range = usageRanges.filter(({ firstDay }) => firstDay < period.firstDay).at(-1);
  return range ? Math.min(range.lastDay, period.firstDay - 1) : null;
}

/** Returns the first day of use after `period`; null for the current period. */
export function findLaterDay({ usageRanges }: Timeline, period: Period): DayNumber | null {
  const range = usageRanges.find(({ lastDay }) => lastDay > period.lastDay);
  return range ? Math.max(range.firstDay, period.lastDay + 1) : null;
}
