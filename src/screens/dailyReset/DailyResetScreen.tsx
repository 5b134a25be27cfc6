import { useState } from 'react';

import { isResetLocked } from '../../domain/dailyReset/dailyReset';
import type { Stance } from '../../domain/dailyReset/resetMoves';
import type { ResetRun } from '../../domain/records';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useStorageCheck } from '../../hooks/useStorageCheck';
import type { ScreenProps } from '../../navigation/routes';
import { useActions, useAppState } from '../../store/StoreContext';
import { CompletedReset } from './CompletedReset';
import { LockedReset } from './LockedReset';
import { ResetIntroduction } from './ResetIntroduction';
import { RunningReset } from './RunningReset';

export function DailyResetScreen({ navigation }: ScreenProps<'DailyReset'>) {
  const { startReset } = useActions();
  const isLocked = useAppState((state) => isResetLocked(state.data));
  const [stance, setStance] = useState<Stance>('standing');
  const [run, setRun] = useState<ResetRun | null>(null);
  const [isCredited, setIsCredited] = useState(false);
  const [beginRun] = useAsyncHandler(async () => setRun(await startReset()));
  useStorageCheck();

  if (isCredited) return <CompletedReset onClose={navigation.goBack} />;
  if (run) {
    return (
      <RunningReset
        run={run}
        stance={stance}
        onCredited={() => setIsCredited(true)}
        onExit={navigation.goBack}
      />
    );
  }
  if (isLocked) {
    return (
      <LockedReset onUpgrade={() => navigation.navigate('PaidTier')} onClose={navigation.goBack} />
    );
  }
  return (
    <ResetIntroduction
      stance={stance}
      onStanceChange={setStance}
      onBegin={beginRun}
      onClose={navigation.goBack}
    />
  );
}
