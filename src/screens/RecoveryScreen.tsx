import { ErrorBanner } from '../components/ErrorBanner';
import { ErrorScreen } from '../components/ErrorScreen';
import { PillButton } from '../components/PillButton';
import { useAsyncHandler } from '../hooks/useAsyncHandler';
import { useTranslator } from '../i18n/useTranslator';
import { useServices } from '../services/ServicesContext';
import { useActions } from '../store/StoreContext';

interface RecoveryScreenProps {
  reason: 'unreadable' | 'newerVersion';
}

const ICON_NAMES = { unreadable: 'file-tray-full', newerVersion: 'arrow-up-circle' } as const;

/** Shown in place of the app when the stored data cannot be opened. */
export function RecoveryScreen({ reason }: RecoveryScreenProps) {
  const { getText } = useTranslator();
  const { alerts } = useServices();
  const { refreshApp, replaceUnreadableData } = useActions();

  const [retryLoading, isRetrying] = useAsyncHandler(refreshApp);
  const [confirmStartOver] = useAsyncHandler(async () => {
    const isConfirmed = await alerts.requestConfirmation({
      title: getText('errors.startOver.title'),
      message: getText('errors.startOver.message'),
      confirmLabel: getText('errors.startOver.action'),
      cancelLabel: getText('common.cancel'),
    });
    if (isConfirmed) await replaceUnreadableData();
  });

  const actions = (
    <>
      <PillButton title={getText('common.retry')} isLoading={isRetrying} onPress={retryLoading} />
      {reason === 'unreadable' && (
        <PillButton
          title={getText('errors.startOver.action')}
          variant="plain"
          onPress={confirmStartOver}
        />
      )}
    </>
  );

  return (
    <>
      <ErrorScreen
        icon={ICON_NAMES[reason]}
        title={getText(`errors.${reason}.title`)}
        message={getText(`errors.${reason}.message`)}
        actions={actions}
      />
      <ErrorBanner />
    </>
  );
}
