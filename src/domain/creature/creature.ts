import {
  CREATURE_FORMS,
  type CreatureForm,
  type CreatureRecord,
  type IsoTimestamp,
} from '../records';

/** The light at which each form begins, inclusive. */
export const FORM_THRESHOLDS: Record<CreatureForm, number> = {
  1: 0,
  2: 50,
  3: 200,
  4: 500,
  5: 1_000,
  6: 2_500,
  7: 5_000,
};

export interface FormProgress {
  form: CreatureForm;
  /** Null in the final form. */
  nextForm: CreatureForm | null;
  remainingLight: number;
  /** From 0 at the start of `form` to 1 at `nextForm`; 1 in the final form. */
  fraction: number;
}

export function getFormForLight(light: number): CreatureForm {
  return CREATURE_FORMS.findLast((form) => light >= FORM_THRESHOLDS[form]) ?? 1;
}

export function getFormProgress(light: number): FormProgress {
  const form = getFormForLight(light);
  const nextForm = CREATURE_FORMS.find((candidate) => candidate > form) ?? null;
  if (nextForm === null) return { form, nextForm, remainingLight: 0, fraction: 1 };

  const startLight = FORM_THRESHOLDS[form];
  const endLight = FORM_THRESHOLDS[nextForm];
  return {
    form,
    nextForm,
    remainingLight: endLight - light,
    fraction: (light - startLight) / (endLight - startLight),
  };
}

export function addLight(
  creature: CreatureRecord,
  amount: number,
  at: IsoTimestamp,
): CreatureRecord {
  if (!Number.isInteger(amount) || amount < 0) {
    throw new RangeError(`amount must be a non-negative integer, received ${amount}`);
  }
  const light = creature.light + amount;
  const form = getFormForLight(light);
  return {
    ...creature,
    light,
    form,
    lastEvolvedAt: form > creature.form ? at : creature.lastEvolvedAt,
  };
}
