import { isSameDay } from 'date-fns/isSameDay';

import { addLight } from '../creature/creature';
import { trackLedgerEntry } from '../limits/ledgerTracking';
import type { AppData, LedgerEntry } from '../records';
import { sumMinutes } from './minutes';

export interface Reward {
  minutes: number;
  light: number;
}

export function isEarning(entry: LedgerEntry): boolean {
  return entry.kind !== 'spend' && entry.kind !== 'refund';
}

/** The only function that changes the balance, so the ledger always sums to it. */
export function appendLedgerEntry(data: AppData, entry: LedgerEntry): AppData {
  const balanceMinutes = sumMinutes([data.wallet.balanceMinutes, entry.minutes]);
  if (balanceMinutes < 0) {
    throw new RangeError(
      `entry.minutes ${entry.minutes} overdraws balanceMinutes ${data.wallet.balanceMinutes}`,
    );
  }
  return {
    ...data,
    wallet: { ...data.wallet, balanceMinutes },
    ledger: [...data.ledger, entry],
    limits: trackLedgerEntry(data.limits, entry, balanceMinutes),
  };
}

/** Adds the last entry to an earlier one of the same day and `refId`, so that they are one row. */
export function mergeLastLedgerEntry(data: AppData): AppData {
  const lastEntry = data.ledger.at(-1);
  if (!lastEntry?.refId) return data;
  const earlierEntries = data.ledger.slice(0, -1);
  const firstPart = earlierEntries.find(
    (entry) => entry.refId === lastEntry.refId && isSameDay(entry.at, lastEntry.at),
  );
  if (!firstPart) return data;

  const mergedEntry = { ...firstPart, minutes: sumMinutes([firstPart.minutes, lastEntry.minutes]) };
  const ledger = earlierEntries.map((entry) => (entry === firstPart ? mergedEntry : entry));
  return { ...data, ledger };
}

export function creditReward(
  data: AppData,
  reward: Reward,
  entry: Omit<LedgerEntry, 'minutes'>,
): AppData {
  return {
    ...appendLedgerEntry(data, { ...entry, minutes: reward.minutes }),
    creature: addLight(data.creature, reward.light, entry.at),
  };
}
