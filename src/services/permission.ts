/** `unavailable` means that the device lacks the hardware. */
export type PermissionStatus = 'notDetermined' | 'granted' | 'denied' | 'unavailable';

export interface PermissionProvider {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt when the status is `notDetermined`. */
  requestPermission(): Promise<PermissionStatus>;
}
