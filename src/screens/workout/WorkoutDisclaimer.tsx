import { HealthNotice } from '../../components/HealthNotice';
import { NightScreen } from '../../components/NightScreen';
import { PillButton } from '../../components/PillButton';
import { TopBar } from '../../components/TopBar';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslator } from '../../hooks/useTranslator';
import { useActions } from '../../store/StoreContext';

interface WorkoutDisclaimerProps {
  onClose: () => void;
}

export function WorkoutDisclaimer({ onClose }: WorkoutDisclaimerProps) {
  const { getText } = useTranslator();
  const [acceptDisclaimer] = useAsyncHandler(useActions().acceptWorkoutDisclaimer);
  return (
    <NightScreen
      topBar={<TopBar title={getText('titles.workout')} onClose={onClose} />}
      actions={<PillButton title={getText('healthNotice.accept')} onPress={acceptDisclaimer} />}
    >
      <HealthNotice />
    </NightScreen>
  );
}
