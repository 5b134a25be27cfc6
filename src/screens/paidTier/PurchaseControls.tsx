import { StyleSheet, View } from 'react-native';

import { PillButton } from '../../components/PillButton';
import { useTranslator } from '../../hooks/useTranslator';
import type { Plan } from '../../services/billing';
import { spacing } from '../../theme/layout';
import { BillingNotice } from './BillingNotice';
import type { PurchaseState } from './usePurchase';

interface PurchaseControlsProps {
  /** The selected plan; undefined until the plans have loaded. */
  plan: Plan | undefined;
  purchase: PurchaseState;
  isOnline: boolean;
  /** Replaces Buy with a button that loads the plans again. */
  onReloadPlans?: () => void;
  onEnterCode: () => void;
}

export function PurchaseControls({
  plan,
  purchase,
  isOnline,
  onReloadPlans,
  onEnterCode,
}: PurchaseControlsProps) {
  const { getText } = useTranslator();
  const { outcome, activeRequest, timedOutRequest, buyPlan, restorePurchases } = purchase;
  const canBuy = plan !== undefined && isOnline && activeRequest !== 'restore';

  function getBuyTitle(): string {
    if (!plan) return getText('paidTier.buy');
    if (activeRequest === 'buy') return getText('paidTier.inProgress');
    if (timedOutRequest === 'buy') return getText('common.tryAgain');
    return getText(`paidTier.plans.${plan.id}.buy`, { price: plan.displayPrice });
  }

  return (
    <View style={styles.controls}>
      <BillingNotice outcome={outcome} isOnline={isOnline} />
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
        <View style={styles.secondaryButtons}>
          <PillButton
            title={getText(timedOutRequest === 'restore' ? 'common.tryAgain' : 'paidTier.restore')}
            variant="plain"
            isCompact
            isLoading={activeRequest === 'restore'}
            isDisabled={activeRequest === 'buy'}
            onPress={restorePurchases}
          />
          <PillButton
            title={getText('paidTier.redeemCode')}
            variant="plain"
            isCompact
            isDisabled={!isOnline || activeRequest !== null}
            onPress={onEnterCode}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md },
  secondaryButtons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    marginTop: spacing.xs,
  },
});
