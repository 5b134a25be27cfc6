import {
  applyEntitlement,
  applyOfflineGrace,
  normalizeOfferCode,
} from '../../domain/billing/entitlement';
import {
  addAttempt,
  findPurchasedItems,
  setAttemptStatus,
} from '../../domain/billing/purchaseAttempts';
import type { Entitlement, PickedItems, PlanId, PurchaseAttempt } from '../../domain/records';
import type { BillingResult, PurchaseFailure } from '../../services/billing';
import type { ActionDependencies } from '../actionDependencies';
import { coalesceTask, createTaskQueue } from '../taskQueue';
import { tryOperation } from '../tryOperation';
import { changeSelection } from './changeSelection';

export type BillingOutcome = 'pro' | 'noPurchase' | PurchaseFailure;

/** The outcomes after which a purchase can still complete. */
const OPEN_ATTEMPT_STATUSES: Partial<Record<BillingOutcome, PurchaseAttempt['status']>> = {
  pending: 'awaitingApproval',
  unverified: 'unconfirmed',
  noCodeApplied: 'unconfirmed',
};

export function createBillingActions(dependencies: ActionDependencies) {
  const { services, getState, runTransaction } = dependencies;
  const { billing } = services;

  /** The attempts are removed last, so the next check completes what a killed process left. */
  async function completeAttempts(entitlement: Entitlement): Promise<void> {
    const { purchaseAttempts } = getState().data;
    if (purchaseAttempts.length === 0) return;
    const items = findPurchasedItems(purchaseAttempts, entitlement);
    if (items) await changeSelection(dependencies, { kind: 'replace', items });
    await runTransaction(({ data, commit }) => commit({ ...data, purchaseAttempts: [] }));
  }

  async function applyBillingResult(result: BillingResult): Promise<BillingOutcome> {
    if (result.status !== 'ok') return result.status;
    const { entitlement } = result;
    await runTransaction(({ data, commit }) => commit(applyEntitlement(data, entitlement)));
    if (entitlement.tier === 'free') return 'noPurchase';
    await completeAttempts(entitlement);
    return 'pro';
  }

  /** Applies the response to `sendQuery`, unless a purchase that completed meanwhile outdates it. */
  async function queryEntitlement(
    sendQuery: () => Promise<BillingResult>,
  ): Promise<BillingOutcome> {
    const previousEntitlement = getState().data.entitlement;
    const result = await sendQuery();
    const { entitlement } = getState().data;
    const isOutdated = entitlement !== previousEntitlement && entitlement.tier === 'pro';
    return isOutdated ? 'pro' : applyBillingResult(result);
  }

  /** Stores the attempt before it is sent, since the purchase can complete in a later process. */
  async function runAttempt(
    kind: PurchaseAttempt['kind'],
    items: PickedItems | null,
    sendRequest: () => Promise<BillingOutcome>,
  ): Promise<BillingOutcome> {
    const attemptId = await runTransaction(({ data, now, createId, commit }) => {
      const id = createId();
      commit(addAttempt(data, { id, kind, items, status: 'sent', startedAt: now.toISOString() }));
      return id;
    });
    let status: PurchaseAttempt['status'] | null = null;
    try {
      const outcome = await sendRequest();
      status = OPEN_ATTEMPT_STATUSES[outcome] ?? null;
      return outcome;
    } finally {
      await runTransaction(({ data, commit }) => commit(setAttemptStatus(data, attemptId, status)));
    }
  }

  /** Applies what the App Store confirms. Without a response, the offline grace period applies. */
  async function checkEntitlement(): Promise<void> {
    await tryOperation(services, 'currentEntitlement', () =>
      queryEntitlement(billing.currentEntitlement),
    );
    await runTransaction(({ data, now, commit }) => commit(applyOfflineGrace(data, now)));
  }

  // `items` is an over-limit choice, which becomes the selection when that request leads to Pro.
  return {
    buyPlan: (planId: PlanId, items: PickedItems | null = null) =>
      runAttempt(planId, items, () => billing.buy(planId).then(applyBillingResult)),
    redeemCode: (code: string, items: PickedItems | null = null) =>
      runAttempt('code', items, () =>
        billing.redeem(normalizeOfferCode(code)).then(applyBillingResult),
      ),
    restorePurchases: (items: PickedItems | null = null) =>
      runAttempt('restore', items, () => queryEntitlement(billing.restore)),
    /** Checks run one at a time, so an older response never replaces a newer one. */
    refreshEntitlement: coalesceTask(createTaskQueue(), checkEntitlement),
  };
}
