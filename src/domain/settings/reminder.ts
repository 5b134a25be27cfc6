import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export const EARLIEST_REMINDER_TIME: TimeOfDay = { hour: 5, minute: 0 };
export const LATEST_REMINDER_TIME: TimeOfDay = { hour: 12, minute: 0 };

export function clampReminderTime(time: TimeOfDay): TimeOfDay {
  const { hour, minute } = time;
  if (!Number.isInteger(hour)) throw new RangeError(`hour must be an integer, received ${hour}`);
  if (!Number.isInteger(minute) || minute < 0 || minute > 59) {
    throw new RangeError(`minute must be an integer from 0 to 59, received ${minute}`);
  }
  if (hour < EARLIEST_REMINDER_TIME.hour) return EARLIEST_REMINDER_TIME;
  if (hour >= LATEST_REMINDER_TIME.hour) return LATEST_REMINDER_TIME;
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
