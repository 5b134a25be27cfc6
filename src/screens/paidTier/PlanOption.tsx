import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { useTranslator } from '../../hooks/useTranslator';
import type { Plan } from '../../services/billing';
import { fixedColors } from '../../theme/colors';
import { corners, spacing } from '../../theme/layout';
import { usePalette } from '../../theme/usePalette';
import { PlanCard } from './PlanCard';

interface PlanOptionProps {
  plan: Plan;
  /** 0 hides the badge. */
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanOption({
  plan,
  savingPercent,
  isSelected,
  isDisabled,
  onPress,
}: PlanOptionProps) {
  const { getText } = useTranslator();
  const palette = usePalette();
  const detail = getText(`paidTier.plans.${plan.id}.detail`, {
    price: plan.displayPricePerMonth ?? '',
  });

  return (
    <PressableScale role="radio" aria-checked={isSelected} disabled={isDisabled} onPress={onPress}>
      <PlanCard isSelected={isSelected} isDimmed={isDisabled && !isSelected}>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? fixedColors.amber : palette.secondaryText}
        />
        <View style={styles.labels}>
          <View style={styles.nameRow}>
            <AppText variant="headline">{getText(`paidTier.planNames.${plan.id}`)}</AppText>
            {savingPercent > 0 && (
              <View style={styles.badge}>
                <AppText variant="footnoteStrong" style={styles.badgeLabel}>
                  {getText('paidTier.saving', { percent: savingPercent })}
                </AppText>
              </View>
            )}
          </View>
          <AppText variant="footnote" color="secondaryText">
            {detail}
          </AppText>
        </View>
        <AppText variant="headline">{plan.displayPrice}</AppText>
      </PlanCard>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  labels: { flexGrow: 1, flexShrink: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  badge: { ...corners.pill, paddingHorizontal: spacing.sm, backgroundColor: fixedColors.amber },
  badgeLabel: { color: fixedColors.onAmber },
});
