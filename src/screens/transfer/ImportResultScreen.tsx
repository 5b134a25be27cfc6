import { useEffect } from 'react';

import { CurrentCreature } from '../../components/CurrentCreature';
import { HeroMessage } from '../../components/HeroMessage';
import { NightScreen } from '../../components/NightScreen';
import { PillButton } from '../../components/PillButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslator } from '../../hooks/useTranslator';
import { getCreatureName } from '../../i18n/creatureTexts';
import type { ScreenProps } from '../../navigation/routes';
import { useActions, useAppState } from '../../store/StoreContext';

const CREATURE_SIZE = 280;

/** Ends an import. The file has no lock tokens, so the user chooses apps next. */
export function ImportResultScreen({ navigation }: ScreenProps<'ImportResult'>) {
  const translator = useTranslator();
  const { getText } = translator;
  const { clearImportResult } = useActions();
  const creature = useAppState((state) => state.data.creature);
  const title = getText('transfer.import.done.title', {
    name: getCreatureName(translator, creature),
  });
  useAnnouncement(title);
  useEffect(clearImportResult, [clearImportResult]);

  return (
    <NightScreen
      actions={
        <PillButton
          title={getText('common.chooseApps')}
          onPress={() => navigation.replace('AppPicker')}
        />
      }
    >
      <HeroMessage
        illustration={<CurrentCreature size={CREATURE_SIZE} expression="happy" />}
        title={title}
        titleVariant="largeTitle"
        message={getText('transfer.import.done.message')}
      />
    </NightScreen>
  );
}
