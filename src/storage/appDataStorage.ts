import * as v from 'valibot';

import { calculateUnexplainedMinutes, rebalanceTotals } from '../domain/history/historyTotals';
import { createInitialData } from '../domain/initialData';
import { activeWorkoutSchema, appDataSchema, type AppData } from '../domain/records';
import type { KeyValueStorage } from '../services/operatingSystem';
import {
  copyRawDocument,
  readDocument,
  writeDocument,
  type DocumentFormat,
  type ReadResult,
  type StoredDocument,
} from './documents';
import { parseWithRepair } from './repair';

export const APP_DATA_KEY = 'lumova.data';

/** The light, the balance and the archive index have no default: resetting them is a total loss. */
function createRepairDefaults(now: Date): object {
  const data = createInitialData('', now);
  return {
    ...data,
    wallet: { ...data.wallet, balanceMinutes: undefined },
    creature: { ...data.creature, light: undefined, form: undefined },
    archive: undefined,
  };
}

export function assertLedgerBalanced(data: AppData): void {
  const unexplainedMinutes = calculateUnexplainedMinutes(data);
  if (unexplainedMinutes === 0) return;
  throw new Error(`wallet.balanceMinutes differs from the ledger by ${unexplainedMinutes}`);
}

function createAppDataFormat(now: Date): DocumentFormat<AppData> {
  return {
    kind: 'appData',
    parseData(input) {
      const { data, repairCount } = parseWithRepair(
        appDataSchema,
        input,
        createRepairDefaults(now),
      );
      if (repairCount > 0) return { data: rebalanceTotals(data), repairCount };
      assertLedgerBalanced(data);
      return { data, repairCount };
    },
  };
}

const WORKOUT_FORMAT: DocumentFormat<AppData['activeWorkout']> = {
  kind: 'workout',
  parseData: (input) => ({ data: v.parse(v.nullable(activeWorkoutSchema), input), repairCount: 0 }),
};

/** A rep changes only `activeWorkout`, so it writes this small document instead of all the data. */
function getWorkoutKey(data: AppData): string {
  return `lumova.workout.${data.archive.id}`;
}

function isOnlyWorkoutChanged(data: AppData, savedData: AppData): boolean {
  const fieldNames = Object.keys(data) as (keyof AppData)[];
  return fieldNames.every((name) => name === 'activeWorkout' || data[name] === savedData[name]);
}

/** Reads the main document, with the reps that were written after it. */
export async function readAppData(
  storage: KeyValueStorage,
  now: Date,
): Promise<ReadResult<AppData>> {
  const main = await readDocument(storage, APP_DATA_KEY, createAppDataFormat(now));
  if (main.status !== 'valid') return main;

  const workout = await readDocument(storage, getWorkoutKey(main.data), WORKOUT_FORMAT);
  if (workout.status === 'readFailed') return { status: 'readFailed', cause: workout.cause };
  if (workout.status !== 'valid' || workout.revision <= main.revision) return main;
  return {
    ...main,
    revision: workout.revision,
    data: { ...main.data, activeWorkout: workout.data },
  };
}

/** `savedData` is what storage already holds. Without it, all of `data` is written. */
export function writeAppData(
  storage: KeyValueStorage,
  { data, revision }: StoredDocument<AppData>,
  savedData: AppData | null = null,
): Promise<void> {
  return savedData && isOnlyWorkoutChanged(data, savedData)
    ? writeDocument(storage, getWorkoutKey(data), { revision, data: data.activeWorkout })
    : writeDocument(storage, APP_DATA_KEY, { revision, data });
}

/** Keeps the stored data under other keys, before it is repaired or replaced. */
export function preserveAppData(storage: KeyValueStorage, copyId: string): Promise<void> {
  return copyRawDocument(storage, APP_DATA_KEY, `invalid.${copyId}`);
}

/** Deletes the archives of a history that never became the app's data. */
export async function removeHistoryKeys(storage: KeyValueStorage, archiveId: string) {
  const keys = await storage.getAllKeys();
  await storage.removeItems(keys.filter((key) => key.includes(`.${archiveId}.`)));
}

/** True when storage holds any key of the app, such as an archive. */
export async function hasStoredKeys(storage: KeyValueStorage): Promise<boolean> {
  return (await storage.getAllKeys()).some((key) => key.startsWith('lumova.'));
}
