/** Returns a sine wave from -1 to 1 that is 0 and rising at each whole `cycles`. */
export function getSine(cycles: number): number {
  'worklet';
  return Math.sin(2 * Math.PI * cycles);
}

/** Returns a cosine wave from -1 to 1 that is 1 at each whole `cycles`. */
export function getCosine(cycles: number): number {
  'worklet';
  return Math.cos(2 * Math.PI * cycles);
}

/** Eases from 0 to 1 as `position` goes from `start` to `end`, and is constant outside. */
export function getRamp(position: number, start: number, end: number): number {
  'worklet';
  const fraction = Math.min(1, Math.max(0, (position - start) / (end - start)));
  return (1 - Math.cos(Math.PI * fraction)) / 2;
}

/** Eases from 0 to 1 and back as `position` goes from `start` to `end`, and is 0 outside. */
export function getPulse(position: number, start: number, end: number): number {
  'worklet';
  const middle = (start + end) / 2;
  return getRamp(position, start, middle) - getRamp(position, middle, end);
}

/** Over a `phase` of 0 to 1, `right` eases to 1, holds and returns to 0, and then `left` does. */
export function getAlternatingHolds(phase: number): { right: number; left: number } {
  'worklet';
  return {
    right: getRamp(phase, 0, 0.17) - getRamp(phase, 0.33, 0.5),
    left: getRamp(phase, 0.5, 0.67) - getRamp(phase, 0.83, 1),
  };
}
