import { HeroMessage } from '../../components/HeroMessage';
import { IconTile } from '../../components/IconTile';
import { PillButton } from '../../components/PillButton';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslator } from '../../hooks/useTranslator';
import { useActions } from '../../store/StoreContext';
import { sizes } from '../../theme/layout';
import { OnboardingFeatures } from './OnboardingFeatures';
import { OnboardingPage } from './OnboardingPage';

interface NotificationsPageProps {
  onContinue: () => void;
}

export function NotificationsPage({ onContinue }: NotificationsPageProps) {
  const { getText } = useTranslator();
  const { requestNotificationPermission } = useActions();
  const [requestPermission] = useAsyncHandler(async () => {
    await requestNotificationPermission();
    onContinue();
  });

  const actions = (
    <>
      <PillButton title={getText('onboarding.notifications.allow')} onPress={requestPermission} />
      <PillButton title={getText('common.notNow')} variant="plain" onPress={onContinue} />
    </>
  );

  return (
    <OnboardingPage name="notifications" actions={actions}>
      <HeroMessage
        illustration={<IconTile name="notifications" color="red" size={sizes.heroIconTile} />}
        title={getText('onboarding.notifications.title')}
        message={getText('onboarding.notifications.message')}
      />
      <OnboardingFeatures names={['handOff', 'endingNotice', 'reminder']} />
    </OnboardingPage>
  );
}
