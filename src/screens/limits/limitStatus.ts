import type { IconName } from '../../components/Icon';
import { getRemainingDailyMinutes } from '../../domain/limits/dayUsage';
import { findQuietPeriod } from '../../domain/limits/quietHours';
import { findSpendBlock, type SpendState } from '../../domain/limits/spendBlock';
import { getOpenWindow } from '../../domain/wallet/wallet';
import { formatSetting } from '../../i18n/limitTexts';
import { formatDuration, formatUpcomingTime } from '../../i18n/timeTexts';
import type { Translator } from '../../i18n/translator';

export interface StatusPart {
  icon: IconName;
  text: string;
}

/** Says what applies at `now`, most important first. Empty while every limit is off. */
export function listStatusParts(
  translator: Translator,
  state: SpendState,
  now: Date,
): StatusPart[] {
  const { getText } = translator;
  const { dailyLimitMinutes, pauseSeconds, quietRanges, waitHours } = state.limits.rules;
  const parts: StatusPart[] = [];

  const block = getOpenWindow(state.wallet, now) ? null : findSpendBlock(state, now);
  if (block) {
    const time = formatUpcomingTime(translator, block.endsAt, now);
    return [
      { icon: 'moon', text: getText('limits.resting', { time }) },
      { icon: 'moon', text: getText(`limits.blocks.${block.reason}`) },
    ];
  }

  if (dailyLimitMinutes !== null) {
    const minutes = Math.max(0, getRemainingDailyMinutes(state.limits, now));
    const duration = formatDuration(translator, minutes);
    parts.push({ icon: 'hourglass', text: getText('limits.status.leftToday', { duration }) });
  }
  const quietPeriod = findQuietPeriod(quietRanges, now);
  if (quietPeriod) {
    // Only the exception opens a window inside quiet hours.
    const isQuiet = quietPeriod.startsAt <= now;
    const time = formatUpcomingTime(
      translator,
      isQuiet ? quietPeriod.endsAt : quietPeriod.startsAt,
      now,
    );
    const text = getText(`limits.status.${isQuiet ? 'quietUntil' : 'quietFrom'}`, { time });
    parts.push({ icon: 'moon', text });
  }
  if (pauseSeconds !== null) {
    parts.push({ icon: 'leaf', text: getText('limits.status.pause', { seconds: pauseSeconds }) });
  }
  if (waitHours !== null) {
    const duration = formatSetting(translator, 'waitHours', waitHours);
    parts.push({ icon: 'shield-half', text: getText('limits.status.wait', { duration }) });
  }
  return parts;
}
