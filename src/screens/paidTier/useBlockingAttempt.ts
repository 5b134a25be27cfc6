import { millisecondsInMinute } from 'date-fns/constants';
import { useState } from 'react';

import { findBlockingAttempt } from '../../domain/billing/purchaseAttempts';
import { useVisibleInterval } from '../../hooks/useVisibleInterval';
import { useServices } from '../../services/ServicesContext';
import { useAppState } from '../../store/StoreContext';

/** Returns the purchase that is expected to complete, from this visit or an earlier one. */
export function useBlockingAttempt() {
  const { clock } = useServices();
  const attempts = useAppState((state) => state.data.purchaseAttempts);
  const [now, setNow] = useState(() => clock.getCurrentTime());
  useVisibleInterval(() => setNow(clock.getCurrentTime()), millisecondsInMinute);
  return findBlockingAttempt(attempts, now);
}
