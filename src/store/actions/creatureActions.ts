import * as v from 'valibot';

import { creatureNameSchema } from '../../domain/creature/creatureName';
import type { CreatureForm } from '../../domain/records';
import type { ActionDependencies } from '../actionDependencies';

export function createCreatureActions({ runTransaction }: ActionDependencies) {
  /** A celebration that was covered can finish after a later one, so a lower `form` is ignored. */
  function markEvolutionShown(form: CreatureForm): Promise<void> {
    return runTransaction(({ data, commit }) => {
      if (form <= data.creature.lastShownForm) return;
      commit({ ...data, creature: { ...data.creature, lastShownForm: form } });
    });
  }

  function markConstellationsShown(finishedCount: number): Promise<void> {
    return runTransaction(({ data, commit }) => {
      if (finishedCount <= data.creature.shownConstellationCount) return;
      commit({ ...data, creature: { ...data.creature, shownConstellationCount: finishedCount } });
    });
  }

  /** Null removes the name. Rejects when `name` violates `creatureNameSchema`. */
  function setCreatureName(name: string | null): Promise<void> {
    return runTransaction(({ data, commit }) => {
      const validName = v.parse(v.nullable(creatureNameSchema), name);
      commit({ ...data, creature: { ...data.creature, name: validName } });
    });
  }

  return { markEvolutionShown, markConstellationsShown, setCreatureName };
}
