import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';

import type { AppData, Entitlement } from '../records';

/** How long Pro stays valid after `validUntil` while the App Store cannot be reached. */
const OFFLINE_GRACE_HOURS = 7 * 24;

export const FREE_ENTITLEMENT: Entitlement = {
  id: 'singleton',
  tier: 'free',
  source: null,
  validUntil: null,
  lastVerifiedAt: null,
  customerRef: null,
};

/** Stores `entitlement`. Pro clears the kept item, so that the next lapse asks again. */
export function applyEntitlement(data: AppData, entitlement: Entitlement): AppData {
  const lockSelection =
    data.lockSelection && entitlement.tier === 'pro'
      ? { ...data.lockSelection, keptItemIndex: null }
      : data.lockSelection;
  return { ...data, entitlement, lockSelection };
}

/**
 * Sets the tier from the stored purchase while the App Store cannot be reached. The purchase is
 * kept, so Pro returns when a wrong device date is corrected. Returns `data` itself when the tier
 * is unchanged.
 */
export function applyOfflineGrace(data: AppData, now: Date): AppData {
  const { validUntil, lastVerifiedAt } = data.entitlement;
  if (validUntil === null) return data;
  // The App Store can confirm a subscription before it delivers the renewal that moves `validUntil`.
  const wasVerified = lastVerifiedAt !== null && new Date(lastVerifiedAt) <= now;
  const graceStartsAt = wasVerified ? max([validUntil, lastVerifiedAt]) : validUntil;
  const tier = now < addHours(graceStartsAt, OFFLINE_GRACE_HOURS) ? 'pro' : 'free';
  return tier === data.entitlement.tier
    ? data
    : applyEntitlement(data, { ...data.entitlement, tier });
}

export function normalizeOfferCode(code: string): string {
  return code.trim().toUpperCase();
}
