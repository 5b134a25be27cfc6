/** Returns the path of the light fill, whose wavy surface is centered on `surfaceY`. */
export function createLightWavePath(surfaceY: number): string {
  'worklet';
  return `M80 ${surfaceY}q20 -8 40 0t40 0t40 0t40 0V270H80Z`;
}
