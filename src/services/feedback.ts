export type HapticKind = 'press' | 'selection' | 'rep' | 'partialRep' | 'success';

export interface Haptics {
  playHaptic(kind: HapticKind): void;
}

export interface Speech {
  /** Interrupts the current utterance. `localeTag` is a BCP 47 tag. */
  speakText(text: string, localeTag: string): void;
  stopSpeech(): void;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface Alerts {
  /** Shows the native alert for a destructive action. Resolves to true when the user confirms. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
}
