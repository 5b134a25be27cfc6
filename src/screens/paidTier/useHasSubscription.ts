import { useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useActions, useAppState } from '../../store/StoreContext';

/** One-time outranks a subscription in the entitlement, so the App Store is asked in that case. */
export function useHasSubscription(): boolean {
  const { billing } = useServices();
  const { reportError } = useActions();
  const hasEndDate = useAppState((state) => state.data.entitlement.validUntil !== null);
  const [hasOtherSubscription, setHasOtherSubscription] = useState(false);

  useEffect(() => {
    if (!hasEndDate) billing.hasActiveSubscription().then(setHasOtherSubscription, reportError);
  }, [billing, hasEndDate, reportError]);

  return hasEndDate || hasOtherSubscription;
}
