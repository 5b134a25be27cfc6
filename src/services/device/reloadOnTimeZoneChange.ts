import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import type { Lifecycle } from '../operatingSystem';
import { canReloadSafely } from './lazyCamera';
import { logError } from './logError';

/**
 * Hermes caches the UTC offset for the life of a runtime. Without a new runtime, the reminder and
 * the step days would keep the previous zone's local time. After the camera has been used, the new
 * zone applies from the next launch.
 */
export function reloadOnTimeZoneChange(lifecycle: Lifecycle): void {
  const launchTimeZone = getCalendars()[0].timeZone;
  lifecycle.addStateListener((state) => {
    if (state !== 'active' || getCalendars()[0].timeZone === launchTimeZone) return;
    if (!canReloadSafely()) return;
    reloadAppAsync('The time zone changed').catch((error) => logError('reloadApp', error));
  });
}
