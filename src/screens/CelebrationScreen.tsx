import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { ConstellationHero } from '../components/ConstellationHero';
import { EvolutionHero } from '../components/EvolutionHero';
import { NightScreen } from '../components/NightScreen';
import { PillButton } from '../components/PillButton';
import { getPendingCelebration } from '../domain/creature/celebration';
import { useTranslator } from '../hooks/useTranslator';
import type { ScreenProps } from '../navigation/routes';
import { useAppState } from '../store/StoreContext';

const CREATURE_SIZE = 290;
const SKY_TO_SCREEN_HEIGHT_RATIO = 0.5;

/** Plays an evolution or a finished constellation that no reward screen has shown. */
export function CelebrationScreen({ navigation, route }: ScreenProps<'Celebration'>) {
  const { getText } = useTranslator();
  const { celebration } = route.params;
  const pendingCelebration = useAppState(({ data }) => getPendingCelebration(data.creature));
  const skyHeight = Math.round(useSafeAreaFrame().height * SKY_TO_SCREEN_HEIGHT_RATIO);

  function handleContinue(): void {
    if (pendingCelebration === null || pendingCelebration === celebration) navigation.popTo('Home');
    else navigation.replace('Celebration', { celebration: pendingCelebration });
  }

  return (
    <NightScreen
      actions={<PillButton title={getText('common.continue')} onPress={handleContinue} />}
    >
      {celebration === 'evolution' ? (
        <EvolutionHero size={CREATURE_SIZE} />
      ) : (
        <ConstellationHero height={skyHeight} />
      )}
    </NightScreen>
  );
}
