import { dropFrames, hideJoints, mirrorFrames, scaleFrames } from '../../dev/pose/transformFrames';
import type { Exercise, RepCounts } from '../../src/domain/records';
import type { PoseFrame } from '../../src/domain/workout/pose';
import { calculateAccuracy, evaluateClip, type ClipResult } from './accuracy';
import type { NamedClip } from './loadClips';
import { printAccuracyTable } from './report';

const MIN_EXACT_PERCENT = 95;
const MAX_ERROR_PERCENT = 2;
const MAX_FALSE_REP_COUNT = 1;

const KNOWN_GRADES: Record<string, (counts: RepCounts) => boolean> = {
  'pushup-vision-clean-left': ({ fullReps, partialReps }) => fullReps === 3 && partialReps === 0,
  'pushup-vision-clean-right': ({ fullReps, partialReps }) => fullReps === 3 && partialReps === 0,
  'pushup-vision-partial': ({ fullReps, partialReps }) => fullReps === 1 && partialReps === 1,
  'squat-vision-side': ({ fullReps, partialReps }) => fullReps === 4 && partialReps === 0,
  'squat-vision-shallow': ({ partialReps }) => partialReps >= 3,
};

const VARIANTS: Record<string, (frames: PoseFrame[], exercise: Exercise) => PoseFrame[]> = {
  original: (frames) => frames,
  mirrored: mirrorFrames,
  'half size': (frames) => scaleFrames(frames, 0.5),
  'every second frame': (frames) => frames.filter((_, frameIndex) => frameIndex % 2 === 0),
  '30% of frames dropped': (frames) => dropFrames(frames, 0.3),
  'arm raises without hips or legs': (frames, exercise) =>
    exercise === 'armRaise' ? hideJoints(frames, /Hip|Knee|Ankle/) : frames,
};

function listFailures(results: ClipResult[]): string[] {
  const { exactClipCount, positiveClipCount, absoluteError, expectedRepCount, falseRepCount } =
    calculateAccuracy(results);
  const failures: string[] = [];
  if (100 * exactClipCount < MIN_EXACT_PERCENT * positiveClipCount) {
    failures.push(
      `${exactClipCount} of ${positiveClipCount} clips exact, under ${MIN_EXACT_PERCENT}%`,
    );
  }
  if (100 * absoluteError > MAX_ERROR_PERCENT * expectedRepCount) {
    failures.push(
      `error of ${absoluteError} in ${expectedRepCount} reps, over ${MAX_ERROR_PERCENT}%`,
    );
  }
  if (falseRepCount > MAX_FALSE_REP_COUNT) {
    failures.push(`${falseRepCount} false reps, over ${MAX_FALSE_REP_COUNT}`);
  }
  for (const { id, expectedRepCount } of results) {
    if (expectedRepCount === undefined) failures.push(`${id} has no expectedRepCount`);
  }
  for (const [clipId, hasKnownGrades] of Object.entries(KNOWN_GRADES)) {
    const result = results.find(({ id }) => id === clipId);
    // A clip's id starts with its exercise, and a directory need not hold every exercise.
    if (!result && results.some(({ exercise }) => clipId.startsWith(exercise))) {
      failures.push(`${clipId} is missing`);
    } else if (result && !hasKnownGrades(result)) {
      failures.push(
        `${clipId} misgraded as ${result.fullReps} full, ${result.partialReps} partial`,
      );
    }
  }
  return failures;
}

/** Prints the accuracy of each variant of `clips`, and throws unless all meet the targets. */
export function checkTargets(clips: NamedClip[]): void {
  const groups = Object.entries(VARIANTS).map(([name, transformFrames]) => ({
    name,
    results: clips.map((clip) =>
      evaluateClip({ ...clip, frames: transformFrames(clip.frames, clip.exercise) }),
    ),
  }));
  printAccuracyTable(groups);

  const failures = groups.flatMap(({ name, results }) =>
    listFailures(results).map((failure) => `${name}: ${failure}`),
  );
  if (failures.length > 0) throw new Error(`Accuracy targets missed:\n${failures.join('\n')}`);
  console.log('All accuracy targets and known grades hold.');
}
