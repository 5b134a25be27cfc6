import { SafeAreaProvider } from 'react-native-safe-area-context';

import { appStoreBilling } from '../../../modules/app-store-billing/src';
import type { Services } from '../services';
import { deviceAlerts } from './alerts';
import { createDeviceBilling } from './billing';
import { deviceClock } from './clock';
import { deleteTransferFiles, deviceFiles } from './files';
import { deviceHaptics } from './haptics';
import { lazyCamera, LazyPoseCamera } from './lazyCamera';
import { deviceLifecycle } from './lifecycle';
import { LockedItemLabel } from './LockedItemLabel';
import { logError } from './logError';
import { deviceNetwork } from './network';
import { createDeviceNotifications } from './notifications';
import { deviceOperatingSystem } from './operatingSystem';
import { reloadOnTimeZoneChange } from './reloadOnTimeZoneChange';
import { deviceScreenTime } from './screenTime';
import { deviceSheetOptions } from './sheetOptions';
import { deviceSpeech } from './speech';
import { deviceSteps } from './steps';
import { deviceStorage } from './storage';
import { TimePicker } from './TimePicker';

/** Creates the iPhone's services. Call it once, while the entry point loads. */
export function createDeviceServices(): Services {
  reloadOnTimeZoneChange(deviceLifecycle);
  deleteTransferFiles().catch((error) => logError('deleteTransferFiles', error));

  const baseServices = {
    clock: deviceClock,
    lifecycle: deviceLifecycle,
    network: deviceNetwork,
    operatingSystem: deviceOperatingSystem,
  };
  return {
    ...baseServices,
    alerts: deviceAlerts,
    billing: createDeviceBilling(appStoreBilling, baseServices),
    camera: lazyCamera,
    files: deviceFiles,
    haptics: deviceHaptics,
    notifications: createDeviceNotifications(),
    screenTime: deviceScreenTime,
    sheetOptions: deviceSheetOptions,
    speech: deviceSpeech,
    steps: deviceSteps,
    storage: deviceStorage,
    LockedItemLabel,
    PoseCamera: LazyPoseCamera,
    SafeAreaProvider,
    TimePicker,
  };
}
