import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';
import { useAppState } from '../store/StoreContext';
import { useTranslator } from './useTranslator';

/** Returns a function that speaks a text in the app's language. Muting cuts the current cue short. */
export function useSpeakCue(): (text: string) => void {
  const { speech } = useServices();
  const { localeTag } = useTranslator();
  const isEnabled = useAppState((state) => state.data.settings.spokenCuesEnabled);

  useEffect(() => {
    if (isEnabled) return () => speech.stopSpeech();
  }, [isEnabled, speech]);

  return (text) => {
    if (isEnabled) speech.speakText(text, localeTag);
  };
}
