import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { PoseCameraProps } from '../../src/services/camera';
import { FRAME_INTERVAL_MS, type FakeCamera } from '../camera.fake';

interface FakePoseCameraProps extends PoseCameraProps {
  camera: FakeCamera;
}

/** Draws an empty room and streams the fake camera's frames while it is active. */
export function FakePoseCamera({ camera, isActive, onFrame, onError, style }: FakePoseCameraProps) {
  const isBroken = useStore(camera.store, (state) => state.isBroken);
  const emitFrames = useEffectEvent(() =>
    camera.readNextFrames().forEach((frame) => onFrame(frame)),
  );
  const emitError = useEffectEvent(() => onError(new Error('Simulated capture session failure')));

  useEffect(() => {
    if (!isActive) return;
    if (isBroken) {
      emitError();
      return;
    }
    camera.store.setState({ isActive: true });
    const intervalId = setInterval(emitFrames, FRAME_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      camera.store.setState({ isActive: false });
    };
  }, [camera, isActive, isBroken]);

  // Frames that one workout left unplayed must not count in the next.
  useEffect(() => camera.removeBody, [camera]);

  return (
    <LinearGradient
      colors={['#57546C', '#6A6578', '#4C4655', '#3A3546']}
      locations={[0, 0.6, 0.6, 1]}
      style={style}
    />
  );
}
