import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { getProtectedSelection } from '../../domain/limits/selectionWait';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslator } from '../../hooks/useTranslator';
import { useServices } from '../../services/ServicesContext';
import { useActions, useAppState } from '../../store/StoreContext';

export function ClearSelectionRow() {
  const { getText } = useTranslator();
  const { alerts } = useServices();
  const { clearSelection } = useActions();
  const mustWait = useAppState(({ data }) => getProtectedSelection(data) !== null);

  const [confirmClearing] = useAsyncHandler(async () => {
    const isConfirmed = await alerts.requestConfirmation({
      title: getText('appPicker.clear.title'),
      message: getText(mustWait ? 'limits.pending.clearMessage' : 'appPicker.clear.message'),
      confirmLabel: getText(mustWait ? 'limits.editor.startWait' : 'appPicker.clear.confirm'),
      cancelLabel: getText('common.cancel'),
    });
    if (isConfirmed) await clearSelection();
  });

  return (
    <ListSection>
      <ListRow
        title={getText('appPicker.clear.action')}
        titleColor="danger"
        onPress={confirmClearing}
      />
    </ListSection>
  );
}
