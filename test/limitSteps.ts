import type { DeviceSetup } from '../dev/deviceSetup';
import type { LimitRules } from '../src/domain/limits/limits';
import { launchStore } from './launchStore';

/** Returns a time in January 2027, UTC, from `DDTHH:mm`. The 8th is a Friday. */
export function parseTime(dayAndTime: string): Date {
  return new Date(`2027-01-${dayAndTime}Z`);
}

/** Launches the store at `dayAndTime` with `limitRules` and 500 minutes. */
export async function launchWithLimits(
  dayAndTime: string,
  limitRules: Partial<LimitRules>,
  setup: Partial<DeviceSetup> = {},
) {
  const startTime = parseTime(dayAndTime).toISOString();
  const app = await launchStore({ startTime, limitRules, balanceMinutes: 500, ...setup });
  const { clock } = app.device;

  /** Lets real time pass until `laterTime`, and returns to the app. */
  async function waitUntil(laterTime: string) {
    clock.advanceTime(parseTime(laterTime).getTime() - clock.getCurrentTime().getTime());
    await app.actions.refreshApp();
  }

  /** Sets the device's clock to `time`, and returns to the app. */
  async function setClock(time: Date) {
    clock.setTime(time);
    await app.actions.refreshApp();
  }

  return { ...app, waitUntil, setClock, getRules: () => app.getData().limits.rules };
}
