import type { QuietRange } from '../../domain/limits/limits';
import type { Translator } from '../../i18n/translator';

/** Values of `Date.prototype.getDay`, from Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const NAMED_WEEKDAY_SETS = { '1234560': 'everyDay', '12345': 'workdays', '60': 'weekend' } as const;

/** Returns a local time in the week of Sunday 12 January 2025, which has no daylight saving change. */
export function createReferenceTime(minuteOfDay: number, weekday = 0): Date {
  return new Date(2025, 0, 12 + weekday, 0, minuteOfDay);
}

export function formatWeekday(
  { formatDate }: Translator,
  weekday: number,
  length: 'narrow' | 'short' | 'long',
): string {
  return formatDate(createReferenceTime(0, weekday), { weekday: length });
}

export function formatWeekdays(translator: Translator, { weekdays }: QuietRange): string {
  const sortedWeekdays = WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  const namedSet = Object.entries(NAMED_WEEKDAY_SETS).find(
    ([days]) => days === sortedWeekdays.join(''),
  );
  if (namedSet) return translator.getText(`limits.quietHours.${namedSet[1]}`);
  return sortedWeekdays.map((weekday) => formatWeekday(translator, weekday, 'short')).join(', ');
}

export function formatRangeTimes({ getText, formatTime }: Translator, range: QuietRange): string {
  return getText('limits.quietHours.range', {
    start: formatTime(createReferenceTime(range.startMinute)),
    end: formatTime(createReferenceTime(range.endMinute)),
  });
}
