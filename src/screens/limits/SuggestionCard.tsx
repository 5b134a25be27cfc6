import { getSuggestion } from '../../domain/limits/suggestions';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslator } from '../../hooks/useTranslator';
import { useStackNavigation } from '../../navigation/routes';
import { selectLockStatus } from '../../store/selectors';
import { useActions, useAppState } from '../../store/StoreContext';
import { PromptCard } from './PromptCard';
import { SETTING_ICONS } from './settingIcons';

export function SuggestionCard() {
  const { getText } = useTranslator();
  const navigation = useStackNavigation();
  const [dismissSuggestion] = useAsyncHandler(useActions().dismissSuggestion);
  const suggestion = useAppState((state) => getSuggestion(state.data));
  const isLocked = useAppState((state) => selectLockStatus(state) === 'locked');
  if (!suggestion || !isLocked) return null;

  const isQuietHours = suggestion === 'quietHours';
  function openEditor(): void {
    if (isQuietHours) navigation.navigate('QuietRange', {});
    else navigation.navigate('LimitSetting', { name: 'dailyLimitMinutes' });
  }

  return (
    <PromptCard
      icon={isQuietHours ? { name: 'moon', color: 'violet' } : SETTING_ICONS.dailyLimitMinutes}
      title={getText(`limits.suggestions.${suggestion}.title`)}
      message={getText(`limits.suggestions.${suggestion}.message`)}
      actionTitle={getText(`limits.suggestions.${suggestion}.action`)}
      onAccept={openEditor}
      onDismiss={() => dismissSuggestion(suggestion)}
    />
  );
}
