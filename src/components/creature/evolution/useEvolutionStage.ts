import { useEffect, useEffectEvent, useState } from 'react';

import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { FADE_DURATION_MS } from '../../../theme/motion';

/** The new form is shown from 'crossFading' on, and alone from 'celebrating' on. */
type EvolutionStage = 'waiting' | 'brightening' | 'crossFading' | 'celebrating' | 'idle';

export const BRIGHTENING_DURATION_MS = 1000;

const TRANSITIONS = {
  // The wait lets the screen's own transition finish.
  waiting: { durationMs: 400, nextStage: 'brightening' },
  brightening: { durationMs: BRIGHTENING_DURATION_MS, nextStage: 'crossFading' },
  crossFading: { durationMs: FADE_DURATION_MS, nextStage: 'celebrating' },
  celebrating: { durationMs: 2800, nextStage: 'idle' },
} as const;

/** Advances through the stages while the screen is visible, and calls `onReveal` once. */
export function useEvolutionStage(onReveal?: () => void): EvolutionStage {
  const isScreenVisible = useIsScreenVisible();
  const [stage, setStage] = useState<EvolutionStage>('waiting');

  const enterStage = useEffectEvent((nextStage: EvolutionStage) => {
    setStage(nextStage);
    if (nextStage === 'celebrating') onReveal?.();
  });

  useEffect(() => {
    if (!isScreenVisible || stage === 'idle') return;
    const { durationMs, nextStage } = TRANSITIONS[stage];
    const timeout = setTimeout(() => enterStage(nextStage), durationMs);
    return () => clearTimeout(timeout);
  }, [isScreenVisible, stage]);

  return stage;
}
