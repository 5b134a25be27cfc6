// Each stored type is declared here once, as its schema. A change to a released schema needs a
// migration in src/storage/migrations.
import * as v from 'valibot';

import { creatureNameSchema } from './creature/creatureName';
import { RESET_MOVES, STANCES } from './dailyReset/resetMoves';
import { limitsSchema } from './limits/limits';
import { pickedItemsSchema, LOCK_ITEM_KINDS } from './lock/pickedItems';
import {
  countSchema,
  dayKeySchema,
  minutesSchema,
  monthKeySchema,
  signedMinutesSchema,
  singletonIdSchema,
  timestampSchema,
} from './schemaPrimitives';
import { transferSchema } from './transfer/transferSchema';

/** An instant in the format of `Date.prototype.toISOString`. */
export type IsoTimestamp = string;
/** A local calendar date, `YYYY-MM-DD`. */
export type DayKey = string;
/** A UTC calendar month, `YYYY-MM`. */
export type MonthKey = string;

export const EXERCISES = ['pushup', 'squat', 'jumpingJack', 'armRaise'] as const;
export type Exercise = (typeof EXERCISES)[number];
export type RepGrade = 'full' | 'partial';

export const CREATURE_FORMS = [1, 2, 3, 4, 5, 6, 7] as const;
export type CreatureForm = (typeof CREATURE_FORMS)[number];

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export { LOCK_ITEM_KINDS };
export type LockItemKind = (typeof LOCK_ITEM_KINDS)[number];

export const PLAN_IDS = ['monthly', 'yearly', 'lifetime'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

const settingsSchema = v.object({
  id: singletonIdSchema,
  disclaimerAcceptedAt: v.nullable(timestampSchema),
  workoutDisclaimerAcceptedAt: v.nullable(timestampSchema),
  resetStance: v.picklist(STANCES),
  reminderEnabled: v.boolean(),
  reminderHour: v.pipe(countSchema, v.minValue(5), v.maxValue(12)),
  reminderMinute: v.pipe(countSchema, v.maxValue(59)),
  language: v.picklist(['system', ...LANGUAGES]),
  spokenCuesEnabled: v.boolean(),
  workoutExercise: v.picklist(EXERCISES),
});
export type Settings = v.InferOutput<typeof settingsSchema>;
export type LanguageSetting = Settings['language'];

export type PickedItems = v.InferOutput<typeof pickedItemsSchema>;

const lockSelectionSchema = v.object({
  ...pickedItemsSchema.entries,
  id: v.string(),
  appCount: countSchema,
  groupCount: countSchema,
  websiteCount: countSchema,
  /** Index of the item that the user keeps locked after a lapse; null until the user chooses. */
  keptItemIndex: v.nullable(countSchema),
  /** True once Screen Time authorization was lost, which invalidates the tokens. */
  isRevoked: v.boolean(),
  updatedAt: timestampSchema,
});
export type LockSelection = v.InferOutput<typeof lockSelectionSchema>;

const walletSchema = v.object({
  id: singletonIdSchema,
  balanceMinutes: minutesSchema,
  unlockState: v.picklist(['locked', 'unlocked']),
  unlockStartedAt: v.nullable(timestampSchema),
  unlockEndsAt: v.nullable(timestampSchema),
  /** Minutes paid for the current unlock window, extensions included. */
  unlockStartedWith: minutesSchema,
});
export type Wallet = v.InferOutput<typeof walletSchema>;

const creatureSchema = v.object({
  id: singletonIdSchema,
  /** Null until the user names the creature. */
  name: v.nullable(creatureNameSchema),
  light: countSchema,
  form: v.picklist(CREATURE_FORMS),
  lastEvolvedAt: v.nullable(timestampSchema),
  /** The highest form whose evolution was shown. */
  lastShownForm: v.picklist(CREATURE_FORMS),
  /** How many constellations were finished when the last one was shown. */
  shownConstellationCount: countSchema,
});
export type CreatureRecord = v.InferOutput<typeof creatureSchema>;

const entitlementSchema = v.object({
  id: singletonIdSchema,
  tier: v.picklist(['free', 'pro']),
  source: v.nullable(v.picklist([...PLAN_IDS, 'code'])),
  /** Null without a purchase, and for a purchase that never expires. */
  validUntil: v.nullable(timestampSchema),
  lastVerifiedAt: v.nullable(timestampSchema),
  customerRef: v.nullable(v.string()),
});
export type Entitlement = v.InferOutput<typeof entitlementSchema>;
export type Tier = Entitlement['tier'];

/** A request to the App Store that can still lead to Pro, also after a relaunch. */
const purchaseAttemptSchema = v.object({
  id: v.string(),
  kind: v.picklist([...PLAN_IDS, 'code', 'restore']),
  /** `unconfirmed` was answered without a result, and its transaction may follow. */
  status: v.picklist(['sent', 'awaitingApproval', 'unconfirmed']),
  startedAt: timestampSchema,
  /** The over-limit choice that led to the request. */
  items: v.nullable(pickedItemsSchema),
});
export type PurchaseAttempt = v.InferOutput<typeof purchaseAttemptSchema>;

const ledgerEntrySchema = v.object({
  id: v.string(),
  at: timestampSchema,
  kind: v.picklist(['reps', 'steps', 'reset', 'spend', 'refund']),
  /** Negative for `spend`, positive for every other kind. */
  minutes: signedMinutesSchema,
  /** Id of the `WorkoutSession` or `ResetRun`; null for the other kinds. */
  refId: v.nullable(v.string()),
});
export type LedgerEntry = v.InferOutput<typeof ledgerEntrySchema>;
export type LedgerKind = LedgerEntry['kind'];

const workoutFields = {
  id: v.string(),
  exercise: v.picklist(EXERCISES),
  startedAt: timestampSchema,
  fullReps: countSchema,
  partialReps: countSchema,
};

/** The workout in progress. It is stored after each rep, so a killed app loses none. */
export const activeWorkoutSchema = v.object({ ...workoutFields, lastRepAt: timestampSchema });
export type ActiveWorkout = v.InferOutput<typeof activeWorkoutSchema>;
export type RepCounts = Pick<ActiveWorkout, 'fullReps' | 'partialReps'>;

const workoutSessionSchema = v.object({
  ...workoutFields,
  endedAt: timestampSchema,
  minutesEarned: minutesSchema,
  lightEarned: countSchema,
});
export type WorkoutSession = v.InferOutput<typeof workoutSessionSchema>;

const resetRunSchema = v.object({
  id: v.string(),
  startedAt: timestampSchema,
  completedAt: v.nullable(timestampSchema),
  stepsDone: v.pipe(countSchema, v.maxValue(RESET_MOVES.length)),
});
export type ResetRun = v.InferOutput<typeof resetRunSchema>;

/** The steps of the interval [`startsAt`, `endsAt`). The intervals of two days never overlap. */
const stepDaySchema = v.object({
  date: dayKeySchema,
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  steps: countSchema,
  thousandsCredited: countSchema,
  /** The unclaimed thousands of archived days, which the next claim credits with this day's. */
  thousandsCarried: countSchema,
});
export type StepDay = v.InferOutput<typeof stepDaySchema>;

/** One "Keep my minutes" in the app, or one "Not now" on the Shield. */
const keepEventSchema = v.object({ id: v.string(), at: timestampSchema });

/** Records that accumulate over time, each list in the order of insertion. */
export const historySchema = v.object({
  ledger: v.array(ledgerEntrySchema),
  workoutSessions: v.array(workoutSessionSchema),
  resetRuns: v.array(resetRunSchema),
  stepDays: v.array(stepDaySchema),
  keepEvents: v.array(keepEventSchema),
});
export type History = v.InferOutput<typeof historySchema>;

const historyTotalsSchema = v.object({
  earnedMinutes: minutesSchema,
  /** Spent minutes less refunds. Negative while a refund is archived and its spend is not. */
  spentMinutes: signedMinutesSchema,
  /** An exercise that was never done has no key. */
  repCounts: v.record(v.picklist(EXERCISES), countSchema),
  stepCount: countSchema,
  completedResetCount: countSchema,
});
export type HistoryTotals = v.InferOutput<typeof historyTotalsSchema>;

/** A summary of the archived history, which is available without reading an archive. */
const archiveIndexSchema = v.object({
  /** Part of the other storage keys, so that Start over never mixes two histories. */
  id: v.string(),
  /** The months that have an archive, oldest first. */
  months: v.array(monthKeySchema),
  totals: historyTotalsSchema,
});
export type ArchiveIndex = v.InferOutput<typeof archiveIndexSchema>;

/** Everything that is stored in one atomic write. Its `History` lists hold the recent records. */
export const appDataSchema = v.object({
  installDay: dayKeySchema,
  settings: settingsSchema,
  lockSelection: v.nullable(lockSelectionSchema),
  /** The items of a selection that the user cleared, which Home offers to lock again. */
  clearedItems: v.nullable(pickedItemsSchema),
  wallet: walletSchema,
  limits: limitsSchema,
  creature: creatureSchema,
  entitlement: entitlementSchema,
  purchaseAttempts: v.array(purchaseAttemptSchema),
  activeWorkout: v.nullable(activeWorkoutSchema),
  /** Ids of the native journal's events that `wallet` already includes. */
  importedEventIds: v.array(v.string()),
  archive: archiveIndexSchema,
  /** True from the repair of damaged data until the user dismisses the notice. */
  hasRepairNotice: v.boolean(),
  transfer: transferSchema,
  ...historySchema.entries,
});
export type AppData = v.InferOutput<typeof appDataSchema>;
