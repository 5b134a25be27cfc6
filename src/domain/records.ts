/** An instant in the format of `Date.prototype.toISOString`. */
export type IsoTimestamp = string;
/** A local calendar date, `YYYY-MM-DD`. */
export type DayKey = string;
/** A UTC calendar month, `YYYY-MM`. */
export type MonthKey = string;

export type Exercise = 'pushup' | 'squat';
export type RepGrade = 'full' | 'partial';
export type CreatureForm = 1 | 2 | 3 | 4 | 5 | 6 | 7;
export type Language = 'en' | 'es';
export type LanguageSetting = Language | 'system';
export type LockItemKind = 'app' | 'group' | 'website';
export type LedgerKind = 'reps' | 'steps' | 'reset' | 'spend' | 'refund';
export type Tier = 'free' | 'pro';
export type PlanId = 'monthly' | 'yearly' | 'lifetime';

export interface Settings {
  id: 'singleton';
  disclaimerAcceptedAt: IsoTimestamp | null;
  workoutDisclaimerAcceptedAt: IsoTimestamp | null;
  reminderEnabled: boolean;
  reminderHour: number;
  reminderMinute: number;
  language: LanguageSetting;
  spokenCuesEnabled: boolean;
}

/** The result of the system picker. */
export interface PickedItems {
  /** Base64 of the ordered system tokens. Only the native layer can decode it. */
  opaqueTokenData: string;
  /** The kind of each token in `opaqueTokenData`, in the order in which the items were saved. */
  itemKinds: LockItemKind[];
}

export interface LockSelection extends PickedItems {
  id: string;
  appCount: number;
  groupCount: number;
  websiteCount: number;
  /** Index of the item that the user keeps locked after a lapse; null until the user chooses. */
  keptItemIndex: number | null;
  /** True once Screen Time authorization was lost, which invalidates the tokens. */
  isRevoked: boolean;
  updatedAt: IsoTimestamp;
}

export interface Wallet {
  id: 'singleton';
  balanceMinutes: number;
  unlockState: 'locked' | 'unlocked';
  unlockStartedAt: IsoTimestamp | null;
  unlockEndsAt: IsoTimestamp | null;
  /** Minutes paid for the current unlock window, extensions included. */
  unlockStartedWith: number;
}

export interface LedgerEntry {
  id: string;
  at: IsoTimestamp;
  kind: LedgerKind;
  /** Negative for `spend`, positive for every other kind. */
  minutes: number;
  /** Id of the `WorkoutSession` or `ResetRun`; null for the other kinds. */
  refId: string | null;
}

export interface RepCounts {
  fullReps: number;
  partialReps: number;
}

/** The workout in progress. It is stored after each rep, so a killed app loses none. */
export interface ActiveWorkout extends RepCounts {
  id: string;
  exercise: Exercise;
  startedAt: IsoTimestamp;
  lastRepAt: IsoTimestamp;
}

export interface WorkoutSession extends RepCounts {
  id: string;
  exercise: Exercise;
  startedAt: IsoTimestamp;
  endedAt: IsoTimestamp;
  minutesEarned: number;
  lightEarned: number;
}

/** The steps of the interval [`startsAt`, `endsAt`). The intervals of two days never overlap. */
export interface StepDay {
  date: DayKey;
  startsAt: IsoTimestamp;
  endsAt: IsoTimestamp;
  steps: number;
  thousandsCredited: number;
  /** The unclaimed thousands of archived days, which the next claim credits with this day's. */
  thousandsCarried: number;
}

export interface CreatureRecord {
  id: 'singleton';
  light: number;
  form: CreatureForm;
  lastEvolvedAt: IsoTimestamp | null;
  /** The highest form whose evolution was shown. */
  lastShownForm: CreatureForm;
}

export interface ResetRun {
  id: string;
  startedAt: IsoTimestamp;
  completedAt: IsoTimestamp | null;
  stepsDone: number;
}

export interface Entitlement {
  id: 'singleton';
  tier: Tier;
  source: PlanId | 'code' | null;
  /** Null for the free tier and for a purchase that never expires. */
  validUntil: IsoTimestamp | null;
  lastVerifiedAt: IsoTimestamp | null;
  customerRef: string | null;
}

/** Records that accumulate over time, each list in the order of insertion. */
export interface History {
  ledger: LedgerEntry[];
  workoutSessions: WorkoutSession[];
  resetRuns: ResetRun[];
  stepDays: StepDay[];
}

export interface HistoryTotals {
  earnedMinutes: number;
  /** Spent minutes less refunds. */
  spentMinutes: number;
  pushupCount: number;
  squatCount: number;
  stepCount: number;
  completedResetCount: number;
}

/** A summary of the archived history, which is available without reading an archive. */
export interface ArchiveIndex {
  /** Part of each archive's storage key, so that Start over never mixes two histories. */
  id: string;
  /** The first and last archived months; null while nothing is archived. */
  monthRange: { first: MonthKey; last: MonthKey } | null;
  totals: HistoryTotals;
  /** End of the last archived step day with a full thousand. No new step day starts before it. */
  stepsCreditedUntil: IsoTimestamp | null;
}

/** Everything that is stored in one atomic write. Its `History` lists hold the recent records. */
export interface AppData extends History {
  installDay: DayKey;
  settings: Settings;
  lockSelection: LockSelection | null;
  wallet: Wallet;
  creature: CreatureRecord;
  entitlement: Entitlement;
  activeWorkout: ActiveWorkout | null;
  /** Ids of the native journal's events that `wallet` already includes. */
  importedEventIds: string[];
  archive: ArchiveIndex;
}
