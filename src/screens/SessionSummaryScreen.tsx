import { PillButton } from '../components/PillButton';
import { RewardScreen } from '../components/RewardScreen';
import { useTranslator } from '../hooks/useTranslator';
import type { ScreenProps } from '../navigation/routes';
import { useAppState } from '../store/StoreContext';

export function SessionSummaryScreen({ navigation, route }: ScreenProps<'SessionSummary'>) {
  const { session, offersSpend } = route.params;
  const { getText, formatNumber } = useTranslator();
  const balanceMinutes = useAppState((state) => state.data.wallet.balanceMinutes);

  const repStats = (['fullReps', 'partialReps'] as const).map((countKey) => ({
    value: formatNumber(session[countKey]),
    label: getText(`sessionSummary.${countKey}.${session.exercise}`),
  }));

  return (
    <RewardScreen
      title={getText('sessionSummary.title')}
      message={getText('sessionSummary.message', { minutes: balanceMinutes })}
      reward={{ minutes: session.minutesEarned, light: session.lightEarned }}
      extraStats={repStats}
      actions={
        <>
          {offersSpend && (
            <PillButton
              title={getText('common.openLockedApps')}
              icon="lock-open"
              onPress={() => navigation.replace('Spend')}
            />
          )}
          <PillButton
            title={getText('common.done')}
            variant={offersSpend ? 'plain' : 'primary'}
            isCompact={offersSpend}
            onPress={navigation.goBack}
          />
        </>
      }
    />
  );
}
