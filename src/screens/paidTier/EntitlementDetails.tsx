import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useTranslator } from '../../hooks/useTranslator';
import { useServices } from '../../services/ServicesContext';
import { useAppState } from '../../store/StoreContext';

interface EntitlementDetailsProps {
  /** With a purchase that never expires, adds a note that the subscription is still active. */
  hasSubscription?: boolean;
}

/** The plan of a Pro user and the end of its paid period. */
export function EntitlementDetails({ hasSubscription }: EntitlementDetailsProps) {
  const { getText, formatDate } = useTranslator();
  const { clock } = useServices();
  const { source, validUntil } = useAppState((state) => state.data.entitlement);
  const endsAt = validUntil === null ? null : new Date(validUntil);

  function getFooter(): string | undefined {
    if (endsAt && endsAt <= clock.getCurrentTime()) return getText('paidTier.status.gracePeriod');
    if (!endsAt && hasSubscription) return getText('paidTier.status.extraSubscription');
  }

  return (
    <ListSection footer={getFooter()}>
      {source && (
        <ListRow
          icon={{ name: 'sparkles', color: 'amber' }}
          title={getText('paidTier.status.plan')}
          value={getText(`paidTier.planNames.${source}`)}
        />
      )}
      <ListRow
        icon={{ name: 'calendar', color: 'violet' }}
        title={getText(endsAt ? 'paidTier.status.validUntil' : 'paidTier.status.neverExpires')}
        value={endsAt ? formatDate(endsAt, { dateStyle: 'medium' }) : undefined}
      />
    </ListSection>
  );
}
