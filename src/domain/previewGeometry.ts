import { JOINT_NAMES, type JointName, type PoseFrame } from './pose';

interface Size {
  width: number;
  height: number;
}

/** A position in points from the preview's top left corner. */
interface PreviewPoint {
  x: number;
  y: number;
}

export interface PreviewPose {
  joints: Partial<Record<JointName, PreviewPoint>>;
  /** In points; 0 when the visible joints give no measure of the body's size. */
  headRadius: number;
}

export const EMPTY_POSE: PreviewPose = { joints: {}, headRadius: 0 };

export const MIN_CONFIDENCE = 0.3;

/** The head's radius as a fraction of three lengths. No view foreshortens all of them. */
const HEAD_PROPORTIONS = [
  ['leftShoulder', 'rightShoulder', 0.3],
  ['leftShoulder', 'leftHip', 0.22],
  ['rightShoulder', 'rightHip', 0.22],
] as const;

function estimateHeadRadius(joints: PreviewPose['joints']): number {
  const radii = HEAD_PROPORTIONS.map(([startName, endName, fraction]) => {
    const start = joints[startName];
    const end = joints[endName];
    return start && end ? fraction * Math.hypot(end.x - start.x, end.y - start.y) : 0;
  });
  return Math.max(...radii);
}

/** Maps the confident joints of `frame` to a preview that shows the center crop of the image. */
export function projectPose(frame: PoseFrame, preview: Size): PreviewPose {
  const scale = Math.max(preview.width / frame.imageWidth, preview.height / frame.imageHeight);
  const joints: PreviewPose['joints'] = {};
  for (const jointName of JOINT_NAMES) {
    const joint = frame.joints[jointName];
    if (!joint || joint.confidence < MIN_CONFIDENCE) continue;
    joints[jointName] = {
      x: preview.width / 2 + (joint.x - 0.5) * frame.imageWidth * scale,
      y: preview.height / 2 + (joint.y - 0.5) * frame.imageHeight * scale,
    };
  }
  return { joints, headRadius: estimateHeadRadius(joints) };
}
