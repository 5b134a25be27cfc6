import { useState } from 'react';

import { HaloIcon } from '../../components/HaloIcon';
import { HeroMessage } from '../../components/HeroMessage';
import type { IconName } from '../../components/Icon';
import { InlineNotice } from '../../components/InlineNotice';
import { NightScreen } from '../../components/NightScreen';
import { PillButton } from '../../components/PillButton';
import { TopBar } from '../../components/TopBar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslator } from '../../hooks/useTranslator';
import { MAX_FILE_MEGABYTES } from '../../storage/exportFile';
import type { FileCheck, ImportRefusal } from '../../store/actions/transferActions';
import type { ImportSource } from '../../store/database/importer';
import { useActions } from '../../store/StoreContext';
import { ImportPreview } from './ImportPreview';
import { ImportWait } from './ImportWait';
import { TransferProgress } from './TransferProgress';

interface ImportFlowProps {
  onClose: () => void;
}

const ICON_NAMES: Record<ImportRefusal | 'start', IconName> = {
  start: 'download',
  damaged: 'bandage',
  foreign: 'help',
  newerVersion: 'arrow-up-circle',
  tooLarge: 'barbell',
  sameHistory: 'checkmark-done',
  readFailed: 'document',
  mustWait: 'hourglass',
};

/** Picks, previews and imports a file. A finished import restarts the navigator, which ends it. */
export function ImportFlow({ onClose }: ImportFlowProps) {
  const { getText } = useTranslator();
  const { checkImportFile, importFile } = useActions();
  const [check, setCheck] = useState<FileCheck | null>(null);
  const [fraction, setFraction] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const [chooseFile] = useAsyncHandler(async () => {
    const result = await checkImportFile(setFraction).finally(() => setFraction(null));
    if (result.status === 'cancelled') return;
    setHasFailed(false);
    setCheck(result);
  });

  const [confirmImport, isImporting] = useAsyncHandler(async (source: ImportSource) => {
    setHasFailed(false);
    setFraction(0);
    setHasFailed(!(await importFile(source, setFraction).finally(() => setFraction(null))));
  });

  const stepName = check?.status === 'refused' ? check.refusal : (check?.status ?? 'start');

  function renderActions() {
    if (fraction !== null) {
      const label = getText(isImporting ? 'transfer.import.progress' : 'transfer.import.checking');
      return <TransferProgress label={label} fraction={fraction} />;
    }
    if (check?.status === 'refused' && check.refusal === 'mustWait')
      return <ImportWait onClose={onClose} />;
    const chooseTitle = getText(check ? 'transfer.import.chooseAnother' : 'transfer.import.choose');
    if (check?.status !== 'valid') return <PillButton title={chooseTitle} onPress={chooseFile} />;
    return (
      <>
        {hasFailed && <InlineNotice message={getText('transfer.import.saveFailed')} />}
        <PillButton
          title={getText('transfer.import.confirm')}
          onPress={() => confirmImport(check.source)}
        />
        <PillButton title={chooseTitle} variant="plain" isCompact onPress={chooseFile} />
      </>
    );
  }

  return (
    <NightScreen
      stepName={stepName}
      topBar={!isImporting && <TopBar onClose={onClose} />}
      actions={renderActions()}
    >
      {check?.status === 'valid' ? (
        <ImportPreview source={check.source} />
      ) : (
        <ImportMessage name={check?.status === 'refused' ? check.refusal : 'start'} />
      )}
    </NightScreen>
  );
}

function ImportMessage({ name }: { name: keyof typeof ICON_NAMES }) {
  const { getText } = useTranslator();
  const title = getText(`transfer.import.messages.${name}.title`);
  useAnnouncement(title);
  return (
    <HeroMessage
      illustration={<HaloIcon name={ICON_NAMES[name]} />}
      title={title}
      message={getText(`transfer.import.messages.${name}.message`, { limit: MAX_FILE_MEGABYTES })}
    />
  );
}
