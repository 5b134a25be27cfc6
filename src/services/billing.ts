import type { Entitlement, PlanId } from '../domain/records';
import type { Unsubscribe } from './operatingSystem';

export interface Plan {
  id: PlanId;
  /** The App Store's localized price text. */
  displayPrice: string;
  /** A twelfth of the yearly plan's price, in the same format. Null for the other plans. */
  displayPricePerMonth: string | null;
  price: number;
}

export type PurchaseFailure =
  'cancelled' | 'pending' | 'declined' | 'unverified' | 'offline' | 'badCode' | 'noCodeApplied';

export type BillingResult<Failure extends PurchaseFailure = PurchaseFailure> =
  { status: 'ok'; entitlement: Entitlement } | { status: Failure };

export interface Billing {
  /** Rejects when the App Store cannot be reached. */
  getPlans(): Promise<Plan[]>;
  buy(planId: PlanId): Promise<BillingResult>;
  /** Resolves to the entitlement that the App Store confirms, which may be the free tier. */
  restore(): Promise<BillingResult<'cancelled' | 'offline'>>;
  /**
   * Passes `code` to the App Store. Resolves to `noCodeApplied` when no transaction follows, and to
   * `badCode` only when the code is known to be invalid.
   */
  redeem(code: string): Promise<BillingResult>;
  /** Resolves to `offline` when no purchase is active and the App Store cannot confirm that. */
  currentEntitlement(): Promise<BillingResult<'offline'>>;
  /** Calls `listener` after each renewal, refund, redeemed code and late purchase. */
  addUpdateListener(listener: () => void): Unsubscribe;
  /** Also true for a subscription that a one-time purchase outranks. Needs no network. */
  hasActiveSubscription(): Promise<boolean>;
  showManageSubscriptions(): Promise<void>;
}
