import type { Exercise } from '../../src/domain/records';
import type { PoseFrame } from '../../src/domain/workout/pose';
import { GENERATED_BODIES, projectBody, type BodyOptions } from './projectBody';

/** `tiring` returns fully in the first half of the reps and only partly in the second. */
export type RepStyle = 'full' | 'shallow' | 'tiring';

export interface RepFrameOptions extends BodyOptions {
  style: RepStyle;
  repCount: number;
  repDurationMs?: number;
  framesPerSecond?: number;
  /** The angle at which each rep turns back, in degrees. Overrides `style`. */
  turnAngles?: number[];
  /** The angle at which each rep ends, in degrees. Overrides `style`. */
  endAngles?: number[];
}

/** The pause before the first rep and after the last. */
const HOLD_DURATION_MS = 400;

const DEFAULT_REP_DURATION_MS = 1200;

/** Returns the time at which the rep at `repIndex` turns back. */
export function getTurnTimeMs(repIndex: number, repDurationMs = DEFAULT_REP_DURATION_MS): number {
  return HOLD_DURATION_MS + (repIndex + 0.5) * repDurationMs;
}

/** Returns the angle at each turn of the movement: rest, turn, rest, ..., rest. */
function listTurningAngles(options: RepFrameOptions): number[] {
  const { style, repCount, turnAngles, endAngles } = options;
  const { angles } = GENERATED_BODIES[options.exercise];
  const turningAngles = [angles.rest];
  for (let repIndex = 0; repIndex < repCount; repIndex++) {
    const isTired = style === 'tiring' && repIndex >= repCount / 2;
    turningAngles.push(
      turnAngles?.[repIndex] ?? (style === 'shallow' ? angles.shallow : angles.full),
      endAngles?.[repIndex] ?? (isTired ? angles.tiredRest : angles.rest),
    );
  }
  return turningAngles;
}

/** Eases between the two angles around the fractional `index`, which is clamped to the array. */
function interpolateAngle(turningAngles: number[], index: number): number {
  const clampedIndex = Math.min(Math.max(index, 0), turningAngles.length - 1);
  const startAngle = turningAngles[Math.floor(clampedIndex)] ?? NaN;
  const endAngle = turningAngles[Math.ceil(clampedIndex)] ?? NaN;
  const progress = (1 - Math.cos(Math.PI * (clampedIndex % 1))) / 2;
  return startAngle + (endAngle - startAngle) * progress;
}

/** Returns the frames of a body that does `repCount` reps, with timestamps from 0. */
export function generateRepFrames(options: RepFrameOptions): PoseFrame[] {
  const { repCount, repDurationMs = DEFAULT_REP_DURATION_MS, framesPerSecond = 30 } = options;
  const turningAngles = listTurningAngles(options);
  const frameIntervalMs = 1000 / framesPerSecond;
  const durationMs = repCount * repDurationMs + 2 * HOLD_DURATION_MS;

  return Array.from({ length: Math.round(durationMs / frameIntervalMs) + 1 }, (_, frameIndex) => {
    const timestampMs = Math.round(frameIndex * frameIntervalMs);
    const turnIndex = (2 * (timestampMs - HOLD_DURATION_MS)) / repDurationMs;
    return projectBody(options, interpolateAngle(turningAngles, turnIndex), timestampMs);
  });
}

/** Returns a frame of the body in the position from which a rep starts. */
export function generateRestFrame(exercise: Exercise, timestampMs: number): PoseFrame {
  return projectBody({ exercise }, GENERATED_BODIES[exercise].angles.rest, timestampMs);
}
