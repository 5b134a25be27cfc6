import type { Appearance } from '../drawing/appearance';
import { getFacePose } from '../motion/facePose';
import type { FigurePose, Side } from '../rendering/figurePose';
import { scaleUniformly, type GridPoint } from '../rendering/geometry';
import { getLimbPose } from './limbPose';
import type { MoveFrame } from './moveAnimation';
import { RIG, STANDING_POSTURE, type Posture } from './posture';

/** Arms are children of the upper body. Legs are not, so the feet stay put as the pelvis moves. */
function getSidePose(side: Side, posture: Posture): FigurePose {
  'worklet';
  const { pelvisOffset, shoulderOffset, hipHalfWidth, turn, arms, legs } = posture;
  const direction = side === 'left' ? -1 : 1;
  const shoulderDistance = RIG.shoulderHalfWidth * (1 - 0.4 * turn ** 2) + shoulderOffset[0];
  const shoulder: GridPoint = [
    RIG.centerX + direction * shoulderDistance,
    RIG.shoulderY + shoulderOffset[1],
  ];
  const hip: GridPoint = [
    RIG.centerX + direction * hipHalfWidth + pelvisOffset[0],
    RIG.hipY + pelvisOffset[1],
  ];
  const footOffset = legs[side].end;
  const foot: GridPoint = [
    footOffset[0] - pelvisOffset[0],
    RIG.legLength + footOffset[1] - pelvisOffset[1],
  ];
  return {
    ...getLimbPose(`${side}Arm`, shoulder, arms[side], RIG.armLength),
    ...getLimbPose(`${side}Leg`, hip, { ...legs[side], end: foot }, RIG.legLength),
  };
}

/** Converts a frame of a move to the transforms of the rig's joints. */
export function getResetPose(appearance: Appearance, frame: MoveFrame): FigurePose {
  'worklet';
  const posture = { ...STANDING_POSTURE, ...frame.posture };
  const { pelvisOffset, lean, forwardLean, turn, headTilt, inhalation } = posture;
  const pose: FigurePose = {
    ...getFacePose(appearance, posture.happiness, posture.eyeClosure),
    ...getSidePose('left', posture),
    ...getSidePose('right', posture),
    aura: scaleUniformly(0.9 + 0.1 * inhalation),
    // Full-strength rays would compete with the arms and the guides.
    rays: { opacity: 0.35 },
    upperBody: {
      x: pelvisOffset[0],
      y: pelvisOffset[1],
      rotation: lean,
      scaleY: 1 - 0.07 * forwardLean,
    },
    torso: { scaleX: 1 + 0.22 * inhalation - 0.12 * turn ** 2, scaleY: 1 + 0.08 * inhalation },
    core: { x: 13 * turn, ...scaleUniformly(1 + 0.4 * inhalation - 0.2 * turn ** 2) },
    head: {
      x: 4 * turn,
      y: 9 * forwardLean - 6 * inhalation,
      rotation: headTilt,
      ...scaleUniformly(1 + 0.13 * forwardLean),
    },
    face: { x: 19 * turn, y: 8 * forwardLean - 6 * inhalation, scaleX: 1 - 0.24 * turn ** 2 },
    wings: { rotation: 10 * inhalation, scaleX: 1 - 0.35 * turn ** 2 },
    tail: { x: -10 * turn, rotation: 12 - 0.6 * lean },
  };
  frame.guideTransforms.forEach((transform, index) => {
    pose[`guide${index}`] = transform;
  });
  return pose;
}
