import {
  addJitter,
  dropFrames,
  hideJoints,
  mapJoints,
  mirrorFrames,
  scaleFrames,
} from '../../../../dev/pose/transformFrames';
import { classifyRep } from '../bend/repGrade';
import {
  BEND_EXERCISES,
  concatenateFrames,
  generateRepHalves,
  generateReps,
  generateRest,
  gradeReps,
  repeatFrame,
  THREE_FULL_REPS,
} from './frameSequences';

describe('classifyRep', () => {
  it.each([
    [90, 'full'],
    [110, 'full'],
    [111, 'partial'],
  ])('grades a bottom of %i° as %s', (bottomDegrees, expectedGrade) => {
    expect(classifyRep(bottomDegrees)).toBe(expectedGrade);
  });
});

describe.each(BEND_EXERCISES)('%s depth', (exercise) => {
  it.each([
    [105, ['full']],
    [115, ['partial']],
    [130, ['partial']],
    [160, []],
  ])('grades 170° to %i° and back as %j', (bottomDegrees, expectedGrades) => {
    const frames = generateReps(exercise, {
      repCount: 1,
      repDurationMs: 2000,
      turnAngles: [bottomDegrees],
      viewDegrees: 0,
    });

    expect(gradeReps(exercise, frames)).toEqual(expectedGrades);
  });

  it('grades each rep of a mixed set by its own depth', () => {
    const frames = generateReps(exercise, { repCount: 4, turnAngles: [70, 130, 70, 125] });

    expect(gradeReps(exercise, frames)).toEqual(['full', 'partial', 'full', 'partial']);
  });
});

describe.each(BEND_EXERCISES)('%s top', (exercise) => {
  it('counts 5 reps to 170° and then 5 to 140°', () => {
    const frames = generateReps(exercise, { style: 'tiring', repCount: 10 });

    expect(gradeReps(exercise, frames)).toEqual(Array(10).fill('full'));
  });

  it('counts 10 reps whose top falls 4° a rep', () => {
    const endAngles = Array.from({ length: 10 }, (_, repIndex) => 166 - 4 * repIndex);
    const frames = generateReps(exercise, {
      repCount: 10,
      endAngles,
      turnAngles: Array(10).fill(90),
    });

    expect(gradeReps(exercise, frames)).toHaveLength(10);
  });

  it.each([
    ['counts', 125, 2],
    ['does not count', 115, 1],
  ])('%s a rise from 90° that stops at %i°', (_result, endDegrees, expectedCount) => {
    const frames = generateReps(exercise, {
      repCount: 2,
      turnAngles: [90, 90],
      endAngles: [170, endDegrees],
    });

    expect(gradeReps(exercise, frames)).toHaveLength(expectedCount);
  });

  it('counts nothing for a descent with no return', () => {
    const [descent] = generateRepHalves(exercise);

    expect(gradeReps(exercise, descent)).toEqual([]);
  });

  it('counts a bounce at the bottom as part of one rep', () => {
    const frames = generateReps(exercise, { repCount: 2, endAngles: [100, 170] });

    expect(gradeReps(exercise, frames)).toEqual(['full']);
  });
});

describe.each(BEND_EXERCISES)('%s conditions', (exercise) => {
  it.each([0, 45, 90])('counts full reps seen %i° from the side', (viewDegrees) => {
    expect(gradeReps(exercise, generateReps(exercise, { viewDegrees }))).toEqual(THREE_FULL_REPS);
  });

  it.each([
    [700, 8],
    [700, 60],
    [10_000, 8],
    [10_000, 60],
  ])('counts reps of %i ms at %i frames a second', (repDurationMs, framesPerSecond) => {
    const frames = generateReps(exercise, { repCount: 10, repDurationMs, framesPerSecond });

    expect(gradeReps(exercise, frames)).toEqual(Array(10).fill('full'));
  });

  it.each([
    ['in a mirrored image', mirrorFrames(generateReps(exercise))],
    ['far from the camera', scaleFrames(generateReps(exercise), 0.3)],
    ['near the camera', scaleFrames(generateReps(exercise), 1.9)],
    ['with jitter', addJitter(generateReps(exercise, { repDurationMs: 5000 }), 4)],
    ['with dropped frames', dropFrames(generateReps(exercise), 0.5)],
    ['with one side of the body hidden', hideJoints(generateReps(exercise), /^left/)],
  ])('counts reps %s', (_condition, frames) => {
    expect(gradeReps(exercise, frames)).toEqual(THREE_FULL_REPS);
  });

  it('counts a rep with a pause of 8 s at the bottom', () => {
    const [descent, ascent] = generateRepHalves(exercise);
    const frames = concatenateFrames(descent, repeatFrame(ascent[0], 8000), ascent);

    expect(gradeReps(exercise, frames)).toEqual(['full']);
  });

  it.each([0, 30_000])('counts sets of different styles %i ms apart', (restDurationMs) => {
    const frames = concatenateFrames(
      generateReps(exercise, { style: 'tiring' }),
      generateRest(exercise, restDurationMs),
      generateReps(exercise, { style: 'shallow', repCount: 1 }),
    );

    expect(gradeReps(exercise, frames)).toEqual([...THREE_FULL_REPS, 'partial']);
  });

  it.each([0.6, 1.6])('keeps counting after the body changes to %f times its size', (scale) => {
    const reps = generateReps(exercise, { turnAngles: [125, 70, 70] });
    const frames = concatenateFrames(reps, scaleFrames(reps, scale));

    expect(gradeReps(exercise, frames)).toEqual([
      'partial',
      'full',
      'full',
      'partial',
      'full',
      'full',
    ]);
  });
});

describe('push-up variants', () => {
  it('counts knee push-ups', () => {
    expect(gradeReps('pushup', generateReps('pushup', { isKneeling: true }))).toEqual(
      THREE_FULL_REPS,
    );
  });

  it('counts a push-up whose elbows are misplaced at the starting top', () => {
    const frames = mapJoints(
      generateReps('pushup', { repCount: 1 }),
      (joint, jointName, { timestampMs }) =>
        jointName.endsWith('Elbow') && timestampMs < 600 ? { ...joint, x: joint.x - 0.06 } : joint,
    );

    expect(gradeReps('pushup', frames)).toEqual(['full']);
  });

  it('counts push-ups from the front with the hips and legs hidden', () => {
    const frames = hideJoints(generateReps('pushup', { viewDegrees: 90 }), /Hip|Knee|Ankle/);

    expect(gradeReps('pushup', frames)).toEqual(THREE_FULL_REPS);
  });
});
