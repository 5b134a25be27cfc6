import { isResetLocked } from '../../domain/dailyReset/dailyReset';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useStorageCheck } from '../../hooks/useStorageCheck';
import type { ScreenProps } from '../../navigation/routes';
import { useActions, useAppState } from '../../store/StoreContext';
import { LockedReset } from './LockedReset';
import { ResetIntroduction } from './ResetIntroduction';

export function DailyResetScreen({ navigation }: ScreenProps<'DailyReset'>) {
  const { startReset } = useActions();
  const isLocked = useAppState((state) => isResetLocked(state.data));
  const [beginRun] = useAsyncHandler(async () => {
    const run = await startReset();
    // The user can close the screen while the run is being saved.
    if (run && navigation.isFocused()) navigation.replace('ResetRun', { run });
  });
  useStorageCheck();

  return isLocked ? (
    <LockedReset onUpgrade={() => navigation.navigate('PaidTier')} onClose={navigation.goBack} />
  ) : (
    <ResetIntroduction onBegin={beginRun} onClose={navigation.goBack} />
  );
}
