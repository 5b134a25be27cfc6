import type { Exercise } from '../../src/domain/records';
import type { PoseFrame } from '../../src/domain/workout/pose';
import { projectBody, type BodyOptions } from './projectBody';

/** `tiring` straightens fully in the first half of the reps and only partly in the second. */
export type RepStyle = 'full' | 'shallow' | 'tiring';

export interface RepFrameOptions extends BodyOptions {
  style: RepStyle;
  repCount: number;
  repDurationMs?: number;
  framesPerSecond?: number;
  /** The elbow or knee angle at the bottom of each rep, in degrees. Overrides `style`. */
  bottomAngles?: number[];
  /** The elbow or knee angle at which each rep ends, in degrees. Overrides `style`. */
  topAngles?: number[];
}

const TOP_DEGREES = 170;
const TIRED_TOP_DEGREES = 140;
const BOTTOM_DEGREES: Record<RepStyle, number> = { full: 70, shallow: 125, tiring: 70 };

/** The pause at the top before the first rep and after the last. */
const HOLD_DURATION_MS = 400;

/** Returns the angle at each turn of the movement: top, bottom, top, ..., top. */
function listTurningAngles(options: RepFrameOptions): number[] {
  const { style, repCount, bottomAngles, topAngles } = options;
  const turningAngles = [TOP_DEGREES];
  for (let repIndex = 0; repIndex < repCount; repIndex++) {
    const isTired = style === 'tiring' && repIndex >= repCount / 2;
    turningAngles.push(
      bottomAngles?.[repIndex] ?? BOTTOM_DEGREES[style],
      topAngles?.[repIndex] ?? (isTired ? TIRED_TOP_DEGREES : TOP_DEGREES),
    );
  }
  return turningAngles;
}

/** Eases between the two angles around the fractional `index`, which is clamped to the array. */
function interpolateAngle(turningAngles: number[], index: number): number {
  const clampedIndex = Math.min(Math.max(index, 0), turningAngles.length - 1);
  const startAngle = turningAngles[Math.floor(clampedIndex)] ?? TOP_DEGREES;
  const endAngle = turningAngles[Math.ceil(clampedIndex)] ?? TOP_DEGREES;
  const progress = (1 - Math.cos(Math.PI * (clampedIndex % 1))) / 2;
  return startAngle + (endAngle - startAngle) * progress;
}

/** Returns the frames of a body that does `repCount` reps, with timestamps from 0. */
export function generateRepFrames(options: RepFrameOptions): PoseFrame[] {
  const { repCount, repDurationMs = 1200, framesPerSecond = 30 } = options;
  const turningAngles = listTurningAngles(options);
  const frameIntervalMs = 1000 / framesPerSecond;
  const durationMs = repCount * repDurationMs + 2 * HOLD_DURATION_MS;

  return Array.from({ length: Math.round(durationMs / frameIntervalMs) + 1 }, (_, frameIndex) => {
    const timestampMs = Math.round(frameIndex * frameIntervalMs);
    const turnIndex = (2 * (timestampMs - HOLD_DURATION_MS)) / repDurationMs;
    return projectBody(options, interpolateAngle(turningAngles, turnIndex), timestampMs);
  });
}

/** Returns a frame of the body at rest in the top position. */
export function generateTopFrame(exercise: Exercise, timestampMs: number): PoseFrame {
  return projectBody({ exercise }, TOP_DEGREES, timestampMs);
}
