/** The kinds of stored document. Each has its own schema and its own migrations. */
export type DocumentKind = 'appData' | 'archive' | 'workout';

export interface MigrationContext {
  /** Every key in storage. */
  storedKeys: readonly string[];
}

/**
 * Converts each kind of document from the previous schema version. A kind that is absent did not
 * change. The input is not validated yet, and a conversion that throws marks its copy as invalid.
 */
export type Migration = Partial<
  Record<DocumentKind, (data: unknown, context: MigrationContext) => unknown>
>;
