import { JOINT_NAMES } from '../../src/domain/workout/pose';
import poseFrame from '../fixtures/poseFrame.json';

it('has every joint in the frame that PoseFrameTests.swift reads', () => {
  expect(Object.keys(poseFrame.joints)).toEqual(JOINT_NAMES);
});
