import { useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { CurrentCreature } from '../../components/CurrentCreature';
import { FeatureList } from '../../components/FeatureList';
import { HeroMessage } from '../../components/HeroMessage';
import { InlineNotice } from '../../components/InlineNotice';
import { NightScreen } from '../../components/NightScreen';
import { PillButton } from '../../components/PillButton';
import { TopBar } from '../../components/TopBar';
import type { MonthKey } from '../../domain/records';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslator } from '../../hooks/useTranslator';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { MAX_FILE_MEGABYTES } from '../../storage/exportFile';
import type { PreparedExport } from '../../store/actions/transferActions';
import { useActions } from '../../store/StoreContext';
import { getCreatureSize } from './creatureSize';
import { TransferProgress } from './TransferProgress';

const TOPICS = [
  { key: 'content', icon: { name: 'sparkles', color: 'amber' } },
  { key: 'privacy', icon: { name: 'shield-checkmark', color: 'green' } },
] as const;

export function ExportScreen({ navigation }: ScreenProps<'Export'>) {
  const { getText } = useTranslator();
  const { haptics, operatingSystem } = useServices();
  const { prepareExport, shareExport } = useActions();
  const creatureSize = getCreatureSize(useSafeAreaFrame().height);
  const [fraction, setFraction] = useState(0);
  const [outcome, setOutcome] = useState<'shared' | 'failed' | 'tooLarge' | null>(null);
  const [incompleteMonths, setIncompleteMonths] = useState<MonthKey[]>([]);

  async function shareFile(preparedExport: PreparedExport): Promise<void> {
    try {
      if (!(await shareExport(preparedExport))) return;
      haptics.playHaptic('success');
      setOutcome('shared');
    } catch (error) {
      operatingSystem.logError('shareExport', error);
      setOutcome('failed');
    }
  }

  const [startExport, isPreparing] = useAsyncHandler(async () => {
    setOutcome(null);
    setFraction(0);
    const preparedExport = await prepareExport(setFraction);
    if (!preparedExport) return setOutcome('tooLarge');
    setIncompleteMonths(preparedExport.incompleteMonths);
    // The share sheet may never report back, so the button does not wait for it.
    if (navigation.isFocused()) void shareFile(preparedExport);
  });

  const isShared = outcome === 'shared';
  const textKey = isShared ? 'transfer.export.done' : 'transfer.export.start';
  const features = TOPICS.map(({ key, icon }) => ({
    icon,
    title: getText(`transfer.export.topics.${key}.title`),
    detail: getText(`transfer.export.topics.${key}.detail`),
  }));

  const actions = (
    <>
      {outcome && !isShared && (
        <InlineNotice
          message={getText(`transfer.export.${outcome}`, { limit: MAX_FILE_MEGABYTES })}
        />
      )}
      {incompleteMonths.length > 0 && (
        <InlineNotice
          tone="info"
          message={getText('transfer.export.incomplete', { count: incompleteMonths.length })}
        />
      )}
      {isPreparing ? (
        <TransferProgress label={getText('transfer.export.progress')} fraction={fraction} />
      ) : (
        <PillButton
          title={getText(`${textKey}.action`)}
          icon={isShared ? undefined : 'share-outline'}
          onPress={isShared ? navigation.goBack : startExport}
        />
      )}
    </>
  );

  return (
    <NightScreen
      stepName={textKey}
      topBar={<TopBar onClose={navigation.goBack} />}
      actions={actions}
    >
      <HeroMessage
        illustration={
          <CurrentCreature size={creatureSize} expression={isShared ? 'happy' : 'calm'} />
        }
        title={getText(`${textKey}.title`)}
        message={getText(`${textKey}.message`)}
      />
      <FeatureList features={features} />
    </NightScreen>
  );
}
