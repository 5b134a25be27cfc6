import { useRef, useState } from 'react';

import type { Exercise, RepCounts, RepGrade } from '../../domain/records';
import { createRepCounter } from '../../domain/repCounter/repCounter';
import type { PoseFrame } from '../../domain/workout/pose';
import { countReps } from '../../domain/workout/workout';
import { advanceCueState, createCueState, type CueState } from '../../domain/workout/workoutCues';
import { useActions } from '../../store/StoreContext';
import type { DisplayedCue } from './cueTexts';
import { useWorkoutFeedback } from './useWorkoutFeedback';

interface TrackingSnapshot extends RepCounts {
  cue: DisplayedCue;
}

const INITIAL_SNAPSHOT: TrackingSnapshot = { fullReps: 0, partialReps: 0, cue: 'searching' };

/**
 * Turns camera frames into recorded reps and a cue. Only a new rep or cue causes a render. The
 * counts are kept here, so that they never wait for the store's queue.
 */
export function useRepTracking(exercise: Exercise) {
  const { recordRep, reportError } = useActions();
  const { announceRep, announceCue } = useWorkoutFeedback(exercise);
  const [repCounter] = useState(() => createRepCounter(exercise));
  const [{ cue, ...counts }, setSnapshot] = useState(INITIAL_SNAPSHOT);
  // The next frame can arrive before the state above has rendered.
  const snapshotRef = useRef(INITIAL_SNAPSHOT);
  const cueStateRef = useRef<CueState | null>(null);
  const isStoppedRef = useRef(false);

  function updateSnapshot(changes: Partial<TrackingSnapshot>): void {
    snapshotRef.current = { ...snapshotRef.current, ...changes };
    setSnapshot(snapshotRef.current);
  }

  function handleRep(grade: RepGrade, nextCue: DisplayedCue): void {
    const countKey = `${grade}Reps` as const;
    recordRep(exercise, grade).catch(reportError);
    updateSnapshot({ cue: nextCue, [countKey]: snapshotRef.current[countKey] + 1 });
    announceRep(grade, countReps(snapshotRef.current), nextCue);
  }

  function showCue(nextCue: DisplayedCue): void {
    if (nextCue === snapshotRef.current.cue) return;
    updateSnapshot({ cue: nextCue });
    announceCue(nextCue);
  }

  function handleFrame(frame: PoseFrame): void {
    if (isStoppedRef.current) return;
    const result = repCounter.processFrame(frame);
    const previousState = cueStateRef.current ?? createCueState(frame.timestampMs);
    cueStateRef.current = advanceCueState(previousState, result, frame.timestampMs);
    if (result.completedRep) handleRep(result.completedRep, cueStateRef.current.cue);
    else showCue(cueStateRef.current.cue);
  }

  function handleInterruption(): void {
    cueStateRef.current = null;
    showCue('interrupted');
  }

  function stopCounting(): void {
    isStoppedRef.current = true;
  }

  return { counts, cue, handleFrame, handleInterruption, stopCounting };
}
