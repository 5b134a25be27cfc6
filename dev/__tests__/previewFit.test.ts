import type { PoseFrame } from '../../src/domain/workout/pose';
import { createPoseProjector } from '../../src/domain/workout/previewGeometry';
import { PHONE_MODELS } from '../phone/phoneModels';
import { fitFramesToPreview } from '../previewFit';

const PREVIEW = PHONE_MODELS.standard.frame;

/** The nose is 1,280 pixels right of the ankle and 360 pixels above it. */
const LANDSCAPE_FRAME: PoseFrame = {
  timestampMs: 0,
  imageWidth: 1600,
  imageHeight: 900,
  joints: {
    nose: { x: 0.95, y: 0.3, confidence: 0.8 },
    leftAnkle: { x: 0.15, y: 0.7, confidence: 0.8 },
  },
};

function projectFittedJoints() {
  const projectPose = createPoseProjector();
  const [fittedFrame] = fitFramesToPreview([LANDSCAPE_FRAME]);
  const { nose, leftAnkle } = projectPose(fittedFrame!, PREVIEW).joints;
  return { nose: nose!, ankle: leftAnkle! };
}

it('moves the body of a landscape recording inside the crop', () => {
  const { nose, ankle } = projectFittedJoints();

  expect(ankle.x).toBeGreaterThan(0);
  expect(nose.x).toBeLessThan(PREVIEW.width);
});

it('preserves the proportions of the body', () => {
  const { nose, ankle } = projectFittedJoints();

  expect((nose.x - ankle.x) / (ankle.y - nose.y)).toBeCloseTo(1280 / 360);
});

it('leaves a recording without a body unchanged', () => {
  const frames = [{ ...LANDSCAPE_FRAME, joints: {} }];

  expect(fitFramesToPreview(frames)).toEqual(frames);
});
