import { useStore } from 'zustand';

import { AppText } from '../../src/components/AppText';
import type { FakeDevice } from '../createFakes';
import { SystemDialog } from './SystemDialog';

export function AlertDialog({ alerts }: Pick<FakeDevice, 'alerts'>) {
  const { confirmation } = useStore(alerts.store);
  if (!confirmation) return null;
  const buttons = [
    { label: confirmation.cancelLabel, onPress: () => alerts.answerConfirmation(false) },
    { label: confirmation.confirmLabel, onPress: () => alerts.answerConfirmation(true) },
  ];
  return (
    <SystemDialog title={confirmation.title} buttons={buttons}>
      <AppText variant="subhead" color="secondaryText">
        {confirmation.message}
      </AppText>
    </SystemDialog>
  );
}
