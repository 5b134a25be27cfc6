import * as z from 'zod';

import { CREATURE_FORMS } from '../domain/creature';
import { calculateLifetimeTotals } from '../domain/historyTotals';
import { subtractMinutes } from '../domain/minutes';
import type { AppData, History } from '../domain/records';

/** A change to any schema below needs a new version and a migration from the previous one. */
export const SCHEMA_VERSION = 1;

const singletonId = z.literal('singleton');
const id = z.string();
const count = z.int().nonnegative();
const minutes = z.number().nonnegative();
const timestamp = z.iso.datetime();
const optionalTimestamp = timestamp.nullable();
const dayKey = z.iso.date();
const monthKey = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
const form = z.literal(CREATURE_FORMS);

const workoutFields = {
  id,
  exercise: z.enum(['pushup', 'squat']),
  startedAt: timestamp,
  fullReps: count,
  partialReps: count,
};

const historyFields = {
  ledger: z.array(
    z.object({
      id,
      at: timestamp,
      kind: z.enum(['reps', 'steps', 'reset', 'spend', 'refund']),
      minutes: z.number(),
      refId: id.nullable(),
    }),
  ),
  workoutSessions: z.array(
    z.object({ ...workoutFields, endedAt: timestamp, minutesEarned: minutes, lightEarned: count }),
  ),
  resetRuns: z.array(
    z.object({ id, startedAt: timestamp, completedAt: optionalTimestamp, stepsDone: count.max(9) }),
  ),
  stepDays: z.array(
    z.object({
      date: dayKey,
      startsAt: timestamp,
      endsAt: timestamp,
      steps: count,
      thousandsCredited: count,
      thousandsCarried: count,
    }),
  ),
};

const settings = z.object({
  id: singletonId,
  disclaimerAcceptedAt: optionalTimestamp,
  workoutDisclaimerAcceptedAt: optionalTimestamp,
  reminderEnabled: z.boolean(),
  reminderHour: z.int().min(5).max(12),
  reminderMinute: count.max(59),
  language: z.enum(['system', 'en', 'es']),
  spokenCuesEnabled: z.boolean(),
});

const lockSelection = z.object({
  id,
  opaqueTokenData: z.string(),
  itemKinds: z.array(z.enum(['app', 'group', 'website'])).min(1),
  appCount: count,
  groupCount: count,
  websiteCount: count,
  keptItemIndex: count.nullable(),
  isRevoked: z.boolean(),
  updatedAt: timestamp,
});

const wallet = z.object({
  id: singletonId,
  balanceMinutes: minutes,
  unlockState: z.enum(['locked', 'unlocked']),
  unlockStartedAt: optionalTimestamp,
  unlockEndsAt: optionalTimestamp,
  unlockStartedWith: minutes,
});

const creature = z.object({
  id: singletonId,
  light: count,
  form,
  lastEvolvedAt: optionalTimestamp,
  lastShownForm: form,
});

const entitlement = z.object({
  id: singletonId,
  tier: z.enum(['free', 'pro']),
  source: z.enum(['monthly', 'yearly', 'lifetime', 'code']).nullable(),
  validUntil: optionalTimestamp,
  lastVerifiedAt: optionalTimestamp,
  customerRef: z.string().nullable(),
});

const archive = z.object({
  id,
  monthRange: z.object({ first: monthKey, last: monthKey }).nullable(),
  totals: z.object({
    earnedMinutes: minutes,
    // Negative while a refund is archived and its spend is not.
    spentMinutes: z.number(),
    pushupCount: count,
    squatCount: count,
    stepCount: count,
    completedResetCount: count,
  }),
  stepsCreditedUntil: optionalTimestamp,
});

function isLedgerBalanced(data: AppData): boolean {
  const { earnedMinutes, spentMinutes } = calculateLifetimeTotals(data);
  return subtractMinutes(earnedMinutes, spentMinutes) === data.wallet.balanceMinutes;
}

export const historySchema: z.ZodType<History> = z.object(historyFields);

export const appDataSchema: z.ZodType<AppData> = z
  .object({
    installDay: dayKey,
    settings,
    lockSelection: lockSelection.nullable(),
    wallet,
    creature,
    entitlement,
    activeWorkout: z.object({ ...workoutFields, lastRepAt: timestamp }).nullable(),
    importedEventIds: z.array(id),
    archive,
    ...historyFields,
  })
  .refine(isLedgerBalanced, 'wallet.balanceMinutes must equal the sum of the ledger');
