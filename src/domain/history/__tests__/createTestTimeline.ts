import type { History } from '../../records';
import { createEmptyHistory } from '../archiving';
import { parseDayNumber } from '../dayNumbers';
import { summarizeHistory } from '../historySummary';
import { createTimeline } from '../timeline';

/** A Saturday. */
export const TODAY = parseDayNumber('2027-01-09');

export function createTestTimeline({
  installDay = '2026-12-01',
  failedMonths = [],
  today = TODAY,
  ...records
}: Partial<History> & { installDay?: string; failedMonths?: string[]; today?: number }) {
  const summary = summarizeHistory({ ...createEmptyHistory(), ...records });
  return createTimeline({ ...summary, installDay, failedMonths }, today);
}

export function createStepDay(date: string, steps: number) {
  const startsAt = `${date}T00:00:00.000Z`;
  const endsAt = `${date}T23:59:59.999Z`;
  return { date, startsAt, endsAt, steps, thousandsCredited: 0, thousandsCarried: 0 };
}
