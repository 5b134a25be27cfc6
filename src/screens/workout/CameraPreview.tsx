import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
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
  /** `MAX_RETRY_COUNT` retries in a row have delivered no frame. */
  onRetriesExhausted: () => void;
}

const RESTART_DELAY_MS = 2_000;
const MAX_RETRY_COUNT = 3;

/** The full-screen preview with the pose overlay. A camera that fails is restarted. */
export function CameraPreview({
  exercise,
  onFrame,
  onInterrupt,
  onRetriesExhausted,
}: CameraPreviewProps) {
  const { PoseCamera, clock, operatingSystem } = useServices();
  const previewSize = useSafeAreaFrame();
  const [projectPose] = useState(createPoseProjector);
  const pose = useSharedValue(EMPTY_POSE);
  const [hasFailed, setHasFailed] = useState(false);
  const retryCount = useRef(0);
  const isActive = useIsScreenVisible() && !hasFailed;

  const handleInterruption = useEffectEvent(() => {
    pose.set(EMPTY_POSE);
    onInterrupt();
  });

  useEffect(() => {
    if (!isActive) handleInterruption();
  }, [isActive]);

  useEffect(() => {
    if (!hasFailed) return;
    return clock.startTimer(() => {
      retryCount.current += 1;
      setHasFailed(false);
    }, RESTART_DELAY_MS);
  }, [clock, hasFailed]);

  function handleFrame(frame: PoseFrame): void {
    retryCount.current = 0;
    pose.set(projectPose(frame, previewSize));
    onFrame(frame);
  }

  function handleError(error: Error): void {
    operatingSystem.logError('captureFrames', error);
    setHasFailed(true);
    if (retryCount.current >= MAX_RETRY_COUNT) onRetriesExhausted();
  }

  return (
    <>
      {/* VisionCamera cannot restart a session whose setup failed, so a retry needs a new view. */}
      {!hasFailed && (
        <PoseCamera
          isActive={isActive}
          onFrame={handleFrame}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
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
