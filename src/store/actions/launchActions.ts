import { preserveInvalidAppData, writeAppData } from '../../storage/appDataStorage';
import { loadData } from '../loading';
import { reportUnexpectedError, type Runtime } from '../runtime';
import type { FeatureActions } from './featureActions';

export function createLaunchActions(runtime: Runtime, actions: FeatureActions) {
  const { screenTime, storage, system } = runtime.services;

  function reportError(error: unknown): void {
    reportUnexpectedError(runtime, error);
  }

  async function consumeShieldRequest(): Promise<void> {
    const routeRequest = await screenTime.consumeRouteRequest();
    if (routeRequest) runtime.setState({ routeRequest });
  }

  /** Loads the data if necessary and checks everything that can change while the app is closed. */
  async function refreshApp(): Promise<void> {
    runtime.setState({ deviceLocale: system.getLocale() });
    if (!(await loadData(runtime))) return;
    const checks = [
      actions.reconcileLock().then(consumeShieldRequest),
      actions.verifyAuthorization(),
      actions.refreshEntitlement(),
      actions.refreshSteps(),
      actions.refreshNotificationPermission(),
    ];
    await Promise.all(checks.map((check) => check.catch(reportError)));
  }

  /** Start over: lifts the lock, keeps a copy of the unreadable data and begins with new data. */
  async function replaceUnreadableData(): Promise<void> {
    // After a temporary read error, the data may be valid or of a newer version.
    await loadData(runtime);
    await runtime.enqueueTask(async () => {
      const { loadStatus, data: initialData } = runtime.getState();
      if (loadStatus !== 'unreadable') return;
      await screenTime.applyLock(null, []);
      await preserveInvalidAppData(storage, system.createId());
      await writeAppData(storage, initialData);
    });
    await refreshApp();
  }

  return {
    refreshApp,
    replaceUnreadableData,
    reportError,
    dismissError: () => runtime.setState({ hasUnexpectedError: false }),
    clearRouteRequest: () => runtime.setState({ routeRequest: null }),
  };
}
