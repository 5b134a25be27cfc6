import type { AuthorizationResult, AuthorizationStatus } from '../../src/services/screenTime';
import type { FakeClock } from '../clock.fake';
import { recordRevocation } from './lock';
import type { SimulatedScreenTimeStore } from './state';

export function getAuthorizationStatus(store: SimulatedScreenTimeStore): AuthorizationStatus {
  const { authorizationStatus, staleStatus } = store.getState();
  return staleStatus ?? authorizationStatus;
}

export function requestAuthorization(store: SimulatedScreenTimeStore): AuthorizationResult {
  const { authorizationStatus, authorizationRefusal } = store.getState();
  if (authorizationStatus === 'approved' || !authorizationRefusal) {
    store.setState({ authorizationStatus: 'approved', staleStatus: null });
    return { status: 'approved' };
  }
  if (authorizationRefusal === 'declined') {
    store.setState({ authorizationStatus: 'denied', staleStatus: null });
  }
  return { status: 'refused', reason: authorizationRefusal };
}

export function revokeAuthorization(store: SimulatedScreenTimeStore): void {
  store.setState({
    authorizationStatus: 'denied',
    hasMarker: false,
    validItemIds: [],
    lockedItemIds: [],
    shieldedItemIds: [],
  });
}

/** The TypeScript counterpart of AuthorizationVerifier.swift. */
export function verifyGrant(store: SimulatedScreenTimeStore, clock: FakeClock): void {
  const { authorizationStatus, grantStatus, hasMarker } = store.getState();
  const isRefused = authorizationStatus !== 'approved';
  if (grantStatus === 'marked' && !isRefused && hasMarker) return;

  if (grantStatus === 'marked' || (grantStatus === null && isRefused)) {
    recordRevocation(store, clock);
  }
  if (!isRefused) store.setState({ hasMarker: true, grantStatus: 'marked' });
}
