import {
  addJitter,
  dropFrames,
  freezeJoints,
  hideJoints,
  mapJoints,
  mirrorFrames,
  scaleFrames,
} from '../../../../dev/pose/transformFrames';
import type { PoseFrame } from '../../workout/pose';
import {
  concatenateFrames,
  generateReps,
  generateRest,
  gradeReps,
  listRepProblems,
  THREE_FULL_REPS,
} from './frameSequences';

/** Keeps each wrist `offsetY` image heights below its elbow. */
function setWristOffset(frames: PoseFrame[], offsetY: number): PoseFrame[] {
  return mapJoints(frames, (joint, jointName, { joints }) => {
    if (!jointName.endsWith('Wrist')) return joint;
    const elbow = joints[jointName.replace('Wrist', 'Elbow')];
    return { ...elbow, y: elbow.y + offsetY };
  });
}

describe.each(['armRaise', 'jumpingJack'] as const)('%s', (exercise) => {
  const reps = generateReps(exercise);

  it.each([
    ['from the front', reps],
    ['from 45°', generateReps(exercise, { viewDegrees: 45 })],
    ['in a mirrored image', mirrorFrames(reps)],
    ['far from the camera', scaleFrames(reps, 0.3)],
    ['with jitter', addJitter(reps, 4)],
    ['with dropped frames', dropFrames(reps, 0.5)],
    ['at 700 ms a rep', generateReps(exercise, { repDurationMs: 700, framesPerSecond: 15 })],
    ['at 10 s a rep', generateReps(exercise, { repDurationMs: 10_000 })],
    ['with only the upper body in view', hideJoints(reps, /Hip|Knee|Ankle/)],
    ['with the hands out of view', hideJoints(reps, /Wrist/)],
    ['with one side of the body hidden', hideJoints(reps, /^left/)],
  ])('counts full reps %s', (_condition, frames) => {
    expect(gradeReps(exercise, frames)).toEqual(THREE_FULL_REPS);
  });

  it('grades a clearly lower lift as partial', () => {
    const frames = generateReps(exercise, { style: 'shallow', repCount: 1 });

    expect(gradeReps(exercise, frames)).toEqual(['partial']);
  });

  it('counts tired reps that stop short of the low point', () => {
    const frames = generateReps(exercise, { style: 'tiring', repCount: 10 });

    expect(gradeReps(exercise, frames)).toHaveLength(10);
  });

  it('counts the first rep after the user steps back from the phone', () => {
    const nearRest = generateReps(exercise, { repCount: 1, turnAngles: [0], endAngles: [0] });
    const frames = concatenateFrames(scaleFrames(nearRest, 4), reps);

    expect(gradeReps(exercise, frames)).toEqual(THREE_FULL_REPS);
  });

  it('counts nothing for a minute of jitter at rest', () => {
    expect(gradeReps(exercise, addJitter(generateRest(exercise, 60_000), 5))).toEqual([]);
  });

  it('counts one rep when the skeleton collapses for 130 ms at its peak', () => {
    const frames = generateReps(exercise, { repCount: 1, repDurationMs: 3000 });
    const collapsedFrames = scaleFrames(generateRest(exercise, 132), 0.3);

    expect(
      gradeReps(
        exercise,
        concatenateFrames(frames.slice(0, 50), collapsedFrames, frames.slice(54)),
      ),
    ).toEqual(['full']);
  });

  it('counts nothing for a curl', () => {
    expect(gradeReps(exercise, freezeJoints(reps, /Elbow/))).toEqual([]);
  });

  it('counts nothing for a row', () => {
    expect(gradeReps(exercise, setWristOffset(reps, 0.1))).toEqual([]);
  });

  it('asks for the hands when only the elbows rise', () => {
    expect(listRepProblems(exercise, setWristOffset(reps, 0.1))).toContain('handsLow');
  });

  it('counts nothing for hands that enter and leave the image above still elbows', () => {
    const heldArms = generateReps(exercise, { turnAngles: [55, 55, 55], endAngles: [55, 55, 55] });
    const frames = mapJoints(heldArms.slice(40), (joint, jointName, { joints, timestampMs }) => {
      if (!jointName.endsWith('Wrist')) return joint;
      const elbow = joints[jointName.replace('Wrist', 'Elbow')];
      const isVisible = timestampMs > 2000 && timestampMs < 3000;
      return isVisible ? { ...elbow, y: elbow.y - 0.2 } : undefined;
    });

    expect(gradeReps(exercise, hideJoints(frames, /Knee|Ankle/))).toEqual([]);
  });

  it('counts nothing for one arm while the other hangs', () => {
    expect(gradeReps(exercise, freezeJoints(reps, /left(Elbow|Wrist)/))).toEqual([]);
  });

  it('asks for both arms when one hangs', () => {
    expect(listRepProblems(exercise, freezeJoints(reps, /left(Elbow|Wrist)/))).toContain(
      'oneArmOnly',
    );
  });

  it('counts nothing for squats with the arms forward', () => {
    expect(gradeReps(exercise, generateReps('squat'))).toEqual([]);
  });
});

describe('armRaise', () => {
  it.each([0, 90])('counts front raises seen %i° from the side', (viewDegrees) => {
    const frames = generateReps('armRaise', { flareDegrees: 0, viewDegrees });

    expect(gradeReps('armRaise', frames)).toEqual(THREE_FULL_REPS);
  });

  it('counts low front raises that point at the camera', () => {
    const frames = generateReps('armRaise', { flareDegrees: 0, turnAngles: [65, 65, 65] });

    expect(gradeReps('armRaise', frames)).toEqual(Array(3).fill('partial'));
  });

  it('counts presses, the first of which starts at the hips', () => {
    const frames = generateReps('armRaise', {
      turnAngles: [165, 165, 165],
      endAngles: [90, 90, 90],
    });

    expect(gradeReps('armRaise', frames)).toEqual(THREE_FULL_REPS);
  });
});

describe('jumpingJack', () => {
  const armsAlone = freezeJoints(generateReps('jumpingJack'), /Knee|Ankle/);

  it('counts nothing while the feet stay together', () => {
    expect(gradeReps('jumpingJack', armsAlone)).toEqual([]);
  });

  it('counts nothing for presses from low elbows with the legs out of view', () => {
    const raises = generateReps('armRaise', { turnAngles: [165, 165, 165] });
    const presses = setWristOffset(hideJoints(raises, /Hip|Knee|Ankle/), -0.15);

    expect(gradeReps('jumpingJack', presses)).toEqual([]);
  });

  it('counts nothing for slow raises to shoulder height with the legs out of view', () => {
    const raises = generateReps('armRaise', { repDurationMs: 2500 });

    expect(gradeReps('jumpingJack', hideJoints(raises, /Knee|Ankle/))).toEqual([]);
  });

  it('counts slow overhead reps with the legs out of view', () => {
    const reps = generateReps('jumpingJack', { repDurationMs: 2500 });

    expect(gradeReps('jumpingJack', hideJoints(reps, /Knee|Ankle/))).toEqual(THREE_FULL_REPS);
  });

  it('asks for the feet to move when they stay together', () => {
    expect(listRepProblems('jumpingJack', armsAlone)).toContain('feetStill');
  });
});
