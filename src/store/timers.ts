import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { CancelTimer, Unsubscribe } from '../services/operatingSystem';
import type { StoreServices } from '../services/services';
import type { AppActions } from './actions/createActions';
import type { AppState, StateStore } from './appState';
import { subscribeToInputs } from './sync/subscribeToInputs';

const RETRY_DELAY_MS = 5_000;
/** Keeps a deadline that has just passed from causing a busy loop. */
const MIN_RECONCILE_DELAY_MS = 250;

function selectNeedsRetry(state: AppState): boolean {
  return state.hasSaveError || state.hasJournalError || state.hasLockError;
}

function getReconcileDelayMs(state: AppState, now: Date): number | null {
  const { unlockEndsAt } = state.data.wallet;
  if (selectNeedsRetry(state)) return RETRY_DELAY_MS;
  if (unlockEndsAt === null) return null;
  return Math.max(MIN_RECONCILE_DELAY_MS, Date.parse(unlockEndsAt) - now.getTime());
}

/** Reconciles at the end of the unlock window, and repeatedly after a failed write or native call. */
export function startReconcileTimer(
  stateStore: StateStore,
  { clock }: StoreServices,
  actions: AppActions,
): Unsubscribe {
  let cancelTimer: CancelTimer | undefined;
  let isRunning = true;

  function restartTimer(): void {
    cancelTimer?.();
    const delayMs = getReconcileDelayMs(stateStore.getState(), clock.getCurrentTime());
    if (!isRunning || delayMs === null) return;
    cancelTimer = clock.startTimer(() => {
      void actions.reconcileLock().catch(actions.reportError).finally(restartTimer);
    }, delayMs);
  }

  restartTimer();
  // A running timer is monotonic. Other changes leave it alone, so a wrong date cannot lengthen it.
  const unsubscribe = subscribeToInputs(
    stateStore,
    (state) => [state.data.wallet.unlockEndsAt, selectNeedsRetry(state)],
    restartTimer,
  );
  return () => {
    isRunning = false;
    unsubscribe();
    cancelTimer?.();
  };
}

/** Refreshes the app at each local midnight, when the step day changes. */
export function startMidnightTimer(
  { clock, lifecycle }: StoreServices,
  actions: AppActions,
): Unsubscribe {
  let cancelTimer: CancelTimer | undefined;

  function restartTimer(): void {
    cancelTimer?.();
    const now = clock.getCurrentTime();
    const delayMs = startOfDay(addDays(now, 1)).getTime() - now.getTime();
    cancelTimer = clock.startTimer(() => {
      restartTimer();
      if (lifecycle.getState() === 'active') actions.refreshApp().catch(actions.reportError);
    }, delayMs);
  }

  restartTimer();
  // The clock or the time zone can change while the app is in the background.
  const unsubscribe = lifecycle.addStateListener(restartTimer);
  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}
