import { invalidateTokens } from '../../domain/lock/revocation';
import type { AuthorizationResult, AuthorizationStatus } from '../../services/screenTime';
import type { ActionDependencies } from '../actionDependencies';
import { tryOperation } from '../tryOperation';

/**
 * Most revocations arrive as a journal event. The reported status adds two kinds of evidence:
 * `denied`, and any change from `approved` within one process. A refused request is none.
 */
export function createAuthorizationActions(dependencies: ActionDependencies) {
  const { getState, setSessionState, runTransaction, lock } = dependencies;
  const { screenTime } = dependencies.services;
  let isRequestInProgress = false;
  let lastStatus: AuthorizationStatus = 'notDetermined';

  function getValidSelectionId(): string | null {
    const { lockSelection } = getState().data;
    return lockSelection && !lockSelection.isRevoked ? lockSelection.id : null;
  }

  /** Ends an open window first, so that its refund survives the end of the process. */
  async function recordRevocation(): Promise<void> {
    setSessionState({ pendingItems: null });
    await lock
      .relockApps()
      .finally(() => runTransaction(({ data, commit }) => commit(invalidateTokens(data))));
  }

  async function checkStatus(): Promise<AuthorizationStatus> {
    const selectionId = getValidSelectionId();
    const wasApproved = lastStatus === 'approved';
    const status = await screenTime.getAuthorizationStatus();
    lastStatus = status;
    const isRevoked = status === 'denied' || (wasApproved && status === 'notDetermined');
    // A selection that was saved during the call has a newer grant.
    if (isRevoked && selectionId !== null && selectionId === getValidSelectionId()) {
      await recordRevocation();
    }
    return status;
  }

  async function requestAuthorization(): Promise<AuthorizationResult> {
    isRequestInProgress = true;
    const result = await screenTime.requestAuthorization().finally(() => {
      isRequestInProgress = false;
    });
    // A new grant voids the old tokens, which must be known before the picker opens with them.
    await lock.synchronizeLock();
    await tryOperation(dependencies.services, 'getAuthorizationStatus', checkStatus);
    return result;
  }

  /** Detects a lost authorization, and loads the status of a new process without a prompt. */
  async function verifyAuthorization(): Promise<void> {
    await lock.synchronizeLock();
    if (getValidSelectionId() === null) return;
    const isUnknown = (await checkStatus()) === 'notDetermined' && getValidSelectionId() !== null;
    if (isUnknown && !isRequestInProgress) await requestAuthorization();
  }

  return { requestAuthorization, verifyAuthorization };
}
