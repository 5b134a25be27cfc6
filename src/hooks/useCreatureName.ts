import { getCreatureName } from '../i18n/creatureTexts';
import { useAppState } from '../store/StoreContext';
import { useTranslator } from './useTranslator';

/** The name that the user gave, or else the name of the form. */
export function useCreatureName(): string {
  const translator = useTranslator();
  return useAppState((state) => getCreatureName(translator, state.data.creature));
}
