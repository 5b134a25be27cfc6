import type { TimeZoneCacheModule } from '../../../modules/time-zone-cache/src';
import type { Lifecycle } from '../system';
import { logError } from './logError';

/**
 * Hermes caches the UTC offset until the process ends, and React Native never resets it. After a
 * time zone change, the reminder and the step days would keep the previous zone's local time.
 *
 * Call this before adding any other lifecycle listener, so that those read the current zone.
 */
export function syncTimeZone(timeZoneCache: TimeZoneCacheModule, lifecycle: Lifecycle): void {
  lifecycle.addStateListener(() => {
    if (timeZoneCache.resetCache()) return;
    logError('syncTimeZone', new Error('resetCache found no Hermes runtime'));
  });
}
