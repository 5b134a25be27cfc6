import type { RepCounts } from '../../src/domain/records';
import { createRepCounter } from '../../src/domain/repCounter/repCounter';
import type { NamedClip } from './loadClips';

export interface ClipResult extends NamedClip, RepCounts {
  repCount: number;
}

export interface Accuracy {
  /** Clips labelled with at least one rep. */
  positiveClipCount: number;
  exactClipCount: number;
  expectedRepCount: number;
  /** Missed plus surplus reps in the positive clips. */
  absoluteError: number;
  /** Clips labelled with no reps. */
  negativeClipCount: number;
  falseRepCount: number;
}

/** Streams the frames through a new counter, as Workout does. */
export function evaluateClip(clip: NamedClip): ClipResult {
  const counter = createRepCounter(clip.exercise);
  const grades = clip.frames.map((frame) => counter.processFrame(frame).completedRep);
  const fullReps = grades.filter((grade) => grade === 'full').length;
  const partialReps = grades.filter((grade) => grade === 'partial').length;
  return { ...clip, fullReps, partialReps, repCount: fullReps + partialReps };
}

/** Skips clips that have no label. */
export function calculateAccuracy(results: ClipResult[]): Accuracy {
  const accuracy: Accuracy = {
    positiveClipCount: 0,
    exactClipCount: 0,
    expectedRepCount: 0,
    absoluteError: 0,
    negativeClipCount: 0,
    falseRepCount: 0,
  };
  for (const { expectedRepCount, repCount } of results) {
    if (expectedRepCount === 0) {
      accuracy.negativeClipCount += 1;
      accuracy.falseRepCount += repCount;
    } else if (expectedRepCount !== undefined) {
      accuracy.positiveClipCount += 1;
      accuracy.exactClipCount += Number(repCount === expectedRepCount);
      accuracy.expectedRepCount += expectedRepCount;
      accuracy.absoluteError += Math.abs(repCount - expectedRepCount);
    }
  }
  return accuracy;
}
