import type { AppData } from '../domain/records';
import type { KeyValueStorage } from '../services/system';
import { copyRawDocument, readDocument, writeDocument, type ReadResult } from './documents';
import { appDataSchema } from './schema';

export const APP_DATA_KEY = 'lumova.data';

export function readAppData(storage: KeyValueStorage): Promise<ReadResult<AppData>> {
  return readDocument(storage, APP_DATA_KEY, appDataSchema);
}

export function writeAppData(storage: KeyValueStorage, data: AppData): Promise<void> {
  return writeDocument(storage, APP_DATA_KEY, data);
}

/** Keeps the unreadable data under other keys, before Start over replaces it. */
export function preserveInvalidAppData(storage: KeyValueStorage, copyId: string): Promise<void> {
  return copyRawDocument(storage, APP_DATA_KEY, `invalid.${copyId}`);
}
