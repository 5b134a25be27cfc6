import { formatISO } from 'date-fns/formatISO';

import type { DayKey, IsoTimestamp, MonthKey } from './records';

export function getDayKey(time: Date): DayKey {
  return formatISO(time, { representation: 'date' });
}

/** The month is in UTC, so that a record's archive does not depend on the time zone. */
export function getMonthKey(timestamp: IsoTimestamp): MonthKey {
  return timestamp.slice(0, 'YYYY-MM'.length);
}
