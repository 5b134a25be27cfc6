import { useEffect, useEffectEvent, useState } from 'react';

import { getResetProgress, RESET_DURATION_MS } from '../../domain/dailyReset/resetTimeline';
import type { ResetRun } from '../../domain/records';
import { useActiveDuration } from '../../hooks/useActiveDuration';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useExitConfirmation } from '../../hooks/useExitConfirmation';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useActions } from '../../store/StoreContext';

interface ResetPlaybackOptions {
  run: ResetRun;
  /** Called once the store holds the reward of the completed run. */
  onCredited: () => void;
  /** Called when the user confirms leaving before the end. */
  onExit: () => void;
}

/** Times `run` and stores each finished move. A screen that is not visible pauses the run. */
export function useResetPlayback({ run, onCredited, onExit }: ResetPlaybackOptions) {
  const requestExitConfirmation = useExitConfirmation();
  const { recordResetProgress, reportError } = useActions();
  const isVisible = useIsScreenVisible();
  const [isPaused, setIsPaused] = useState(false);
  if (!isVisible && !isPaused) setIsPaused(true);

  const [confirmExit, isConfirmingExit] = useAsyncHandler(async () => {
    if (await requestExitConfirmation('dailyReset')) onExit();
  });

  const isPlaying = !isPaused && !isConfirmingExit;
  const progress = getResetProgress(useActiveDuration(isPlaying, RESET_DURATION_MS));
  const { completedMoveCount, isComplete } = progress;

  const saveProgress = useEffectEvent(async () => {
    await recordResetProgress(run, completedMoveCount);
    if (isComplete) onCredited();
  });

  useEffect(() => {
    if (completedMoveCount > 0) saveProgress().catch(reportError);
  }, [completedMoveCount, reportError]);

  return { progress, isPlaying, togglePause: () => setIsPaused(!isPaused), confirmExit };
}
