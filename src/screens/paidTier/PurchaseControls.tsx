import { StyleSheet, View } from 'react-native';

import { PillButton } from '../../components/PillButton';
import { useTranslator } from '../../hooks/useTranslator';
import type { Plan } from '../../services/billing';
import { spacing } from '../../theme/layout';
import { BillingNotice } from './BillingNotice';
import { SecondaryActions } from './SecondaryActions';
import type { PurchaseState } from './usePurchase';

interface PurchaseControlsProps {
  /** The selected plan; undefined until the plans have loaded. */
  plan: Plan | undefined;
  purchase: PurchaseState;
  isOnline: boolean;
  /** True when Pro has ended during this visit. */
  hasLapsed: boolean;
  /** Replaces Buy with a button that loads the plans again. */
  onReloadPlans?: () => void;
  onEnterCode: () => void;
}

export function PurchaseControls({
  plan,
  purchase,
  isOnline,
  hasLapsed,
  onReloadPlans,
  onEnterCode,
}: PurchaseControlsProps) {
  const { getText } = useTranslator();
  const { outcome, activeRequest, requestedPlanId, isAwaitingApproval, buyPlan } = purchase;
  const canBuy =
    plan !== undefined && isOnline && activeRequest !== 'restore' && !isAwaitingApproval;

  function getBuyTitle(): string {
    if (isAwaitingApproval) return getText('paidTier.awaitingApproval');
    if (!plan) return getText('paidTier.buy');
    if (activeRequest === 'buy') return getText('paidTier.inProgress');
    if (plan.id === requestedPlanId) return getText('common.tryAgain');
    return getText(`paidTier.plans.${plan.id}.buy`, { price: plan.displayPrice });
  }

  return (
    <View style={styles.controls}>
      <BillingNotice outcome={outcome ?? (hasLapsed ? 'lapsed' : null)} isOnline={isOnline} />
      <View>
        {onReloadPlans ? (
          <PillButton title={getText('common.tryAgain')} icon="refresh" onPress={onReloadPlans} />
        ) : (
          <PillButton
            title={getBuyTitle()}
            isLoading={activeRequest === 'buy'}
            isDisabled={!canBuy}
            onPress={() => plan && buyPlan(plan.id)}
          />
        )}
        <SecondaryActions purchase={purchase} isOnline={isOnline} onEnterCode={onEnterCode} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md },
});
