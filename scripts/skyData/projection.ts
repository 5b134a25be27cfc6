/** Right ascension and declination, in degrees. */
export type SkyPosition = [rightAscension: number, declination: number];

type Vector = [x: number, y: number, z: number];

function toUnitVector([rightAscension, declination]: SkyPosition): Vector {
  const longitude = (rightAscension * Math.PI) / 180;
  const latitude = (declination * Math.PI) / 180;
  return [
    Math.cos(latitude) * Math.cos(longitude),
    Math.cos(latitude) * Math.sin(longitude),
    Math.sin(latitude),
  ];
}

/** The mean direction. Averaging vectors, unlike angles, also holds at a pole and across 0h. */
function calculateCenter(positions: SkyPosition[]): SkyPosition {
  const [x, y, z] = positions
    .map(toUnitVector)
    .reduce((sum, vector) => [sum[0] + vector[0], sum[1] + vector[1], sum[2] + vector[2]]);
  return [(Math.atan2(y, x) * 180) / Math.PI, (Math.atan2(z, Math.hypot(x, y)) * 180) / Math.PI];
}

function calculateDotProduct(left: Vector, right: Vector): number {
  return left[0] * right[0] + left[1] * right[1] + left[2] * right[2];
}

/**
 * Returns the stereographic projection centered on `positions`, which preserves angles. Its x grows
 * to the west and its y to the south, as on a screen held up to the sky.
 */
export function createProjection(positions: SkyPosition[]) {
  const [rightAscension, declination] = calculateCenter(positions);
  const forward = toUnitVector([rightAscension, declination]);
  const west = toUnitVector([rightAscension - 90, 0]);
  const south = toUnitVector([rightAscension, declination - 90]);

  return function projectPosition(position: SkyPosition) {
    const vector = toUnitVector(position);
    const scale = 2 / (1 + calculateDotProduct(vector, forward));
    return {
      x: scale * calculateDotProduct(vector, west),
      y: scale * calculateDotProduct(vector, south),
    };
  };
}
