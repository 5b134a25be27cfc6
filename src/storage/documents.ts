import * as v from 'valibot';

import type { KeyValueStorage } from '../services/operatingSystem';
import { migrateDocument, SCHEMA_VERSION } from './migrations/migrateDocument';
import type { DocumentKind } from './migrations/migration';
import type { ParsedData } from './repair';

export interface DocumentFormat<Data> {
  kind: DocumentKind;
  /** Validates data of the current schema version. Throws when it is invalid beyond repair. */
  parseData(input: unknown): ParsedData<Data>;
}

export interface StoredDocument<Data> {
  data: Data;
  /** Increases with each write, which orders the copies. */
  revision: number;
}

export interface ValidDocument<Data> extends StoredDocument<Data>, ParsedData<Data> {
  status: 'valid';
  /** True when the primary copy was not used whole, so `data` may lack something. */
  isRecovered: boolean;
}

export type ReadResult<Data> =
  | ValidDocument<Data>
  | { status: 'missing' | 'newerVersion' }
  | { status: 'invalid'; cause: unknown }
  /** A copy may be intact. `backup` is valid, but possibly older than the primary. */
  | { status: 'readFailed'; cause: unknown; backup?: ValidDocument<Data> };

const envelopeSchema = v.object({
  schemaVersion: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
  revision: v.optional(v.number(), 0),
  data: v.optional(v.unknown()),
});

/** The primary copy was written, so a new process would load the new data. */
export class BackupWriteError extends Error {
  override name = 'BackupWriteError';
}

function getBackupKey(key: string): string {
  return `${key}.backup`;
}

/** Writes the primary copy and then the backup, so the backup is never the newer of the two. */
export async function writeDocument(
  storage: KeyValueStorage,
  key: string,
  { revision, data }: StoredDocument<unknown>,
): Promise<void> {
  const json = JSON.stringify({ schemaVersion: SCHEMA_VERSION, revision, data });
  await storage.setItem(key, json);
  await storage.setItem(getBackupKey(key), json).catch((cause: unknown) => {
    throw new BackupWriteError(`The backup of ${key} was not written`, { cause });
  });
}

/** Reads the newest valid copy of `key`. `missing` means that neither copy exists. */
export async function readDocument<Data>(
  storage: KeyValueStorage,
  key: string,
  format: DocumentFormat<Data>,
): Promise<ReadResult<Data>> {
  const primary = await readCopy(storage, key, format);
  if (primary.status === 'newerVersion') return primary;
  if (primary.status === 'valid' && primary.repairCount === 0) return primary;

  const backup = await readCopy(storage, getBackupKey(key), format);
  if (backup.status === 'newerVersion') return backup;
  if (backup.status !== 'valid') {
    const isPrimaryDecisive = primary.status === 'valid' || primary.status === 'readFailed';
    return isPrimaryDecisive || backup.status === 'missing' ? primary : backup;
  }

  const recoveredBackup = { ...backup, isRecovered: true };
  if (primary.status === 'readFailed') return { ...primary, backup: recoveredBackup };
  if (primary.status !== 'valid') return recoveredBackup;
  const isBackupBetter =
    backup.revision >= primary.revision && backup.repairCount < primary.repairCount;
  return isBackupBetter ? backup : primary;
}

/** Copies the raw values of `key` and its backup to keys that end in `suffix`. */
export async function copyRawDocument(
  storage: KeyValueStorage,
  key: string,
  suffix: string,
): Promise<void> {
  for (const sourceKey of [key, getBackupKey(key)]) {
    const rawValue = await storage.getItem(sourceKey);
    if (rawValue !== null) await storage.setItem(`${sourceKey}.${suffix}`, rawValue);
  }
}

async function readCopy<Data>(
  storage: KeyValueStorage,
  key: string,
  format: DocumentFormat<Data>,
): Promise<ReadResult<Data>> {
  try {
    const json = await storage.getItem(key);
    if (json === null) return { status: 'missing' };
    return decodeCopy(json, format, await storage.getAllKeys());
  } catch (cause) {
    return { status: 'readFailed', cause };
  }
}

function decodeCopy<Data>(
  json: string,
  format: DocumentFormat<Data>,
  storedKeys: readonly string[],
): ReadResult<Data> {
  try {
    const { schemaVersion, revision, data } = v.parse(envelopeSchema, JSON.parse(json));
    if (schemaVersion > SCHEMA_VERSION) return { status: 'newerVersion' };
    const parsed = format.parseData(
      migrateDocument(format.kind, data, schemaVersion, { storedKeys }),
    );
    return { status: 'valid', ...parsed, revision, isRecovered: parsed.repairCount > 0 };
  } catch (cause) {
    return { status: 'invalid', cause };
  }
}
