import { hasPendingEvolution } from '../../domain/creature';
import { commitUpdate } from '../persistence';
import type { Runtime } from '../runtime';

export function createCreatureActions(runtime: Runtime) {
  function markEvolutionShown(): Promise<void> {
    return runtime.enqueueTask(() =>
      commitUpdate(runtime, (data) =>
        hasPendingEvolution(data.creature)
          ? { ...data, creature: { ...data.creature, lastShownForm: data.creature.form } }
          : data,
      ),
    );
  }

  return { markEvolutionShown };
}
