import type { Exercise } from '../src/domain/records';
import type { RepProblem } from '../src/domain/repCounter/movement';
import type { PoseFrame, PoseJointName } from '../src/domain/workout/pose';
import { generateRepFrames, type RepFrameOptions } from './pose/generateFrames';
import { freezeJoints, hideJoints, mapJoints, rotateFrames } from './pose/transformFrames';

/** The shoulders' fall as a fraction of the elbows' rise, which makes it about 25 cm. */
const SINK_TO_RISE_RATIO = 0.8;

/** One full rep, unless `options` say otherwise. */
function generateReps(exercise: Exercise, options?: Partial<RepFrameOptions>): PoseFrame[] {
  return generateRepFrames({ exercise, style: 'full', repCount: 1, ...options });
}

function getElbowName(jointName: PoseJointName): PoseJointName {
  return jointName.startsWith('left') ? 'leftElbow' : 'rightElbow';
}

/** Returns how far `jointName` is in `frame` from its position in the first of `frames`. */
function measureOffset(frames: PoseFrame[], frame: PoseFrame, jointName: PoseJointName) {
  const start = frames[0]?.joints[jointName];
  const current = frame.joints[jointName];
  if (!start || !current) throw new Error(`${jointName} is hidden at ${frame.timestampMs} ms`);
  return { x: current.x - start.x, y: current.y - start.y };
}

/** Turns a lift into a curl: each forearm rotates as before, about an elbow that stays down. */
function convertToCurl(frames: PoseFrame[]): PoseFrame[] {
  return mapJoints(frames, (joint, jointName, frame) => {
    if (!/Elbow|Wrist/.test(jointName)) return joint;
    const offset = measureOffset(frames, frame, getElbowName(jointName));
    return { ...joint, x: joint.x - offset.x, y: joint.y - offset.y };
  });
}

/** Turns a lift into a row: each forearm hangs from its elbow as it does in the first frame. */
function convertToRow(frames: PoseFrame[]): PoseFrame[] {
  return mapJoints(freezeJoints(frames, /Wrist/), (joint, jointName, frame) => {
    if (!jointName.endsWith('Wrist')) return joint;
    const offset = measureOffset(frames, frame, getElbowName(jointName));
    return { ...joint, x: joint.x + offset.x, y: joint.y + offset.y };
  });
}

/** Lowers the head, shoulders and arms as the arms rise. */
function sinkUpperBody(frames: PoseFrame[]): PoseFrame[] {
  return mapJoints(frames, (joint, jointName, frame) => {
    if (/Hip|Knee|Ankle/.test(jointName)) return joint;
    const riseY = -measureOffset(frames, frame, 'leftElbow').y;
    return { ...joint, y: joint.y + SINK_TO_RISE_RATIO * riseY };
  });
}

interface UncountedMovement {
  exercise: Exercise;
  generateFrames: () => PoseFrame[];
}

/** For each reason why the counter cannot count or grade, one movement that has it. */
export const UNCOUNTED_MOVEMENTS: Record<RepProblem | 'phoneSideways', UncountedMovement> = {
  phoneSideways: {
    exercise: 'squat',
    generateFrames: () => rotateFrames(generateReps('squat')),
  },
  depthHidden: {
    exercise: 'pushup',
    generateFrames: () =>
      generateReps('pushup', { turnAngles: [132], viewDegrees: 90, flareDegrees: 0 }),
  },
  topLow: {
    exercise: 'squat',
    generateFrames: () => generateReps('squat', { repCount: 4, endAngles: Array(4).fill(105) }),
  },
  armsLow: {
    exercise: 'armRaise',
    generateFrames: () => convertToCurl(generateReps('armRaise', { turnAngles: [160] })),
  },
  handsLow: {
    exercise: 'armRaise',
    generateFrames: () => convertToRow(generateReps('armRaise', { cameraDistance: 2 })),
  },
  oneArmOnly: {
    exercise: 'armRaise',
    generateFrames: () => freezeJoints(generateReps('armRaise'), /left(Elbow|Wrist)/),
  },
  feetStill: {
    exercise: 'jumpingJack',
    generateFrames: () => freezeJoints(generateReps('jumpingJack'), /Knee|Ankle/),
  },
  feetHidden: {
    exercise: 'jumpingJack',
    generateFrames: () =>
      hideJoints(generateReps('armRaise', { repDurationMs: 2500 }), /Knee|Ankle/),
  },
  bodySinking: {
    exercise: 'armRaise',
    generateFrames: () => sinkUpperBody(generateReps('armRaise')),
  },
};
