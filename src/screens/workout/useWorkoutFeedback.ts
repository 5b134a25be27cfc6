import { AccessibilityInfo } from 'react-native';

import type { Exercise, RepGrade } from '../../domain/records';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useSpeakCue } from '../../hooks/useSpeakCue';
import { useTranslator } from '../../hooks/useTranslator';
import { useServices } from '../../services/ServicesContext';
import { getCueText, type DisplayedCue } from './cueTexts';

/** Reports reps and cues through speech, VoiceOver and haptics. */
export function useWorkoutFeedback(exercise: Exercise) {
  const translator = useTranslator();
  const { haptics } = useServices();
  const speakCue = useSpeakCue();
  const isVisible = useIsScreenVisible();

  function announceText(text: string): void {
    if (!isVisible) return;
    speakCue(text);
    AccessibilityInfo.announceForAccessibility(text);
  }

  function announceRep(grade: RepGrade, repCount: number): void {
    if (grade === 'full') {
      haptics.playHaptic('rep');
      announceText(translator.formatNumber(repCount));
      return;
    }
    haptics.playHaptic('partialRep');
    // One utterance, because a second one would interrupt the count.
    const cue = getCueText(translator, 'partialRep', exercise);
    announceText(translator.getText('workout.countWithCue', { repCount, cue }));
  }

  function announceCue(cue: DisplayedCue): void {
    // `searching` asks nothing of the user, so it stays silent.
    if (cue !== 'searching') announceText(getCueText(translator, cue, exercise));
  }

  return { announceRep, announceCue };
}
