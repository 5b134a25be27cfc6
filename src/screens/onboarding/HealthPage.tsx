import { HealthNotice } from '../../components/HealthNotice';
import { PillButton } from '../../components/PillButton';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslator } from '../../hooks/useTranslator';
import { useActions } from '../../store/StoreContext';
import { OnboardingPage } from './OnboardingPage';

interface HealthPageProps {
  onContinue: () => void;
}

export function HealthPage({ onContinue }: HealthPageProps) {
  const { getText } = useTranslator();
  const [acceptDisclaimer] = useAsyncHandler(useActions().acceptDisclaimer);

  function handleAccept(): void {
    acceptDisclaimer();
    onContinue();
  }

  return (
    <OnboardingPage
      name="health"
      actions={<PillButton title={getText('healthNotice.accept')} onPress={handleAccept} />}
    >
      <HealthNotice />
    </OnboardingPage>
  );
}
