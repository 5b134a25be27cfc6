import type { FakeScreenTimeStore } from './state';
import type { AuthorizationResult, AuthorizationStatus } from '../../src/services/screenTime';

export function getAuthorizationStatus(store: FakeScreenTimeStore): AuthorizationStatus {
  const { authorizationStatus, isAuthorizationLoaded } = store.getState();
  return isAuthorizationLoaded ? authorizationStatus : 'notDetermined';
}

export function requestAuthorization(store: FakeScreenTimeStore): AuthorizationResult {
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

export function revokeAuthorization(store: FakeScreenTimeStore): void {
  store.setState({
    authorizationStatus: 'denied',
    validItemIds: [],
    lockedItemIds: [],
    shieldedItemIds: [],
  });
}
