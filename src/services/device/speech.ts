import * as ExpoSpeech from 'expo-speech';

import type { Speech } from '../feedback';
import { logError } from './logError';

function stopSpeech(): void {
  ExpoSpeech.stop().catch((error) => logError('stopSpeech', error));
}

export const deviceSpeech: Speech = {
  speakText(text, localeTag) {
    stopSpeech();
    // The system's speech session ducks other audio. The app's default session would stop the
    // user's music and be muted by the Ring/Silent switch.
    ExpoSpeech.speak(text, { language: localeTag, useApplicationAudioSession: false });
  },

  stopSpeech,
};
