import { fromUnixTime } from 'date-fns';

import { createFakeClock, type FakeClock } from '../../dev/clock.fake';
import { createPickedItems } from '../../dev/sampleItems';
import {
  createSimulatedScreenTime,
  type SimulatedScreenTime,
} from '../../dev/screenTime/simulatedScreenTime';
import { SNAPSHOT } from './messages';

type Action =
  | { action: 'applyLock'; itemCount: number; itemIndexes?: number[] }
  | { action: 'unlock'; seconds: number; minutes: number }
  | {
      action: 'setShieldSnapshot';
      minutes: number;
      importedEventIds?: string[];
      localeTag?: string;
      isQuickSpendEnabled?: boolean;
    }
  | { action: 'shortenWindow' | 'waitUntil' | 'setClock'; seconds: number }
  | { action: 'clearLock' | 'relock' | 'reconcileLock' | 'consumeRouteRequest' }
  | { action: 'getShieldContent' | 'pressPrimaryButton' | 'pressSecondaryButton' }
  | { action: 'revokeAuthorization' | 'grantAuthorization' }
  | { action: 'stopMonitor' | 'breakScheduling' | 'disableHandOff' | 'postHandOffs' | 'reboot' };

/**
 * A sequence of steps that ScenarioTests.swift also runs. `seconds` is an epoch time, and
 * `expected` is a subset of the observations that `runScenario` returns.
 */
export interface Scenario {
  title: string;
  steps: (Action & { expected?: object })[];
}

/**
 * Returns the observations after each step. The scenario starts at epoch second 1000, authorized,
 * with one locked app and a balance of 15 minutes.
 */
export async function runScenario({ steps }: Scenario): Promise<object[]> {
  const clock = createFakeClock(fromUnixTime(1000));
  const screenTime = createSimulatedScreenTime(clock);
  await screenTime.requestAuthorization();
  await performAction(screenTime, clock, { action: 'applyLock', itemCount: 1 });
  await screenTime.setShieldSnapshot(SNAPSHOT);

  const observations = [];
  for (const step of steps) {
    const result = await performAction(screenTime, clock, step).catch(() => 'rejected');
    observations.push({ result: result ?? null, ...observeState(screenTime) });
  }
  return observations;
}

function observeState(screenTime: SimulatedScreenTime) {
  const { shieldedItemIds, events, endingNoticeAtSeconds, unlockWindow } =
    screenTime.store.getState();
  const lastEvent = events.at(-1);
  const { title, subtitle, secondaryButton = null } = screenTime.getShieldContent();
  return {
    shieldedItemCount: shieldedItemIds.length,
    eventKinds: events.map((event) => event.kind),
    remainingSeconds: lastEvent?.kind === 'relock' ? lastEvent.remainingSeconds : null,
    windowEndSeconds: unlockWindow?.endsAtSeconds ?? null,
    endingNoticeAtSeconds,
    title,
    subtitle,
    secondaryButton,
  };
}

async function performAction(
  screenTime: SimulatedScreenTime,
  clock: FakeClock,
  step: Action,
): Promise<unknown> {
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
    case 'shortenWindow':
      return screenTime.shortenWindow(fromUnixTime(step.seconds));
    case 'setShieldSnapshot':
      return screenTime.setShieldSnapshot({
        ...SNAPSHOT,
        balanceMinutes: step.minutes,
        importedEventIds: step.importedEventIds ?? [],
        isQuickSpendEnabled: step.isQuickSpendEnabled ?? true,
        localeTag: step.localeTag ?? SNAPSHOT.localeTag,
      });
    case 'relock':
    case 'reconcileLock':
    case 'consumeRouteRequest':
    case 'revokeAuthorization':
    case 'getShieldContent':
      return screenTime[step.action]();
    case 'grantAuthorization':
      return screenTime.requestAuthorization();
    case 'pressPrimaryButton':
      return screenTime.pressShieldButton('primary');
    case 'pressSecondaryButton':
      return screenTime.pressShieldButton('secondary');
    case 'waitUntil':
      return clock.advanceTime(step.seconds * 1000 - clock.getCurrentTime().getTime());
    case 'setClock':
      return clock.setTime(fromUnixTime(step.seconds));
    case 'stopMonitor':
      return screenTime.store.setState({ isMonitorRunning: false });
    case 'breakScheduling':
      return screenTime.store.setState({ isSchedulingBroken: true });
    case 'disableHandOff':
      return screenTime.store.setState({ handOff: 'manual' });
    case 'postHandOffs':
      return screenTime.store.setState({ handOff: 'notification' });
    case 'reboot':
      return clock.reboot();
  }
}
