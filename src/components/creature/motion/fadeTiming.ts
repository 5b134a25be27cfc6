import { ReduceMotion } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '../../../theme/motion';

/** A fade is what replaces movement under Reduce Motion, so it always plays. */
export const FADE_TIMING = { duration: FADE_DURATION_MS, reduceMotion: ReduceMotion.Never };
