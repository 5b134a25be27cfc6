import { useState } from 'react';

import type { PlanId } from '../../domain/records';
import type { BillingOutcome } from '../../store/actions/billingActions';
import { useActions } from '../../store/StoreContext';
import { useAppStoreRequest } from './useAppStoreRequest';
import { useBlockingAttempt } from './useBlockingAttempt';
import { useOverLimitItems } from './useOverLimitItems';

type RequestKind = 'buy' | 'restore';

export type PurchaseState = ReturnType<typeof usePurchase>;

/** Buy and Restore share one request, so that they never overlap and have one outcome. */
export function usePurchase() {
  const actions = useActions();
  const items = useOverLimitItems();
  const blockingAttempt = useBlockingAttempt();
  const { startRequest, isInProgress, result } = useAppStoreRequest<BillingOutcome>();
  const [requestKind, setRequestKind] = useState<RequestKind>('buy');
  const isAwaitingApproval = blockingAttempt?.status === 'awaitingApproval';

  function startBillingRequest(
    kind: RequestKind,
    sendRequest: () => Promise<BillingOutcome>,
  ): void {
    startRequest(() => {
      setRequestKind(kind);
      return sendRequest();
    });
  }

  /** A purchase from an earlier visit is reported until a newer request has an outcome. */
  function getOutcome(): BillingOutcome | 'timeout' | null {
    if (result !== null || isInProgress || !blockingAttempt) return result;
    return isAwaitingApproval ? 'pending' : 'timeout';
  }

  return {
    outcome: getOutcome(),
    activeRequest: isInProgress ? requestKind : null,
    hasRestoreTimedOut: result === 'timeout' && requestKind === 'restore',
    /** The plan whose purchase is expected to complete. No other plan can be bought meanwhile. */
    requestedPlanId: blockingAttempt?.kind ?? null,
    isAwaitingApproval,
    buyPlan: (planId: PlanId) => startBillingRequest('buy', () => actions.buyPlan(planId, items)),
    restorePurchases: () => startBillingRequest('restore', () => actions.restorePurchases(items)),
  };
}
