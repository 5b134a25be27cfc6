import type { LifecycleState, Unsubscribe } from '../services/operatingSystem';
import type { StoreServices } from '../services/services';
import type { AppActions } from './actions/createActions';
import type { StateStore } from './appState';
import { parseLink } from './links';
import { watchEarlyRelocks } from './refundNotice';
import { startMidnightTimer, startReconcileTimer } from './timers';

/** Loads the app's state and connects the system's events to actions. */
export function connectSystemEvents(
  stateStore: StateStore,
  services: StoreServices,
  actions: AppActions,
): Unsubscribe {
  const { lifecycle, billing, network, notifications, operatingSystem } = services;

  function handleLifecycleChange(state: LifecycleState): void {
    if (state === 'active') actions.refreshApp().catch(actions.reportError);
    // `inactive` comes first, before the user can reach the Shield of a locked app.
    if (state !== 'active' && stateStore.getState().data.activeWorkout) {
      actions.creditReps().catch(actions.reportError);
    }
    if (state === 'background') actions.prepareForSuspension().catch(actions.reportError);
  }

  function handleBillingUpdate(): void {
    if (stateStore.getState().loadStatus === 'ready') void actions.refreshEntitlement();
  }

  function handleUrl(url: string): void {
    const routeRequest = parseLink(url);
    if (routeRequest) actions.requestRoute(routeRequest);
  }

  const subscriptions = [
    lifecycle.addStateListener(handleLifecycleChange),
    billing.addUpdateListener(handleBillingUpdate),
    network.addOnlineListener((isOnline) => isOnline && handleBillingUpdate()),
    notifications.addReminderPressListener(() => actions.requestRoute('reminder')),
    operatingSystem.addUrlListener(handleUrl),
    startReconcileTimer(stateStore, services, actions),
    watchEarlyRelocks(stateStore, services),
    startMidnightTimer(services, actions),
  ];
  // iOS also launches the app for the background step task, where no prompt may appear.
  if (lifecycle.getState() !== 'background') handleLifecycleChange('active');

  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
