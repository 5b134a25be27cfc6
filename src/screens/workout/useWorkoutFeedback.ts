import { useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Exercise, RepGrade } from '../../domain/records';
import { REP_PROBLEMS } from '../../domain/repCounter/movement';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useSpeakCue } from '../../hooks/useSpeakCue';
import { useTranslator } from '../../hooks/useTranslator';
import { useServices } from '../../services/ServicesContext';
import { getCueText, type DisplayedCue } from './cueTexts';

/** After this, advice on a movement stays on screen and only the count is spoken. */
const MAX_SPOKEN_ADVICE_COUNT = 2;

/** Reports reps and cues through speech, VoiceOver and haptics. */
export function useWorkoutFeedback(exercise: Exercise) {
  const translator = useTranslator();
  const { haptics } = useServices();
  const speakCue = useSpeakCue();
  const isVisible = useIsScreenVisible();
  const adviceCounts = useRef<Partial<Record<DisplayedCue, number>>>({});

  function announceText(text: string, { isSpoken } = { isSpoken: true }): void {
    if (!isVisible) return;
    if (isSpoken) speakCue(text);
    AccessibilityInfo.announceForAccessibility(text);
  }

  /** Returns how often `cue` has been given, this time included. */
  function incrementAdviceCount(cue: DisplayedCue): number {
    const adviceCount = (adviceCounts.current[cue] ?? 0) + 1;
    adviceCounts.current[cue] = adviceCount;
    return adviceCount;
  }

  function announceRep(grade: RepGrade, repCount: number, cue: DisplayedCue): void {
    haptics.playHaptic(grade === 'full' ? 'rep' : 'partialRep');
    if (grade === 'full' || incrementAdviceCount(cue) > MAX_SPOKEN_ADVICE_COUNT) {
      announceText(translator.formatNumber(repCount));
      return;
    }
    // One utterance, because a second one would interrupt the count.
    const cueText = getCueText(translator, cue, exercise);
    announceText(translator.getText('workout.countWithCue', { repCount, cue: cueText }));
  }

  function announceCue(cue: DisplayedCue): void {
    // `searching` asks nothing of the user, so it stays silent.
    if (cue === 'searching') return;
    const isAdvice = REP_PROBLEMS.some((problem) => problem === cue);
    const isSpoken = !isAdvice || incrementAdviceCount(cue) <= MAX_SPOKEN_ADVICE_COUNT;
    announceText(getCueText(translator, cue, exercise), { isSpoken });
  }

  return { announceRep, announceCue };
}
