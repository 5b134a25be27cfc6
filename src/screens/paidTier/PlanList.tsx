import { StyleSheet, View } from 'react-native';

import { calculateSavingPercent } from '../../domain/billing/pricing';
import type { PlanId } from '../../domain/records';
import type { Plan } from '../../services/billing';
import { spacing } from '../../theme/layout';
import { PlanOption } from './PlanOption';

interface PlanListProps {
  plans: Plan[];
  selectedPlanId: PlanId;
  isDisabled: boolean;
  onSelect: (planId: PlanId) => void;
}

export function PlanList({ plans, selectedPlanId, isDisabled, onSelect }: PlanListProps) {
  const monthlyPlan = plans.find(({ id }) => id === 'monthly');

  function getSavingPercent({ id, price }: Plan): number {
    return id === 'yearly' && monthlyPlan ? calculateSavingPercent(price, monthlyPlan.price) : 0;
  }

  return (
    <View role="radiogroup" style={styles.list}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingPercent={getSavingPercent(plan)}
          isSelected={plan.id === selectedPlanId}
          isDisabled={isDisabled}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
