const MAX_CREATURE_SIZE = 240;
/** Height in points of everything other than the creature. */
const RESERVED_HEIGHT = 545;
const MIN_CREATURE_SIZE = 110;

/** Returns the largest creature that leaves room for a transfer screen's text and cards. */
export function getCreatureSize(screenHeight: number): number {
  return Math.max(MIN_CREATURE_SIZE, Math.min(MAX_CREATURE_SIZE, screenHeight - RESERVED_HEIGHT));
}
