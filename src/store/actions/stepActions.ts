import { min } from 'date-fns/min';
import { startOfDay } from 'date-fns/startOfDay';

import type { StepDay } from '../../domain/records';
import { creditSteps } from '../../domain/stepCredits';
import {
  isCurrentStepDay,
  listReadableStepDays,
  recordStepReadings,
  type StepReading,
} from '../../domain/stepDays';
import { loadData } from '../loading';
import { commitUpdate } from '../persistence';
import { tryOperation, type Runtime } from '../runtime';
import { updateData } from '../transaction';

export function createStepActions(runtime: Runtime) {
  const { steps, system, clock } = runtime.services;

  function readStepCount(day: StepDay, now: Date): Promise<number> {
    const isSinceMidnight =
      isCurrentStepDay(day, now) && day.startsAt === startOfDay(now).toISOString();
    return isSinceMidnight
      ? steps.todaySteps()
      : steps.getStepCount(new Date(day.startsAt), min([day.endsAt, now]));
  }

  /** Records the pedometer's counts and credits nothing. The background task calls it too. */
  async function refreshSteps(): Promise<void> {
    if (!(await loadData(runtime))) return;
    const stepsPermission = await steps.getPermission();
    runtime.setState({ stepsPermission });
    if (stepsPermission !== 'granted') return;

    const now = clock.getCurrentTime();
    const readings: StepReading[] = [];
    await Promise.all(
      listReadableStepDays(runtime.getState().data, now).map((day) =>
        tryOperation(runtime, 'readStepCount', async () => {
          readings.push({ startsAt: day.startsAt, steps: await readStepCount(day, now) });
        }),
      ),
    );
    await runtime.enqueueTask(() =>
      commitUpdate(runtime, (data) => recordStepReadings(data, readings, now)),
    );
  }

  async function requestStepsPermission(): Promise<void> {
    await steps.requestPermission();
    await refreshSteps();
  }

  /** Credits the recorded counts, which are the ones that Home shows. */
  function claimSteps(): Promise<void> {
    return updateData(runtime, (data, now) => creditSteps(data, system.createId(), now));
  }

  return { refreshSteps, requestStepsPermission, claimSteps };
}
