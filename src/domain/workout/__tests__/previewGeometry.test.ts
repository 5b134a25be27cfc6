import type { PoseJoint, PoseFrame } from '../pose';
import { createPoseProjector, EMPTY_POSE } from '../previewGeometry';

/** A 3:4 image covers this preview at 600 x 800 points, so 100 points are cropped on each side. */
const TALL_PREVIEW = { width: 400, height: 800 };

function createJoint(x: number, y: number, confidence = 0.9): PoseJoint {
  return { x, y, confidence };
}

function projectJoints(joints: PoseFrame['joints'], preview = TALL_PREVIEW) {
  const projectPose = createPoseProjector();
  return projectPose({ timestampMs: 0, imageWidth: 480, imageHeight: 640, joints }, preview);
}

it('maps the center of the image to the center of the preview', () => {
  expect(projectJoints({ nose: createJoint(0.5, 0.5) }).joints.nose).toEqual({ x: 200, y: 400 });
});

it('crops the sides of the image in a taller preview', () => {
  expect(projectJoints({ nose: createJoint(0, 0) }).joints.nose).toEqual({ x: -100, y: 0 });
});

it('crops the top and bottom of the image in a wider preview', () => {
  const { joints } = projectJoints({ nose: createJoint(1, 1) }, { width: 600, height: 600 });

  expect(joints.nose).toEqual({ x: 600, y: 700 });
});

it('omits a joint of low confidence', () => {
  expect(projectJoints({ nose: createJoint(0.5, 0.5, 0.29) })).toEqual(EMPTY_POSE);
});

it('sizes the head from the torso in a side view', () => {
  const { headRadius } = projectJoints({
    leftShoulder: createJoint(0.5, 0.25),
    rightShoulder: createJoint(0.5, 0.25),
    leftHip: createJoint(0.5, 0.5),
  });

  expect(headRadius).toBeCloseTo(44);
});

it('sizes the head from the shoulders when the torso is foreshortened', () => {
  const { headRadius } = projectJoints({
    leftShoulder: createJoint(0.4, 0.5),
    rightShoulder: createJoint(0.6, 0.5),
    leftHip: createJoint(0.42, 0.52),
  });

  expect(headRadius).toBeCloseTo(36);
});
