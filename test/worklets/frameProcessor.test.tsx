import { render } from '@testing-library/react-native';
import { useFrameProcessor } from 'react-native-vision-camera';

import { PoseCamera } from '../../src/services/device/PoseCamera';
import { createUiRuntime } from './uiRuntime';

const mockPlugin = { call: (frame) => JSON.stringify(frame) };
const mockSendPose = jest.fn();

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  useCameraDevice: jest.fn(),
  useCameraFormat: jest.fn(),
  useFrameProcessor: jest.fn(),
  VisionCameraProxy: { initFrameProcessorPlugin: () => mockPlugin },
}));
jest.mock('react-native-worklets-core', () => ({ useRunOnJS: () => mockSendPose }));

it('runs the frame processor from its serialized source', () => {
  render(<PoseCamera isActive onFrame={jest.fn()} onError={jest.fn()} />);
  const [frameProcessor] = jest.mocked(useFrameProcessor).mock.lastCall;
  const { copyWorklet } = createUiRuntime(new Set([mockPlugin, mockSendPose]));

  copyWorklet(frameProcessor)({ timestampMs: 1 });

  expect(mockSendPose).toHaveBeenCalledWith('{"timestampMs":1}');
});
