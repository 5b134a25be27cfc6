import { InlineNotice } from '../../components/InlineNotice';
import { PillButton } from '../../components/PillButton';
import { findPendingChange, getReadyTime } from '../../domain/limits/pendingChanges';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslator } from '../../hooks/useTranslator';
import { formatDayAndTime } from '../../i18n/timeTexts';
import { useServices } from '../../services/ServicesContext';
import { useActions, useAppState } from '../../store/StoreContext';

interface ImportWaitProps {
  onClose: () => void;
}

/** The actions of an import that the wait before loosening holds back. */
export function ImportWait({ onClose }: ImportWaitProps) {
  const translator = useTranslator();
  const { getText } = translator;
  const { clock } = useServices();
  const { requestImport } = useActions();
  const limits = useAppState((state) => state.data.limits);
  const pendingChange = findPendingChange(limits, 'import');

  const [startWait, isStarting] = useAsyncHandler(async () => {
    const status = await requestImport();
    if (status !== 'pending') throw new Error(`requestImport resolved to "${status}"`);
  });

  if (!pendingChange) {
    return (
      <PillButton
        title={getText('transfer.import.startWait')}
        isLoading={isStarting}
        onPress={startWait}
      />
    );
  }
  const readyTime = getReadyTime(limits, pendingChange);
  const time = formatDayAndTime(translator, readyTime, clock.getCurrentTime());
  return (
    <>
      <InlineNotice tone="info" message={getText('transfer.import.readyAt', { time })} />
      <PillButton title={getText('common.done')} onPress={onClose} />
    </>
  );
}
