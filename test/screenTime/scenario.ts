import { fromUnixTime } from 'date-fns';

import { jestClock } from './jestClock';
import { SNAPSHOT } from './messages';
import { createPickedItems } from '../../dev/sampleItems';
import { createFakeScreenTime, type FakeScreenTime } from '../screenTime.fake';

type Action =
  | { action: 'applyLock'; itemCount: number; itemIndexes?: number[] }
  | { action: 'unlock'; seconds: number; minutes: number }
  | {
      action: 'setShieldSnapshot';
      minutes: number;
      importedEventIds?: string[];
      localeTag?: string;
    }
  | { action: 'waitUntil' | 'setClock'; seconds: number }
  | { action: 'clearLock' | 'relock' | 'reconcileLock' | 'consumeRouteRequest' }
  | { action: 'getShieldContent' | 'pressPrimaryButton' | 'pressSecondaryButton' }
  | { action: 'stopMonitor' | 'breakScheduling' | 'disableHandOff' };

/**
 * A sequence of steps that ScenarioTests.swift also runs. `seconds` is an epoch time, and
 * `expected` is a subset of the observations that `runStep` returns.
 */
export interface Scenario {
  title: string;
  steps: (Action & { expected?: object })[];
}

/** Starts at epoch second 1000, authorized, with one locked app and a balance of 15 minutes. */
export async function startScenario(): Promise<FakeScreenTime> {
  jest.useFakeTimers({ now: fromUnixTime(1000) });
  const screenTime = createFakeScreenTime(jestClock);
  await screenTime.requestAuthorization();
  await performAction(screenTime, { action: 'applyLock', itemCount: 1 });
  await screenTime.setShieldSnapshot(SNAPSHOT);
  return screenTime;
}

export async function runStep(screenTime: FakeScreenTime, step: Action) {
  const result = await performAction(screenTime, step).catch(() => 'rejected');
  const { shieldedItemIds, events, endingNoticeAtSeconds } = screenTime.store.getState();
  return {
    result: result ?? null,
    shieldedItemCount: shieldedItemIds.length,
    eventKinds: events.map((event) => event.kind),
    endingNoticeAtSeconds,
    title: screenTime.getShieldContent().title,
  };
}

async function performAction(screenTime: FakeScreenTime, step: Action): Promise<unknown> {
  switch (step.action) {
    case 'applyLock': {
      const allIndexes = [...Array(step.itemCount).keys()];
      const { opaqueTokenData } = createPickedItems(allIndexes.map((index) => `item-${index}`));
      return screenTime.applyLock(opaqueTokenData, step.itemIndexes ?? allIndexes);
    }
    case 'clearLock':
      return screenTime.applyLock(null, []);
    case 'unlock':
      return screenTime.unlock(fromUnixTime(step.seconds), step.minutes);
    case 'setShieldSnapshot':
      return screenTime.setShieldSnapshot({
        ...SNAPSHOT,
        balanceMinutes: step.minutes,
        importedEventIds: step.importedEventIds ?? [],
        localeTag: step.localeTag ?? SNAPSHOT.localeTag,
      });
    case 'relock':
    case 'reconcileLock':
    case 'consumeRouteRequest':
    case 'getShieldContent':
      return screenTime[step.action]();
    case 'pressPrimaryButton':
      return screenTime.pressShieldButton('primary');
    case 'pressSecondaryButton':
      return screenTime.pressShieldButton('secondary');
    case 'waitUntil':
      return jest.advanceTimersByTime(step.seconds * 1000 - Date.now());
    case 'setClock':
      return jest.setSystemTime(fromUnixTime(step.seconds));
    case 'stopMonitor':
      return screenTime.store.setState({ isMonitorRunning: false });
    case 'breakScheduling':
      return screenTime.store.setState({ isSchedulingBroken: true });
    case 'disableHandOff':
      return screenTime.store.setState({ canHandOff: false });
  }
}
