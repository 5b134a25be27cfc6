import { Camera as VisionCamera, type CameraPermissionStatus } from 'react-native-vision-camera';

import type { Camera } from '../camera';
import type { PermissionStatus } from '../permission';

const PERMISSION_STATUSES: Record<CameraPermissionStatus, PermissionStatus> = {
  'not-determined': 'notDetermined',
  granted: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

async function getPermission(): Promise<PermissionStatus> {
  const devices = VisionCamera.getAvailableCameraDevices();
  if (!devices.some((device) => device.position === 'front')) return 'unavailable';
  return PERMISSION_STATUSES[VisionCamera.getCameraPermissionStatus()];
}

export const deviceCamera: Camera = {
  getPermission,

  async requestPermission() {
    if ((await getPermission()) === 'notDetermined') await VisionCamera.requestCameraPermission();
    return getPermission();
  },
};
