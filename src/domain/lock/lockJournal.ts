import { fromUnixTime } from 'date-fns/fromUnixTime';

import type { AppData, IsoTimestamp, LedgerEntry } from '../records';
import { appendLedgerEntry } from '../wallet/ledger';
import { subtractMinutes } from '../wallet/minutes';
import {
  addUnlockWindow,
  calculateRefundMinutes,
  getOpenWindow,
  NO_UNLOCK_WINDOW,
} from '../wallet/wallet';
import { invalidateTokens } from './revocation';

/**
 * One entry of the journal. The native layer stores the event and the window in one atomic write,
 * in the app and on the Shield alike. Times are whole epoch seconds.
 */
export type LockEvent =
  | { kind: 'spend'; id: string; atSeconds: number; minutes: number; endsAtSeconds: number }
  /**
   * Every end of a window, whatever its cause. `remainingSeconds` is the paid time that was really
   * left; an event that storage version 1 recorded does not have it.
   */
  | { kind: 'relock'; id: string; atSeconds: number; remainingSeconds?: number }
  /** An earlier end for a window that stays open. */
  | {
      kind: 'shorten';
      id: string;
      atSeconds: number;
      endsAtSeconds: number;
      removedSeconds: number;
    }
  /** A press of "Not now" on the Shield. */
  | { kind: 'keep'; id: string; atSeconds: number }
  /** The loss of the Screen Time authorization. A `relock` precedes it if a window was open. */
  | { kind: 'revoke'; id: string; atSeconds: number };

export interface LockJournal {
  /** The open unlock window. Its times move with the device's clock when that is set back. */
  window?: { startsAtSeconds: number; endsAtSeconds: number };
  /** The events that the app has not acknowledged, oldest first. */
  events: LockEvent[];
  /** False until the app has sent a snapshot, and again when the App Group has lost it. */
  hasSnapshot: boolean;
  /** False until the app has sent the locked items, and again when the App Group has lost them. */
  hasLockedItems: boolean;
}

type EntryIdentity = Pick<LedgerEntry, 'id' | 'at'>;

/** Applies each event of `journal` once, by id. Returns `data` itself when nothing changes. */
export function importLockJournal(
  data: AppData,
  journal: LockJournal,
  entryId: string,
  now: Date,
): AppData {
  const importedData = importEvents(data, journal.events);
  const { wallet } = importedData;
  if (wallet.unlockState === 'locked') return importedData;

  if (!journal.window) {
    // A window that ended without an event was lost together with the App Group's state.
    const refund = { id: entryId, at: now.toISOString() };
    return closeUnlockWindow(importedData, calculateRefundMinutes(wallet, now), refund);
  }

  const unlockStartedAt = fromUnixTime(journal.window.startsAtSeconds).toISOString();
  const unlockEndsAt = fromUnixTime(journal.window.endsAtSeconds).toISOString();
  if (unlockEndsAt === wallet.unlockEndsAt) return importedData;
  return { ...importedData, wallet: { ...wallet, unlockStartedAt, unlockEndsAt } };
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
  const identity = { id: event.id, at: eventTime.toISOString() };

  if (event.kind === 'keep') return { ...data, keepEvents: [...data.keepEvents, identity] };
  if (event.kind === 'revoke') return invalidateTokens(data);

  if (event.kind === 'shorten') {
    const endsAt = fromUnixTime(event.endsAtSeconds);
    return shortenUnlockWindow(data, endsAt, event.removedSeconds / 60, identity);
  }

  if (event.kind === 'relock') {
    const unusedMinutes =
      event.remainingSeconds === undefined
        ? calculateRefundMinutes(data.wallet, eventTime)
        : event.remainingSeconds / 60;
    return closeUnlockWindow(data, unusedMinutes, identity);
  }

  // A spend can exceed the balance only when the app's data was replaced after the spend.
  const paidMinutes = Math.min(event.minutes, data.wallet.balanceMinutes);
  if (paidMinutes === 0) return data;
  const wallet = addUnlockWindow(data.wallet, {
    startsAt: eventTime,
    endsAt: fromUnixTime(event.endsAtSeconds),
    paidMinutes,
  });
  return appendLedgerEntry(
    { ...data, wallet },
    { ...identity, kind: 'spend', minutes: -paidMinutes, refId: null },
  );
}

/** A time outside the window comes from a wrong date, so the refund takes the time of its spend. */
function getRefundTime({ wallet, ledger }: AppData, eventTime: IsoTimestamp): IsoTimestamp {
  if (getOpenWindow(wallet, new Date(eventTime))) return eventTime;
  return ledger.findLast((entry) => entry.kind === 'spend')?.at ?? eventTime;
}

/** Refunds the whole minutes of `unusedMinutes`, and never more than the window cost. */
function refundMinutes(data: AppData, unusedMinutes: number, refund: EntryIdentity): AppData {
  const minutes = Math.floor(Math.min(unusedMinutes, data.wallet.unlockStartedWith));
  if (minutes === 0) return data;
  const unlockStartedWith = subtractMinutes(data.wallet.unlockStartedWith, minutes);
  return appendLedgerEntry(
    { ...data, wallet: { ...data.wallet, unlockStartedWith } },
    { id: refund.id, at: getRefundTime(data, refund.at), kind: 'refund', minutes, refId: null },
  );
}

function closeUnlockWindow(data: AppData, unusedMinutes: number, refund: EntryIdentity): AppData {
  const refundedData = refundMinutes(data, unusedMinutes, refund);
  return { ...refundedData, wallet: { ...refundedData.wallet, ...NO_UNLOCK_WINDOW } };
}

function shortenUnlockWindow(
  data: AppData,
  endsAt: Date,
  removedMinutes: number,
  refund: EntryIdentity,
): AppData {
  if (data.wallet.unlockState === 'locked') return data;
  const wallet = { ...data.wallet, unlockEndsAt: endsAt.toISOString() };
  return refundMinutes({ ...data, wallet }, removedMinutes, refund);
}
