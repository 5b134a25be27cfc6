import { hideJoints } from '../../../../dev/pose/transformFrames';
import { BEND_EXERCISES, generateReps, gradeReps, listRepProblems } from './frameSequences';

describe.each(BEND_EXERCISES)('%s', (exercise) => {
  it('asks a user whose shallow rep points straight at the camera to turn', () => {
    const options = { repCount: 1, turnAngles: [132], viewDegrees: 90, flareDegrees: 0 };

    expect(listRepProblems(exercise, generateReps(exercise, options))).toContain('depthHidden');
  });

  it('counts 5 shallow reps 20° off head-on as partial', () => {
    const frames = generateReps(exercise, { style: 'shallow', repCount: 5, viewDegrees: 70 });

    expect(gradeReps(exercise, frames)).toEqual(Array(5).fill('partial'));
  });

  it('counts 10 reps to 90°, 20° off head-on, as full', () => {
    const turnAngles = Array(10).fill(90);
    const frames = generateReps(exercise, { repCount: 10, turnAngles, viewDegrees: 70 });

    expect(gradeReps(exercise, frames)).toEqual(Array(10).fill('full'));
  });

  it.each([0, 90])('counts 5 reps to 170°, then 10 to 130°, at %i°', (viewDegrees) => {
    const frames = generateReps(exercise, {
      repCount: 15,
      turnAngles: Array(15).fill(100),
      endAngles: [...Array(5).fill(170), ...Array(10).fill(130)],
      viewDegrees,
    });

    expect(gradeReps(exercise, frames)).toHaveLength(15);
  });
});

describe('push-ups with flared elbows', () => {
  /** The elbows point almost straight at the camera. */
  const position = { viewDegrees: 25, flareDegrees: 70 };

  it.each([90, 100])('grades a bottom of %i° as full', (bottomDegrees) => {
    const frames = generateReps('pushup', {
      ...position,
      repCount: 1,
      turnAngles: [bottomDegrees],
    });

    expect(gradeReps('pushup', frames)).toEqual(['full']);
  });

  it('grades a bottom of 90° as full after one of 60°', () => {
    const frames = generateReps('pushup', { ...position, repCount: 2, turnAngles: [60, 90] });

    expect(gradeReps('pushup', frames)).toEqual(['full', 'full']);
  });

  it('grades a rep with half the depth of a fully folded one as partial', () => {
    const frames = generateReps('pushup', { ...position, repCount: 2, turnAngles: [40, 85] });

    expect(gradeReps('pushup', frames)).toEqual(['full', 'partial']);
  });

  it.each([
    ['both arms', /^$/],
    ['one arm', /left(Elbow|Wrist)/],
  ])('counts shallow reps whose bend points at the camera, with %s in view', (_arms, hidden) => {
    const frames = generateReps('pushup', { style: 'shallow', viewDegrees: 10, flareDegrees: 87 });

    expect(gradeReps('pushup', hideJoints(frames, hidden))).toEqual(Array(3).fill('partial'));
  });
});

describe('shallow push-ups', () => {
  it('counts a tired rep from 160° to 130°', () => {
    const frames = generateReps('pushup', {
      turnAngles: [130, 130, 130],
      endAngles: [160, 160, 160],
      viewDegrees: 45,
      flareDegrees: 5,
    });

    expect(gradeReps('pushup', frames)).toEqual(Array(3).fill('partial'));
  });

  it.each([0, 30])(
    'does not ask a user %i° from the side to turn for a small dip',
    (viewDegrees) => {
      const frames = generateReps('pushup', { turnAngles: [140, 140, 140], viewDegrees });

      expect(listRepProblems('pushup', frames)).toEqual([]);
    },
  );

  it('asks the user to turn when perspective hides the depth', () => {
    const options = { turnAngles: [130, 130, 130], viewDegrees: 56, flareDegrees: 5 };

    expect(listRepProblems('pushup', generateReps('pushup', options))).toContain('depthHidden');
  });
});
