import { generateRepFrames, getTurnTimeMs } from '../../dev/pose/generateFrames';
import type { RepGrade } from '../../src/domain/records';
import type { RepResult } from '../../src/domain/repCounter/movement';
import { createRepCounter } from '../../src/domain/repCounter/repCounter';
import { listGridSets, listRandomSets, type SweepSet } from './sweepSets';

/** Up to this angle from the side view, every count and grade must be right. */
const MAX_GRADED_VIEW_DEGREES = 45;
/** Up to the view that Workout advises, nobody may be asked to turn. */
const MAX_ADVISED_VIEW_DEGREES = 30;
const VIEW_BAND_LIMITS_DEGREES = [15, 30, 45, 60, 75, 90];
const RANDOM_SET_COUNT = 1500;

const MAX_FULL_DEGREES = 110;
const MAX_PARTIAL_DEGREES = 130;

type Verdict = 'right' | 'asked to turn' | 'wrong';

function getExpectedGrade(bottomDegrees: number): RepGrade | null {
  if (bottomDegrees > MAX_PARTIAL_DEGREES) return null;
  return bottomDegrees > MAX_FULL_DEGREES ? 'partial' : 'full';
}

/** `results` are those from the bottom of one rep to the bottom of the next. */
function judgeRep(
  results: RepResult[],
  expectedGrade: RepGrade | null,
  viewDegrees: number,
): Verdict {
  const [grade = null, ...extraGrades] = results.flatMap(({ completedRep }) => completedRep ?? []);
  const lastProblem = results.findLast(
    (result) => result.completedRep ?? result.repProblem,
  )?.repProblem;
  if (extraGrades.length > 0) return 'wrong';
  if (!lastProblem) return grade === expectedGrade ? 'right' : 'wrong';
  if (lastProblem !== 'depthHidden' || viewDegrees <= MAX_ADVISED_VIEW_DEGREES) return 'wrong';
  if (grade === expectedGrade) return 'asked to turn';
  if (viewDegrees <= MAX_GRADED_VIEW_DEGREES) return 'wrong';
  // A full rep must still count, and no rep may earn more than its depth deserves.
  const lowerGrade = expectedGrade === 'full' ? 'partial' : null;
  return grade === lowerGrade ? 'asked to turn' : 'wrong';
}

/** Returns the worst verdict of the set's reps. */
function judgeSet(sweepSet: SweepSet): Verdict {
  const { exercise, turnAngles, repDurationMs, viewDegrees } = sweepSet;
  const counter = createRepCounter(exercise);
  const frames = generateRepFrames({ ...sweepSet, style: 'full', repCount: turnAngles.length });
  const results = frames.map((frame) => ({ ...frame, ...counter.processFrame(frame) }));
  const verdicts = turnAngles.map((bottomDegrees, repIndex) => {
    const startMs = getTurnTimeMs(repIndex, repDurationMs);
    const endMs = getTurnTimeMs(repIndex + 1, repDurationMs);
    const repResults = results.filter(
      ({ timestampMs }) => timestampMs >= startMs && timestampMs < endMs,
    );
    return judgeRep(repResults, getExpectedGrade(bottomDegrees), viewDegrees);
  });
  if (verdicts.includes('wrong')) return 'wrong';
  return verdicts.includes('asked to turn') ? 'asked to turn' : 'right';
}

function findViewBand({ viewDegrees }: SweepSet): number | undefined {
  return VIEW_BAND_LIMITS_DEGREES.find((limitDegrees) => viewDegrees <= limitDegrees);
}

/** Prints the results of generated sets by view, and throws if any is wrong. */
export function sweepPositions(): void {
  const sweepSets = [...listGridSets(), ...listRandomSets(RANDOM_SET_COUNT)];
  const failures: string[] = [];
  const rows = VIEW_BAND_LIMITS_DEGREES.map((limitDegrees) => {
    const counts = { right: 0, 'asked to turn': 0, wrong: 0 };
    for (const sweepSet of sweepSets.filter((set) => findViewBand(set) === limitDegrees)) {
      const verdict = judgeSet(sweepSet);
      counts[verdict] += 1;
      if (verdict === 'wrong') failures.push(JSON.stringify(sweepSet));
    }
    return [`Up to ${limitDegrees}° from the side`, counts];
  });
  console.table(Object.fromEntries(rows));
  if (failures.length > 0) throw new Error(`Wrong counts or grades:\n${failures.join('\n')}`);
}
