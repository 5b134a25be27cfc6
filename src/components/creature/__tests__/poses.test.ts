import { RESET_MOVES, STANCES } from '../../../domain/dailyReset/resetMoves';
import { APPEARANCES, getLightSurfaceY } from '../drawing/appearance';
import { getCreaturePose } from '../motion/creaturePose';
import type { FigurePose } from '../rendering/figurePose';
import { getLimbPose } from '../reset/limbPose';
import { MOVE_ANIMATIONS } from '../reset/moves';
import { getResetPose } from '../reset/resetPose';

const FRAME_DURATION_MS = 1000 / 60;

/** Returns the largest change of any joint's position, in grid units, or rotation, in degrees. */
function getLargestChange(before: FigurePose, after: FigurePose): number {
  const changes = Object.keys(before).flatMap((name) =>
    ['x', 'y', 'rotation'].map((field) => {
      const change = Math.abs((after[name][field] ?? 0) - (before[name][field] ?? 0));
      return Math.min(change, Math.abs(360 - change));
    }),
  );
  return Math.max(...changes);
}

describe.each(RESET_MOVES.flatMap((move) => STANCES.map((stance) => [stance, move])))(
  '%s %s',
  (stance, move) => {
    const { periodMs, guides, getFrame } = MOVE_ANIMATIONS[move][stance];

    function getPoseAt(timeMs: number) {
      return getResetPose(APPEARANCES[4], getFrame((timeMs / periodMs) % 1));
    }

    it('completes a whole number of cycles in 60 s', () => {
      expect(60_000 % periodMs).toBe(0);
    });

    it('has a transform for each guide', () => {
      expect(getFrame(0).guideTransforms).toHaveLength(guides.length);
    });

    it('moves without a jump, including between cycles', () => {
      for (let timeMs = 0; timeMs <= periodMs; timeMs += FRAME_DURATION_MS) {
        expect(
          getLargestChange(getPoseAt(timeMs), getPoseAt(timeMs + FRAME_DURATION_MS)),
        ).toBeLessThan(6);
      }
    });
  },
);

describe('on the chair', () => {
  const PHASES = [0, 0.25, 0.5, 0.75];

  function getSeatedPoses(move) {
    const { getFrame } = MOVE_ANIMATIONS[move].seated;
    return PHASES.map((phase) => getResetPose(APPEARANCES[4], getFrame(phase)));
  }

  it.each(RESET_MOVES)('keeps the hips still during %s', (move) => {
    const positions = getSeatedPoses(move).map(({ upperBody }) => `${upperBody.x} ${upperBody.y}`);

    expect(new Set(positions).size).toBe(1);
  });

  it('circles the upper body forward, right, back and left during hipCircles', () => {
    const [forward, right, back, left] = getSeatedPoses('hipCircles');

    expect(forward.head.scaleX).toBeGreaterThan(1);
    expect(right.upperBody.rotation).toBeGreaterThan(10);
    expect(back.head.scaleX).toBeLessThan(1);
    expect(left.upperBody.rotation).toBeLessThan(-10);
  });
});

describe('getCreaturePose', () => {
  it('ends the idle loop in its starting pose, with the rays one repeat further', () => {
    const [start, end] = [0, 1].map((idlePhase) =>
      getCreaturePose(APPEARANCES[7], { idlePhase, hopPhase: 0, happiness: 0 }),
    );

    expect(getLargestChange({ ...start, rays: { rotation: 60 } }, end)).toBeCloseTo(0);
  });

  it('ends a hop in its starting pose', () => {
    const [start, end] = [0, 1].map((hopPhase) =>
      getCreaturePose(APPEARANCES[7], { idlePhase: 0, hopPhase, happiness: 0 }),
    );

    expect(getLargestChange(start, end)).toBeCloseTo(0);
  });
});

describe('getLimbPose', () => {
  it('bends a limb of length 100 by 40 to reach a point at 60', () => {
    const pose = getLimbPose('leftArm', [160, 160], { end: [0, 60], bend: 1 }, 100);

    expect(pose.leftArmLower).toMatchObject({ x: 40, y: 30, scaleY: 1 });
  });

  it('stretches a limb of length 100 to reach a point at 120', () => {
    const pose = getLimbPose('leftArm', [160, 160], { end: [0, 120], bend: 1 }, 100);

    expect(pose.leftArmLower).toMatchObject({ x: 0, y: 60, scaleY: 1.2 });
  });
});

describe('getLightSurfaceY', () => {
  const egg = APPEARANCES[1];

  it('rises with progress', () => {
    expect(getLightSurfaceY(egg, 0.02)).toBeLessThan(getLightSurfaceY(egg, 0));
  });

  it.each([
    [-1, 0],
    [2, 1],
  ])('clamps progress %i to %i', (progress, expectedProgress) => {
    expect(getLightSurfaceY(egg, progress)).toBe(getLightSurfaceY(egg, expectedProgress));
  });
});
