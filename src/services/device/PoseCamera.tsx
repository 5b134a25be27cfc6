import { useState } from 'react';
import {
  Camera,
  useCameraDevice,
  useCameraFormat,
  useFrameProcessor,
  type FormatFilter,
} from 'react-native-vision-camera';
import { useRunOnJS } from 'react-native-worklets-core';

import { createPosePlugin } from '../../../modules/pose-detection/src';
import type { PoseCameraProps } from '../camera';
import { usePoseReceiver } from './usePoseReceiver';

const FRAMES_PER_SECOND = 30;

/** In order of priority, and in the sensor's landscape orientation. 4:3 has the widest view. */
const FORMAT_FILTERS: FormatFilter[] = [
  { videoAspectRatio: 4 / 3 },
  { videoResolution: { width: 1440, height: 1080 } },
  { fps: FRAMES_PER_SECOND },
];

export function PoseCamera({ isActive, onFrame, onError, style }: PoseCameraProps) {
  const device = useCameraDevice('front');
  const format = useCameraFormat(device, FORMAT_FILTERS);
  const [posePlugin] = useState(createPosePlugin);
  const receivePose = usePoseReceiver({ isActive, onFrame, onError });
  const sendPose = useRunOnJS(receivePose, [receivePose]);

  const frameProcessor = useFrameProcessor(
    (frame) => {
      'worklet';
      const poseJson = posePlugin.call(frame);
      // `sendPose` only queues the call, so the camera thread never waits for JavaScript.
      if (poseJson !== undefined) void sendPose(poseJson);
    },
    [posePlugin, sendPose],
  );

  if (!device) return null;
  return (
    <Camera
      device={device}
      format={format}
      fps={FRAMES_PER_SECOND}
      isActive={isActive}
      frameProcessor={frameProcessor}
      outputOrientation="preview"
      resizeMode="cover"
      onError={onError}
      style={style}
    />
  );
}
