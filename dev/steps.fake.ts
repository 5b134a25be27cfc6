import { millisecondsInDay } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';

import { PEDOMETER_RETENTION_DAYS } from '../src/domain/steps/stepDays';
import type { Clock } from '../src/services/operatingSystem';
import type { PermissionStatus } from '../src/services/permission';
import { createFakePermission } from './permission.fake';

const RETENTION_MS = PEDOMETER_RETENTION_DAYS * millisecondsInDay;

/** Like the pedometer, it forgets steps after seven days. */
export function createFakeSteps(clock: Clock, permissionStatus: PermissionStatus) {
  const samples: { time: Date; stepCount: number; expiresAtMs: number }[] = [];

  async function getStepCount(startTime: Date, endTime: Date): Promise<number> {
    return samples
      .filter(({ expiresAtMs }) => expiresAtMs > clock.getMonotonicMs())
      .filter(({ time }) => time > startTime && time <= endTime)
      .reduce((sum, { stepCount }) => sum + stepCount, 0);
  }

  return {
    ...createFakePermission(permissionStatus),
    getStepCount,
    todaySteps: () => getStepCount(startOfDay(clock.getCurrentTime()), clock.getCurrentTime()),
    /** Records steps that ended at `time`. A negative `stepCount` makes the reported count fall. */
    addSteps(stepCount: number, time = clock.getCurrentTime()): void {
      const ageMs = clock.getCurrentTime().getTime() - time.getTime();
      const expiresAtMs = clock.getMonotonicMs() + RETENTION_MS - ageMs;
      samples.push({ time, stepCount, expiresAtMs });
    },
  };
}
