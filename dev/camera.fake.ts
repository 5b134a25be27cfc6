import { createStore } from 'zustand/vanilla';

import type { PoseFrame } from '../src/domain/workout/pose';
import type { PermissionStatus } from '../src/services/permission';
import { createFakePermission } from './permission.fake';
import { generateRepFrames, type RepFrameOptions } from './pose/generateFrames';
import { CAMERA_IMAGE, fitFramesToPreview } from './previewFit';

export type FakeCamera = ReturnType<typeof createFakeCamera>;

export const FRAME_INTERVAL_MS = 33;
const NO_BODY_FRAME: PoseFrame = { ...CAMERA_IMAGE, timestampMs: 0, joints: {} };

/** A source of joints, never of rep counts. Between sequences it repeats the last frame. */
export function createFakeCamera(permissionStatus: PermissionStatus) {
  const store = createStore(() => ({ isActive: false, isBroken: false }));
  let queuedFrames: PoseFrame[] = [];
  let lastFrame = NO_BODY_FRAME;
  let streamTimeMs = 0;

  /** Queues `frames`, and returns the milliseconds of camera time until the last one has played. */
  function queueFrames(frames: PoseFrame[]): number {
    const startMs = (queuedFrames.at(-1)?.timestampMs ?? streamTimeMs) + FRAME_INTERVAL_MS;
    const offsetMs = startMs - (frames[0]?.timestampMs ?? 0);
    queuedFrames = queuedFrames.concat(
      frames.map((frame) => ({ ...frame, timestampMs: frame.timestampMs + offsetMs })),
    );
    return (queuedFrames.at(-1)?.timestampMs ?? streamTimeMs) - streamTimeMs + FRAME_INTERVAL_MS;
  }

  return {
    ...createFakePermission(permissionStatus),
    store,
    queueFrames,
    queueClip: (frames: PoseFrame[]) => queueFrames(fitFramesToPreview(frames)),
    queueReps(options: RepFrameOptions): number {
      const frames = generateRepFrames(options);
      // Every set is fitted to the same full rep, so the body does not jump between sets.
      const fullRep = generateRepFrames({ exercise: options.exercise, style: 'full', repCount: 1 });
      return queueFrames(fitFramesToPreview(frames, fullRep));
    },
    removeBody(): void {
      queuedFrames = [];
      lastFrame = NO_BODY_FRAME;
    },
    /** Advances the stream by `FRAME_INTERVAL_MS` and returns the frames of that interval. */
    readNextFrames(): PoseFrame[] {
      streamTimeMs += FRAME_INTERVAL_MS;
      if (queuedFrames.length === 0) return [{ ...lastFrame, timestampMs: streamTimeMs }];
      const dueFrames = queuedFrames.filter((frame) => frame.timestampMs <= streamTimeMs);
      queuedFrames = queuedFrames.slice(dueFrames.length);
      lastFrame = dueFrames.at(-1) ?? lastFrame;
      return dueFrames;
    },
  };
}
