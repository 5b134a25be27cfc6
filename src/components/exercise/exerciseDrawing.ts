import type { PoseJointName } from '../../domain/workout/pose';
import type { placementColors } from '../../theme/placementColors';

type BodyStroke = [path: string, width: number, color: keyof typeof placementColors];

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
  /** Where the phone stands. */
  placement: { surface: 'table' } | { surface: 'floor'; distanceMeters: number };
  /** The direction in which a partial rep has to go further. */
  partialRepIcon: 'arrow-down-circle' | 'arrow-up-circle';
}
