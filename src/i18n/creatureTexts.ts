import type { FormProgress } from '../domain/creature/creature';
import type { CreatureForm, CreatureRecord } from '../domain/records';
import type { Translator } from './translator';

export function getFormName({ getText }: Translator, form: CreatureForm): string {
  return getText(`creature.forms.${form}`);
}

/** The name that the user gave, or else the name of the form. */
export function getCreatureName(
  translator: Translator,
  { name, form }: Pick<CreatureRecord, 'name' | 'form'>,
): string {
  return name ?? getFormName(translator, form);
}

export function describeCreature(translator: Translator, form: CreatureForm): string {
  return translator.getText('creature.description', { form, name: getFormName(translator, form) });
}

/** For example "258 to Aurora". */
export function describeRemainingLight(translator: Translator, progress: FormProgress): string {
  const { form, nextForm, remainingLight: light } = progress;
  if (nextForm === null) return translator.getText('creature.finalForm');
  if (form === 1) return translator.getText('creature.toHatch', { light });
  return translator.getText('creature.toNextForm', {
    light,
    name: getFormName(translator, nextForm),
  });
}
