/** Side of the square grid that the creature is drawn on. Coordinates are in its units. */
export const GRID_SIZE = 320;

export type GridPoint = readonly [x: number, y: number];

export type GridBounds = readonly [left: number, top: number, right: number, bottom: number];

export const GRID_CENTER: GridPoint = [GRID_SIZE / 2, GRID_SIZE / 2];

export const GRID_BOUNDS: GridBounds = [0, 0, GRID_SIZE, GRID_SIZE];

/** Scales, then rotates about a pivot, then translates. An omitted field has no effect. */
export interface PartTransform {
  x?: number;
  y?: number;
  /** Degrees, clockwise. */
  rotation?: number;
  scaleX?: number;
  scaleY?: number;
  opacity?: number;
}

export function scaleUniformly(scale: number): PartTransform {
  'worklet';
  return { scaleX: scale, scaleY: scale };
}
