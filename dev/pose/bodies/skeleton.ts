import type { PairedJoint } from '../../../src/domain/repCounter/body';

/** A position in metres from the point of the floor below the body's centre. */
export interface BodyPoint {
  forward: number;
  /** Distance from the sagittal plane. */
  outward: number;
  up: number;
}

/** One half of a symmetric body. */
export type Skeleton = Record<PairedJoint | 'Nose', BodyPoint>;

export interface SkeletonOptions {
  /** How far the working limbs turn outward: 0 moves them in the sagittal plane, 90 sideways. */
  flareDegrees: number;
  /** Push-ups on the knees. */
  isKneeling?: boolean;
}

/** A phone that faces the body's centre. Lengths are in metres. */
export interface CameraPlacement {
  /** 0 is the side view and 90 is the front view. */
  viewDegrees: number;
  cameraDistance: number;
  cameraHeight: number;
  /** How far the phone leans back. */
  cameraPitchDegrees: number;
}

export interface GeneratedBody {
  /** `angleDegrees` is the elbow or knee angle of a bend, or the arm elevation of a lift. */
  createSkeleton(angleDegrees: number, options: SkeletonOptions): Skeleton;
  angles: { rest: number; tiredRest: number; full: number; shallow: number };
  /** The position that Workout advises, and a typical flare. */
  defaults: SkeletonOptions & CameraPlacement;
}

/** Dimensions of an adult, in metres. */
export const UPPER_ARM = 0.29;
export const FOREARM = 0.27;
export const SHOULDER_TO_NOSE = 0.2;
export const TORSO = 0.5;
export const THIGH = 0.43;
export const SHIN = 0.43;
export const SHOULDER_HALF_WIDTH = 0.18;
export const HIP_HALF_WIDTH = 0.11;

export function calculateSine(degrees: number): number {
  return Math.sin((degrees * Math.PI) / 180);
}

export function calculateCosine(degrees: number): number {
  return Math.cos((degrees * Math.PI) / 180);
}

/** `elevationDegrees` is 0 downward and 180 upward; `azimuthDegrees` is 0 forward and 90 outward. */
export function movePoint(
  origin: BodyPoint,
  distance: number,
  elevationDegrees: number,
  azimuthDegrees = 0,
): BodyPoint {
  const horizontalDistance = distance * calculateSine(elevationDegrees);
  return {
    forward: origin.forward + horizontalDistance * calculateCosine(azimuthDegrees),
    outward: origin.outward + horizontalDistance * calculateSine(azimuthDegrees),
    up: origin.up - distance * calculateCosine(elevationDegrees),
  };
}

/** Returns the distance between the free ends of two segments that meet at `angleDegrees`. */
export function calculateSpan(firstLength: number, secondLength: number, angleDegrees: number) {
  const cosine = calculateCosine(angleDegrees);
  return Math.sqrt(firstLength ** 2 + secondLength ** 2 - 2 * firstLength * secondLength * cosine);
}

function addScaled(base: BodyPoint, vector: BodyPoint, factor: number): BodyPoint {
  return {
    forward: base.forward + factor * vector.forward,
    outward: base.outward + factor * vector.outward,
    up: base.up + factor * vector.up,
  };
}

function calculateDotProduct(first: BodyPoint, second: BodyPoint): number {
  return first.forward * second.forward + first.outward * second.outward + first.up * second.up;
}

/** Returns the joint between segments from `start` and `end` that points to `azimuthDegrees`. */
export function solveHinge(
  [start, startLength]: [BodyPoint, number],
  [end, endLength]: [BodyPoint, number],
  azimuthDegrees: number,
): BodyPoint {
  const axis = addScaled(end, start, -1);
  const spanSquared = calculateDotProduct(axis, axis);
  const axisFraction = (startLength ** 2 - endLength ** 2 + spanSquared) / (2 * spanSquared);
  const offsetSquared = Math.max(0, startLength ** 2 - axisFraction ** 2 * spanSquared);
  const direction = movePoint({ forward: 0, outward: 0, up: 0 }, 1, 90, azimuthDegrees);
  const normal = addScaled(direction, axis, -calculateDotProduct(direction, axis) / spanSquared);
  const normalFactor = Math.sqrt(offsetSquared / calculateDotProduct(normal, normal));
  return addScaled(addScaled(start, axis, axisFraction), normal, normalFactor);
}
