import { useEffect, useState, type ReactNode } from 'react';

import { StepMinutesOffer } from '../../components/StepMinutesOffer';
import { getDayUsage } from '../../domain/limits/dayUsage';
import { findSpendBlock, isExceptionAvailable } from '../../domain/limits/spendBlock';
import { quoteSpend, type SpendChoice } from '../../domain/wallet/spendQuote';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useLifecycleState } from '../../hooks/useLifecycleState';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { selectHasSpendLimit, selectLockStatus } from '../../store/selectors';
import { useActions, useAppState } from '../../store/StoreContext';
import type { SpendResult } from '../../store/sync/lockSync';
import { SceneBody } from './SceneBody';
import { SceneCreature } from './SceneCreature';
import { SheetBody } from './SheetBody';
import { SpendConfirmation } from './SpendConfirmation';
import { SpendForm } from './SpendForm';
import { SpendPause } from './SpendPause';
import { SpendRefusal } from './SpendRefusal';
import { SpendUnavailable } from './SpendUnavailable';

export function SpendScreen({ navigation }: ScreenProps<'Spend'>) {
  const { haptics } = useServices();
  const { spendMinutes } = useActions();
  const wallet = useAppState((state) => state.data.wallet);
  const limits = useAppState((state) => state.data.limits);
  const lockStatus = useAppState(selectLockStatus);
  const pendingSpend = useAppState((state) => state.pendingSpend);
  const isScene = useAppState(selectHasSpendLimit);
  const now = useCurrentTime();
  const lifecycleState = useLifecycleState();
  const [initialEndsAt] = useState(wallet.unlockEndsAt);
  const [spendStatus, setSpendStatus] = useState<SpendResult['status'] | null>(null);
  const [isExceptionChosen, setIsExceptionChosen] = useState(false);
  const [isPauseOver, setIsPauseOver] = useState(false);

  // Leaving the app restarts the pause, also one that was over.
  if (isPauseOver && lifecycleState !== 'active') setIsPauseOver(false);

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

  const Body = isScene ? SceneBody : SheetBody;
  const renderBody = (stepName: string, content: ReactNode) => (
    <Body stepName={stepName} onClose={navigation.goBack}>
      {content}
    </Body>
  );
  const renderWithStepOffer = (stepName: string, content: ReactNode) =>
    renderBody(
      stepName,
      <>
        {content}
        <StepMinutesOffer />
      </>,
    );

  if (lockStatus !== 'locked' && lockStatus !== 'unlocked') {
    return renderBody(lockStatus, <SpendUnavailable reason={lockStatus} />);
  }
  // The wallet changes before `spendMinutes` resolves, so `spendStatus` would be too late here.
  if (wallet.unlockEndsAt !== null && wallet.unlockEndsAt !== initialEndsAt) {
    const endsAt = new Date(wallet.unlockEndsAt);
    return renderBody('confirmation', <SpendConfirmation endsAt={endsAt} now={now} />);
  }

  // The next three states also explain the `nothingToSpend` status.
  const spendState = { wallet, limits };
  const block = findSpendBlock(spendState, now);
  const isException = isExceptionChosen && isExceptionAvailable(spendState, now);
  if (block && !isException) {
    const chooseException = () => setIsExceptionChosen(true);
    return (
      <SpendRefusal block={block} state={spendState} now={now} onException={chooseException} />
    );
  }
  if (wallet.balanceMinutes === 0)
    return renderWithStepOffer('zero', <SpendUnavailable reason="zero" />);
  if (!block && quoteSpend(spendState, 'all', now).minutes === 0) {
    return renderBody('windowLimit', <SpendUnavailable reason="windowLimit" />);
  }

  const { pauseSeconds } = limits.rules;
  if (pauseSeconds !== null && !isPauseOver && pendingSpend === null) {
    return (
      <SpendPause
        key={lifecycleState}
        durationSeconds={pauseSeconds}
        dayUsage={getDayUsage(limits, now)}
        onContinue={() => setIsPauseOver(true)}
      />
    );
  }

  const hasFailed = spendStatus === 'saveFailed' || spendStatus === 'unlockFailed';
  return renderWithStepOffer(
    'form',
    <>
      {isScene && <SceneCreature />}
      <SpendForm
        state={spendState}
        now={now}
        failure={hasFailed ? spendStatus : null}
        fixedChoice={isException ? 'exception' : pendingSpend}
        isPending={pendingSpend !== null}
        onConfirm={confirmSpend}
      />
    </>,
  );
}
