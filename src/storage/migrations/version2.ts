// A migration states its keys and default values literally, so that later changes to the app do
// not change what it produces.
import * as v from 'valibot';

import type { Migration, MigrationContext } from './migration';

/** The parts of version 1 that this migration reads. Every other field passes through. */
const version1Schema = v.looseObject({
  creature: v.looseObject({}),
  settings: v.looseObject({}),
  archive: v.object({
    id: v.string(),
    monthRange: v.nullable(v.object({ first: v.string(), last: v.string() })),
    totals: v.looseObject({ pushupCount: v.number(), squatCount: v.number() }),
  }),
});

type Version1Archive = v.InferOutput<typeof version1Schema>['archive'];

/** Version 1 stored only the first and last month, so the storage keys give the ones between. */
function listArchivedMonths({ id, monthRange }: Version1Archive, storedKeys: readonly string[]) {
  if (!monthRange) return [];
  const keyPrefix = `lumova.archive.${id}.`;
  const storedMonths = storedKeys
    .filter((key) => key.startsWith(keyPrefix))
    .map((key) => key.slice(keyPrefix.length, keyPrefix.length + 'YYYY-MM'.length));
  return [...new Set([monthRange.first, ...storedMonths, monthRange.last])].sort();
}

function migrateArchiveIndex(archive: Version1Archive, storedKeys: readonly string[]) {
  const { pushupCount, squatCount, ...otherTotals } = archive.totals;
  return {
    id: archive.id,
    months: listArchivedMonths(archive, storedKeys),
    totals: { ...otherTotals, repCounts: { pushup: pushupCount, squat: squatCount } },
  };
}

function migrateAppData(input: unknown, { storedKeys }: MigrationContext) {
  const data = v.parse(version1Schema, input);
  return {
    ...data,
    settings: {
      ...data.settings,
      resetStance: 'standing',
      workoutExercise: 'pushup',
    },
    archive: migrateArchiveIndex(data.archive, storedKeys),
    creature: { ...data.creature, name: null, shownConstellationCount: 0 },
    purchaseAttempts: [],
    limits: {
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
    },
    clearedItems: null,
    hasRepairNotice: false,
    transfer: {
      historyIds: [data.archive.id],
      lastExportedAt: null,
      hasReplacedCompletedReset: false,
    },
    keepEvents: [],
  };
}

function migrateArchive(input: unknown) {
  return { ...v.parse(v.looseObject({}), input), keepEvents: [] };
}

export const migrationToVersion2: Migration = { appData: migrateAppData, archive: migrateArchive };
