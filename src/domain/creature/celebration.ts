import type { CreatureRecord } from '../records';
import { countFinishedConstellations } from '../sky/sky';

export type Celebration = 'evolution' | 'constellation';

/** Returns what was earned and not yet shown. An evolution comes first. */
export function getPendingCelebration(creature: CreatureRecord): Celebration | null {
  if (creature.form > creature.lastShownForm) return 'evolution';
  const hasNewConstellation =
    countFinishedConstellations(creature.light) > creature.shownConstellationCount;
  return hasNewConstellation ? 'constellation' : null;
}
