import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFormProgress } from '../domain/creature/creature';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTranslator } from '../hooks/useTranslator';
import { describeCreature, getCreatureName, getFormName } from '../i18n/creatureTexts';
import { useServices } from '../services/ServicesContext';
import { useActions, useAppState } from '../store/StoreContext';
import { sizes, spacing } from '../theme/layout';
import { CreatureEvolution } from './creature/CreatureEvolution';
import { HeroMessage } from './HeroMessage';
import { NameCreatureButton } from './NameCreatureButton';

interface EvolutionHeroProps {
  size: number;
}

/** Plays the pending evolution. The new form is named, and counts as shown, from its reveal on. */
export function EvolutionHero({ size }: EvolutionHeroProps) {
  const translator = useTranslator();
  const { getText } = translator;
  const { haptics } = useServices();
  const { markEvolutionShown, reportError } = useActions();
  const creature = useAppState((state) => state.data.creature);
  const { name } = creature;
  const [{ lastShownForm: fromForm, form, light }] = useState(creature);
  const [isRevealed, setIsRevealed] = useState(false);

  const isHatching = fromForm === 1;
  const formName = getFormName(translator, form);
  const revealTitle =
    name === null || isHatching
      ? getText('celebration.meet', { name: name ?? formName })
      : getText('celebration.becomes', { name, formName });
  const waitingTitle = getText(isHatching ? 'celebration.hatching' : 'celebration.evolving');
  useAnnouncement(isRevealed ? revealTitle : null);

  function handleReveal(): void {
    setIsRevealed(true);
    haptics.playHaptic('success');
    markEvolutionShown(form).catch(reportError);
  }

  return (
    <View>
      <HeroMessage
        illustration={
          <CreatureEvolution
            fromForm={fromForm}
            toForm={form}
            size={size}
            progress={getFormProgress(light).fraction}
            label={describeCreature(translator, isRevealed ? form : fromForm)}
            onReveal={handleReveal}
          />
        }
        overline={
          isRevealed
            ? getText('celebration.newForm', { form })
            : getCreatureName(translator, { name, form: fromForm })
        }
        title={isRevealed ? revealTitle : waitingTitle}
        titleVariant={name === null || isHatching ? 'largeTitle' : 'title'}
        message={getText('celebration.lightTotal', { light })}
      />
      {isHatching && name === null && (
        <View style={styles.naming}>{isRevealed && <NameCreatureButton />}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  naming: { minHeight: sizes.touchTarget, marginTop: spacing.md, alignItems: 'center' },
});
