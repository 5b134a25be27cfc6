import { InlineNotice } from '../../components/InlineNotice';
import { useTranslator } from '../../hooks/useTranslator';
import type { BillingOutcome } from '../../store/actions/billingActions';

interface BillingNoticeProps {
  outcome: BillingOutcome | 'timeout' | 'lapsed' | null;
  isOnline: boolean;
}

const OUTCOME_TONES = {
  timeout: 'info',
  lapsed: 'info',
  pending: 'info',
  noPurchase: 'info',
  noCodeApplied: 'info',
  offline: 'error',
  declined: 'error',
  unverified: 'error',
  badCode: 'error',
} as const;

/** Explains why a request has not led to Pro. A cancellation needs no explanation. */
export function BillingNotice({ outcome, isOnline }: BillingNoticeProps) {
  const { getText } = useTranslator();
  // A Restore that fails offline has its own message, so that the tap has a visible result.
  if (!isOnline && outcome !== 'offline')
    return <InlineNotice tone="info" message={getText('paidTier.offlineNote')} />;
  if (outcome === null || outcome === 'pro' || outcome === 'cancelled') return null;
  return (
    <InlineNotice tone={OUTCOME_TONES[outcome]} message={getText(`paidTier.outcomes.${outcome}`)} />
  );
}
