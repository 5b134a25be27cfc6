import { minutesInHour } from 'date-fns/constants';

import {
  parseDayNumber,
  toUtcDate,
  type DayNumber,
  type DayRange,
} from '../../domain/history/dayNumbers';
import type { PeriodReport, RangeTotals } from '../../domain/history/periodReport';
import type { Period, PeriodKind } from '../../domain/history/periods';
import type { MonthKey } from '../../domain/records';
import { MIN_MINUTES_WITH_HOURS } from '../../i18n/timeTexts';
import type { Translator } from '../../i18n/translator';

const DAY_FORMAT_OPTIONS = {
  weekdayInitial: { weekday: 'narrow' },
  monthInitial: { month: 'narrow' },
  shortDay: { month: 'short', day: 'numeric' },
  shortDayWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  longDay: { weekday: 'long', month: 'short', day: 'numeric' },
  month: { month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

/** `Intl` formatters are slow to construct. These are in UTC, so a time zone change spares them. */
const dayFormats = new Map<string, Intl.DateTimeFormat>();

const MAX_NAMED_MONTH_COUNT = 3;
const DAYS_PER_AXIS_LABEL = 7;

function formatDay(
  { localeTag }: Translator,
  day: DayNumber,
  formatName: keyof typeof DAY_FORMAT_OPTIONS,
): string {
  const cacheKey = `${localeTag}/${formatName}`;
  const dayFormat =
    dayFormats.get(cacheKey) ??
    new Intl.DateTimeFormat(localeTag, { ...DAY_FORMAT_OPTIONS[formatName], timeZone: 'UTC' });
  dayFormats.set(cacheKey, dayFormat);
  return dayFormat.format(toUtcDate(day));
}

function getYear(day: DayNumber): number {
  return toUtcDate(day).getUTCFullYear();
}

/** Spanish names of days and months are lower case, except at the start of a title. */
function capitalizeTitle(title: string): string {
  return title.charAt(0).toUpperCase() + title.slice(1);
}

export function getPeriodTitle(translator: Translator, period: Period, today: DayNumber): string {
  const { kind, firstDay, lastDay } = period;
  if (kind === 'year') return String(getYear(firstDay));
  if (kind === 'month') return capitalizeTitle(formatDay(translator, firstDay, 'month'));
  const lastDayFormat = getYear(lastDay) === getYear(today) ? 'shortDay' : 'shortDayWithYear';
  return `${formatDay(translator, firstDay, 'shortDay')} – ${formatDay(translator, lastDay, lastDayFormat)}`;
}

export function getBarTitle(translator: Translator, kind: PeriodKind, bar: DayRange): string {
  const formatName = kind === 'year' ? 'month' : 'longDay';
  return capitalizeTitle(formatDay(translator, bar.firstDay, formatName));
}

/** Returns null for a bar of a month that has no room for a label. */
export function getAxisLabel(
  translator: Translator,
  { kind, firstDay }: Period,
  bar: DayRange,
): string | null {
  if (kind === 'week') return formatDay(translator, bar.firstDay, 'weekdayInitial');
  if (kind === 'year') return formatDay(translator, bar.firstDay, 'monthInitial');
  const dayIndex = bar.firstDay - firstDay;
  return dayIndex % DAYS_PER_AXIS_LABEL === 0 ? String(dayIndex + 1) : null;
}

/** Rounds to a whole number from 10, and to one decimal below that. */
function roundForDisplay(value: number): number {
  return value >= 10 ? Math.round(value) : Math.max(0.1, Math.round(value * 10) / 10);
}

/** The short value beside a bar: minutes in a week, hours in a year. Null where none is shown. */
export function formatBarValue(
  { formatNumber, getText }: Translator,
  kind: PeriodKind,
  minutes: number,
): string | null {
  if (minutes === 0 || kind === 'month') return null;
  return kind === 'week'
    ? formatNumber(roundForDisplay(minutes))
    : getText('activity.chart.hours', { hours: roundForDisplay(minutes / minutesInHour) });
}

export function formatAmount({ getText }: Translator, minutes: number): string {
  if (minutes < MIN_MINUTES_WITH_HOURS) return getText('common.minutes', { minutes });
  return getText('activity.chart.minutesAndHours', {
    minutes: Math.round(minutes),
    hours: roundForDisplay(minutes / minutesInHour),
  });
}

/** The VoiceOver label of a bar or of the whole chart. */
export function describeTotals(translator: Translator, title: string, totals: RangeTotals): string {
  return translator.getText('activity.chart.totals', {
    title,
    earned: totals.earnedMinutes,
    open: totals.minutes.open,
  });
}

/** Returns null when the period before is not comparable. */
export function describeComparison({ getText }: Translator, report: PeriodReport): string | null {
  if (report.previousAverageMinutes === null) return null;
  const difference = report.averageMinutes - report.previousAverageMinutes;
  const period = getText(`activity.previousPeriods.${report.period.kind}`);
  if (difference === 0) return getText('activity.average.same', { period });
  return getText(difference < 0 ? 'activity.average.less' : 'activity.average.more', {
    minutes: Math.abs(difference),
    period,
  });
}

export function describeFailedMonths(translator: Translator, months: MonthKey[]): string {
  if (months.length > MAX_NAMED_MONTH_COUNT) {
    return translator.getText('activity.readFailedMany', { monthCount: months.length });
  }
  const monthNames = months.map((month) => formatDay(translator, parseDayNumber(month), 'month'));
  return translator.getText('activity.readFailed', { months: monthNames.join(', ') });
}
