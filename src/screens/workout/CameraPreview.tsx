import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Exercise } from '../../domain/records';
import type { PoseFrame } from '../../domain/workout/pose';
import { createPoseProjector, EMPTY_POSE } from '../../domain/workout/previewGeometry';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useServices } from '../../services/ServicesContext';
import { gradients, nightPalette } from '../../theme/colors';
import { PoseOverlay } from './PoseOverlay';

interface CameraPreviewProps {
  exercise: Exercise;
  onFrame: (frame: PoseFrame) => void;
  /** The frames have stopped, because the camera failed or the screen is no longer visible. */
  onInterrupt: () => void;
}

const RESTART_DELAY_MS = 2_000;

/** The full-screen preview with the pose overlay. A camera that fails is restarted until it works. */
export function CameraPreview({ exercise, onFrame, onInterrupt }: CameraPreviewProps) {
  const { PoseCamera, clock, operatingSystem } = useServices();
  const previewSize = useSafeAreaFrame();
  const [projectPose] = useState(createPoseProjector);
  const pose = useSharedValue(EMPTY_POSE);
  const [hasFailed, setHasFailed] = useState(false);
  const isActive = useIsScreenVisible() && !hasFailed;

  const handleInterruption = useEffectEvent(() => {
    pose.set(EMPTY_POSE);
    onInterrupt();
  });

  useEffect(() => {
    if (!isActive) handleInterruption();
  }, [isActive]);

  useEffect(() => {
    if (hasFailed) return clock.startTimer(() => setHasFailed(false), RESTART_DELAY_MS);
  }, [clock, hasFailed]);

  function handleFrame(frame: PoseFrame): void {
    pose.set(projectPose(frame, previewSize));
    onFrame(frame);
  }

  function handleError(error: Error): void {
    operatingSystem.logError('captureFrames', error);
    setHasFailed(true);
  }

  return (
    <>
      <PoseCamera
        isActive={isActive}
        onFrame={handleFrame}
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
      <View style={[StyleSheet.absoluteFill, styles.tint]} />
      <LinearGradient {...gradients.cameraScrim} style={StyleSheet.absoluteFill} />
      <PoseOverlay exercise={exercise} pose={pose} />
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps the white count and overlay readable in front of a white wall.
  tint: { backgroundColor: nightPalette.background, opacity: 0.3 },
});
