import { startOfDay } from 'date-fns/startOfDay';

import type { PermissionStatus } from '../src/services/permission';
import type { Clock } from '../src/services/system';
import { createFakePermission } from './permission.fake';

export function createFakeSteps(clock: Clock, permissionStatus: PermissionStatus) {
  const samples: { time: Date; stepCount: number }[] = [];

  async function getStepCount(startTime: Date, endTime: Date): Promise<number> {
    return samples
      .filter(({ time }) => time > startTime && time <= endTime)
      .reduce((sum, { stepCount }) => sum + stepCount, 0);
  }

  return {
    ...createFakePermission(permissionStatus),
    getStepCount,
    todaySteps: () => getStepCount(startOfDay(clock.getCurrentTime()), clock.getCurrentTime()),
    /** Records steps that ended at `time`. A negative `stepCount` makes the reported count fall. */
    addSteps(stepCount: number, time = clock.getCurrentTime()): void {
      samples.push({ time, stepCount });
    },
  };
}
