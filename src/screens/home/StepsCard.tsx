import { useState } from 'react';

import { PillButton } from '../../components/PillButton';
import { STEP_CREDIT_REWARD, STEPS_PER_CREDIT } from '../../domain/steps/stepCredits';
import { isCurrentStepDay } from '../../domain/steps/stepDays';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useStepClaim } from '../../hooks/useStepClaim';
import { useTranslator } from '../../hooks/useTranslator';
import { useVisibleInterval } from '../../hooks/useVisibleInterval';
import { useServices } from '../../services/ServicesContext';
import { useActions, useAppState } from '../../store/StoreContext';
import { usePalette } from '../../theme/usePalette';
import { StatusCard } from './StatusCard';
import { StepPermissionCard } from './StepPermissionCard';

const REFRESH_INTERVAL_MS = 15_000;

export function StepsCard() {
  // The recorded count shows until the permission check has finished.
  const permission = useAppState((state) => state.stepsPermission) ?? 'granted';
  if (permission === 'granted') return <StepCountCard />;
  return <StepPermissionCard permission={permission} />;
}

function StepCountCard() {
  const { getText } = useTranslator();
  const palette = usePalette();
  const { clock } = useServices();
  const { refreshTodaySteps, reportError } = useActions();
  const stepDays = useAppState((state) => state.data.stepDays);
  const hasReadError = useAppState((state) => state.hasStepReadError);
  const { claimableMinutes: minutes, handleClaim } = useStepClaim();
  const [retryRead, isRetrying] = useAsyncHandler(refreshTodaySteps);
  const [refreshTime, setRefreshTime] = useState(() => clock.getCurrentTime());

  useVisibleInterval(() => {
    setRefreshTime(clock.getCurrentTime());
    refreshTodaySteps().catch(reportError);
  }, REFRESH_INTERVAL_MS);

  const stepCount = stepDays.find((day) => isCurrentStepDay(day, refreshTime))?.steps ?? 0;
  const remainder = stepCount % STEPS_PER_CREDIT;

  function getDetail(): string {
    if (hasReadError) return getText('home.steps.readFailed');
    if (minutes > 0) return getText('home.steps.claimable', { minutes });
    const nextCredit = { steps: STEPS_PER_CREDIT - remainder, minutes: STEP_CREDIT_REWARD.minutes };
    return getText('home.steps.remaining', nextCredit);
  }

  const claimButton = (
    <PillButton
      title={getText('home.steps.claim')}
      variant="steps"
      isCompact
      onPress={handleClaim}
    />
  );
  const retryButton = (
    <PillButton
      title={getText('common.retry')}
      variant="secondary"
      isCompact
      isLoading={isRetrying}
      onPress={retryRead}
    />
  );

  return (
    <StatusCard
      ring={{ icon: 'footsteps', color: palette.steps, fraction: remainder / STEPS_PER_CREDIT }}
      title={
        hasReadError && stepCount === 0
          ? getText('home.steps.readFailedTitle')
          : getText('home.steps.count', { count: stepCount })
      }
      detail={getDetail()}
      button={minutes > 0 && claimButton}
    >
      {minutes === 0 && hasReadError && retryButton}
    </StatusCard>
  );
}
