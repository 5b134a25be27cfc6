import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslator } from '../../hooks/useTranslator';
import { useStackNavigation } from '../../navigation/routes';
import { useActions, useAppState } from '../../store/StoreContext';
import { PromptCard } from './PromptCard';

/** Offers the items of a cleared selection in one tap. */
export function LockAgainCard() {
  const { getText } = useTranslator();
  const navigation = useStackNavigation();
  const actions = useActions();
  const hasClearedItems = useAppState((state) => state.data.clearedItems !== null);
  const [discardClearedItems] = useAsyncHandler(actions.discardClearedItems);
  const [lockAgain] = useAsyncHandler(async () => {
    // This discards the items if access was lost since, and App Picker then explains the next step.
    const { status } = await actions.requestAuthorization();
    const isLocked = status === 'approved' && (await actions.lockClearedItems());
    if (!isLocked && navigation.isFocused()) navigation.navigate('AppPicker');
  });
  if (!hasClearedItems) return null;

  return (
    <PromptCard
      icon={{ name: 'lock-closed', color: 'violet' }}
      title={getText('limits.lockAgain.title')}
      message={getText('limits.lockAgain.message')}
      actionTitle={getText('limits.lockAgain.action')}
      onAccept={lockAgain}
      onDismiss={discardClearedItems}
    />
  );
}
