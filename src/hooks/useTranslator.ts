import type { Translator } from '../i18n/translator';
import { selectTranslator } from '../store/selectors';
import { useAppState } from '../store/StoreContext';

export function useTranslator(): Translator {
  return useAppState(selectTranslator);
}
