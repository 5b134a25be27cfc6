import type { LimitRules, QuietRange } from '../src/domain/limits/limits';

export const NIGHT_RANGE: QuietRange = {
  id: 'night',
  startMinute: 23 * 60,
  endMinute: 7 * 60,
  weekdays: [1, 2, 3, 4, 5, 6, 0],
};

export const WORK_RANGE: QuietRange = {
  id: 'work',
  startMinute: 9 * 60,
  endMinute: 12 * 60 + 30,
  weekdays: [1, 2, 3, 4, 5],
};

export const ALL_LIMITS: LimitRules = {
  dailyLimitMinutes: 60,
  pauseSeconds: 10,
  waitHours: 24,
  quietRanges: [NIGHT_RANGE, WORK_RANGE],
};
