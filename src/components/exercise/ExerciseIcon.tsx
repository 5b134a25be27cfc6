import { StyleSheet } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import type { Exercise } from '../../domain/records';
import { EXERCISE_DRAWINGS } from './exerciseDrawings';

interface ExerciseIconProps {
  exercise: Exercise;
  size: number;
  color: string;
}

export function ExerciseIcon({ exercise, size, color }: ExerciseIconProps) {
  const { head, path } = EXERCISE_DRAWINGS[exercise].icon;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={styles.icon}>
      <Circle {...head} r={2.6} fill={color} />
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={2.3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
