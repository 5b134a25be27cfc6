import { useEffect, useEffectEvent } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSpeakCue } from '../../hooks/useSpeakCue';
import { useServices } from '../../services/ServicesContext';

interface MoveTexts {
  /** For example "Move 5 of 9". */
  title: string;
  name: string;
  instruction: string;
}

/** Signals each move by haptic, VoiceOver and speech. A pause stops the speech; resuming repeats it. */
export function useMoveCues({ title, name, instruction }: MoveTexts, isPlaying: boolean): void {
  const { haptics, speech } = useServices();
  const speakCue = useEffectEvent(useSpeakCue());

  useAnnouncement(`${title}: ${name}`);

  useEffect(() => {
    haptics.playHaptic('rep');
  }, [haptics, name]);

  useEffect(() => {
    if (!isPlaying) return;
    speakCue(`${name}. ${instruction}`);
    return () => speech.stopSpeech();
  }, [instruction, isPlaying, name, speech]);
}
