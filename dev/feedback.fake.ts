import { createStore } from 'zustand/vanilla';

import type { Confirmation, HapticKind } from '../src/services/feedback';

export function createFakeHaptics() {
  const playedHaptics: HapticKind[] = [];
  return {
    playedHaptics,
    playHaptic(kind: HapticKind) {
      playedHaptics.push(kind);
    },
  };
}

interface FakeSpeechState {
  utterances: { text: string; localeTag: string }[];
  isSpeaking: boolean;
}

export function createFakeSpeech() {
  const store = createStore<FakeSpeechState>(() => ({ utterances: [], isSpeaking: false }));
  return {
    store,
    speakText(text: string, localeTag: string) {
      store.setState(({ utterances }) => ({
        utterances: [...utterances, { text, localeTag }],
        isSpeaking: true,
      }));
    },
    stopSpeech: () => store.setState({ isSpeaking: false }),
  };
}

export function createFakeAlerts() {
  const store = createStore<{ confirmation: Confirmation | null }>(() => ({ confirmation: null }));
  let resolveConfirmation: ((isConfirmed: boolean) => void) | null = null;
  return {
    store,
    requestConfirmation(confirmation: Confirmation): Promise<boolean> {
      store.setState({ confirmation });
      return new Promise((resolve) => {
        resolveConfirmation = resolve;
      });
    },
    answerConfirmation(isConfirmed: boolean) {
      if (!resolveConfirmation) throw new Error('answerConfirmation requires an open alert');
      resolveConfirmation(isConfirmed);
      resolveConfirmation = null;
      store.setState({ confirmation: null });
    },
  };
}
