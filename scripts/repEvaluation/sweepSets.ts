import type { RepFrameOptions } from '../../dev/pose/generateFrames';
import { createSeededRandom } from '../../dev/pose/transformFrames';

/** A set of reps and the position that it is filmed from. The first rep starts at 170°. */
export interface SweepSet extends Omit<RepFrameOptions, 'style' | 'repCount'> {
  /** 0 is the side view and 90 is the front view. */
  viewDegrees: number;
  turnAngles: number[];
  endAngles: number[];
}

const REP_COUNT = 5;

const GRID_VIEWS_DEGREES = [0, 15, 30, 45, 60, 70, 90];
const GRID_CAMERA_DISTANCES = [1.8, 2.8];
const GRID_BODIES = [
  ...[0, 25, 50, 65, 90].map((flareDegrees) => ({ exercise: 'pushup', flareDegrees }) as const),
  ...[0, 20, 45].map((flareDegrees) => ({ exercise: 'squat', flareDegrees }) as const),
];
const GRID_REPS = [
  { bottomDegrees: 70, topDegrees: 170 },
  { bottomDegrees: 90, topDegrees: 170 },
  { bottomDegrees: 100, topDegrees: 170 },
  { bottomDegrees: 70, topDegrees: 140 },
  { bottomDegrees: 100, topDegrees: 130 },
  { bottomDegrees: 120, topDegrees: 170 },
  { bottomDegrees: 130, topDegrees: 170 },
  { bottomDegrees: 120, topDegrees: 150 },
  { bottomDegrees: 160, topDegrees: 170 },
];

/** A tired top stays this far above the bottoms beside it. A smaller dip need not count. */
const MIN_TRAVEL_DEGREES = 30;

/** Returns sets of equal reps that include the ends of each range. */
export function listGridSets(): SweepSet[] {
  const positions = GRID_VIEWS_DEGREES.flatMap((viewDegrees) =>
    GRID_CAMERA_DISTANCES.map((cameraDistance) => ({ viewDegrees, cameraDistance })),
  );
  const repAngles = GRID_REPS.map(({ bottomDegrees, topDegrees }) => ({
    turnAngles: Array(REP_COUNT).fill(bottomDegrees),
    endAngles: Array(REP_COUNT).fill(topDegrees),
  }));
  return positions.flatMap((position) =>
    GRID_BODIES.flatMap((body) => repAngles.map((angles) => ({ ...position, ...body, ...angles }))),
  );
}

/** Returns sets of mixed depth from between the steps of the grid, the same ones on every run. */
export function listRandomSets(setCount: number): SweepSet[] {
  const getRandom = createSeededRandom();

  function drawInteger(min: number, max: number): number {
    return min + Math.floor(getRandom() * (max - min + 1));
  }

  function drawSet(): SweepSet {
    const isPushup = getRandom() < 0.6;
    const topDegrees = getRandom() < 0.5 ? 170 : drawInteger(130, 170);
    const turnAngles = Array.from({ length: REP_COUNT }, () =>
      getRandom() < 0.65 ? drawInteger(55, 100) : drawInteger(120, 130),
    );
    const endAngles = turnAngles.map((_, repIndex) => {
      const adjacentBottomDegrees = Math.max(...turnAngles.slice(repIndex, repIndex + 2));
      return Math.max(topDegrees, adjacentBottomDegrees + MIN_TRAVEL_DEGREES);
    });
    return {
      exercise: isPushup ? 'pushup' : 'squat',
      flareDegrees: drawInteger(0, isPushup ? 90 : 45),
      isKneeling: isPushup && getRandom() < 0.2,
      viewDegrees: drawInteger(0, 90),
      cameraDistance: drawInteger(180, 300) / 100,
      cameraHeight: drawInteger(8, 30) / 100,
      cameraPitchDegrees: isPushup ? drawInteger(0, 20) : drawInteger(12, 25),
      repDurationMs: drawInteger(1000, 3000),
      framesPerSecond: drawInteger(15, 30),
      turnAngles,
      endAngles,
    };
  }

  return Array.from({ length: setCount }, drawSet);
}
