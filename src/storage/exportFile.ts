import * as v from 'valibot';

import {
  appDataSchema,
  historySchema,
  type AppData,
  type History,
  type MonthKey,
} from '../domain/records';
import { monthKeySchema, timestampSchema } from '../domain/schemaPrimitives';
import { assertLedgerBalanced } from './appDataStorage';
import { calculateChecksum } from './checksum';
import { migrateDocument, SCHEMA_VERSION } from './migrations/migrateDocument';
import type { DocumentKind } from './migrations/migration';

export const MAX_FILE_MEGABYTES = 64;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1_000_000;

const FORMAT_NAME = 'lumova-export';

export type FileDefect = 'damaged' | 'foreign' | 'newerVersion' | 'tooLarge';

export class FileDefectError extends Error {
  override name = 'FileDefectError';

  constructor(
    readonly defect: FileDefect,
    cause?: unknown,
  ) {
    super(`The export file has the defect "${defect}"`, { cause });
  }
}

/** One stored document, in the format of the file's `schemaVersion`. */
const partSchema = v.object({ checksum: v.number(), data: v.unknown() });
type Part = v.InferOutput<typeof partSchema>;

const headerSchema = v.object({
  format: v.literal(FORMAT_NAME),
  schemaVersion: v.pipe(v.number(), v.safeInteger(), v.minValue(2)),
});

const fileSchema = v.object({
  ...headerSchema.entries,
  exportedAt: timestampSchema,
  appData: partSchema,
  archives: v.record(monthKeySchema, partSchema),
});

/** An export whose main document is valid. Archives are validated one at a time, by `readMonth`. */
export interface OpenedExport {
  exportedAt: Date;
  data: AppData;
  readMonth(month: MonthKey): History;
}

export function createPart(data: AppData | History): Part {
  return { checksum: calculateChecksum(data), data };
}

/** `archives` has one part for each month in the archive index of `data`. */
export function encodeExport(data: AppData, archives: Record<MonthKey, Part>, now: Date): string {
  const file: v.InferOutput<typeof fileSchema> = {
    format: FORMAT_NAME,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: now.toISOString(),
    appData: createPart(data),
    archives,
  };
  return JSON.stringify(file);
}

function runOrReportDefect<Result>(defect: FileDefect, operation: () => Result): Result {
  try {
    return operation();
  } catch (cause) {
    throw new FileDefectError(defect, cause);
  }
}

function openPart(kind: DocumentKind, part: Part | undefined, schemaVersion: number): unknown {
  if (!part || calculateChecksum(part.data) !== part.checksum) {
    throw new Error(`A part of kind ${kind} is missing or does not match its checksum`);
  }
  return migrateDocument(kind, part.data, schemaVersion, { storedKeys: [] });
}

/** Throws a `FileDefectError`, as does the result's `readMonth`. */
export function openExport(text: string): OpenedExport {
  // The format's name is all that identifies a file that was cut short.
  const parseDefect = text.includes(FORMAT_NAME) || text.trim() === '' ? 'damaged' : 'foreign';
  const json = runOrReportDefect(parseDefect, (): unknown => JSON.parse(text));
  const { schemaVersion } = runOrReportDefect(parseDefect, () => v.parse(headerSchema, json));
  if (schemaVersion > SCHEMA_VERSION) throw new FileDefectError('newerVersion');

  return runOrReportDefect('damaged', () => {
    const { exportedAt, appData, archives } = v.parse(fileSchema, json);
    const data = v.parse(appDataSchema, openPart('appData', appData, schemaVersion));
    assertLedgerBalanced(data);
    return {
      exportedAt: new Date(exportedAt),
      data,
      readMonth: (month) =>
        runOrReportDefect('damaged', () =>
          v.parse(historySchema, openPart('archive', archives[month], schemaVersion)),
        ),
    };
  });
}
