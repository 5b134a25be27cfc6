import type { Body } from '../repCounter/body';
import { calculateDistance } from '../repCounter/geometry';
import { createJointFilter } from '../repCounter/jointFilter';
import { JOINT_NAMES, type PoseFrame } from './pose';

interface Size {
  width: number;
  height: number;
}

/** In points, from the preview's top left corner. */
export interface PreviewPose {
  joints: Body;
  /** 0 when the visible joints give no measure of the body's size. */
  headRadius: number;
}

export const EMPTY_POSE: PreviewPose = { joints: {}, headRadius: 0 };

/** The head's radius as a fraction of three lengths. No view foreshortens all of them. */
const HEAD_PROPORTIONS = [
  ['leftShoulder', 'rightShoulder', 0.3],
  ['leftShoulder', 'leftHip', 0.22],
  ['rightShoulder', 'rightHip', 0.22],
] as const;

function estimateHeadRadius(joints: Body): number {
  const radii = HEAD_PROPORTIONS.map(([startName, endName, fraction]) => {
    const start = joints[startName];
    const end = joints[endName];
    return start && end ? fraction * calculateDistance(start, end) : 0;
  });
  return Math.max(...radii);
}

/**
 * The returned function maps a frame's joints to a preview that shows the center crop of the
 * image. It filters them as the rep counter does, so the overlay shows what the counter sees.
 */
export function createPoseProjector(): (frame: PoseFrame, preview: Size) => PreviewPose {
  const filterJoints = createJointFilter();

  return function projectPose(frame, preview) {
    const body = filterJoints(frame);
    const scale = Math.max(preview.width / frame.imageWidth, preview.height / frame.imageHeight);
    const joints: Body = {};
    for (const jointName of JOINT_NAMES) {
      const pixel = body[jointName];
      if (!pixel) continue;
      joints[jointName] = {
        x: preview.width / 2 + (pixel.x - frame.imageWidth / 2) * scale,
        y: preview.height / 2 + (pixel.y - frame.imageHeight / 2) * scale,
      };
    }
    return { joints, headRadius: estimateHeadRadius(joints) };
  };
}
