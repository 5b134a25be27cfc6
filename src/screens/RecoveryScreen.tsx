import { useState } from 'react';

import { ErrorScreen } from '../components/ErrorScreen';
import { InlineNotice } from '../components/InlineNotice';
import { PillButton } from '../components/PillButton';
import { useAsyncHandler } from '../hooks/useAsyncHandler';
import { useTranslator } from '../hooks/useTranslator';
import { useServices } from '../services/ServicesContext';
import type { LoadFailure } from '../store/appState';
import { useActions, useAppState } from '../store/StoreContext';
import { ImportFlow } from './transfer/ImportFlow';

interface RecoveryScreenProps {
  reason: LoadFailure;
}

const ICON_NAMES = {
  unreadable: 'file-tray-full',
  readFailed: 'file-tray-full',
  newerVersion: 'arrow-up-circle',
} as const;

/** Shown in place of the app when the stored data cannot be opened. */
export function RecoveryScreen({ reason }: RecoveryScreenProps) {
  const { getText, formatTime } = useTranslator();
  const { alerts, clock, operatingSystem } = useServices();
  const { refreshApp, loadBackup, replaceUnreadableData } = useActions();
  const hasReadableBackup = useAppState((state) => state.hasReadableBackup);
  const [isImportOpen, setIsImportOpen] = useState(false);

  const describeAttempt = () =>
    getText('errors.lastAttempt', { time: formatTime(clock.getCurrentTime()) });
  // A retry after a read error restarts the JavaScript, so each mount follows a failed attempt.
  const [notice, setNotice] = useState(() => (reason === 'readFailed' ? describeAttempt() : null));

  const [retryLoading, isRetrying] = useAsyncHandler(async () => {
    setNotice(null);
    // This screen is unmounted once the data loads.
    await refreshApp().finally(() => setNotice(describeAttempt()));
  });

  function requestConfirmation(actionName: 'startOver' | 'useBackup'): Promise<boolean> {
    return alerts.requestConfirmation({
      title: getText(`errors.${actionName}.title`),
      message: getText(`errors.${actionName}.message`),
      confirmLabel: getText(`errors.${actionName}.action`),
      cancelLabel: getText('common.cancel'),
    });
  }

  const [confirmBackup] = useAsyncHandler(async () => {
    if (await requestConfirmation('useBackup')) await loadBackup();
  });

  const [confirmStartOver] = useAsyncHandler(async () => {
    if (!(await requestConfirmation('startOver'))) return;
    await replaceUnreadableData().catch((error: unknown) => {
      operatingSystem.logError('replaceUnreadableData', error);
      setNotice(getText('errors.startOver.failed'));
    });
  });

  if (isImportOpen) return <ImportFlow onClose={() => setIsImportOpen(false)} />;

  const actions = (
    <>
      {notice && <InlineNotice message={notice} />}
      <PillButton title={getText('common.retry')} isLoading={isRetrying} onPress={retryLoading} />
      {reason === 'unreadable' && (
        <>
          <PillButton
            title={getText('titles.import')}
            variant="secondary"
            onPress={() => setIsImportOpen(true)}
          />
          <PillButton
            title={getText('errors.startOver.action')}
            variant="plain"
            onPress={confirmStartOver}
          />
        </>
      )}
      {reason === 'readFailed' && hasReadableBackup && (
        <PillButton
          title={getText('errors.useBackup.action')}
          variant="plain"
          onPress={confirmBackup}
        />
      )}
    </>
  );

  return (
    <ErrorScreen
      icon={ICON_NAMES[reason]}
      title={getText(`errors.${reason}.title`)}
      message={getText(`errors.${reason}.message`)}
      actions={actions}
    />
  );
}
