import { minutesInDay } from 'date-fns/constants';
import * as v from 'valibot';

import { clockReadingSchema } from '../lock/clockReading';
import { selectionChangeSchema } from '../lock/pickedItems';
import type { AppData } from '../records';
import { countSchema, minutesSchema, timestampSchema } from '../schemaPrimitives';

export const MAX_QUIET_RANGE_COUNT = 3;

const minuteOfDaySchema = v.pipe(countSchema, v.maxValue(minutesInDay - 1));
const dailyLimitSchema = v.nullable(v.pipe(countSchema, v.minValue(15), v.maxValue(240)));
const pauseSchema = v.nullable(v.picklist([10, 30]));
const waitSchema = v.nullable(v.picklist([1, 24]));

/** Local time from `startMinute` to `endMinute`, which is on the next day when it is smaller. */
const quietRangeSchema = v.object({
  id: v.string(),
  startMinute: minuteOfDaySchema,
  endMinute: minuteOfDaySchema,
  /** The days on which the range starts, as in `Date.prototype.getDay`. */
  weekdays: v.array(v.pipe(countSchema, v.maxValue(6))),
});
export type QuietRange = v.InferOutput<typeof quietRangeSchema>;

const rulesSchema = v.object({
  dailyLimitMinutes: dailyLimitSchema,
  pauseSeconds: pauseSchema,
  waitHours: waitSchema,
  quietRanges: v.array(quietRangeSchema),
});
export type LimitRules = v.InferOutput<typeof rulesSchema>;

const ruleChangeSchema = v.variant('kind', [
  v.object({ kind: v.literal('dailyLimitMinutes'), value: dailyLimitSchema }),
  v.object({ kind: v.literal('pauseSeconds'), value: pauseSchema }),
  v.object({ kind: v.literal('waitHours'), value: waitSchema }),
  v.object({ kind: v.literal('setQuietRange'), range: quietRangeSchema }),
  v.object({ kind: v.literal('removeQuietRange'), range: quietRangeSchema }),
]);
export type RuleChange = v.InferOutput<typeof ruleChangeSchema>;

export type SettingChange = Extract<RuleChange, { value: unknown }>;
export type SettingName = SettingChange['kind'];

/** The choices that each setting offers. Null turns it off. */
export const SETTING_CHANGES: Record<SettingName, [SettingChange, ...SettingChange[]]> = {
  dailyLimitMinutes: [
    { kind: 'dailyLimitMinutes', value: null },
    ...[15, 30, 45, 60, 90, 120, 180, 240].map((value) => ({
      kind: 'dailyLimitMinutes' as const,
      value,
    })),
  ],
  pauseSeconds: [
    { kind: 'pauseSeconds', value: null },
    { kind: 'pauseSeconds', value: 10 },
    { kind: 'pauseSeconds', value: 30 },
  ],
  waitHours: [
    { kind: 'waitHours', value: null },
    { kind: 'waitHours', value: 1 },
    { kind: 'waitHours', value: 24 },
  ],
};

const changeSchema = v.variant('kind', [
  ruleChangeSchema,
  v.object({ kind: v.literal('selection'), selectionChange: selectionChangeSchema }),
  v.object({ kind: v.literal('import') }),
]);
export type LimitChange = v.InferOutput<typeof changeSchema>;

const pendingChangeSchema = v.object({ change: changeSchema, requestedAt: timestampSchema });
export type PendingChange = v.InferOutput<typeof pendingChangeSchema>;

/** It is stored, not derived from the ledger, so that a new date or time zone cannot refill it. */
const dayUsageSchema = v.object({
  firstSpendAt: timestampSchema,
  endsAt: timestampSchema,
  /** Spent minutes less refunds. */
  spentMinutes: minutesSchema,
  spendCount: countSchema,
});
export type DayUsage = v.InferOutput<typeof dayUsageSchema>;

const suggestionSchema = v.picklist(['quietHours', 'dailyLimit']);
export type Suggestion = v.InferOutput<typeof suggestionSchema>;

export const limitsSchema = v.object({
  rules: rulesSchema,
  /** The loosening changes that wait, at most one for each setting or range. */
  pendingChanges: v.array(pendingChangeSchema),
  /** The latest day with a spend. */
  dayUsage: v.nullable(dayUsageSchema),
  lastException: v.nullable(v.object({ usedAt: timestampSchema, minutes: minutesSchema })),
  /** Marks the next imported spend as the exception, so that only a window that opened uses it. */
  isExceptionRequested: v.boolean(),
  /** The clocks that the timestamps above refer to. */
  clockReference: v.nullable(clockReadingSchema),
  /** How far the wall clock was set since the boot's first reading, in total. */
  clockOffsetSeconds: v.number(),
  lateSpendCount: countSchema,
  peakBalanceMinutes: minutesSchema,
  dismissedSuggestions: v.array(suggestionSchema),
});
export type Limits = v.InferOutput<typeof limitsSchema>;

export const INITIAL_LIMITS: Limits = {
  rules: { dailyLimitMinutes: null, pauseSeconds: null, waitHours: null, quietRanges: [] },
  pendingChanges: [],
  dayUsage: null,
  lastException: null,
  isExceptionRequested: false,
  clockReference: null,
  clockOffsetSeconds: 0,
  lateSpendCount: 0,
  peakBalanceMinutes: 0,
  dismissedSuggestions: [],
};

/** True when a limit governs spending. The wait before loosening governs only changes. */
export function hasSpendLimit(rules: LimitRules): boolean {
  return (
    rules.dailyLimitMinutes !== null || rules.pauseSeconds !== null || rules.quietRanges.length > 0
  );
}

export function hasAnyLimit(rules: LimitRules): boolean {
  return hasSpendLimit(rules) || rules.waitHours !== null;
}

/** Returns `data` itself when `limits` are its own, so that nothing is written. */
export function setLimits(data: AppData, limits: Limits): AppData {
  return limits === data.limits ? data : { ...data, limits };
}
