import type { PoseJointName } from '../../domain/workout/pose';
import type { placementColors } from '../../theme/placementColors';

type BodyStroke = [path: string, width: number, color: keyof typeof placementColors];

/** The person from above, in the inset of the placement drawing. */
export interface TopView {
  headX: number;
  torsoPath: string;
  limbsPath: string;
}

export interface ExerciseDrawing {
  /** A stick figure on a 24 × 24 grid. */
  icon: { head: { cx: number; cy: number }; path: string };
  /** The joints that the pose overlay highlights. */
  workingJoints: readonly PoseJointName[];
  /** The person of the placement drawing and the framing guide. */
  figure: {
    head: { cx: number; cy: number };
    /** In drawing order, from far to near. */
    strokes: BodyStroke[];
    /** Arrows that show the movement. */
    arrowPath: string;
  };
  /** A wedge from the phone's camera that encloses `figure`. */
  fieldOfViewPath: string;
  /** Only for an exercise that is not seen from the front. */
  topView?: TopView;
}
