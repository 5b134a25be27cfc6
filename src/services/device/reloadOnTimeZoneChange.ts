import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import type { Lifecycle } from '../operatingSystem';
import { canReloadSafely } from './lazyCamera';
import { logError } from './logError';

/**
 * Hermes caches the UTC offset for the life of a runtime. Without a new runtime, the reminder and
 * the step days would keep the previous zone's local time. After the camera has been used, the new
 * zone applies from the next launch, which a banner asks for.
 */
export function reloadOnTimeZoneChange(lifecycle: Lifecycle): void {
  const hasTimeZoneChanged = watchTimeZone();
  lifecycle.addStateListener((state) => {
    if (state !== 'active' || !hasTimeZoneChanged() || !canReloadSafely()) return;
    reloadAppAsync('The time zone changed').catch((error) => logError('reloadApp', error));
  });
}

/** Returns a function that tells whether the time zone has changed since this call. */
export function watchTimeZone(): () => boolean {
  const launchTimeZone = getCalendars()[0].timeZone;
  return () => getCalendars()[0].timeZone !== launchTimeZone;
}
