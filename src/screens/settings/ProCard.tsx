import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CurrentCreature } from '../../components/CurrentCreature';
import { Icon } from '../../components/Icon';
import { NightCard } from '../../components/NightCard';
import { PressableScale } from '../../components/PressableScale';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslator } from '../../hooks/useTranslator';
import { useStackNavigation } from '../../navigation/routes';
import { useAppState } from '../../store/StoreContext';
import { nightPalette } from '../../theme/colors';
import { spacing } from '../../theme/layout';

export function ProCard() {
  const { getText } = useTranslator();
  const navigation = useStackNavigation();
  const isLargeText = useIsLargeText();
  const { tier, source } = useAppState((state) => state.data.entitlement);
  const isPro = tier === 'pro' && source !== null;
  const detail = isPro
    ? getText('settings.pro.active', { plan: getText(`paidTier.planNames.${source}`) })
    : getText('settings.pro.offer');

  return (
    <PressableScale onPress={() => navigation.navigate('PaidTier')}>
      <NightCard style={styles.card}>
        {!isLargeText && (
          <View aria-hidden>
            <CurrentCreature size={72} expression={isPro ? 'happy' : 'calm'} isAnimated={false} />
          </View>
        )}
        <View style={styles.labels}>
          <AppText variant="headline">{getText('titles.paidTier')}</AppText>
          <AppText variant="footnote" color={isPro ? 'highlight' : 'secondaryText'}>
            {detail}
          </AppText>
        </View>
        {isPro && <Icon name="checkmark-circle" size={22} color={nightPalette.highlight} />}
        <Icon name="chevron-forward" size={16} color={nightPalette.secondaryText} />
      </NightCard>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingRight: spacing.lg,
  },
  labels: { flex: 1, padding: spacing.sm },
});
