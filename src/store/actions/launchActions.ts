import type { ActionDependencies } from '../actionDependencies';
import type { RouteRequest } from '../appState';

/** `foregroundChecks` run in parallel at each launch and each return to the app. */
export function createLaunchActions(
  { services, setSessionState, database, lock }: ActionDependencies,
  foregroundChecks: (() => Promise<void>)[],
) {
  const { screenTime, operatingSystem } = services;

  /** Logs `error` and shows the user a message. */
  function reportError(error: unknown): void {
    operatingSystem.logError('unexpectedError', error);
    setSessionState({ hasUnexpectedError: true });
  }

  async function checkShield(): Promise<void> {
    await lock.synchronizeLock();
    const routeRequest = await screenTime.consumeRouteRequest();
    if (routeRequest) setSessionState({ routeRequest });
  }

  /** Loads the data if necessary and checks everything that can change while the app is closed. */
  async function refreshApp(): Promise<void> {
    setSessionState({
      deviceLocale: operatingSystem.getLocale(),
      isTimeZoneOutdated: operatingSystem.isTimeZoneOutdated(),
    });
    if (!(await database.loadData())) return;
    const checks = [database.saveChanges, checkShield, ...foregroundChecks];
    await Promise.all(checks.map((runCheck) => runCheck().catch(reportError)));
  }

  /** Retries a failed write, since iOS may now end the process. Archiving here delays no tap. */
  async function prepareForSuspension(): Promise<void> {
    await database.saveChanges();
    await database.archiveHistory();
  }

  return {
    refreshApp,
    prepareForSuspension,
    loadBackup: () => database.loadBackup().then(refreshApp),
    replaceUnreadableData: () => database.replaceUnreadableData().then(refreshApp),
    reportError,
    dismissError: () => setSessionState({ hasUnexpectedError: false }),
    requestRoute: (routeRequest: RouteRequest) => setSessionState({ routeRequest }),
    dismissRefundNotice: () => setSessionState({ refundedMinutes: null }),
    clearRouteRequest: () => setSessionState({ routeRequest: null }),
  };
}
