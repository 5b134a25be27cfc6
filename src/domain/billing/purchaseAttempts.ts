import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { AppData, Entitlement, PickedItems, PlanId, PurchaseAttempt } from '../records';

/** An attempt that never completes is not reported, so only the latest ones are stored. */
const MAX_ATTEMPT_COUNT = 10;

/**
 * How long an attempt rules out buying another plan. StoreKit reports neither a declined Ask to Buy
 * request, which expires after 24 hours, nor a purchase that ended with the app's process.
 */
const BLOCKING_MINUTES: Record<PurchaseAttempt['status'], number> = {
  sent: 5,
  awaitingApproval: 24 * 60,
  unconfirmed: 0,
};

type PlanAttempt = PurchaseAttempt & { kind: PlanId };

export function addAttempt(data: AppData, attempt: PurchaseAttempt): AppData {
  const purchaseAttempts = [...data.purchaseAttempts, attempt].slice(-MAX_ATTEMPT_COUNT);
  return { ...data, purchaseAttempts };
}

/** A null `status` removes the attempt, because it can no longer complete. */
export function setAttemptStatus(
  data: AppData,
  attemptId: string,
  status: PurchaseAttempt['status'] | null,
): AppData {
  const purchaseAttempts = data.purchaseAttempts.flatMap((attempt) => {
    if (attempt.id !== attemptId) return attempt;
    return status ? { ...attempt, status } : [];
  });
  return { ...data, purchaseAttempts };
}

/** Keeps any purchase from applying a choice that is outdated, or whose tokens are invalid. */
export function discardAttemptItems(data: AppData): AppData {
  const purchaseAttempts = data.purchaseAttempts.map((attempt) => ({ ...attempt, items: null }));
  return { ...data, purchaseAttempts };
}

/** Returns the over-limit choice of the latest attempt that can have led to `entitlement`. */
export function findPurchasedItems(
  attempts: PurchaseAttempt[],
  { source }: Entitlement,
): PickedItems | null {
  const attempt = attempts.findLast(({ kind, items }) =>
    kind === 'restore' ? items !== null : kind === source,
  );
  return attempt?.items ?? null;
}

/** Returns the purchase of a plan that is expected to complete, during which no other is sold. */
export function findBlockingAttempt(attempts: PurchaseAttempt[], now: Date): PlanAttempt | null {
  const blockingAttempt = attempts.filter(isPlanAttempt).findLast(({ startedAt, status }) => {
    // The absolute value keeps a clock that was set back from extending the period without limit.
    return Math.abs(differenceInMinutes(now, startedAt)) < BLOCKING_MINUTES[status];
  });
  return blockingAttempt ?? null;
}

function isPlanAttempt(attempt: PurchaseAttempt): attempt is PlanAttempt {
  return attempt.kind !== 'code' && attempt.kind !== 'restore';
}
