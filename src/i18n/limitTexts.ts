import type { LimitRules, SettingName } from '../domain/limits/limits';
import { formatDuration } from './timeTexts';
import type { Translator } from './translator';

export const DETAIL_SEPARATOR = ' · ';

/** Returns "Off", "1 h 30 min", "10 s" or "1 day". */
export function formatSetting(
  translator: Translator,
  name: SettingName,
  value: number | null,
): string {
  const { getText } = translator;
  if (value === null) return getText('limits.off');
  if (name === 'dailyLimitMinutes') return formatDuration(translator, value);
  if (name === 'pauseSeconds') return getText('time.seconds', { seconds: value });
  return getText(value === 1 ? 'time.oneHour' : 'time.oneDay');
}

/** Names the limits on spending. The text is the same at any time, since the Shield stores it. */
export function describeSpendLimits(translator: Translator, rules: LimitRules): string {
  const { getText } = translator;
  const { dailyLimitMinutes, pauseSeconds, quietRanges } = rules;
  const names = [
    dailyLimitMinutes !== null &&
      getText('limits.shield.dailyLimit', {
        duration: formatDuration(translator, dailyLimitMinutes),
      }),
    quietRanges.length > 0 && getText('limits.shield.quietHours'),
    pauseSeconds !== null && getText('limits.shield.pause', { seconds: pauseSeconds }),
  ];
  return getText('limits.shield.subtitle', { limits: names.filter(Boolean).join(', ') });
}
