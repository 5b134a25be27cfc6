import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType, PropsWithChildren } from 'react';

import type { Billing } from './billing';
import type { Camera, PoseCameraProps } from './camera';
import type { Alerts, Haptics, Speech } from './feedback';
import type { Files } from './files';
import type { Notifications } from './notifications';
import type {
  Clock,
  KeyValueStorage,
  Lifecycle,
  Network,
  OperatingSystem,
} from './operatingSystem';
import type { LockedItemLabelProps, ScreenTime } from './screenTime';
import type { Steps } from './steps';
import type { TimePickerProps } from './timePicker';

/** The platform capabilities that the store uses. */
export interface StoreServices {
  alerts: Alerts;
  billing: Billing;
  clock: Clock;
  files: Files;
  lifecycle: Lifecycle;
  network: Network;
  notifications: Notifications;
  screenTime: ScreenTime;
  steps: Steps;
  storage: KeyValueStorage;
  operatingSystem: OperatingSystem;
}

/** Every platform capability and native view. An entry point passes one instance to `App`. */
export interface Services extends StoreServices {
  camera: Camera;
  haptics: Haptics;
  /** Presents a screen as a sheet that fits its content. */
  sheetOptions: NativeStackNavigationOptions;
  speech: Speech;
  LockedItemLabel: ComponentType<LockedItemLabelProps>;
  PoseCamera: ComponentType<PoseCameraProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  TimePicker: ComponentType<TimePickerProps>;
}
