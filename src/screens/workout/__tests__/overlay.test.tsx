import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';

import { App } from '../../../../App';
import { createFakeDevice } from '../../../../dev/createFakeDevice';
import { createFakeServices } from '../../../../dev/createFakeServices';
import { PHONE_MODELS } from '../../../../dev/phone/phoneModels';
import { generateRestFrame } from '../../../../dev/pose/generateFrames';
import { pressButton, runTimers, simulateEvent } from '../../../../test/renderApp';
import { performPushups, startWorkout } from '../../../../test/workoutSteps';
import { createPoseProjector } from '../../../domain/workout/previewGeometry';
import { createAppStore } from '../../../store/createAppStore';

const TOP_FRAME = generateRestFrame('pushup', 0);

function getShoulderStyle() {
  return getAnimatedStyle(screen.getByTestId('leftShoulder', { includeHiddenElements: true }));
}

async function startProfiledWorkout() {
  const device = await createFakeDevice();
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={createFakeServices(device)} store={createAppStore(device)} />
    </Profiler>,
  );
  await runTimers(0);
  await pressButton('Workout');
  await pressButton('Start');
  return { device, onRender };
}

it('draws a joint at its position in the cropped preview', async () => {
  const { device } = await startWorkout();
  const projectPose = createPoseProjector();
  const expected = projectPose(TOP_FRAME, PHONE_MODELS.standard.frame).joints.leftShoulder!;

  device.camera.queueFrames([TOP_FRAME]);
  await runTimers(200);

  expect(getShoulderStyle()).toMatchObject({
    opacity: 1,
    transform: [{ translateX: expected.x }, { translateY: expected.y }],
  });
});

it('hides the body when the camera stops', async () => {
  const { device } = await startWorkout();
  await performPushups(device, 1);

  await simulateEvent(() => device.lifecycle.setState('inactive'));
  await runTimers(200);

  expect(getShoulderStyle()).toMatchObject({ opacity: 0 });
});

it('moves the body without a React render between reps', async () => {
  const { device, onRender } = await startProfiledWorkout();
  await performPushups(device, 1);
  const topTransform = getShoulderStyle().transform;
  const renderCount = onRender.mock.calls.length;

  device.camera.queueReps({ exercise: 'pushup', style: 'full', repCount: 1, repDurationMs: 4_000 });
  await runTimers(2_400);

  expect(getShoulderStyle().transform).not.toEqual(topTransform);
  expect(renderCount).toBeGreaterThan(0);
  expect(onRender).toHaveBeenCalledTimes(renderCount);
});
