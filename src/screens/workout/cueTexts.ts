import type { Exercise } from '../../domain/records';
import type { WorkoutCue } from '../../domain/workout/workoutCues';
import type { Translator } from '../../i18n/translator';

/** `interrupted` lasts from the moment that the camera stops until its next frame. */
export type DisplayedCue = WorkoutCue | 'interrupted';

export function getCueText({ getText }: Translator, cue: DisplayedCue, exercise: Exercise): string {
  const dependsOnExercise = cue === 'noBody' || cue === 'outOfPosition' || cue === 'partialRep';
  return dependsOnExercise
    ? getText(`workout.cues.${cue}.${exercise}`)
    : getText(`workout.cues.${cue}`);
}
