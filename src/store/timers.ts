import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { CancelTimer, Unsubscribe } from '../services/system';
import type { AppState } from './appState';
import type { AppActions } from './createAppStore';
import type { Runtime } from './runtime';

const RETRY_DELAY_MS = 5_000;
/** Keeps a deadline that has just passed from causing a busy loop. */
const MIN_RECONCILE_DELAY_MS = 250;

function getReconcileDelayMs(state: AppState, now: Date): number | null {
  const { unlockEndsAt } = state.data.wallet;
  if (state.hasUnsavedChanges || state.hasJournalError || state.hasLockError) return RETRY_DELAY_MS;
  if (unlockEndsAt === null) return null;
  return Math.max(MIN_RECONCILE_DELAY_MS, Date.parse(unlockEndsAt) - now.getTime());
}

/** Reconciles at the end of the unlock window, and repeatedly after a failed write or native call. */
export function startReconcileTimer(runtime: Runtime, actions: AppActions): Unsubscribe {
  const { clock } = runtime.services;
  let cancelTimer: CancelTimer | undefined;

  function restartTimer(): void {
    cancelTimer?.();
    const delayMs = getReconcileDelayMs(runtime.getState(), clock.getCurrentTime());
    if (delayMs === null) return;
    cancelTimer = clock.startTimer(
      () => actions.reconcileLock().catch(actions.reportError),
      delayMs,
    );
  }

  restartTimer();
  const unsubscribe = runtime.subscribe(restartTimer);
  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}

/** Refreshes the app at each local midnight, when the step day changes. */
export function startMidnightTimer(runtime: Runtime, actions: AppActions): Unsubscribe {
  const { clock, lifecycle } = runtime.services;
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
