import { generateRepFrames, type RepFrameOptions } from '../../dev/pose/generateFrames';
import type { RepGrade } from '../../src/domain/records';
import { createRepCounter } from '../../src/domain/repCounter/repCounter';

/** 0 is the side view and 90 is the front view. */
const VIEWS_DEGREES = [0, 15, 30, 45, 60, 70, 90];
/** Up to this view, every count and grade must be right. */
const MAX_GRADED_VIEW_DEGREES = 45;
const CAMERA_DISTANCES = [1.8, 2.8];
const REP_COUNT = 5;

const BODIES = [
  ...[0, 25, 50, 75].map((flareDegrees) => ({ exercise: 'pushup', flareDegrees }) as const),
  ...[0, 15, 30].map((flareDegrees) => ({ exercise: 'squat', flareDegrees }) as const),
];

interface RepSet {
  bottomDegrees: number;
  /** The first rep starts at 170°, and every rep ends at this angle. */
  topDegrees: number;
  expectedGrade: RepGrade | null;
}

const REP_SETS: RepSet[] = [
  { bottomDegrees: 70, topDegrees: 170, expectedGrade: 'full' },
  { bottomDegrees: 90, topDegrees: 170, expectedGrade: 'full' },
  { bottomDegrees: 100, topDegrees: 170, expectedGrade: 'full' },
  { bottomDegrees: 70, topDegrees: 140, expectedGrade: 'full' },
  { bottomDegrees: 100, topDegrees: 130, expectedGrade: 'full' },
  { bottomDegrees: 120, topDegrees: 170, expectedGrade: 'partial' },
  { bottomDegrees: 130, topDegrees: 170, expectedGrade: 'partial' },
  { bottomDegrees: 120, topDegrees: 150, expectedGrade: 'partial' },
  { bottomDegrees: 160, topDegrees: 170, expectedGrade: null },
];

type Position = Pick<RepFrameOptions, 'exercise' | 'flareDegrees' | 'cameraDistance'> & {
  viewDegrees: number;
};

function judgeSet(position: Position, { bottomDegrees, topDegrees, expectedGrade }: RepSet) {
  const counter = createRepCounter(position.exercise);
  const results = generateRepFrames({
    ...position,
    style: 'full',
    repCount: REP_COUNT,
    turnAngles: Array(REP_COUNT).fill(bottomDegrees),
    endAngles: Array(REP_COUNT).fill(topDegrees),
  }).map(counter.processFrame);
  const grades = results.flatMap(({ completedRep }) => completedRep ?? []);
  const hasExpectedCount = grades.length === (expectedGrade ? REP_COUNT : 0);
  if (hasExpectedCount && grades.every((grade) => grade === expectedGrade)) return 'right';

  const isExcused =
    position.viewDegrees > MAX_GRADED_VIEW_DEGREES &&
    (hasExpectedCount || expectedGrade !== 'full') &&
    results.some(({ repProblem }) => repProblem === 'depthHidden');
  return isExcused ? 'asked to turn' : 'wrong';
}

/** Prints the results of generated sets by view, and throws if any is wrong. */
export function sweepPositions(): void {
  const failures: string[] = [];
  const rows = VIEWS_DEGREES.map((viewDegrees) => {
    const counts = { right: 0, 'asked to turn': 0, wrong: 0 };
    const positions = BODIES.flatMap((body) =>
      CAMERA_DISTANCES.map((cameraDistance) => ({ ...body, cameraDistance, viewDegrees })),
    );
    for (const position of positions) {
      for (const repSet of REP_SETS) {
        const verdict = judgeSet(position, repSet);
        counts[verdict] += 1;
        if (verdict === 'wrong') failures.push(JSON.stringify({ ...position, ...repSet }));
      }
    }
    return [`${viewDegrees}° from the side`, counts];
  });
  console.table(Object.fromEntries(rows));
  if (failures.length > 0) throw new Error(`Wrong counts or grades:\n${failures.join('\n')}`);
}
