import type { AuthorizationResult, AuthorizationStatus } from '../../src/services/screenTime';
import type { SimulatedScreenTimeStore } from './state';

export function getAuthorizationStatus(store: SimulatedScreenTimeStore): AuthorizationStatus {
  const { authorizationStatus, isAuthorizationLoaded } = store.getState();
  return isAuthorizationLoaded ? authorizationStatus : 'notDetermined';
}

export function requestAuthorization(store: SimulatedScreenTimeStore): AuthorizationResult {
  const { authorizationStatus, authorizationRefusal } = store.getState();
  store.setState({ isAuthorizationLoaded: true });
  if (authorizationStatus === 'approved') return { status: 'approved', wasPrompted: false };

  if (authorizationRefusal) {
    if (authorizationRefusal === 'declined') store.setState({ authorizationStatus: 'denied' });
    return { status: 'refused', reason: authorizationRefusal };
  }
  store.setState({ authorizationStatus: 'approved' });
  return { status: 'approved', wasPrompted: true };
}

export function revokeAuthorization(store: SimulatedScreenTimeStore): void {
  store.setState({
    authorizationStatus: 'denied',
    validItemIds: [],
    lockedItemIds: [],
    shieldedItemIds: [],
  });
}
