import * as z from 'zod';

import type { KeyValueStorage } from '../services/system';
import { SCHEMA_VERSION } from './schema';

export type ReadResult<Data> =
  | { status: 'valid'; data: Data }
  | { status: 'missing' }
  | { status: 'newerVersion' }
  | { status: 'unreadable'; cause: unknown };

const envelopeSchema = z.object({
  schemaVersion: z.int().positive(),
  data: z.unknown().optional(),
});

function getBackupKey(key: string): string {
  return `${key}.backup`;
}

/** Writes `data` with its schema version to `key`, then repeats the write to the backup key. */
export async function writeDocument(
  storage: KeyValueStorage,
  key: string,
  data: unknown,
): Promise<void> {
  const json = JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
  await storage.setItem(key, json);
  await storage.setItem(getBackupKey(key), json);
}

/** Reads `key`, or its backup when `key` is unusable. `missing` means that neither key exists. */
export async function readDocument<Data>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Data>,
): Promise<ReadResult<Data>> {
  const primary = await readCopy(storage, key, schema);
  if (primary.status === 'valid' || primary.status === 'newerVersion') return primary;
  const backup = await readCopy(storage, getBackupKey(key), schema);
  return backup.status === 'missing' ? primary : backup;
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
  schema: z.ZodType<Data>,
): Promise<ReadResult<Data>> {
  try {
    const json = await storage.getItem(key);
    if (json === null) return { status: 'missing' };
    const envelope = envelopeSchema.parse(JSON.parse(json));
    if (envelope.schemaVersion > SCHEMA_VERSION) return { status: 'newerVersion' };
    return { status: 'valid', data: schema.parse(envelope.data) };
  } catch (cause) {
    return { status: 'unreadable', cause };
  }
}
