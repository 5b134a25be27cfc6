import { AccessibilityInfo } from 'react-native';

import { calculateClaimableReward } from '../domain/steps/stepCredits';
import { useServices } from '../services/ServicesContext';
import { useActions, useAppState } from '../store/StoreContext';
import { useAsyncHandler } from './useAsyncHandler';
import { useTranslator } from './useTranslator';

/** Returns the unclaimed step minutes, and a handler that claims them with feedback. */
export function useStepClaim() {
  const { getText } = useTranslator();
  const { haptics } = useServices();
  const { claimSteps } = useActions();
  const minutes = useAppState(({ data }) => calculateClaimableReward(data.stepDays).minutes);
  const [handleClaim] = useAsyncHandler(async () => {
    await claimSteps();
    haptics.playHaptic('success');
    AccessibilityInfo.announceForAccessibility(getText('common.addedMinutes', { minutes }));
  });
  return { claimableMinutes: minutes, handleClaim };
}
