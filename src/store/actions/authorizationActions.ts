import { discardStoredChoices } from '../../domain/limits/selectionWait';
import type { AuthorizationResult } from '../../services/screenTime';
import type { ActionContext } from '../actionContext';

/** A prompt or a refusal implies that the earlier grant was revoked. A failed request does not. */
function indicatesRevocation(result: AuthorizationResult): boolean {
  if (result.status === 'approved') return result.wasPrompted;
  return result.reason !== 'offline' && result.reason !== 'unavailable';
}

export function createAuthorizationActions(context: ActionContext) {
  const { getState, setSessionState, runTransaction } = context;
  const { screenTime } = context.services;
  let isRequestInProgress = false;

  function getSelectionId(): string | undefined {
    return getState().data.lockSelection?.id;
  }

  /** Does nothing once `selectionId` was replaced, because a newer selection has a newer grant. */
  function markSelectionRevoked(selectionId: string | undefined): Promise<void> {
    return runTransaction(({ data, commit }) => {
      const { lockSelection } = data;
      if (lockSelection?.id !== selectionId) return;
      setSessionState({ pendingItems: null });
      const revokedSelection = lockSelection && { ...lockSelection, isRevoked: true };
      commit(discardStoredChoices({ ...data, lockSelection: revokedSelection }));
    });
  }

  async function requestAuthorization(): Promise<AuthorizationResult> {
    const selectionId = getSelectionId();
    isRequestInProgress = true;
    try {
      const result = await screenTime.requestAuthorization();
      if (indicatesRevocation(result)) await markSelectionRevoked(selectionId);
      return result;
    } finally {
      isRequestInProgress = false;
    }
  }

  /** Detects a lost authorization. `notDetermined` is the status of every new process, not a loss. */
  async function verifyAuthorization(): Promise<void> {
    const { lockSelection } = getState().data;
    if (!lockSelection || lockSelection.isRevoked) return;
    const status = await screenTime.getAuthorizationStatus();
    if (status === 'denied') await markSelectionRevoked(lockSelection.id);
    if (status === 'notDetermined' && !isRequestInProgress) await requestAuthorization();
  }

  return { requestAuthorization, verifyAuthorization };
}
