import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';

import type { AppData, Entitlement } from './records';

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

/** Ends Pro once the offline grace period has elapsed. Returns `data` itself until then. */
export function expireEntitlement(data: AppData, now: Date): AppData {
  const { validUntil, lastVerifiedAt } = data.entitlement;
  if (validUntil === null) return data;
  // The App Store can confirm a subscription before it delivers the renewal that moves `validUntil`.
  const graceStartsAt = max([validUntil, lastVerifiedAt ?? validUntil]);
  if (now < addHours(graceStartsAt, OFFLINE_GRACE_HOURS)) return data;
  return applyEntitlement(data, { ...FREE_ENTITLEMENT, lastVerifiedAt });
}

export function normalizeOfferCode(code: string): string {
  return code.trim().toUpperCase();
}
