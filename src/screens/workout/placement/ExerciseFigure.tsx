import { Circle, G, Path } from 'react-native-svg';

import type { Exercise } from '../../../domain/records';
import { placementColors } from '../../../theme/placementColors';

interface ExerciseFigureProps {
  exercise: Exercise;
}

type BodyStroke = [path: string, width: number, color: keyof typeof placementColors];

interface FigureShape {
  head: { cx: number; cy: number };
  /** In drawing order: the far limbs, the neck and torso, the near limbs. */
  strokes: BodyStroke[];
  /** The tip of the upward arrowhead. */
  arrowStart: string;
}

const FIGURES: Record<Exercise, FigureShape> = {
  pushup: {
    head: { cx: 161, cy: 131 },
    strokes: [
      ['M196 146 200 175 197 201 188 203', 11, 'farWorkingLimb'],
      ['M256 163 295 178 330 190 328 203', 12, 'farBody'],
      ['M186 143 168 135', 10, 'farBody'],
      ['M250 163 285 179', 21, 'body'],
      ['M287 181 318 196 313 213', 13, 'body'],
      ['M194 146 248 162', 27, 'shirt'],
      ['M191 147 192 182 184 212 173 214', 12, 'workingLimb'],
    ],
    arrowStart: '238 100',
  },
  squat: {
    head: { cx: 242, cy: 66 },
    strokes: [
      ['M248 95 219 94 192 88', 10, 'farBody'],
      ['M278 152 238 155', 18, 'farWorkingLimb'],
      ['M237 156 267 200 252 203', 13, 'farWorkingLimb'],
      ['M251 92 245 74', 10, 'farBody'],
      ['M276 154 229 167', 21, 'workingLimb'],
      ['M227 168 248 211 231 214', 14, 'workingLimb'],
      ['M255 101 276 147', 27, 'shirt'],
      ['M253 101 221 107 191 103', 11, 'body'],
    ],
    arrowStart: '314 104',
  },
};

const DOUBLE_ARROW_PATH = 'm-6 6 6-6 6 6 m-6-6 v32 m-6-6 6 6 6-6';

/** A person facing the phone. The working limbs are amber, as they are in the pose overlay. */
export function ExerciseFigure({ exercise }: ExerciseFigureProps) {
  const { head, strokes, arrowStart } = FIGURES[exercise];
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {strokes.map(([path, width, color]) => (
        <Path key={path} d={path} stroke={placementColors[color]} strokeWidth={width} />
      ))}
      <Circle {...head} r={15} fill={placementColors.body} />
      <Path
        d={`M${arrowStart} ${DOUBLE_ARROW_PATH}`}
        stroke={placementColors.farBody}
        strokeWidth={2.5}
      />
    </G>
  );
}
