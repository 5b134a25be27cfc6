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
  /** True outside onboarding, where there are no other pages. */
  isStandalone?: boolean;
  onContinue: () => void;
}

export function NotificationsPage({ isStandalone, onContinue }: NotificationsPageProps) {
  const { getText } = useTranslator();
  const { requestNotificationPermission } = useActions();
  const [requestPermission] = useAsyncHandler(() =>
    requestNotificationPermission().finally(onContinue),
  );

  return (
    <OnboardingPage
      name={isStandalone ? null : 'notifications'}
      actions={<PillButton title={getText('common.continue')} onPress={requestPermission} />}
    >
      <HeroMessage
        illustration={<IconTile name="notifications" color="red" size={sizes.heroIconTile} />}
        title={getText('onboarding.notifications.title')}
        message={getText('onboarding.notifications.message')}
      />
      <OnboardingFeatures names={['handOff', 'endingNotice', 'reminder']} />
    </OnboardingPage>
  );
}
