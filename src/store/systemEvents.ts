import type { LifecycleState, Unsubscribe } from '../services/system';
import type { AppActions } from './createAppStore';
import type { Runtime } from './runtime';
import { startMidnightTimer, startReconcileTimer } from './timers';

/** Loads the app's state and connects the system's events to actions. */
export function connectSystemEvents(runtime: Runtime, actions: AppActions): Unsubscribe {
  const { lifecycle, billing, notifications } = runtime.services;

  function handleLifecycleChange(state: LifecycleState): void {
    if (state === 'active') actions.refreshApp().catch(actions.reportError);
    // Archiving runs in the background, so that it delays no tap.
    if (state === 'background') actions.archiveHistory().catch(actions.reportError);
  }

  function handleBillingUpdate(): void {
    if (runtime.getState().loadStatus === 'ready') void actions.refreshEntitlement();
  }

  const subscriptions = [
    lifecycle.addStateListener(handleLifecycleChange),
    billing.addUpdateListener(handleBillingUpdate),
    notifications.addReminderPressListener(() => runtime.setState({ routeRequest: 'reminder' })),
    startReconcileTimer(runtime, actions),
    startMidnightTimer(runtime, actions),
  ];
  // iOS also launches the app for the background step task, where no prompt may appear.
  if (lifecycle.getState() !== 'background') handleLifecycleChange('active');

  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
