/** A position in pixels. `y` grows downward. */
export interface Point {
  x: number;
  y: number;
}

export const DEGREES_PER_RADIAN = 180 / Math.PI;

export function calculateDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns the angle at `vertex` in degrees: 180 when the three points are in a line. */
export function calculateAngle(start: Point, vertex: Point, end: Point): number {
  const startDirection = Math.atan2(start.y - vertex.y, start.x - vertex.x);
  const endDirection = Math.atan2(end.y - vertex.y, end.x - vertex.x);
  const degrees = Math.abs(startDirection - endDirection) * DEGREES_PER_RADIAN;
  return Math.min(degrees, 360 - degrees);
}

/** Returns the angle from vertical in degrees: 0 when `upper` is straight above `lower`. */
export function calculateTilt(upper: Point, lower: Point): number {
  return Math.atan2(Math.abs(upper.x - lower.x), lower.y - upper.y) * DEGREES_PER_RADIAN;
}

/** A body axis within this angle of vertical is upright. It allows for a tilted phone. */
export const MAX_UPRIGHT_TILT_DEGREES = 40;
