import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { isResetLocked } from '../../domain/dailyReset/dailyReset';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslator } from '../../hooks/useTranslator';
import { useStackNavigation } from '../../navigation/routes';
import { useAppState } from '../../store/StoreContext';
import { gradients, nightPalette, type Gradient } from '../../theme/colors';
import { corners, spacing } from '../../theme/layout';
import { PaletteContext } from '../../theme/usePalette';

export function EarningCards() {
  const { getText } = useTranslator();
  const navigation = useStackNavigation();
  const isLargeText = useIsLargeText();
  const isLocked = useAppState((state) => isResetLocked(state.data));
  return (
    <PaletteContext value={nightPalette}>
      <View style={[styles.cards, !isLargeText && styles.row]}>
        <EarningCard
          gradient={gradients.workoutCard}
          icon="barbell"
          title={getText('titles.workout')}
          detail={getText('home.workoutDetail')}
          onPress={() => navigation.navigate('Workout', { offersSpend: false })}
        />
        <EarningCard
          gradient={gradients.resetCard}
          icon={isLocked ? 'lock-closed' : 'sunny'}
          title={getText('titles.dailyReset')}
          detail={getText(isLocked ? 'home.resetLockedDetail' : 'home.resetDetail')}
          onPress={() => navigation.navigate('DailyReset')}
        />
      </View>
    </PaletteContext>
  );
}

interface EarningCardProps {
  gradient: Gradient;
  icon: IconName;
  title: string;
  detail: string;
  onPress: () => void;
}

function EarningCard({ gradient, icon, title, detail, onPress }: EarningCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <PressableScale
      aria-label={title}
      accessibilityHint={detail}
      onPress={onPress}
      style={!isLargeText && styles.column}
    >
      <LinearGradient {...gradient} style={styles.card}>
        <Icon name={icon} size={28} color={nightPalette.text} />
        <View>
          <AppText variant="headline">{title}</AppText>
          <AppText variant="footnote">{detail}</AppText>
        </View>
      </LinearGradient>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  card: {
    ...corners.card,
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.lg,
    paddingRight: spacing.sm,
    overflow: 'hidden',
  },
});
