// The TypeScript counterpart of QuickSpendConfirmation.swift.
import type { SimulatedScreenTimeState, SimulatedScreenTimeStore } from './state';

const CACHE_LIFETIME_SECONDS = 7 * 24 * 60 * 60;
const MIN_DELAY_SECONDS = 2;
const MAX_DELAY_SECONDS = 30;

/** Returns the seconds since the Shield asked for a second press; null while it does not ask. */
export function getConfirmationAgeSeconds(
  { quickSpendConfirmation }: SimulatedScreenTimeState,
  nowSeconds: number,
): number | null {
  if (quickSpendConfirmation?.redrawnAtSeconds === undefined) return null;
  const ageSeconds = nowSeconds - quickSpendConfirmation.redrawnAtSeconds;
  return ageSeconds >= 0 && ageSeconds <= MAX_DELAY_SECONDS ? ageSeconds : null;
}

/** Records a press of the quick spend, and returns true if it may spend. */
export function confirmQuickSpend(store: SimulatedScreenTimeStore, nowSeconds: number): boolean {
  const { quickSpendConfirmation } = store.getState();
  if (!quickSpendConfirmation) return true;
  const { enabledAtSeconds } = quickSpendConfirmation;
  if (nowSeconds - enabledAtSeconds >= CACHE_LIFETIME_SECONDS) return true;

  const ageSeconds = getConfirmationAgeSeconds(store.getState(), nowSeconds);
  if (ageSeconds === null) {
    store.setState({ quickSpendConfirmation: { enabledAtSeconds, redrawnAtSeconds: nowSeconds } });
    return false;
  }
  if (ageSeconds < MIN_DELAY_SECONDS) return false;
  store.setState({ quickSpendConfirmation: { enabledAtSeconds } });
  return true;
}
