import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { EXERCISE_DRAWINGS } from '../../components/exercise/exerciseDrawings';
import type { Exercise } from '../../domain/records';
import { JOINT_NAMES, type PoseJointName } from '../../domain/workout/pose';
import type { PreviewPose } from '../../domain/workout/previewGeometry';
import { fixedColors } from '../../theme/colors';
import { BoneLine, HeadRing, JointDot } from './overlayShapes';

interface PoseOverlayProps {
  exercise: Exercise;
  pose: SharedValue<PreviewPose>;
}

const BONES: [PoseJointName, PoseJointName][] = [
  ['leftShoulder', 'rightShoulder'],
  ['leftHip', 'rightHip'],
  ['leftShoulder', 'leftHip'],
  ['rightShoulder', 'rightHip'],
  ['leftHip', 'leftKnee'],
  ['rightHip', 'rightKnee'],
  ['leftKnee', 'leftAnkle'],
  ['rightKnee', 'rightAnkle'],
  ['leftShoulder', 'leftElbow'],
  ['rightShoulder', 'rightElbow'],
  ['leftElbow', 'leftWrist'],
  ['rightElbow', 'rightWrist'],
];

const BODY_JOINTS = JOINT_NAMES.filter((jointName) => jointName !== 'nose');

/**
 * The body in white, with the working limbs in amber. Each part is a view that a transform moves,
 * because iOS redraws an animated SVG on the CPU.
 */
export const PoseOverlay = memo(function PoseOverlay({ exercise, pose }: PoseOverlayProps) {
  const { workingJoints } = EXERCISE_DRAWINGS[exercise];

  function getPartColor(...jointNames: PoseJointName[]): string {
    const isWorking = jointNames.every((jointName) => workingJoints.includes(jointName));
    return isWorking ? fixedColors.amber : fixedColors.white;
  }

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {BONES.map(([startName, endName]) => (
        <BoneLine
          key={`${startName}-${endName}`}
          pose={pose}
          startName={startName}
          endName={endName}
          color={getPartColor(startName, endName)}
        />
      ))}
      {BODY_JOINTS.map((jointName) => (
        <JointDot
          key={jointName}
          pose={pose}
          jointName={jointName}
          color={getPartColor(jointName)}
        />
      ))}
      <HeadRing pose={pose} />
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
});
