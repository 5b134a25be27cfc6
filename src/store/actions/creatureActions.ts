import * as v from 'valibot';

import { creatureNameSchema } from '../../domain/creature/creatureName';
import type { CreatureForm, CreatureRecord } from '../../domain/records';
import type { ActionContext } from '../actionContext';

export function createCreatureActions({ runTransaction }: ActionContext) {
  function updateCreature(fields: Partial<CreatureRecord>): Promise<void> {
    return runTransaction(({ data, commit }) =>
      commit({ ...data, creature: { ...data.creature, ...fields } }),
    );
  }

  function markEvolutionShown(form: CreatureForm): Promise<void> {
    return updateCreature({ lastShownForm: form });
  }

  function markConstellationsShown(finishedCount: number): Promise<void> {
    return updateCreature({ shownConstellationCount: finishedCount });
  }

  /** Null removes the name. Rejects when `name` violates `creatureNameSchema`. */
  async function setCreatureName(name: string | null): Promise<void> {
    await updateCreature({ name: v.parse(v.nullable(creatureNameSchema), name) });
  }

  return { markEvolutionShown, markConstellationsShown, setCreatureName };
}
