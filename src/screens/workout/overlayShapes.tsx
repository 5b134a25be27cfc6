import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { PoseJointName } from '../../domain/workout/pose';
import type { PreviewPose } from '../../domain/workout/previewGeometry';
import { fixedColors } from '../../theme/colors';

/** Sizes in points before the transform scales a shape. */
const BONE_LENGTH = 100;
const HEAD_RADIUS = 22;
const JOINT_RADIUS = 7;

interface ShapeProps {
  pose: SharedValue<PreviewPose>;
}

interface BoneLineProps extends ShapeProps {
  startName: PoseJointName;
  endName: PoseJointName;
  color: string;
}

export function BoneLine({ pose, startName, endName, color }: BoneLineProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const { joints } = pose.get();
    const start = joints[startName];
    const end = joints[endName];
    if (!start || !end) return { opacity: 0 };
    return {
      opacity: 1,
      transform: [
        { translateX: (start.x + end.x) / 2 },
        { translateY: (start.y + end.y) / 2 },
        { rotate: `${Math.atan2(end.y - start.y, end.x - start.x)}rad` },
        { scaleX: Math.hypot(end.x - start.x, end.y - start.y) / BONE_LENGTH },
      ],
    };
  });
  return (
    <Animated.View style={[styles.bone, animatedStyle]}>
      <View style={[StyleSheet.absoluteFill, styles.boneGlow, { backgroundColor: color }]} />
      <View style={[styles.boneCore, { backgroundColor: color }]} />
    </Animated.View>
  );
}

interface JointDotProps extends ShapeProps {
  jointName: PoseJointName;
  color: string;
}

export function JointDot({ pose, jointName, color }: JointDotProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const joint = pose.get().joints[jointName];
    if (!joint) return { opacity: 0 };
    return { opacity: 1, transform: [{ translateX: joint.x }, { translateY: joint.y }] };
  });
  return (
    <Animated.View
      testID={jointName}
      style={[styles.joint, { borderColor: color }, animatedStyle]}
    />
  );
}

export function HeadRing({ pose }: ShapeProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const { joints, headRadius } = pose.get();
    if (!joints.nose || headRadius === 0) return { opacity: 0 };
    return {
      opacity: 1,
      transform: [
        { translateX: joints.nose.x },
        { translateY: joints.nose.y },
        { scale: headRadius / HEAD_RADIUS },
      ],
    };
  });
  return <Animated.View style={[styles.head, animatedStyle]} />;
}

/** Returns a box centered on the overlay's origin, so that a translation positions its center. */
function createCenteredBox(width: number, height: number): ViewStyle {
  return { position: 'absolute', left: -width / 2, top: -height / 2, width, height };
}

const styles = StyleSheet.create({
  bone: { ...createCenteredBox(BONE_LENGTH, 2 * JOINT_RADIUS), justifyContent: 'center' },
  boneGlow: { opacity: 0.14 },
  boneCore: { height: 5 },
  joint: {
    ...createCenteredBox(2 * JOINT_RADIUS, 2 * JOINT_RADIUS),
    borderRadius: JOINT_RADIUS,
    borderWidth: 3,
    backgroundColor: fixedColors.white,
  },
  head: {
    ...createCenteredBox(2 * HEAD_RADIUS, 2 * HEAD_RADIUS),
    borderRadius: HEAD_RADIUS,
    borderWidth: 4.5,
    borderColor: fixedColors.white,
  },
});
