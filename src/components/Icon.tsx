import Ionicons from '@expo/vector-icons/Ionicons';

import type { Exercise } from '../domain/records';
import { EXERCISE_DRAWINGS } from './exercise/exerciseDrawings';
import { ExerciseIcon } from './exercise/ExerciseIcon';

/** An Ionicons glyph, or an exercise's stick figure. */
export type IconName = keyof typeof Ionicons.glyphMap | Exercise;

interface IconProps {
  name: IconName;
  size: number;
  color: string;
}

function isExercise(name: IconName): name is Exercise {
  return name in EXERCISE_DRAWINGS;
}

/** A decorative icon, hidden from VoiceOver. */
export function Icon({ name, ...props }: IconProps) {
  if (isExercise(name)) return <ExerciseIcon exercise={name} {...props} />;
  return <Ionicons aria-hidden name={name} {...props} />;
}
