import { renderHook } from '@testing-library/react-native';

import poseFrame from '../../../../test/fixtures/poseFrame.json';
import { usePoseReceiver } from '../usePoseReceiver';

const POSE_JSON = JSON.stringify(poseFrame);

function renderReceiver() {
  const props = { isActive: true, onFrame: jest.fn(), onError: jest.fn() };
  const hook = renderHook(usePoseReceiver, { initialProps: props });
  return { ...hook, props, receivePose: hook.result.current };
}

it("passes the plugin's JSON to onFrame as a frame", () => {
  const { receivePose, props } = renderReceiver();

  receivePose(POSE_JSON);

  expect(props.onFrame).toHaveBeenCalledWith(poseFrame);
});

it('calls the latest onFrame through the same function', () => {
  const { receivePose, props, rerender, result } = renderReceiver();
  const onFrame = jest.fn();
  rerender({ ...props, onFrame });

  receivePose(POSE_JSON);

  expect(result.current).toBe(receivePose);
  expect(onFrame).toHaveBeenCalledTimes(1);
});

it('drops a frame that arrives after the camera stopped', () => {
  const { receivePose, props, rerender } = renderReceiver();
  rerender({ ...props, isActive: false });

  receivePose(POSE_JSON);

  expect(props.onFrame).not.toHaveBeenCalled();
});

it('drops a frame that arrives after unmounting', () => {
  const { receivePose, props, unmount } = renderReceiver();
  unmount();

  receivePose(POSE_JSON);

  expect(props.onFrame).not.toHaveBeenCalled();
});

it('reports no error while frames arrive', () => {
  const { receivePose, props } = renderReceiver();

  for (let frameIndex = 0; frameIndex < 30; frameIndex += 1) {
    jest.advanceTimersByTime(1000);
    receivePose(POSE_JSON);
  }

  expect(props.onError).not.toHaveBeenCalled();
});

it('reports one error when frames stop', () => {
  const { receivePose, props } = renderReceiver();
  receivePose(POSE_JSON);

  jest.advanceTimersByTime(30_000);

  expect(props.onError.mock.calls).toEqual([[new Error('No camera frame arrived in 5000 ms')]]);
});

it('reports no error while the camera is inactive', () => {
  const { props, rerender } = renderReceiver();
  rerender({ ...props, isActive: false });

  jest.advanceTimersByTime(30_000);

  expect(props.onError).not.toHaveBeenCalled();
});
