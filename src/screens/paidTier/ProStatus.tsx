import { View } from 'react-native';

import { InlineNotice } from '../../components/InlineNotice';
import { PillButton } from '../../components/PillButton';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslator } from '../../hooks/useTranslator';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { BenefitList } from './BenefitList';
import { EntitlementDetails } from './EntitlementDetails';
import { LegalFooter } from './LegalFooter';
import { PaidTierLayout } from './PaidTierLayout';
import { SecondaryActions } from './SecondaryActions';
import { useHasSubscription } from './useHasSubscription';
import { useIsOnline } from './useIsOnline';
import { usePurchase, type PurchaseState } from './usePurchase';

interface ProStatusProps {
  onEnterCode: () => void;
}

function getNoticeKey({ outcome }: PurchaseState, isOnline: boolean) {
  if (outcome === 'offline' || outcome === 'timeout') return 'paidTier.status.restoreFailed';
  if (!isOnline) return 'paidTier.status.offlineNote';
  return outcome === 'pro' ? 'paidTier.status.restored' : null;
}

export function ProStatus({ onEnterCode }: ProStatusProps) {
  const { getText } = useTranslator();
  const { billing } = useServices();
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const hasSubscription = useHasSubscription();
  const purchase = usePurchase();
  const [manageSubscription] = useAsyncHandler(() => billing.showManageSubscriptions());
  const noticeKey = getNoticeKey(purchase, isOnline);

  return (
    <PaidTierLayout
      title={getText('paidTier.status.title')}
      actions={
        <>
          <View>
            <PillButton
              title={getText(hasSubscription ? 'paidTier.status.manage' : 'common.done')}
              onPress={hasSubscription ? manageSubscription : navigation.goBack}
            />
            <SecondaryActions purchase={purchase} isOnline={isOnline} onEnterCode={onEnterCode} />
          </View>
          <LegalFooter />
        </>
      }
    >
      <BenefitList />
      <EntitlementDetails hasSubscription={hasSubscription} />
      {noticeKey && <InlineNotice tone="info" message={getText(noticeKey)} />}
    </PaidTierLayout>
  );
}
