import { applyEntitlement, normalizeOfferCode } from '../../domain/entitlement';
import type { Entitlement, PlanId } from '../../domain/records';
import type { BillingResult, PurchaseFailure } from '../../services/billing';
import { commitUpdate } from '../persistence';
import { tryOperation, type Runtime } from '../runtime';
import { runTransaction } from '../transaction';
import { savePickedItems } from './selectionActions';

export type BillingOutcome = 'pro' | 'noPurchase' | PurchaseFailure;

export function createBillingActions(runtime: Runtime) {
  const { billing } = runtime.services;
  /** Increases with each check and each stored entitlement, to detect an outdated response. */
  let entitlementRevision = 0;
  let proGrantCount = 0;

  function saveEntitlement(entitlement: Entitlement): Promise<void> {
    entitlementRevision += 1;
    if (entitlement.tier === 'pro') proGrantCount += 1;
    return runTransaction(runtime, async () => {
      await commitUpdate(runtime, (data) => applyEntitlement(data, entitlement));
      const { pendingItems } = runtime.getState();
      if (pendingItems) await savePickedItems(runtime, pendingItems);
    });
  }

  async function applyBillingResult(result: BillingResult): Promise<BillingOutcome> {
    if (result.status !== 'ok') return result.status;
    await saveEntitlement(result.entitlement);
    return result.entitlement.tier === 'pro' ? 'pro' : 'noPurchase';
  }

  /** Applies what the App Store confirms. Without a response, the stored entitlement is kept. */
  async function refreshEntitlement(): Promise<void> {
    entitlementRevision += 1;
    const requestRevision = entitlementRevision;
    await tryOperation(runtime, 'currentEntitlement', async () => {
      const result = await billing.currentEntitlement();
      if (requestRevision === entitlementRevision) await applyBillingResult(result);
    });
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
