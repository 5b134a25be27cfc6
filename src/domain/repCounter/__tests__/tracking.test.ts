import {
  array,
  assert,
  constantFrom,
  dictionary,
  double,
  integer,
  oneof,
  property,
  record,
} from 'fast-check';

import { generateRestFrame } from '../../../../dev/pose/generateFrames';
import { hideJoints, mapJoints, rotateFrames } from '../../../../dev/pose/transformFrames';
import { EXERCISES } from '../../records';
import { JOINT_NAMES } from '../../workout/pose';
import { createRepCounter } from '../repCounter';
import {
  BEND_EXERCISES,
  concatenateFrames,
  generateNoBody,
  generateRepHalves,
  generateReps,
  generateRest,
  gradeReps,
  THREE_FULL_REPS,
} from './frameSequences';

describe('tracking status', () => {
  it.each([
    ['pushup', /./, 'noBody'],
    ['pushup', /Shoulder/, 'shouldersHidden'],
    ['pushup', /Wrist/, 'armsHidden'],
    ['pushup', /Hip|Knee|Ankle/, 'inPosition'],
    ['squat', /./, 'noBody'],
    ['squat', /Hip/, 'hipsHidden'],
    ['squat', /Ankle/, 'legsHidden'],
    ['squat', /Shoulder|Elbow|Wrist/, 'inPosition'],
    ['armRaise', /Elbow/, 'armsHidden'],
    ['armRaise', /Hip|Knee|Ankle/, 'inPosition'],
  ] as const)('of a %s without the joints %s is %s', (exercise, namePattern, expectedStatus) => {
    const [frame] = hideJoints([generateRestFrame(exercise, 0)], namePattern);

    expect(createRepCounter(exercise).processFrame(frame).tracking).toBe(expectedStatus);
  });

  it.each([
    ['pushup', 'squat'],
    ['squat', 'pushup'],
  ] as const)('of a %s is outOfPosition in the posture of a %s', (exercise, otherExercise) => {
    const frame = generateRestFrame(otherExercise, 0);

    expect(createRepCounter(exercise).processFrame(frame).tracking).toBe('outOfPosition');
  });

  it('of a squat is outOfPosition with one shin level, as in a lunge', () => {
    const frame = generateRestFrame('squat', 0);
    const knee = frame.joints.leftKnee!;
    frame.joints.leftAnkle = { ...knee, x: knee.x - 0.1 };

    expect(createRepCounter('squat').processFrame(frame).tracking).toBe('outOfPosition');
  });

  it.each([
    [0.29, 'noBody'],
    [0.3, 'inPosition'],
  ])('at a confidence of %f is %s', (confidence, expectedStatus) => {
    const [frame] = mapJoints([generateRestFrame('squat', 0)], (joint) => ({
      ...joint,
      confidence,
    }));

    expect(createRepCounter('squat').processFrame(frame).tracking).toBe(expectedStatus);
  });
});

describe.each(EXERCISES)('%s with the phone on its side', (exercise) => {
  const clockwiseFrames = rotateFrames(generateReps(exercise));

  it.each([
    ['right', clockwiseFrames],
    ['left', rotateFrames(rotateFrames(clockwiseFrames))],
  ])('is phoneSideways throughout a set, turned to the %s', (_direction, frames) => {
    const counter = createRepCounter(exercise);
    const statuses = frames.map((frame) => counter.processFrame(frame).tracking);

    expect(new Set(statuses)).toEqual(new Set(['phoneSideways']));
  });

  it('counts again once the phone is upright', () => {
    const frames = concatenateFrames(clockwiseFrames, generateReps(exercise));

    expect(gradeReps(exercise, frames)).toEqual(THREE_FULL_REPS);
  });
});

describe.each(BEND_EXERCISES)('%s interruptions', (exercise) => {
  const reps = generateReps(exercise);
  const [descent, ascent] = generateRepHalves(exercise);

  it('counts on after the body was lost for 20 s', () => {
    expect(gradeReps(exercise, concatenateFrames(reps, generateNoBody(20_000), reps))).toHaveLength(
      6,
    );
  });

  it.each([
    [1000, ['full']],
    [5000, []],
  ])('grades a rep that loses the body for %i ms as %j', (durationMs, expectedGrades) => {
    const frames = concatenateFrames(descent, generateNoBody(durationMs), ascent);

    expect(gradeReps(exercise, frames)).toEqual(expectedGrades);
  });

  it('discards a rep in which the body leaves the posture', () => {
    const otherPosture = generateRest(exercise === 'pushup' ? 'squat' : 'pushup', 1000);

    expect(gradeReps(exercise, concatenateFrames(descent, otherPosture, ascent))).toEqual([]);
  });

  it('counts on after the timestamps restart from 0', () => {
    expect(gradeReps(exercise, [...reps, ...reps])).toHaveLength(6);
  });

  it('counts on after the image size changes', () => {
    const largeReps = reps.map((frame) => ({ ...frame, imageWidth: 1440, imageHeight: 1920 }));

    expect(gradeReps(exercise, concatenateFrames(largeReps, reps, largeReps))).toHaveLength(9);
  });
});

describe.each(EXERCISES)('%s invalid input', (exercise) => {
  const reps = generateReps(exercise);

  it.each([NaN, Infinity])('ignores joints at a coordinate of %f', (y) => {
    const frames = mapJoints(reps, (joint, jointName) =>
      jointName.startsWith('left') ? { ...joint, y } : joint,
    );

    expect(gradeReps(exercise, frames)).toEqual(THREE_FULL_REPS);
  });

  it.each(['timestampMs', 'imageWidth', 'imageHeight'])('skips frames whose %s is NaN', (field) => {
    const frames = reps.flatMap((frame) => [{ ...frame, [field]: NaN }, frame]);

    expect(gradeReps(exercise, frames)).toEqual(THREE_FULL_REPS);
  });

  it('skips repeated and out-of-order frames', () => {
    const frames = reps.flatMap((frame, frameIndex) => [
      frame,
      frame,
      reps[Math.max(0, frameIndex - 18)],
    ]);

    expect(gradeReps(exercise, frames)).toEqual(THREE_FULL_REPS);
  });

  it('counts a set that follows any sequence of arbitrary frames', () => {
    const value = oneof(double(), double({ min: 0, max: 1 }), constantFrom(0, 0.5, 1, NaN));
    const arbitraryFrame = record({
      timestampMs: oneof(double(), integer({ min: 0, max: 3000 })),
      imageWidth: constantFrom(100, 0, -1, NaN),
      imageHeight: constantFrom(100, Infinity),
      joints: dictionary(
        constantFrom(...JOINT_NAMES),
        record({ x: value, y: value, confidence: value }),
      ),
    });

    assert(
      property(array(arbitraryFrame), (frames) => {
        expect(gradeReps(exercise, [...frames, ...reps]).slice(-3)).toEqual(THREE_FULL_REPS);
      }),
    );
  });
});
