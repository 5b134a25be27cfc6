import { createJointFilter } from '../src/domain/repCounter/jointFilter';
import type { PoseJoint, PoseFrame } from '../src/domain/workout/pose';

export const CAMERA_IMAGE = { imageWidth: 480, imageHeight: 640 };

/** The pixels of `CAMERA_IMAGE` that neither the preview's crop nor Workout's controls hide. */
const VISIBLE_REGION = { centerX: 240, bottomY: 404, width: 220, height: 140 };

/** Returns the pixel bounds of the confident joints; null when `frames` have none. */
function measureBodyBounds(frames: PoseFrame[]) {
  const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  const filterJoints = createJointFilter();
  for (const { x, y } of frames.flatMap((frame) => Object.values(filterJoints(frame)))) {
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds.left < bounds.right ? bounds : null;
}

/**
 * Moves frames of any aspect ratio so that the body in `referenceFrames` fills the visible part of
 * the preview. One scale and one shift apply to all frames, which preserves angles and movement.
 */
export function fitFramesToPreview(frames: PoseFrame[], referenceFrames = frames): PoseFrame[] {
  const bounds = measureBodyBounds(referenceFrames);
  if (!bounds) return frames;
  const { left, right, top, bottom } = bounds;
  const scale = Math.min(
    VISIBLE_REGION.width / (right - left),
    VISIBLE_REGION.height / (bottom - top),
  );

  function fitJoint({ x, y, confidence }: PoseJoint, frame: PoseFrame): PoseJoint {
    const pixelX = VISIBLE_REGION.centerX + scale * (x * frame.imageWidth - (left + right) / 2);
    const pixelY = VISIBLE_REGION.bottomY + scale * (y * frame.imageHeight - bottom);
    return {
      x: pixelX / CAMERA_IMAGE.imageWidth,
      y: pixelY / CAMERA_IMAGE.imageHeight,
      confidence,
    };
  }

  return frames.map((frame) => ({
    ...CAMERA_IMAGE,
    timestampMs: frame.timestampMs,
    joints: Object.fromEntries(
      Object.entries(frame.joints).map(([jointName, joint]) => [jointName, fitJoint(joint, frame)]),
    ),
  }));
}
