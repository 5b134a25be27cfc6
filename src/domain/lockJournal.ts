import { fromUnixTime } from 'date-fns/fromUnixTime';

import { appendLedgerEntry } from './ledger';
import type { AppData } from './records';
import { addUnlockWindow, calculateRefundMinutes, NO_UNLOCK_WINDOW } from './wallet';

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

/** Applies each event of `journal` once, by id. Returns `data` itself when nothing changes. */
export function importLockJournal(data: AppData, journal: LockJournal): AppData {
  const importedData = importEvents(data, journal.events);
  return journal.isUnlocked ? importedData : closeUnlockWindow(importedData);
}

function importEvents(data: AppData, events: LockEvent[]): AppData {
  const newEvents = events.filter((event) => !data.importedEventIds.includes(event.id));
  if (newEvents.length === 0) return data;
  // An acknowledged event never returns to the journal, so only the current ids are kept.
  return {
    ...newEvents.reduce(applyEvent, data),
    importedEventIds: events.map((event) => event.id),
  };
}

function applyEvent(data: AppData, event: LockEvent): AppData {
  const eventTime = fromUnixTime(event.atSeconds);
  const entry = { id: event.id, at: eventTime.toISOString(), refId: null };

  if (event.kind === 'relock') {
    const minutes = calculateRefundMinutes(data.wallet, eventTime);
    return closeUnlockWindow(
      minutes > 0 ? appendLedgerEntry(data, { ...entry, kind: 'refund', minutes }) : data,
    );
  }

  // A spend can exceed the balance only when the app's data was replaced after the spend.
  const paidMinutes = Math.min(event.minutes, data.wallet.balanceMinutes);
  if (paidMinutes === 0) return data;
  const wallet = addUnlockWindow(data.wallet, {
    startsAt: eventTime,
    endsAt: fromUnixTime(event.endsAtSeconds),
    paidMinutes,
  });
  return appendLedgerEntry({ ...data, wallet }, { ...entry, kind: 'spend', minutes: -paidMinutes });
}

function closeUnlockWindow(data: AppData): AppData {
  if (data.wallet.unlockState === 'locked') return data;
  return { ...data, wallet: { ...data.wallet, ...NO_UNLOCK_WINDOW } };
}
