import { useEffect, useState } from 'react';

import { PillButton } from '../components/PillButton';
import { RewardScreen } from '../components/RewardScreen';
import type { WorkoutSession } from '../domain/records';
import { countReps } from '../domain/workout/workout';
import { useTranslator } from '../hooks/useTranslator';
import type { ScreenProps } from '../navigation/routes';
import { useActions, useAppState } from '../store/StoreContext';

function useIsNewBest(session: WorkoutSession): boolean {
  const { checkNewBest, reportError } = useActions();
  const [isNewBest, setIsNewBest] = useState(false);
  useEffect(() => {
    checkNewBest(session).then(setIsNewBest, reportError);
  }, [checkNewBest, reportError, session]);
  return isNewBest;
}

export function SessionSummaryScreen({ navigation, route }: ScreenProps<'SessionSummary'>) {
  const { session, offersSpend } = route.params;
  const { getText, formatNumber } = useTranslator();
  const balanceMinutes = useAppState((state) => state.data.wallet.balanceMinutes);
  const isNewBest = useIsNewBest(session);
  const reps = getText(`activity.ledger.${session.exercise}`, { count: countReps(session) });

  const repStats = (['fullReps', 'partialReps'] as const).map((countKey) => ({
    value: formatNumber(session[countKey]),
    label: getText(`sessionSummary.${countKey}.${session.exercise}`),
  }));

  return (
    <RewardScreen
      title={getText('sessionSummary.title')}
      message={getText('sessionSummary.message', { minutes: balanceMinutes })}
      reward={{ minutes: session.minutesEarned, light: session.lightEarned }}
      note={isNewBest ? getText('sessionSummary.newBest', { reps }) : undefined}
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
