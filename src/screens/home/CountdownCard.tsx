import { PillButton } from '../../components/PillButton';
import { getOpenWindow } from '../../domain/wallet/wallet';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTranslator } from '../../hooks/useTranslator';
import { formatCountdown } from '../../i18n/formatters';
import { useStackNavigation } from '../../navigation/routes';
import { useActions, useAppState } from '../../store/StoreContext';
import { usePalette } from '../../theme/usePalette';
import { LimitStatusLine } from '../limits/LimitStatusLine';
import { StatusCard } from './StatusCard';

export function CountdownCard() {
  const { getText } = useTranslator();
  const palette = usePalette();
  const navigation = useStackNavigation();
  const [relockApps] = useAsyncHandler(useActions().relockApps);
  const wallet = useAppState((state) => state.data.wallet);
  const now = useCurrentTime();

  const { startsAt, endsAt } = getOpenWindow(wallet, now) ?? { startsAt: now, endsAt: now };
  const remainingMs = endsAt.getTime() - now.getTime();
  const fraction = remainingMs > 0 ? remainingMs / (endsAt.getTime() - startsAt.getTime()) : 0;

  return (
    <StatusCard
      ring={{ icon: 'lock-open', color: palette.highlightBorder, fraction }}
      title={getText('home.timeLeft', { time: formatCountdown(remainingMs) })}
      isTimer
      detail={getText('home.stillToSpend', { minutes: wallet.balanceMinutes })}
      summaryAction={{
        hint: getText('home.addTimeHint'),
        onPress: () => navigation.navigate('Spend'),
      }}
      button={
        <PillButton
          title={getText('common.relockNow')}
          variant="secondary"
          isCompact
          onPress={relockApps}
        />
      }
      footer={<LimitStatusLine />}
    />
  );
}
