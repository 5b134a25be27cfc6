import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslator } from '../../hooks/useTranslator';
import { spacing } from '../../theme/layout';
import { usePalette } from '../../theme/usePalette';

const BENEFITS = ['apps', 'reset', 'privacy'] as const;

export function BenefitList() {
  const { getText } = useTranslator();
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.list, isLargeText && styles.largeTextList]}>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="checkmark-circle" size={20} color={palette.highlight} />
          <AppText style={styles.label}>{getText(`paidTier.benefits.${benefit}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', maxWidth: '100%', gap: spacing.sm },
  largeTextList: { gap: spacing.xl },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flexShrink: 1 },
});
