import { EvolutionHero } from '../components/EvolutionHero';
import { NightScreen } from '../components/NightScreen';
import { PillButton } from '../components/PillButton';
import { useTranslator } from '../hooks/useTranslator';
import type { ScreenProps } from '../navigation/routes';

const CREATURE_SIZE = 290;

/** Plays an evolution that no Session Summary or completed Daily Reset has shown. */
export function EvolutionScreen({ navigation }: ScreenProps<'Evolution'>) {
  const { getText } = useTranslator();
  return (
    <NightScreen
      actions={
        <PillButton title={getText('common.continue')} onPress={() => navigation.popTo('Home')} />
      }
    >
      <EvolutionHero size={CREATURE_SIZE} />
    </NightScreen>
  );
}
