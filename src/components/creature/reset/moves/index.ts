import type { ResetMove } from '../../../../domain/dailyReset/resetMoves';
import type { MoveAnimations } from '../moveAnimation';
import { armCircles } from './armCircles';
import { deepBreaths } from './deepBreaths';
import { hipCircles } from './hipCircles';
import { marching } from './marching';
import { neckTilts } from './neckTilts';
import { reachAndRelease } from './reachAndRelease';
import { shoulderRolls } from './shoulderRolls';
import { sideBends } from './sideBends';
import { torsoTwists } from './torsoTwists';

export const MOVE_ANIMATIONS: Record<ResetMove, MoveAnimations> = {
  deepBreaths,
  neckTilts,
  shoulderRolls,
  armCircles,
  sideBends,
  torsoTwists,
  hipCircles,
  marching,
  reachAndRelease,
};
