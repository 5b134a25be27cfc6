import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RESET_REWARD } from '../../domain/dailyReset/dailyReset';
import { useTranslator } from '../../hooks/useTranslator';
import { nightPalette } from '../../theme/colors';
import { corners, spacing } from '../../theme/layout';

/** The minutes and the light that a completed run earns. */
export function RewardChips() {
  const { getText } = useTranslator();
  const { minutes, light } = RESET_REWARD;
  const chips = [
    { icon: 'time', label: getText('common.addedMinutes', { minutes }) },
    { icon: 'sparkles', label: getText('dailyReset.introduction.addedLight', { light }) },
  ] as const;
  return (
    <View accessible style={styles.chips}>
      {chips.map(({ icon, label }) => (
        <View key={icon} style={styles.chip}>
          <Icon name={icon} size={16} color={nightPalette.highlight} />
          <AppText variant="subheadStrong">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  chip: {
    ...corners.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: nightPalette.card,
  },
});
