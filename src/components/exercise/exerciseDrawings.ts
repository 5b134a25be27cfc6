import type { Exercise } from '../../domain/records';
import { JOINT_NAMES } from '../../domain/workout/pose';
import type { ExerciseDrawing } from './exerciseDrawing';

const ARM_JOINTS = JOINT_NAMES.filter((jointName) => /Shoulder|Elbow|Wrist/.test(jointName));
const LEG_JOINTS = JOINT_NAMES.filter((jointName) => /Hip|Knee|Ankle/.test(jointName));

const DOUBLE_ARROW_PATH = 'm-6 6 6-6 6 6 m-6-6 v32 m-6-6 6 6 6-6';

export const EXERCISE_DRAWINGS: Record<Exercise, ExerciseDrawing> = {
  pushup: {
    icon: { head: { cx: 3.4, cy: 8 }, path: 'M7.5 18.5v-8l15 8' },
    workingJoints: ARM_JOINTS,
    figure: {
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
      arrowPath: `M238 100 ${DOUBLE_ARROW_PATH}`,
    },
    placement: { surface: 'floor', distanceMeters: 2 },
    partialRepIcon: 'arrow-down-circle',
  },
  squat: {
    icon: { head: { cx: 12, cy: 3.4 }, path: 'M20 8.5h-9.5L6.5 15l8 1-2.5 6.5h3' },
    workingJoints: LEG_JOINTS,
    figure: {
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
      arrowPath: `M314 104 ${DOUBLE_ARROW_PATH}`,
    },
    placement: { surface: 'floor', distanceMeters: 2 },
    partialRepIcon: 'arrow-down-circle',
  },
  jumpingJack: {
    icon: { head: { cx: 12, cy: 3.6 }, path: 'M3.5 3 12 9.5 20.5 3 M12 9v5.5 M6 22.5l6-8 6 8' },
    workingJoints: [...ARM_JOINTS, ...LEG_JOINTS],
    figure: {
      head: { cx: 250, cy: 66 },
      strokes: [
        ['M250 90V76', 10, 'farBody'],
        ['M243 146 229 179 217 210 208 212', 14, 'workingLimb'],
        ['M257 146 271 179 283 210 292 212', 14, 'workingLimb'],
        ['M238 96 214 78 203 52', 11, 'workingLimb'],
        ['M262 96 286 78 297 52', 11, 'workingLimb'],
        ['M250 104V136', 34, 'shirt'],
      ],
      arrowPath: 'M198 134q-18-20-11-46 m-8 5 8-6 5 9 M302 134q18-20 11-46 m8 5-8-6-5 9',
    },
    placement: { surface: 'floor', distanceMeters: 3 },
    partialRepIcon: 'arrow-up-circle',
  },
  armRaise: {
    icon: {
      head: { cx: 12, cy: 3.6 },
      path: 'M2 7l10 2 10-2 M12 9v7 M7.5 22.5V16h9v6.5',
    },
    workingJoints: ARM_JOINTS,
    figure: {
      head: { cx: 250, cy: 66 },
      strokes: [
        ['M232 112h36v40h-36Z', 16, 'mat'],
        ['M220 163h60 M225 163v44 M275 163v44', 7, 'mat'],
        ['M250 90V76', 10, 'farBody'],
        ['M237 99 208 96 180 88', 11, 'workingLimb'],
        ['M263 99 292 96 320 88', 11, 'workingLimb'],
        ['M250 106V142', 36, 'shirt'],
        ['M242 155 238 168V212 M258 155 262 168V212', 15, 'body'],
      ],
      arrowPath: 'M196 146q-16-14-16-36 m-7 7 7-8 7 8 M304 146q16-14 16-36 m7 7-7-8-7 8',
    },
    placement: { surface: 'table' },
    partialRepIcon: 'arrow-up-circle',
  },
};
