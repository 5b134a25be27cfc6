import { useEffect, useState } from 'react';

import { quoteSpend, type SpendChoice } from '../../domain/wallet/spendQuote';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { selectLockStatus } from '../../store/selectors';
import { useActions, useAppState } from '../../store/StoreContext';
import type { SpendResult } from '../../store/sync/lockSync';
import { SheetBody } from './SheetBody';
import { SpendConfirmation } from './SpendConfirmation';
import { SpendForm } from './SpendForm';
import { SpendUnavailable } from './SpendUnavailable';

export function SpendScreen({ navigation }: ScreenProps<'Spend'>) {
  const { haptics } = useServices();
  const { spendMinutes } = useActions();
  const wallet = useAppState((state) => state.data.wallet);
  const limits = useAppState((state) => state.data.limits);
  const lockStatus = useAppState(selectLockStatus);
  const pendingSpend = useAppState((state) => state.pendingSpend);
  const now = useCurrentTime();
  const [initialEndsAt] = useState(wallet.unlockEndsAt);
  const [spendStatus, setSpendStatus] = useState<SpendResult['status'] | null>(null);

  const [confirmSpend] = useAsyncHandler(async (choice: SpendChoice) => {
    setSpendStatus(null);
    const { status } = await spendMinutes(choice);
    if (status !== 'busy') setSpendStatus(status);
    if (status === 'unlocked') haptics.playHaptic('success');
  });

  const hasPaidWindowEnded = spendStatus === 'unlocked' && lockStatus === 'locked';
  useEffect(() => {
    if (hasPaidWindowEnded) navigation.goBack();
  }, [hasPaidWindowEnded, navigation]);

  function renderContent() {
    if (lockStatus !== 'locked' && lockStatus !== 'unlocked') {
      return <SpendUnavailable reason={lockStatus} />;
    }
    // The wallet changes before `spendMinutes` resolves, so `spendStatus` would be too late here.
    if (wallet.unlockEndsAt !== null && wallet.unlockEndsAt !== initialEndsAt) {
      return <SpendConfirmation endsAt={new Date(wallet.unlockEndsAt)} now={now} />;
    }
    // These two states also explain the `nothingToSpend` status.
    if (wallet.balanceMinutes === 0) return <SpendUnavailable reason="zero" />;
    if (quoteSpend({ wallet, limits }, 'all', now).minutes === 0) {
      return <SpendUnavailable reason="windowLimit" />;
    }
    const hasFailed = spendStatus === 'saveFailed' || spendStatus === 'unlockFailed';
    return (
      <SpendForm
        wallet={wallet}
        limits={limits}
        now={now}
        failure={hasFailed ? spendStatus : null}
        pendingChoice={pendingSpend}
        onConfirm={confirmSpend}
      />
    );
  }

  return <SheetBody onClose={navigation.goBack}>{renderContent()}</SheetBody>;
}
