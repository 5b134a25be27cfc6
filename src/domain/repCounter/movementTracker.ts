import type { Body } from './body';
import { MAX_UPRIGHT_TILT_DEGREES } from './geometry';
import type { FrameResult, Movement } from './movement';

/** Takes the filtered joints of each frame, in time order. */
export type MovementTracker = (body: Body, timestampMs: number) => FrameResult;

/** A rep survives this long without a visible limb: joints are often lost as the limb turns. */
export const TRACKING_TIMEOUT_MS = 2000;

/** A wrong posture that lasts this long is real and ends the set; a shorter one is jitter. */
const POSTURE_TIMEOUT_MS = 300;

/** A roll this close to 90° is a phone on its side. A plank in an upright image is at about 70°. */
const SIDEWAYS_TOLERANCE_DEGREES = 15;

/** Bridges the part of a rep in which the roll cannot be measured. */
const SIDEWAYS_TIMEOUT_MS = 3000;

export function createMovementTracker<Sample extends object>(
  movement: Movement<Sample>,
): MovementTracker {
  let detectRep = movement.createDetector();
  let lastInPositionMs = -Infinity;
  let lastSidewaysMs = -Infinity;

  function trackRoll(body: Body, timestampMs: number): boolean {
    const rollDegrees = movement.measureRoll(body) ?? NaN;
    if (Math.abs(rollDegrees - 90) < SIDEWAYS_TOLERANCE_DEGREES) lastSidewaysMs = timestampMs;
    if (rollDegrees < MAX_UPRIGHT_TILT_DEGREES) lastSidewaysMs = -Infinity;
    return timestampMs - lastSidewaysMs < SIDEWAYS_TIMEOUT_MS;
  }

  function trackMovement(body: Body, timestampMs: number): FrameResult {
    const hasBody = Object.keys(body).length > 0;
    const sample = hasBody ? movement.measureBody(body, timestampMs) : 'noBody';
    const timeoutMs = sample === 'outOfPosition' ? POSTURE_TIMEOUT_MS : TRACKING_TIMEOUT_MS;
    if (timestampMs - lastInPositionMs > timeoutMs) detectRep = movement.createDetector();
    if (typeof sample === 'string') return { tracking: sample, completedRep: null };

    lastInPositionMs = timestampMs;
    return { tracking: 'inPosition', completedRep: null, ...detectRep(sample) };
  }

  // The roll changes only the status, so a wrong estimate of it loses no rep.
  return function trackBody(body, timestampMs) {
    const result = trackMovement(body, timestampMs);
    return trackRoll(body, timestampMs) ? { ...result, tracking: 'phoneSideways' } : result;
  };
}
