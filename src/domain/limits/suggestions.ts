import type { AppData } from '../records';
import { DAY_START_HOUR } from './dayUsage';
import type { Limits, Suggestion } from './limits';

const LATE_START_HOUR = 23;
const LATE_SPEND_THRESHOLD = 3;
const BALANCE_THRESHOLD_MINUTES = 180;

export function isLateHour(time: Date): boolean {
  return time.getHours() >= LATE_START_HOUR || time.getHours() < DAY_START_HOUR;
}

/** Returns the one suggestion that Home shows, or null. */
export function getSuggestion({ limits, wallet }: AppData): Suggestion | null {
  const peakMinutes = Math.max(limits.peakBalanceMinutes, wallet.balanceMinutes);
  const dueSuggestions: Suggestion[] = [];
  if (limits.lateSpendCount >= LATE_SPEND_THRESHOLD) dueSuggestions.push('quietHours');
  if (peakMinutes > BALANCE_THRESHOLD_MINUTES) dueSuggestions.push('dailyLimit');
  return dueSuggestions.find((name) => !limits.dismissedSuggestions.includes(name)) ?? null;
}

export function dismissSuggestion(limits: Limits, suggestion: Suggestion): Limits {
  if (limits.dismissedSuggestions.includes(suggestion)) return limits;
  return { ...limits, dismissedSuggestions: [...limits.dismissedSuggestions, suggestion] };
}
