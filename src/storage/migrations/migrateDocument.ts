import type { DocumentKind, Migration, MigrationContext } from './migration';
import { migrationToVersion2 } from './version2';

/** The migration at index `n` converts version `n + 1` to version `n + 2`. */
const MIGRATIONS: Migration[] = [migrationToVersion2];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

/** Converts `data` from `schemaVersion` to `SCHEMA_VERSION`. The result still needs validation. */
export function migrateDocument(
  kind: DocumentKind,
  data: unknown,
  schemaVersion: number,
  context: MigrationContext,
): unknown {
  return MIGRATIONS.slice(schemaVersion - 1).reduce(
    (migratedData, migration) => migration[kind]?.(migratedData, context) ?? migratedData,
    data,
  );
}
