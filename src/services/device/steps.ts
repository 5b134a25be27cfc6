import { startOfDay } from 'date-fns/startOfDay';
import { Pedometer } from 'expo-sensors';

import type { PermissionStatus } from '../permission';
import type { Steps } from '../steps';

const PERMISSION_STATUSES: Record<Pedometer.PermissionStatus, PermissionStatus> = {
  undetermined: 'notDetermined',
  granted: 'granted',
  denied: 'denied',
};

async function getPermission(): Promise<PermissionStatus> {
  if (!(await Pedometer.isAvailableAsync())) return 'unavailable';
  const { status } = await Pedometer.getPermissionsAsync();
  return PERMISSION_STATUSES[status];
}

/** A query shows the system prompt while the permission is `notDetermined`. */
async function getStepCount(startTime: Date, endTime: Date): Promise<number> {
  const { steps } = await Pedometer.getStepCountAsync(startTime, endTime);
  return steps;
}

export const deviceSteps: Steps = {
  getPermission,
  getStepCount,

  async requestPermission() {
    if ((await getPermission()) === 'notDetermined') await Pedometer.requestPermissionsAsync();
    return getPermission();
  },

  todaySteps() {
    const now = new Date();
    return getStepCount(startOfDay(now), now);
  },
};
