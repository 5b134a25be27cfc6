import type { PartTransform } from './geometry';

export type Side = 'left' | 'right';

export type JointName =
  | 'aura'
  | 'rays'
  | `sparkle${number}`
  | 'figure'
  | 'wings'
  | 'tail'
  | 'arms'
  | `${Side}${'Arm' | 'Forearm' | 'Leg' | 'Shin'}`
  | 'head'
  | 'ears'
  | 'crown'
  | 'face'
  | 'calmFace'
  | 'happyFace'
  | 'openEyes'
  | 'closedEyes';

/** One frame of the creature. A joint that is omitted stays as it is drawn. */
export type FigurePose = Partial<Record<JointName, PartTransform>>;
