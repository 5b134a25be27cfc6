import type {
  ActivePurchase,
  AppStoreBillingModule,
  NativeResult,
} from '../../../modules/app-store-billing/src';
import type { Entitlement } from '../../domain/records';
import type { Billing, BillingResult, PurchaseFailure } from '../billing';
import type { Services } from '../services';
import { redeemOfferCode } from './redeemOfferCode';

function createEntitlement(purchase: ActivePurchase | null, now: Date): Entitlement {
  const commonFields = { id: 'singleton', lastVerifiedAt: now.toISOString() } as const;
  if (!purchase) {
    return { ...commonFields, tier: 'free', source: null, validUntil: null, customerRef: null };
  }
  const { planId, isOfferCode, validUntilMs, originalTransactionId } = purchase;
  return {
    ...commonFields,
    tier: 'pro',
    source: isOfferCode ? 'code' : planId,
    validUntil: validUntilMs === null ? null : new Date(validUntilMs).toISOString(),
    customerRef: originalTransactionId,
  };
}

export function createDeviceBilling(
  appStore: AppStoreBillingModule,
  services: Pick<Services, 'clock' | 'lifecycle' | 'network' | 'operatingSystem'>,
): Billing {
  const { clock, network } = services;

  function convertResult<Failure extends PurchaseFailure>({
    status,
    purchase,
  }: NativeResult<Failure>): BillingResult<Failure> {
    if (status !== 'ok') return { status };
    return { status: 'ok', entitlement: createEntitlement(purchase, clock.getCurrentTime()) };
  }

  async function loadEntitlement(): Promise<BillingResult<'offline'>> {
    return convertResult(await appStore.getEntitlement(await network.isOnline()));
  }

  return {
    getPlans: () => appStore.getPlans(),

    buy: async (planId) => convertResult(await appStore.buyPlan(planId)),

    async restore() {
      // StoreKit reports a restore without a network as a cancellation.
      if (!(await network.isOnline())) return { status: 'offline' };
      return convertResult(await appStore.restorePurchases());
    },

    async redeem(code) {
      if (!(await network.isOnline())) return { status: 'offline' };
      const hasTransaction = await redeemOfferCode(code, appStore, services);
      // Apple reports neither a cancellation nor an invalid code, so the cause is unknown.
      if (!hasTransaction) return { status: 'noCodeApplied' };
      const result = await loadEntitlement();
      const isFree = result.status === 'ok' && result.entitlement.tier === 'free';
      return isFree ? { status: 'noCodeApplied' } : result;
    },

    currentEntitlement: loadEntitlement,

    addUpdateListener(listener) {
      const subscription = appStore.addListener('onTransactionUpdate', listener);
      return () => subscription.remove();
    },

    hasActiveSubscription: () => appStore.hasActiveSubscription(),

    showManageSubscriptions: () => appStore.showManageSubscriptions(),
  };
}
