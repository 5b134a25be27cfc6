import { minutesInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';

import type { Translator } from './translator';

/** An amount from this size is also given in hours. */
export const MIN_MINUTES_WITH_HOURS = 3 * minutesInHour;

/** Returns "45 min", "1 h" or "1 h 30 min". From one hour, a fraction of a minute is dropped. */
export function formatDuration({ getText }: Translator, totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / minutesInHour);
  if (hours === 0) return getText('common.minutes', { minutes: totalMinutes });
  const minutes = Math.floor(totalMinutes % minutesInHour);
  return getText(minutes === 0 ? 'time.hours' : 'time.hoursAndMinutes', { hours, minutes });
}

/** The time with its article, which in Spanish agrees with the hour: "la 1:00", "las 2:00". */
function formatClockTime({ getText, formatTime }: Translator, time: Date): string {
  const text = formatTime(time);
  return getText('time.clockTime', { time: text, count: parseInt(text, 10) });
}

/** Follows "until" or "from": "7:00 AM" within 24 hours, and later "Monday at 7:00 AM". */
export function formatUpcomingTime(translator: Translator, time: Date, now: Date): string {
  const clockTime = formatClockTime(translator, time);
  if (differenceInHours(time, now) < 24) return clockTime;
  const weekday = translator.formatDate(time, { weekday: 'long' });
  return translator.getText('time.weekdayAt', { weekday, time: clockTime });
}

/** Returns "today at 9:12 AM", "tomorrow at 9:12 AM" or "on January 16 at 9:12 AM". */
export function formatDayAndTime(translator: Translator, time: Date, now: Date): string {
  const dayName = (['todayAt', 'tomorrowAt'] as const)[differenceInCalendarDays(time, now)];
  return translator.getText(`time.${dayName ?? 'dateAt'}`, {
    date: translator.formatDate(time, { month: 'long', day: 'numeric' }),
    time: formatClockTime(translator, time),
  });
}
