import { AppText } from '../../components/AppText';
import { PillButton } from '../../components/PillButton';
import { STEP_CREDIT_REWARD, STEPS_PER_CREDIT } from '../../domain/steps/stepCredits';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useStepClaim } from '../../hooks/useStepClaim';
import { useTranslator } from '../../hooks/useTranslator';
import type { PermissionStatus } from '../../services/permission';
import { useServices } from '../../services/ServicesContext';
import { useActions } from '../../store/StoreContext';
import { usePalette } from '../../theme/usePalette';
import { StatusCard } from './StatusCard';

interface StepPermissionCardProps {
  permission: Exclude<PermissionStatus, 'granted'>;
}

export function StepPermissionCard({ permission }: StepPermissionCardProps) {
  const { getText } = useTranslator();
  const palette = usePalette();
  const { operatingSystem } = useServices();
  const { requestStepsPermission } = useActions();
  const { claimableMinutes, handleClaim } = useStepClaim();
  const canPrompt = permission === 'notDetermined';
  const [enableSteps] = useAsyncHandler(() =>
    canPrompt ? requestStepsPermission() : operatingSystem.openSettings(),
  );

  const rate = { steps: STEPS_PER_CREDIT, minutes: STEP_CREDIT_REWARD.minutes };
  const ring = { icon: 'footsteps', color: palette.steps, fraction: 0 } as const;
  if (claimableMinutes > 0) {
    return (
      <StatusCard
        ring={ring}
        title={getText('home.steps.stoppedTitle')}
        detail={getText('home.steps.claimable', { minutes: claimableMinutes })}
        button={
          <PillButton
            title={getText('home.steps.claim')}
            variant="steps"
            isCompact
            onPress={handleClaim}
          />
        }
      >
        <AppText variant="footnote" color="secondaryText">
          {getText(permission === 'unavailable' ? 'home.steps.unavailable' : 'home.steps.stopped')}
        </AppText>
      </StatusCard>
    );
  }
  return (
    <StatusCard
      ring={ring}
      title={
        canPrompt
          ? getText('home.steps.invitationTitle')
          : getText('home.steps.count', { count: 0 })
      }
      detail={
        canPrompt ? getText('home.steps.invitation', rate) : getText(`home.steps.${permission}`)
      }
      button={
        permission !== 'unavailable' && (
          <PillButton
            title={getText('home.steps.allow')}
            variant="steps"
            isCompact
            onPress={enableSteps}
          />
        )
      }
    />
  );
}
