import { useEffect, useEffectEvent } from 'react';

import type { PlanId } from '../../domain/records';
import type { Plan } from '../../services/billing';
import { useServices } from '../../services/ServicesContext';
import { useAppStoreRequest } from './useAppStoreRequest';

const PLAN_ORDER: PlanId[] = ['yearly', 'monthly', 'lifetime'];

interface PlansState {
  /** In display order. Empty while loading and after a failure. */
  plans: Plan[];
  hasFailed: boolean;
  loadPlans: () => void;
}

/** Loads the App Store's plans, and retries when the device comes back online without them. */
export function usePlans(isOnline: boolean): PlansState {
  const { billing, operatingSystem } = useServices();
  const { startRequest, result } = useAppStoreRequest<Plan[]>();
  const plans = Array.isArray(result) ? result : [];

  async function requestPlans(): Promise<Plan[]> {
    try {
      const availablePlans = await billing.getPlans();
      return PLAN_ORDER.flatMap((planId) => availablePlans.filter(({ id }) => id === planId));
    } catch (error) {
      operatingSystem.logError('getPlans', error);
      return [];
    }
  }

  function loadPlans(): void {
    if (plans.length === 0) startRequest(requestPlans);
  }

  const handleOnline = useEffectEvent(loadPlans);
  useEffect(() => {
    if (isOnline) handleOnline();
  }, [isOnline]);

  return { plans, hasFailed: result !== null && plans.length === 0, loadPlans };
}
