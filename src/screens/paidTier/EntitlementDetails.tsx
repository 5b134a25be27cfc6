import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useTranslator } from '../../hooks/useTranslator';
import { useServices } from '../../services/ServicesContext';
import { useAppState } from '../../store/StoreContext';

/** The plan of a Pro user and the end of its paid period. */
export function EntitlementDetails() {
  const { getText, formatDate } = useTranslator();
  const { clock } = useServices();
  const { source, validUntil } = useAppState((state) => state.data.entitlement);
  const endsAt = validUntil === null ? null : new Date(validUntil);
  const isInGracePeriod = endsAt !== null && endsAt <= clock.getCurrentTime();

  return (
    <ListSection footer={isInGracePeriod ? getText('paidTier.status.gracePeriod') : undefined}>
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
