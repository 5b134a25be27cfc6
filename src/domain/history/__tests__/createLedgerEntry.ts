import type { LedgerEntry, LedgerKind } from '../../records';

/** Creates an entry whose id is `time` as given. */
export function createLedgerEntry(
  time: string,
  kind: LedgerKind = 'reps',
  minutes = 1,
): LedgerEntry {
  return { id: time, at: new Date(time).toISOString(), kind, minutes, refId: null };
}
