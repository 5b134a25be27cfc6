import { useEffect, useState } from 'react';

import { getFormProgress } from '../domain/creature/creature';
import { useTranslator } from '../hooks/useTranslator';
import { describeCreature, getFormName } from '../i18n/creatureTexts';
import { useServices } from '../services/ServicesContext';
import { useActions, useAppState } from '../store/StoreContext';
import { CreatureEvolution } from './creature/CreatureEvolution';
import { HeroMessage } from './HeroMessage';

interface EvolutionHeroProps {
  size: number;
}

/** Plays the pending evolution and records that it was shown. */
export function EvolutionHero({ size }: EvolutionHeroProps) {
  const translator = useTranslator();
  const { getText } = translator;
  const { haptics } = useServices();
  const { markEvolutionShown, reportError } = useActions();
  const { form, light, lastShownForm } = useAppState((state) => state.data.creature);
  const [fromForm] = useState(lastShownForm);

  useEffect(() => {
    markEvolutionShown().catch(reportError);
  }, [markEvolutionShown, reportError]);

  return (
    <HeroMessage
      illustration={
        <CreatureEvolution
          fromForm={fromForm}
          toForm={form}
          size={size}
          progress={getFormProgress(light).fraction}
          label={describeCreature(translator, form)}
          onReveal={() => haptics.playHaptic('success')}
        />
      }
      overline={getText('celebration.newForm', { form })}
      title={getText('celebration.meet', { name: getFormName(translator, form) })}
      titleVariant="largeTitle"
      message={getText('celebration.lightTotal', { light })}
    />
  );
}
