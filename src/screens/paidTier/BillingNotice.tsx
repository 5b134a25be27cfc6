import { InlineNotice } from '../../components/InlineNotice';
import { useTranslator } from '../../hooks/useTranslator';
import type { BillingOutcome } from '../../store/actions/billingActions';

interface BillingNoticeProps {
  outcome: BillingOutcome | 'timeout' | null;
  isOnline: boolean;
}

const OUTCOME_TONES = {
  timeout: 'info',
  pending: 'info',
  noPurchase: 'info',
  noCodeApplied: 'info',
  offline: 'error',
  declined: 'error',
  unverified: 'error',
  badCode: 'error',
} as const;

/** Explains why the user does not have Pro yet. A cancellation needs no explanation. */
export function BillingNotice({ outcome, isOnline }: BillingNoticeProps) {
  const { getText } = useTranslator();
  if (!isOnline) return <InlineNotice tone="info" message={getText('paidTier.offlineNote')} />;
  if (outcome === null || outcome === 'pro' || outcome === 'cancelled') return null;
  return (
    <InlineNotice tone={OUTCOME_TONES[outcome]} message={getText(`paidTier.outcomes.${outcome}`)} />
  );
}
