import { RESET_MOVES, type ResetMove } from './resetMoves';

const MOVE_DURATION_MS = 60_000;
export const RESET_DURATION_MS = RESET_MOVES.length * MOVE_DURATION_MS;

export interface ResetProgress {
  /** The move in progress. The last move stays current once the run is complete. */
  move: ResetMove;
  moveIndex: number;
  /** Null during the last move. */
  nextMove: ResetMove | null;
  /** From 0 at the start of `move` to 1 at its end. */
  moveFraction: number;
  remainingMoveMs: number;
  completedMoveCount: number;
  isComplete: boolean;
}

/** `activeMs` is the duration of the run so far, without its pauses. */
export function getResetProgress(activeMs: number): ResetProgress {
  const elapsedMs = Math.min(activeMs, RESET_DURATION_MS);
  const completedMoveCount = Math.floor(elapsedMs / MOVE_DURATION_MS);
  const moveIndex = Math.min(completedMoveCount, RESET_MOVES.length - 1);
  const move = RESET_MOVES[moveIndex];
  if (!move) throw new RangeError(`activeMs must be at least 0, received ${activeMs}`);

  const moveElapsedMs = elapsedMs - moveIndex * MOVE_DURATION_MS;
  return {
    move,
    moveIndex,
    nextMove: RESET_MOVES[moveIndex + 1] ?? null,
    moveFraction: moveElapsedMs / MOVE_DURATION_MS,
    remainingMoveMs: MOVE_DURATION_MS - moveElapsedMs,
    completedMoveCount,
    isComplete: elapsedMs === RESET_DURATION_MS,
  };
}
