import {
  generateRepFrames,
  generateRestFrame,
  type RepFrameOptions,
} from '../../../../dev/pose/generateFrames';
import { hideJoints } from '../../../../dev/pose/transformFrames';
import type { Exercise, RepGrade } from '../../records';
import type { PoseFrame } from '../../workout/pose';
import type { RepProblem } from '../movement';
import { createRepCounter } from '../repCounter';

export const BEND_EXERCISES = ['pushup', 'squat'] as const;

export const THREE_FULL_REPS: RepGrade[] = ['full', 'full', 'full'];

const FRAME_INTERVAL_MS = 33;

/** Three full reps, unless `options` say otherwise. */
export function generateReps(exercise: Exercise, options?: Partial<RepFrameOptions>): PoseFrame[] {
  return generateRepFrames({ exercise, style: 'full', repCount: 3, ...options });
}

/** Returns the descent and the ascent of one full rep. */
export function generateRepHalves(exercise: Exercise): [PoseFrame[], PoseFrame[]] {
  const frames = generateReps(exercise, { repCount: 1 });
  return [frames.slice(0, frames.length / 2), frames.slice(frames.length / 2)];
}

export function repeatFrame(frame: PoseFrame, durationMs: number): PoseFrame[] {
  return Array.from({ length: durationMs / FRAME_INTERVAL_MS }, (_, frameIndex) => ({
    ...frame,
    timestampMs: frameIndex * FRAME_INTERVAL_MS,
  }));
}

export function generateRest(exercise: Exercise, durationMs: number): PoseFrame[] {
  return repeatFrame(generateRestFrame(exercise, 0), durationMs);
}

export function generateNoBody(durationMs: number): PoseFrame[] {
  return hideJoints(generateRest('squat', durationMs), /./);
}

/** Joins 30 fps sequences on one clock. */
export function concatenateFrames(...sequences: PoseFrame[][]): PoseFrame[] {
  return sequences
    .flat()
    .map((frame, frameIndex) => ({ ...frame, timestampMs: frameIndex * FRAME_INTERVAL_MS }));
}

export function gradeReps(exercise: Exercise, frames: PoseFrame[]): RepGrade[] {
  const counter = createRepCounter(exercise);
  return frames.flatMap((frame) => counter.processFrame(frame).completedRep ?? []);
}

export function listRepProblems(exercise: Exercise, frames: PoseFrame[]): RepProblem[] {
  const counter = createRepCounter(exercise);
  return frames.flatMap((frame) => counter.processFrame(frame).repProblem ?? []);
}
