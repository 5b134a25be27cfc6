import { useState } from 'react';

import type { PlanId } from '../../domain/records';
import type { BillingOutcome } from '../../store/actions/billingActions';
import { useActions } from '../../store/StoreContext';
import { useAppStoreRequest } from './useAppStoreRequest';
import { useOverLimitItems } from './useOverLimitItems';

type RequestKind = 'buy' | 'restore';

export type PurchaseState = ReturnType<typeof usePurchase>;

/** Buy and Restore share one request, so that they never overlap and have one outcome. */
export function usePurchase() {
  const actions = useActions();
  const items = useOverLimitItems();
  const { startRequest, isInProgress, result } = useAppStoreRequest<BillingOutcome>();
  const [requestKind, setRequestKind] = useState<RequestKind>('buy');

  function startBillingRequest(
    kind: RequestKind,
    sendRequest: () => Promise<BillingOutcome>,
  ): void {
    startRequest(() => {
      setRequestKind(kind);
      return sendRequest();
    });
  }

  return {
    outcome: result,
    activeRequest: isInProgress ? requestKind : null,
    timedOutRequest: result === 'timeout' ? requestKind : null,
    buyPlan: (planId: PlanId) => startBillingRequest('buy', () => actions.buyPlan(planId, items)),
    restorePurchases: () => startBillingRequest('restore', () => actions.restorePurchases(items)),
  };
}
