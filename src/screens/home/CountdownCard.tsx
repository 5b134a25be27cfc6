import { StyleSheet, View } from 'react-native';

import { PillButton } from '../../components/PillButton';
import { getOpenWindow } from '../../domain/wallet/wallet';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTranslator } from '../../hooks/useTranslator';
import { formatCountdown } from '../../i18n/formatters';
import { useStackNavigation } from '../../navigation/routes';
import { useActions, useAppState } from '../../store/StoreContext';
import { spacing } from '../../theme/layout';
import { usePalette } from '../../theme/usePalette';
import { LimitStatusLine } from '../limits/LimitStatusLine';
import { formatEndTime } from '../spend/formatEndTime';
import { StatusCard } from './StatusCard';

export function CountdownCard() {
  const translator = useTranslator();
  const { getText } = translator;
  const palette = usePalette();
  const navigation = useStackNavigation();
  const [relockApps, isRelocking] = useAsyncHandler(useActions().relockApps);
  const wallet = useAppState((state) => state.data.wallet);
  const now = useCurrentTime();

  const { startsAt, endsAt } = getOpenWindow(wallet, now) ?? { startsAt: now, endsAt: now };
  const remainingMs = endsAt.getTime() - now.getTime();
  const fraction = remainingMs > 0 ? remainingMs / (endsAt.getTime() - startsAt.getTime()) : 0;
  const hasBalance = wallet.balanceMinutes > 0;
  const openSpend = () => navigation.navigate('Spend');
  const openWorkout = () => navigation.navigate('Workout', { offersSpend: true });

  return (
    <StatusCard
      ring={{ icon: 'lock-open', color: palette.highlightBorder, fraction }}
      title={getText('home.timeLeft', { time: formatCountdown(remainingMs) })}
      isTimer
      detail={getText(hasBalance ? 'home.openUntilWithBalance' : 'home.openUntil', {
        time: formatEndTime(translator, endsAt, now),
        minutes: wallet.balanceMinutes,
      })}
    >
      <View style={styles.buttons}>
        <PillButton
          title={getText(hasBalance ? 'home.addTime' : 'home.earnMinutes')}
          icon={hasBalance ? 'add' : 'flash'}
          variant="secondary"
          isCompact
          onPress={hasBalance ? openSpend : openWorkout}
          style={styles.button}
        />
        <PillButton
          title={getText('common.relockNow')}
          icon="lock-closed"
          variant="secondary"
          isCompact
          isLoading={isRelocking}
          onPress={relockApps}
          style={styles.button}
        />
      </View>
      <LimitStatusLine />
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
