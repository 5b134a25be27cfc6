import { addJitter, mapJoints } from '../../../../dev/pose/transformFrames';
import type { PoseJointName, PoseFrame } from '../../workout/pose';
import {
  BEND_EXERCISES,
  concatenateFrames,
  generateNoBody,
  generateRepHalves,
  generateReps,
  generateRest,
  gradeReps,
  listRepProblems,
  THREE_FULL_REPS,
} from './frameSequences';

/** Goes from 0 to 1 and back once in each `periodMs`. */
function calculateWave({ timestampMs }: PoseFrame, periodMs: number): number {
  return Math.sin((Math.PI * timestampMs) / periodMs) ** 2;
}

/** Shifts each frame so that `jointName` keeps one height and the rest of the body moves. */
function fixJointHeight(frames: PoseFrame[], jointName: PoseJointName): PoseFrame[] {
  return mapJoints(frames, (joint, _, { joints }) => ({
    ...joint,
    y: joint.y + 0.5 - joints[jointName]!.y,
  }));
}

/** A walk to `farthestScale` times the size and back. Seen from the floor, the feet stay level. */
function generateWalk(farthestScale: number): PoseFrame[] {
  return mapJoints(generateRest('squat', 6000), (joint, _, frame) => {
    const scale = 1 + (farthestScale - 1) * calculateWave(frame, 6000);
    const floorY = frame.joints.leftAnkle!.y;
    return { ...joint, x: 0.5 + (joint.x - 0.5) * scale, y: floorY + (joint.y - floorY) * scale };
  });
}

describe.each(BEND_EXERCISES)('%s counter', (exercise) => {
  it('counts nothing for rising into position', () => {
    const [, ascent] = generateRepHalves(exercise);

    expect(gradeReps(exercise, concatenateFrames(generateNoBody(1000), ascent))).toEqual([]);
  });

  it.each([
    ['to the phone', 2],
    ['away from the phone', 0.5],
  ])('counts nothing for walking %s and back', (_direction, farthestScale) => {
    const walk = generateWalk(farthestScale);

    expect(gradeReps(exercise, concatenateFrames(walk, walk))).toEqual([]);
  });

  it('counts only the reps between two walks to the phone', () => {
    const frames = concatenateFrames(generateWalk(2), generateReps(exercise), generateWalk(2));

    expect(gradeReps(exercise, frames)).toEqual(THREE_FULL_REPS);
  });

  it('counts nothing for waving the arms while standing', () => {
    const frames = mapJoints(generateRest('squat', 5000), (joint, jointName, frame) => {
      const wave = jointName.endsWith('Wrist') ? calculateWave(frame, 1000) : 0;
      return { ...joint, x: joint.x + 0.05 * wave, y: joint.y - 0.1 * wave };
    });

    expect(gradeReps(exercise, frames)).toEqual([]);
  });

  it('counts nothing for a minute of jitter at the top', () => {
    expect(gradeReps(exercise, addJitter(generateRest(exercise, 60_000), 5))).toEqual([]);
  });

  it.each([8, 30])(
    'counts nothing for one outlier frame at %i frames a second',
    (framesPerSecond) => {
      const [, [bottomFrame]] = generateRepHalves(exercise);
      const frames = generateReps(exercise, { turnAngles: [170, 170, 170], framesPerSecond });
      frames[15].joints = bottomFrame.joints;

      expect(gradeReps(exercise, frames)).toEqual([]);
    },
  );

  it('counts nothing for pulsing at the bottom', () => {
    const frames = generateReps(exercise, { repCount: 8, endAngles: Array(8).fill(105) });

    expect(gradeReps(exercise, frames)).toEqual([]);
  });

  it.each([0, 30])('asks a user who pulses %i° from the side to come higher', (viewDegrees) => {
    const options = { repCount: 8, endAngles: Array(8).fill(105), viewDegrees };

    expect(listRepProblems(exercise, generateReps(exercise, options))).toContain('topLow');
  });

  it('does not ask a user with a tired top to come higher', () => {
    const options = { repCount: 8, endAngles: Array(8).fill(130) };

    expect(listRepProblems(exercise, generateReps(exercise, options))).toEqual([]);
  });
});

describe('other exercises', () => {
  it.each([0, 45, 90])('counts no push-up for squats seen %i° from the side', (viewDegrees) => {
    expect(gradeReps('pushup', generateReps('squat', { viewDegrees }))).toEqual([]);
  });

  it.each([0, 45, 90])('counts no squat for push-ups seen %i° from the side', (viewDegrees) => {
    expect(gradeReps('squat', generateReps('pushup', { viewDegrees }))).toEqual([]);
  });

  it('counts no push-up for rows, where the hands rise to the shoulders', () => {
    expect(gradeReps('pushup', fixJointHeight(generateReps('pushup'), 'rightShoulder'))).toEqual(
      [],
    );
  });

  it('counts no push-up for shoulder taps, where the nearer hand leaves the floor', () => {
    const plank = generateReps('pushup', {
      turnAngles: [170, 170, 170],
      viewDegrees: 0,
      cameraDistance: 1.8,
    });
    const frames = mapJoints(plank, (joint, jointName, frame) => {
      const wave = calculateWave(frame, 1000);
      if (jointName === 'rightElbow') return { ...joint, x: joint.x - 0.1 * wave };
      return jointName === 'rightWrist' ? { ...joint, y: joint.y - 0.06 * wave } : joint;
    });

    expect(gradeReps('pushup', frames)).toEqual([]);
  });

  it.each([0, 30])('counts no push-up for sagging shoulders %i° from the side', (viewDegrees) => {
    const plank = generateReps('pushup', { turnAngles: [170, 170, 170], viewDegrees });
    const frames = mapJoints(plank, (joint, jointName, frame) =>
      jointName.endsWith('Shoulder')
        ? { ...joint, y: joint.y + 0.022 * calculateWave(frame, 1200) }
        : joint,
    );

    expect(gradeReps('pushup', frames)).toEqual([]);
  });

  it('counts no squat for knee raises, where the feet rise to the hips', () => {
    expect(gradeReps('squat', fixJointHeight(generateReps('squat'), 'leftHip'))).toEqual([]);
  });

  it('counts no push-up for dips, where the body hangs below the hands', () => {
    const frames = mapJoints(generateReps('pushup'), (joint, jointName, { joints }) => {
      const shoulder = joints.leftShoulder!;
      const segmentCount =
        ['Hip', 'Knee', 'Ankle'].findIndex((name) => jointName.endsWith(name)) + 1;
      return segmentCount === 0 ? joint : { ...shoulder, y: shoulder.y + 0.12 * segmentCount };
    });

    expect(gradeReps('pushup', frames)).toEqual([]);
  });

  it('counts no push-up for rocking back on straight arms', () => {
    const frames = mapJoints(generateRest('pushup', 6000), (joint, jointName, frame) => {
      if (!/Shoulder|Elbow/.test(jointName)) return joint;
      const tiltRadians = 0.8 * calculateWave(frame, 2000);
      const height = frame.joints.leftWrist!.y - joint.y;
      return {
        ...joint,
        x: joint.x - (height * Math.sin(tiltRadians) * frame.imageHeight) / frame.imageWidth,
        y: joint.y + height * (1 - Math.cos(tiltRadians)),
      };
    });

    expect(gradeReps('pushup', frames)).toEqual([]);
  });
});
