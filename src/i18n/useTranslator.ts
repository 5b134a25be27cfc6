import { selectTranslator } from '../store/selectors';
import { useAppState } from '../store/StoreContext';
import type { Translator } from './translator';

export function useTranslator(): Translator {
  return useAppState(selectTranslator);
}
