import { min } from 'date-fns/min';
import { startOfDay } from 'date-fns/startOfDay';

import type { StepDay } from '../../domain/records';
import { creditSteps } from '../../domain/steps/stepCredits';
import {
  isCurrentStepDay,
  listReadableStepDays,
  recordStepReadings,
  type StepReading,
} from '../../domain/steps/stepDays';
import type { ActionDependencies } from '../actionDependencies';
import { tryOperation } from '../tryOperation';

export function createStepActions(dependencies: ActionDependencies) {
  const { services, getState, setSessionState, runTransaction, database } = dependencies;
  const { steps, clock } = services;

  function readStepCount(day: StepDay, now: Date): Promise<number> {
    const isSinceMidnight =
      isCurrentStepDay(day, now) && day.startsAt === startOfDay(now).toISOString();
    return isSinceMidnight
      ? steps.todaySteps()
      : steps.getStepCount(new Date(day.startsAt), min([day.endsAt, now]));
  }

  /** Records the counts that can be read. Resolves to whether all of them could. */
  async function recordStepDays(days: StepDay[], readTime: Date): Promise<boolean> {
    const readings: StepReading[] = [];
    await Promise.all(
      days.map((day) =>
        tryOperation(services, 'readStepCount', async () => {
          readings.push({ startsAt: day.startsAt, steps: await readStepCount(day, readTime) });
        }),
      ),
    );
    await runTransaction(({ data, commit }) =>
      commit(recordStepReadings(data, readings, readTime)),
    );
    return readings.length === days.length;
  }

  async function readPedometer(includesEarlierDays: boolean): Promise<boolean> {
    const hasPermissionStatus = await tryOperation(services, 'getStepsPermission', async () =>
      setSessionState({ stepsPermission: await steps.getPermission() }),
    );
    if (!hasPermissionStatus || getState().stepsPermission !== 'granted') {
      return hasPermissionStatus;
    }

    const now = clock.getCurrentTime();
    const days = listReadableStepDays(getState().data, now);
    // Today is recorded by itself, so that a slow query for an earlier day does not delay it.
    const dayGroups = [days.filter((day) => isCurrentStepDay(day, now))];
    if (includesEarlierDays) dayGroups.push(days.filter((day) => !isCurrentStepDay(day, now)));
    const results = await Promise.all(dayGroups.map((group) => recordStepDays(group, now)));
    return results.every(Boolean);
  }

  /** Records the pedometer's counts and credits nothing. The background task calls it too. */
  async function refreshSteps(): Promise<void> {
    if (!(await database.loadData())) return;
    setSessionState({ hasStepReadError: !(await readPedometer(true)) });
  }

  /** Earlier days cannot change, so they are read again only after a failed read. */
  async function refreshTodaySteps(): Promise<void> {
    setSessionState({ hasStepReadError: !(await readPedometer(getState().hasStepReadError)) });
  }

  async function requestStepsPermission(): Promise<void> {
    await steps.requestPermission();
    await refreshSteps();
  }

  /** Credits the recorded counts, which are the ones that Home shows. */
  function claimSteps(): Promise<void> {
    return runTransaction(({ data, now, createId, commit }) =>
      commit(creditSteps(data, createId(), now)),
    );
  }

  return { refreshSteps, refreshTodaySteps, requestStepsPermission, claimSteps };
}
