/** The moves of a Daily Reset, in the order in which they are performed. */
export const RESET_MOVES = [
  'deepBreaths',
  'neckTilts',
  'shoulderRolls',
  'armCircles',
  'sideBends',
  'torsoTwists',
  'hipCircles',
  'marching',
  'reachAndRelease',
] as const;

export type ResetMove = (typeof RESET_MOVES)[number];

export const STANCES = ['standing', 'seated'] as const;

export type Stance = (typeof STANCES)[number];
