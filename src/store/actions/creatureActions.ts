import { hasPendingEvolution } from '../../domain/creature/creature';
import type { ActionContext } from '../actionContext';

export function createCreatureActions({ runTransaction }: ActionContext) {
  function markEvolutionShown(): Promise<void> {
    return runTransaction(({ data, commit }) => {
      if (!hasPendingEvolution(data.creature)) return;
      commit({ ...data, creature: { ...data.creature, lastShownForm: data.creature.form } });
    });
  }

  return { markEvolutionShown };
}
