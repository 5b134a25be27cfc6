import { isDeepStrictEqual } from 'node:util';

import { generateRepFrames } from '../../dev/pose/generateFrames';
import type { RepGrade } from '../../src/domain/records';
import { createRepCounter } from '../../src/domain/repCounter/repCounter';
import { listGridSets, listRandomSets, type SweepSet } from './sweepSets';

/** Up to this angle from the side view, every count and grade must be right. */
const MAX_GRADED_VIEW_DEGREES = 45;
const VIEW_BAND_LIMITS_DEGREES = [15, 30, 45, 60, 75, 90];
const RANDOM_SET_COUNT = 1500;

const MAX_FULL_DEGREES = 110;
const MAX_PARTIAL_DEGREES = 130;

function listExpectedGrades({ turnAngles }: SweepSet): RepGrade[] {
  return turnAngles
    .filter((bottomDegrees) => bottomDegrees <= MAX_PARTIAL_DEGREES)
    .map((bottomDegrees) => (bottomDegrees <= MAX_FULL_DEGREES ? 'full' : 'partial'));
}

function judgeSet(sweepSet: SweepSet) {
  const counter = createRepCounter(sweepSet.exercise);
  const repCount = sweepSet.turnAngles.length;
  const frames = generateRepFrames({ ...sweepSet, style: 'full', repCount });
  const results = frames.map(counter.processFrame);
  const grades = results.flatMap(({ completedRep }) => completedRep ?? []);
  const expectedGrades = listExpectedGrades(sweepSet);
  if (isDeepStrictEqual(grades, expectedGrades)) return 'right';

  const expectedFullCount = expectedGrades.filter((grade) => grade === 'full').length;
  const isExcused =
    sweepSet.viewDegrees > MAX_GRADED_VIEW_DEGREES &&
    grades.length >= expectedFullCount &&
    grades.length <= expectedGrades.length &&
    results.some(({ repProblem }) => repProblem === 'depthHidden');
  return isExcused ? 'asked to turn' : 'wrong';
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
