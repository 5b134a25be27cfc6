import type { ComponentProps } from 'react';

import { getFormProgress } from '../domain/creature/creature';
import { useTranslator } from '../hooks/useTranslator';
import { describeCreature } from '../i18n/creatureTexts';
import { useAppState } from '../store/StoreContext';
import { Creature } from './creature/Creature';

type CurrentCreatureProps = Omit<ComponentProps<typeof Creature>, 'form' | 'progress' | 'label'>;

/** The user's own creature, with its current form and light. */
export function CurrentCreature(props: CurrentCreatureProps) {
  const translator = useTranslator();
  const { form, fraction } = getFormProgress(useAppState((state) => state.data.creature.light));
  return (
    <Creature
      form={form}
      progress={fraction}
      label={describeCreature(translator, form)}
      {...props}
    />
  );
}
