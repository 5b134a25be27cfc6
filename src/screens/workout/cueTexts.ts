import type { Exercise } from '../../domain/records';
import type { WorkoutCue } from '../../domain/workout/workoutCues';
import type { Translator } from '../../i18n/translator';

/** `interrupted` lasts from the moment that the camera stops until its next frame. */
export type DisplayedCue = WorkoutCue | 'interrupted';

export function getCueText({ getText }: Translator, cue: DisplayedCue, exercise: Exercise): string {
  return cue === 'outOfPosition'
    ? getText(`workout.cues.outOfPosition.${exercise}`)
    : getText(`workout.cues.${cue}`);
}
