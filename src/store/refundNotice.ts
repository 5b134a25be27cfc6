import { getOpenWindow } from '../domain/wallet/wallet';
import type { Unsubscribe } from '../services/operatingSystem';
import type { StoreServices } from '../services/services';
import type { StateStore } from './appState';

/** The monitor extension may end a window this long before its deadline. */
const DEADLINE_TOLERANCE_MS = 2_000;

/** Sets `refundedMinutes` when the unlock window ends before its deadline, whatever the cause. */
export function watchEarlyRelocks(stateStore: StateStore, { clock }: StoreServices): Unsubscribe {
  return stateStore.subscribe(({ data }, { data: previousData }) => {
    if (data.wallet === previousData.wallet) return;
    if (data.wallet.unlockState === 'unlocked') {
      stateStore.setState({ refundedMinutes: null });
      return;
    }
    const checkTime = new Date(clock.getCurrentTime().getTime() + DEADLINE_TOLERANCE_MS);
    if (!getOpenWindow(previousData.wallet, checkTime)) return;

    const lastEntry = data.ledger.at(-1);
    const isRefunded = lastEntry?.kind === 'refund' && lastEntry !== previousData.ledger.at(-1);
    stateStore.setState({ refundedMinutes: isRefunded ? lastEntry.minutes : 0 });
  });
}
