import { InlineNotice } from '../../components/InlineNotice';
import { PillButton } from '../../components/PillButton';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslator } from '../../hooks/useTranslator';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import type { BillingOutcome } from '../../store/actions/billingActions';
import { useActions, useAppState } from '../../store/StoreContext';
import { BenefitList } from './BenefitList';
import { EntitlementDetails } from './EntitlementDetails';
import { LegalFooter } from './LegalFooter';
import { PaidTierLayout } from './PaidTierLayout';
import { useAppStoreRequest } from './useAppStoreRequest';

export function ProStatus() {
  const { getText } = useTranslator();
  const { billing } = useServices();
  const { restorePurchases } = useActions();
  const navigation = useStackNavigation();
  const isSubscription = useAppState((state) => state.data.entitlement.validUntil !== null);
  const [manageSubscription] = useAsyncHandler(() => billing.showManageSubscriptions());
  const { startRequest, isInProgress, result } = useAppStoreRequest<BillingOutcome>();

  return (
    <PaidTierLayout
      title={getText('paidTier.status.title')}
      actions={
        <>
          <PillButton
            title={getText(isSubscription ? 'paidTier.status.manage' : 'common.done')}
            onPress={isSubscription ? manageSubscription : navigation.goBack}
          />
          <PillButton
            title={getText('paidTier.restore')}
            variant="plain"
            isCompact
            isLoading={isInProgress}
            onPress={() => startRequest(restorePurchases)}
          />
          <LegalFooter />
        </>
      }
    >
      <BenefitList />
      <EntitlementDetails />
      {result === 'pro' && (
        <InlineNotice tone="info" message={getText('paidTier.status.restored')} />
      )}
      {(result === 'offline' || result === 'timeout') && (
        <InlineNotice tone="info" message={getText('paidTier.status.restoreFailed')} />
      )}
    </PaidTierLayout>
  );
}
