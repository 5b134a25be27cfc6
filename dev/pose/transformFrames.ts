import {
  JOINT_NAMES,
  type PoseJoint,
  type PoseJointName,
  type PoseFrame,
} from '../../src/domain/workout/pose';

/** Replaces every visible joint with the result of `transformJoint`; undefined hides it. */
export function mapJoints(
  frames: PoseFrame[],
  transformJoint: (
    joint: PoseJoint,
    jointName: PoseJointName,
    frame: PoseFrame,
  ) => PoseJoint | undefined,
): PoseFrame[] {
  return frames.map((frame) => {
    const joints: PoseFrame['joints'] = {};
    for (const jointName of JOINT_NAMES) {
      const joint = frame.joints[jointName];
      const transformedJoint = joint && transformJoint(joint, jointName, frame);
      if (transformedJoint) joints[jointName] = transformedJoint;
    }
    return { ...frame, joints };
  });
}

export function mirrorFrames(frames: PoseFrame[]): PoseFrame[] {
  return mapJoints(frames, (joint) => ({ ...joint, x: 1 - joint.x }));
}

/** Scales the body about the centre of the image. */
export function scaleFrames(frames: PoseFrame[], scale: number): PoseFrame[] {
  return mapJoints(frames, ({ x, y, confidence }) => ({
    x: 0.5 + (x - 0.5) * scale,
    y: 0.5 + (y - 0.5) * scale,
    confidence,
  }));
}

/** Returns a repeatable source of numbers between 0 and 1: the Park-Miller generator. */
export function createSeededRandom(): () => number {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Drops each frame with the given `probability`, the same frames on every run. */
export function dropFrames(frames: PoseFrame[], probability: number): PoseFrame[] {
  const getRandom = createSeededRandom();
  return frames.filter(() => getRandom() >= probability);
}

/** Moves each joint by up to `amplitudePixels` on each axis, the same way on every run. */
export function addJitter(frames: PoseFrame[], amplitudePixels: number): PoseFrame[] {
  const getRandom = createSeededRandom();
  return mapJoints(frames, (joint, _, { imageWidth, imageHeight }) => ({
    ...joint,
    x: joint.x + ((2 * getRandom() - 1) * amplitudePixels) / imageWidth,
    y: joint.y + ((2 * getRandom() - 1) * amplitudePixels) / imageHeight,
  }));
}

export function hideJoints(frames: PoseFrame[], namePattern: RegExp): PoseFrame[] {
  return mapJoints(frames, (joint, jointName) => (namePattern.test(jointName) ? undefined : joint));
}

/** Keeps the joints that match `namePattern` where they are in the first frame. */
export function freezeJoints(frames: PoseFrame[], namePattern: RegExp): PoseFrame[] {
  return mapJoints(frames, (joint, jointName) =>
    namePattern.test(jointName) ? frames[0]?.joints[jointName] : joint,
  );
}

/** Turns the image clockwise by 90°, as from a phone on its side. */
export function rotateFrames(frames: PoseFrame[]): PoseFrame[] {
  return mapJoints(frames, (joint) => ({ ...joint, x: 1 - joint.y, y: joint.x })).map((frame) => ({
    ...frame,
    imageWidth: frame.imageHeight,
    imageHeight: frame.imageWidth,
  }));
}
