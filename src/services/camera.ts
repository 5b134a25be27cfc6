import type { StyleProp, ViewStyle } from 'react-native';

import type { PoseFrame } from '../domain/workout/pose';
import type { PermissionProvider } from './permission';

export type Camera = PermissionProvider;

/** Props of the front-camera preview. It fills its bounds by cropping, like `resizeMode="cover"`. */
export interface PoseCameraProps {
  isActive: boolean;
  /** Joints are in the coordinates of the mirrored preview, before the crop. */
  onFrame: (frame: PoseFrame) => void;
  /** The capture session failed or another app interrupted it. */
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}
