/**
 * A change to the unlock window. The native layer stores the event and the window in one atomic
 * write, for spends in the app and on the Shield alike. Times are whole epoch seconds.
 */
export type LockEvent =
  | { kind: 'spend'; id: string; atSeconds: number; minutes: number; endsAtSeconds: number }
  | { kind: 'relock'; id: string; atSeconds: number };

export interface LockJournal {
  /** True while an unlock window is open. */
  isUnlocked: boolean;
  /** The events that the app has not acknowledged, oldest first. */
  events: LockEvent[];
}
