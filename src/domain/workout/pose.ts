export const JOINT_NAMES = [
  'nose',
  'leftShoulder',
  'rightShoulder',
  'leftElbow',
  'rightElbow',
  'leftWrist',
  'rightWrist',
  'leftHip',
  'rightHip',
  'leftKnee',
  'rightKnee',
  'leftAnkle',
  'rightAnkle',
] as const;

export type PoseJointName = (typeof JOINT_NAMES)[number];

/** `x` and `y` run from 0 to 1 across the upright image, with the origin at the top left. */
export interface PoseJoint {
  x: number;
  y: number;
  confidence: number;
}

/** The joints of one person in one camera frame. `joints` is empty when no body is detected. */
export interface PoseFrame {
  /** Presentation time of the frame, not epoch time. */
  timestampMs: number;
  imageWidth: number;
  imageHeight: number;
  joints: Partial<Record<PoseJointName, PoseJoint>>;
}
