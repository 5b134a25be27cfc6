import {
  applyEntitlement,
  applyOfflineGrace,
  normalizeOfferCode,
} from '../../domain/billing/entitlement';
import type { Entitlement, PlanId } from '../../domain/records';
import type { BillingResult, PurchaseFailure } from '../../services/billing';
import type { ActionContext } from '../actionContext';
import { tryOperation } from '../tryOperation';
import { savePickedItems } from './selectionActions';

export type BillingOutcome = 'pro' | 'noPurchase' | PurchaseFailure;

export function createBillingActions(context: ActionContext) {
  const { services, getState, runTransaction } = context;
  const { billing } = services;
  /** Increases with each check and each stored entitlement, to detect an outdated response. */
  let entitlementRevision = 0;
  let proGrantCount = 0;

  async function saveEntitlement(entitlement: Entitlement): Promise<void> {
    entitlementRevision += 1;
    if (entitlement.tier === 'pro') proGrantCount += 1;
    await runTransaction(({ data, commit }) => commit(applyEntitlement(data, entitlement)));
    const { pendingItems } = getState();
    if (pendingItems) await savePickedItems(context, pendingItems);
  }

  async function applyBillingResult(result: BillingResult): Promise<BillingOutcome> {
    if (result.status !== 'ok') return result.status;
    await saveEntitlement(result.entitlement);
    return result.entitlement.tier === 'pro' ? 'pro' : 'noPurchase';
  }

  /** Applies what the App Store confirms. Without a response, the offline grace period applies. */
  async function refreshEntitlement(): Promise<void> {
    entitlementRevision += 1;
    const requestRevision = entitlementRevision;
    await tryOperation(services, 'currentEntitlement', async () => {
      const result = await billing.currentEntitlement();
      if (requestRevision === entitlementRevision) await applyBillingResult(result);
    });
    if (requestRevision !== entitlementRevision) return;
    await runTransaction(({ data, now, commit }) => commit(applyOfflineGrace(data, now)));
  }

  async function restorePurchases(): Promise<BillingOutcome> {
    const previousGrantCount = proGrantCount;
    const result = await billing.restore();
    const isFree = result.status === 'ok' && result.entitlement.tier === 'free';
    // `result` may predate a purchase that completed while the request was pending.
    return isFree && proGrantCount > previousGrantCount ? 'pro' : applyBillingResult(result);
  }

  return {
    buyPlan: (planId: PlanId) => billing.buy(planId).then(applyBillingResult),
    redeemCode: (code: string) => billing.redeem(normalizeOfferCode(code)).then(applyBillingResult),
    restorePurchases,
    refreshEntitlement,
  };
}
