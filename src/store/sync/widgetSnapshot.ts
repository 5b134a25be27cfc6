import { getFormProgress } from '../../domain/creature/creature';
import type { CreatureRecord } from '../../domain/records';
import { describeRemainingLight, getCreatureName } from '../../i18n/creatureTexts';
import type { Translator } from '../../i18n/translator';
import type { WidgetSnapshot } from '../../services/screenTime';

export function createWidgetSnapshot(
  creature: CreatureRecord,
  translator: Translator,
): WidgetSnapshot {
  const progress = getFormProgress(creature.light);
  const name = getCreatureName(translator, creature);
  return {
    progress: progress.fraction,
    caption: `${name} · ${describeRemainingLight(translator, progress)}`,
  };
}
