import { isSameDay } from 'date-fns/isSameDay';

import type { Translator } from '../../i18n/translator';

/** Returns the time of `endsAt`, with its weekday when that is not the day of `now`. */
export function formatEndTime(translator: Translator, endsAt: Date, now: Date): string {
  const time = translator.formatTime(endsAt);
  if (isSameDay(endsAt, now)) return time;
  const weekday = translator.formatDate(endsAt, { weekday: 'short' });
  return translator.getText('spend.weekdayTime', { weekday, time });
}
