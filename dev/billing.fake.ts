import { addMonths } from 'date-fns/addMonths';
import { createStore } from 'zustand/vanilla';

import { FREE_ENTITLEMENT } from '../src/domain/billing/entitlement';
import type { Entitlement, PlanId } from '../src/domain/records';
import type { Billing, BillingResult, Plan } from '../src/services/billing';
import type { Clock, Network } from '../src/services/operatingSystem';

export const SCRIPTED_OUTCOMES = [
  'ok',
  'slow',
  'offline',
  'declined',
  'badCode',
  'noCodeApplied',
  'cancelled',
  'pending',
  'unverified',
] as const;
export type ScriptedOutcome = (typeof SCRIPTED_OUTCOMES)[number];

type PurchaseSource = NonNullable<Entitlement['source']>;

interface FakeBillingState {
  outcome: ScriptedOutcome;
  plans: Plan[];
  /** The purchase that the App Store has on record. */
  purchase: Entitlement | null;
  /** True for a subscription that continues beside a one-time `purchase`. */
  hasOutrankedSubscription: boolean;
  redeemedCodes: string[];
  hasShownSubscriptionSheet: boolean;
}

const SAMPLE_PLANS: Plan[] = [
  { id: 'monthly', displayPrice: '$3.99', displayPricePerMonth: null, price: 3.99 },
  { id: 'yearly', displayPrice: '$24.99', displayPricePerMonth: '$2.08', price: 24.99 },
  { id: 'lifetime', displayPrice: '$59.99', displayPricePerMonth: null, price: 59.99 },
];
const DURATION_MONTHS = { monthly: 1, yearly: 12, code: 1, lifetime: null };
/** A `slow` request succeeds, but after the app's timeout. */
const SLOW_RESPONSE_MS = 35_000;

export function createProEntitlement(source: PurchaseSource, now: Date): Entitlement {
  const months = DURATION_MONTHS[source];
  const validUntil = months === null ? null : addMonths(now, months).toISOString();
  return {
    id: 'singleton',
    tier: 'pro',
    source,
    validUntil,
    lastVerifiedAt: now.toISOString(),
    customerRef: '1000',
  };
}

export function createFakeBilling(clock: Clock, initialOutcome: ScriptedOutcome) {
  const store = createStore<FakeBillingState>(() => ({
    outcome: initialOutcome,
    plans: SAMPLE_PLANS,
    purchase: null,
    hasOutrankedSubscription: false,
    redeemedCodes: [],
    hasShownSubscriptionSheet: false,
  }));
  const updateCount = createStore(() => 0);

  function readEntitlement(): BillingResult<'offline'> {
    const { outcome, purchase } = store.getState();
    if (outcome === 'offline') return { status: 'offline' };
    const lastVerifiedAt = clock.getCurrentTime().toISOString();
    const isActive =
      purchase && (purchase.validUntil === null || purchase.validUntil > lastVerifiedAt);
    return {
      status: 'ok',
      entitlement: { ...(isActive ? purchase : FREE_ENTITLEMENT), lastVerifiedAt },
    };
  }

  async function waitForResponse(): Promise<Exclude<ScriptedOutcome, 'slow'>> {
    const { outcome } = store.getState();
    if (outcome !== 'slow') return outcome;
    return new Promise((resolve) => clock.startTimer(() => resolve('ok'), SLOW_RESPONSE_MS));
  }

  async function completePurchase(source: PurchaseSource): Promise<BillingResult> {
    const outcome = await waitForResponse();
    if (outcome !== 'ok') return { status: outcome };
    if (store.getState().purchase?.source !== 'lifetime') setPurchase(source);
    return readEntitlement();
  }

  /** Changes the App Store's record without telling the app. Null is a refund or an expiry. */
  function setPurchase(source: PurchaseSource | null): void {
    store.setState({ purchase: source && createProEntitlement(source, clock.getCurrentTime()) });
  }

  const billing: Billing = {
    async getPlans() {
      if ((await waitForResponse()) === 'offline') throw new Error('Simulated network error');
      return store.getState().plans;
    },
    buy: (planId: PlanId) => completePurchase(planId),
    redeem(code) {
      store.setState(({ redeemedCodes }) => ({ redeemedCodes: [...redeemedCodes, code] }));
      return completePurchase('code');
    },
    restore: async () =>
      (await waitForResponse()) === 'cancelled' ? { status: 'cancelled' } : readEntitlement(),
    currentEntitlement: async () => readEntitlement(),
    addUpdateListener: (listener) => updateCount.subscribe(listener),
    async hasActiveSubscription() {
      const { purchase, hasOutrankedSubscription } = store.getState();
      const nowTimestamp = clock.getCurrentTime().toISOString();
      return hasOutrankedSubscription || (purchase?.validUntil ?? '') > nowTimestamp;
    },
    showManageSubscriptions: async () => store.setState({ hasShownSubscriptionSheet: true }),
  };

  return {
    ...billing,
    store,
    setPurchase,
    /** Changes the App Store's record and sends the app a transaction update. */
    sendUpdate(source: PurchaseSource | null): void {
      setPurchase(source);
      updateCount.setState(updateCount.getState() + 1);
    },
  };
}

/** The device is offline exactly while the scripted billing outcome is `offline`. */
export function createFakeNetwork({ store }: ReturnType<typeof createFakeBilling>): Network {
  return {
    isOnline: async () => store.getState().outcome !== 'offline',
    addOnlineListener: (listener) =>
      store.subscribe(({ outcome }, previousState) => {
        if (outcome !== previousState.outcome) listener(outcome !== 'offline');
      }),
  };
}
