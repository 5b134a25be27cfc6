import type { Camera, PoseCameraProps } from '../camera';
import type * as CameraModule from './camera';
import type * as PoseCameraModule from './PoseCamera';

let isCameraLoaded = false;

/**
 * Importing VisionCamera creates worklets-core's contexts, which stay in that library's registry
 * after they are destroyed. A JavaScript reload therefore leaves dangling pointers for the next
 * workout, so the import waits for the camera's first use, and no reload may follow it.
 */
function loadCameraModules(): typeof CameraModule & typeof PoseCameraModule {
  isCameraLoaded = true;
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return { ...require('./camera'), ...require('./PoseCamera') };
}

export function canReloadSafely(): boolean {
  return !isCameraLoaded;
}

export const lazyCamera: Camera = {
  getPermission: async () => loadCameraModules().deviceCamera.getPermission(),
  requestPermission: async () => loadCameraModules().deviceCamera.requestPermission(),
};

export function LazyPoseCamera(props: PoseCameraProps) {
  const { PoseCamera } = loadCameraModules();
  return <PoseCamera {...props} />;
}
