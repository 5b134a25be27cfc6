import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';

import type { PoseFrame } from '../../domain/workout/pose';
import type { PoseCameraProps } from '../camera';

const FRAME_TIMEOUT_MS = 5000;

/**
 * Returns the function that passes the plugin's JSON to `onFrame`. Its identity is stable, so a
 * render does not reinstall the frame processor.
 *
 * VisionCamera emits no event when another app takes the camera, so an interval of
 * `FRAME_TIMEOUT_MS` without a frame is reported to `onError`.
 */
export function usePoseReceiver({ isActive, onFrame, onError }: PoseCameraProps) {
  // Null while inactive or unmounted, when frames that were already queued can still arrive.
  const handlers = useRef<Pick<PoseCameraProps, 'onFrame' | 'onError'> | null>(null);
  const hasNewFrame = useRef(false);

  useLayoutEffect(() => {
    if (!isActive) return;
    handlers.current = { onFrame, onError };
    return () => {
      handlers.current = null;
    };
  }, [isActive, onFrame, onError]);

  useEffect(() => {
    if (!isActive) return;
    const intervalId = setInterval(() => {
      if (hasNewFrame.current) {
        hasNewFrame.current = false;
        return;
      }
      clearInterval(intervalId);
      handlers.current?.onError(new Error(`No camera frame arrived in ${FRAME_TIMEOUT_MS} ms`));
    }, FRAME_TIMEOUT_MS);
    return () => clearInterval(intervalId);
  }, [isActive]);

  return useCallback((poseJson: string) => {
    hasNewFrame.current = true;
    handlers.current?.onFrame(JSON.parse(poseJson) as PoseFrame);
  }, []);
}
