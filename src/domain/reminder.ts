import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export const EARLIEST_REMINDER_TIME: TimeOfDay = { hour: 5, minute: 0 };
export const LATEST_REMINDER_TIME: TimeOfDay = { hour: 12, minute: 0 };

export function clampReminderTime(time: TimeOfDay): TimeOfDay {
  if (time.hour < EARLIEST_REMINDER_TIME.hour) return EARLIEST_REMINDER_TIME;
  if (time.hour >= LATEST_REMINDER_TIME.hour) return LATEST_REMINDER_TIME;
  return time;
}

/** Returns the instant of the local `time` on the local date of `day`. */
export function setTimeOfDay(day: Date, time: TimeOfDay): Date {
  return set(day, { hours: time.hour, minutes: time.minute, seconds: 0, milliseconds: 0 });
}

export function getNextReminderTime(time: TimeOfDay, now: Date): Date {
  const timeToday = setTimeOfDay(now, time);
  return timeToday > now ? timeToday : setTimeOfDay(addDays(now, 1), time);
}
