import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Creature } from '../../components/creature/Creature';
import { HeroMessage } from '../../components/HeroMessage';
import { StatGrid } from '../../components/StatGrid';
import { getFormProgress } from '../../domain/creature/creature';
import { useTranslator } from '../../hooks/useTranslator';
import { describeCreature, getCreatureName } from '../../i18n/creatureTexts';
import type { ImportSource } from '../../store/database/importer';
import { useAppState } from '../../store/StoreContext';
import { getCreatureSize } from './creatureSize';

interface ImportPreviewProps {
  source: ImportSource;
}

/** What the file holds, and what it replaces. */
export function ImportPreview({ source: { data, exportedAt } }: ImportPreviewProps) {
  const translator = useTranslator();
  const { getText, formatDate, formatNumber } = translator;
  const creatureSize = getCreatureSize(useSafeAreaFrame().height);
  const isRecovering = useAppState((state) => state.loadStatus !== 'ready');
  const phoneLight = useAppState((state) => state.data.creature.light);
  const phoneMinutes = useAppState((state) => state.data.wallet.balanceMinutes);
  const { form, fraction } = getFormProgress(data.creature.light);

  function describeReplacedData(): string {
    if (isRecovering) return getText('transfer.import.replaces.unreadable');
    if (phoneLight === 0 && phoneMinutes === 0) return getText('transfer.import.replaces.egg');
    const variant = phoneLight > data.creature.light ? 'brighter' : 'history';
    return getText(`transfer.import.replaces.${variant}`, {
      light: phoneLight,
      minutes: phoneMinutes,
    });
  }

  return (
    <>
      <HeroMessage
        illustration={
          <Creature
            form={form}
            progress={fraction}
            size={creatureSize}
            label={describeCreature(translator, form)}
          />
        }
        title={getCreatureName(translator, data.creature)}
        message={getText('transfer.import.exportedOn', {
          date: formatDate(exportedAt, { dateStyle: 'long' }),
        })}
      />
      <StatGrid
        stats={[
          {
            value: formatNumber(data.creature.light),
            label: getText('transfer.import.light'),
            isHighlighted: true,
          },
          {
            value: formatNumber(data.wallet.balanceMinutes),
            label: getText('transfer.import.minutes'),
          },
        ]}
      />
      <AppText variant="subhead" color="secondaryText" isCentered>
        {describeReplacedData()}
      </AppText>
    </>
  );
}
