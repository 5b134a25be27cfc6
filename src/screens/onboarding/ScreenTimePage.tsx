import { useState } from 'react';

import { HaloIcon } from '../../components/HaloIcon';
import { HeroMessage } from '../../components/HeroMessage';
import { IconTile } from '../../components/IconTile';
import { InlineNotice } from '../../components/InlineNotice';
import { PillButton } from '../../components/PillButton';
import { useAuthorizationRequest } from '../../hooks/useAuthorizationRequest';
import { useTranslator } from '../../hooks/useTranslator';
import { sizes } from '../../theme/layout';
import { OnboardingFeatures } from './OnboardingFeatures';
import { OnboardingPage } from './OnboardingPage';

interface ScreenTimePageProps {
  onContinue: () => void;
  onSkip: () => void;
}

export function ScreenTimePage({ onContinue, onSkip }: ScreenTimePageProps) {
  const { getText } = useTranslator();
  const { startRequest, hasRequested, refusal } = useAuthorizationRequest(onContinue);
  const [hasRetried, setHasRetried] = useState(false);
  // App Review rejects a way to skip a system prompt. A retry means that iOS may never answer.
  const canSkip = refusal !== null || hasRetried;

  function handleRequest(): void {
    setHasRetried(hasRequested);
    startRequest();
  }

  const actions = (
    <>
      <PillButton
        title={getText(hasRequested ? 'common.retry' : 'common.continue')}
        onPress={handleRequest}
      />
      {canSkip && <PillButton title={getText('common.notNow')} variant="plain" onPress={onSkip} />}
    </>
  );

  return (
    <OnboardingPage name="screenTime" actions={actions}>
      <HeroMessage
        illustration={
          refusal ? (
            <HaloIcon name="hourglass" />
          ) : (
            <IconTile name="hourglass" color="violet" size={sizes.heroIconTile} />
          )
        }
        title={getText(refusal ? 'onboarding.refused.title' : 'onboarding.screenTime.title')}
        message={getText('onboarding.screenTime.message')}
      />
      {refusal ? (
        <InlineNotice tone="info" message={getText(`authorizationRefusals.${refusal}`)} />
      ) : (
        <OnboardingFeatures names={['selection', 'privacy', 'relock']} />
      )}
    </OnboardingPage>
  );
}
