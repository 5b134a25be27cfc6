import { getMonthKey } from './calendar';
import type { ArchiveIndex } from './records';

type MonthRange = NonNullable<ArchiveIndex['monthRange']>;

/** Returns the range without its last month; null when that was its only month. */
export function removeLastMonth({ first, last }: MonthRange): MonthRange | null {
  if (last <= first) return null;
  const previousMonthEnd = new Date(Date.parse(`${last}-01T00:00:00Z`) - 1);
  return { first, last: getMonthKey(previousMonthEnd.toISOString()) };
}
