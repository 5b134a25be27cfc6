import type { AuthorizationResult } from '../../services/screenTime';
import type { Runtime } from '../runtime';
import { updateData } from '../transaction';

/** A prompt or a refusal shows that the earlier grant is gone. A failed request shows nothing. */
function indicatesRevocation(result: AuthorizationResult): boolean {
  if (result.status === 'approved') return result.wasPrompted;
  return result.reason !== 'offline' && result.reason !== 'unavailable';
}

export function createAuthorizationActions(runtime: Runtime) {
  const { screenTime } = runtime.services;
  let isRequestInProgress = false;

  function markSelectionRevoked(): Promise<void> {
    return updateData(runtime, (data) =>
      data.lockSelection
        ? { ...data, lockSelection: { ...data.lockSelection, isRevoked: true } }
        : data,
    );
  }

  async function requestAuthorization(): Promise<AuthorizationResult> {
    isRequestInProgress = true;
    try {
      const result = await screenTime.requestAuthorization();
      if (indicatesRevocation(result)) await markSelectionRevoked();
      return result;
    } finally {
      isRequestInProgress = false;
    }
  }

  /** Detects a lost authorization. `notDetermined` is the status of every new process, not a loss. */
  async function verifyAuthorization(): Promise<void> {
    const status = await screenTime.getAuthorizationStatus();
    const { lockSelection } = runtime.getState().data;
    if (!lockSelection || lockSelection.isRevoked || isRequestInProgress) return;
    if (status === 'denied') await markSelectionRevoked();
    if (status === 'notDetermined') await requestAuthorization();
  }

  return { requestAuthorization, verifyAuthorization };
}
