import { Circle, G, Path } from 'react-native-svg';

import { EXERCISE_DRAWINGS } from '../../../components/exercise/exerciseDrawings';
import type { Exercise } from '../../../domain/records';
import { placementColors } from '../../../theme/placementColors';

interface ExerciseFigureProps {
  exercise: Exercise;
}

/** A person in mid-rep. The working limbs are amber, as they are in the pose overlay. */
export function ExerciseFigure({ exercise }: ExerciseFigureProps) {
  const { head, strokes, arrowPath } = EXERCISE_DRAWINGS[exercise].figure;
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {strokes.map(([path, width, color]) => (
        <Path key={path} d={path} stroke={placementColors[color]} strokeWidth={width} />
      ))}
      <Circle {...head} r={15} fill={placementColors.body} />
      <Path d={arrowPath} stroke={placementColors.farBody} strokeWidth={2.5} />
    </G>
  );
}
