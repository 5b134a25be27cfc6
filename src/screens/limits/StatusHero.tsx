import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { NightCard } from '../../components/NightCard';
import { ProgressRing } from '../../components/ProgressRing';
import { getRemainingDailyMinutes } from '../../domain/limits/dayUsage';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslator } from '../../hooks/useTranslator';
import { useAppState } from '../../store/StoreContext';
import { nightPalette } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { listStatusParts } from './limitStatus';

const RING_SIZE = 60;

/** What applies now, beside a ring of the minutes that are left today. */
export function StatusHero() {
  const translator = useTranslator();
  const { getText } = translator;
  const wallet = useAppState((state) => state.data.wallet);
  const limits = useAppState((state) => state.data.limits);
  const now = useCurrentTime();
  const isLargeText = useIsLargeText();

  const [firstPart, secondPart] = listStatusParts(translator, { wallet, limits }, now);
  const { dailyLimitMinutes } = limits.rules;
  const fraction =
    dailyLimitMinutes === null
      ? 0
      : Math.max(0, getRemainingDailyMinutes(limits, now)) / dailyLimitMinutes;
  const detail = firstPart ? secondPart?.text : getText('limits.status.offDetail');

  return (
    <NightCard>
      <View accessible style={[styles.content, !isLargeText && styles.row]}>
        <ProgressRing size={RING_SIZE} color={nightPalette.highlight} fraction={fraction}>
          <Icon name={firstPart?.icon ?? 'hourglass'} size={22} color={nightPalette.highlight} />
        </ProgressRing>
        <View style={styles.labels}>
          <AppText variant="smallTitle">{firstPart?.text ?? getText('limits.status.off')}</AppText>
          {detail && (
            <AppText variant="footnote" color="secondaryText">
              {detail}
            </AppText>
          )}
        </View>
      </View>
    </NightCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  labels: { flexShrink: 1 },
});
