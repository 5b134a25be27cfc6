import type { PartTransform } from './geometry';

/** A side of the screen. The creature is the user's mirror image, so it is the user's side too. */
export type Side = 'left' | 'right';

export type LimbName = `${Side}${'Arm' | 'Leg'}`;

export type JointName =
  | 'aura'
  | 'rays'
  | `sparkle${number}`
  | 'figure'
  | 'wings'
  | 'tail'
  | 'arms'
  | 'head'
  | 'ears'
  | 'crown'
  | 'face'
  | 'calmFace'
  | 'happyFace'
  | 'openEyes'
  | 'closedEyes'
  // Only the Daily Reset rig has the following joints.
  | 'upperBody'
  | 'torso'
  | 'core'
  | `${LimbName}${'Upper' | 'Lower'}`
  | `guide${number}`;

/** One frame of the creature. A joint that is omitted stays as it is drawn. */
export type FigurePose = Partial<Record<JointName, PartTransform>>;
