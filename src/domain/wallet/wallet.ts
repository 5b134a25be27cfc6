import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Wallet } from '../records';
import { sumMinutes } from './minutes';

export const MAX_WINDOW_HOURS = 24;
export const MAX_WINDOW_MINUTES = MAX_WINDOW_HOURS * 60;

export interface UnlockWindow {
  startsAt: Date;
  endsAt: Date;
  paidMinutes: number;
}

/** Returns null after the window's end, and also when the clock was set before its start. */
export function getOpenWindow(wallet: Wallet, now: Date): UnlockWindow | null {
  if (wallet.unlockStartedAt === null || wallet.unlockEndsAt === null) return null;
  const startsAt = new Date(wallet.unlockStartedAt);
  const endsAt = new Date(wallet.unlockEndsAt);
  if (now < startsAt || now >= endsAt) return null;
  return { startsAt, endsAt, paidMinutes: wallet.unlockStartedWith };
}

/** Returns the unused whole minutes of the open window at `now`; 0 without one. */
export function calculateRefundMinutes(wallet: Wallet, now: Date): number {
  const openWindow = getOpenWindow(wallet, now);
  if (!openWindow) return 0;
  return Math.min(differenceInMinutes(openWindow.endsAt, now), Math.floor(openWindow.paidMinutes));
}

/** Opens `paidWindow`, or extends the window that is open at its start. */
export function addUnlockWindow(wallet: Wallet, paidWindow: UnlockWindow): Wallet {
  const openWindow = getOpenWindow(wallet, paidWindow.startsAt);
  return {
    ...wallet,
    unlockState: 'unlocked',
    unlockStartedAt: (openWindow ?? paidWindow).startsAt.toISOString(),
    unlockEndsAt: paidWindow.endsAt.toISOString(),
    unlockStartedWith: sumMinutes([openWindow?.paidMinutes ?? 0, paidWindow.paidMinutes]),
  };
}

export const NO_UNLOCK_WINDOW = {
  unlockState: 'locked',
  unlockStartedAt: null,
  unlockEndsAt: null,
  unlockStartedWith: 0,
} as const satisfies Partial<Wallet>;
