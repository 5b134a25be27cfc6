import * as fc from 'fast-check';

import { ALL_LIMITS } from '../../dev/sampleLimits';
import { SETTING_CHANGES } from '../../src/domain/limits/limits';
import { getChangeKey } from '../../src/domain/limits/pendingChanges';
import { launchStoreOnDevice } from '../launchStore';
import { launchWithLimits } from '../limitSteps';
import { PROPERTY_PARAMETERS } from './propertyParameters';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const WEEK_HOURS = Array.from({ length: 7 * 24 }, (_, hour) => new Date(hour * HOUR_MS));

const hourArbitrary = fc.integer({ min: 0, max: 23 }).map((hour) => hour * 60);
const changeArbitrary = fc.oneof(
  fc.constantFrom(...Object.values(SETTING_CHANGES).flat()),
  fc.record({
    kind: fc.constantFrom('setQuietRange', 'removeQuietRange'),
    range: fc.record({
      id: fc.constantFrom('night', 'work', 'other'),
      startMinute: hourArbitrary,
      endMinute: hourArbitrary,
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
    }),
  }),
);
const commandArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.tuple(fc.constant('spend'), fc.constantFrom(5, 15, 30, 'all', 'exception')),
  },
  {
    weight: 3,
    arbitrary: fc.tuple(fc.constant('wait'), fc.constantFrom(1, 4, 20, 55, 300, 1_440)),
  },
  { weight: 3, arbitrary: fc.tuple(fc.constant('edit'), changeArbitrary) },
  {
    weight: 2,
    arbitrary: fc.tuple(fc.constantFrom('relock', 'pressShield', 'applyPending', 'restart')),
  },
);

// The oracles below restate the rules for UTC, without the domain's functions.
function isQuiet({ quietRanges }, time: Date) {
  const minute = time.getUTCHours() * 60 + time.getUTCMinutes();
  return quietRanges.some(({ startMinute, endMinute, weekdays }) => {
    const startedToday = weekdays.includes(time.getUTCDay()) && minute >= startMinute;
    if (startMinute < endMinute) return startedToday && minute < endMinute;
    return startedToday || (weekdays.includes((time.getUTCDay() + 6) % 7) && minute < endMinute);
  });
}

function isLooser(rules, earlierRules) {
  return (
    (rules.dailyLimitMinutes ?? Infinity) > (earlierRules.dailyLimitMinutes ?? Infinity) ||
    (rules.pauseSeconds ?? 0) < (earlierRules.pauseSeconds ?? 0) ||
    (rules.waitHours ?? 0) < (earlierRules.waitHours ?? 0) ||
    WEEK_HOURS.some((time) => isQuiet(earlierRules, time) && !isQuiet(rules, time))
  );
}

function sumSpentToday(ledger, nowMs: number) {
  const getDayIndex = (timeMs: number) => Math.floor((timeMs - 4 * HOUR_MS) / (24 * HOUR_MS));
  let spentMinutes = 0;
  for (const { kind, minutes, at } of ledger) {
    const isSpendToday = kind === 'spend' && getDayIndex(Date.parse(at)) === getDayIndex(nowMs);
    if (isSpendToday || kind === 'refund') spentMinutes = Math.max(0, spentMinutes - minutes);
  }
  return spentMinutes;
}

async function runCommand(model, [name, argument], nowMs: number) {
  const { actions, device, getData, killApp } = model.app;
  if (name === 'wait') device.clock.advanceTime(argument * MINUTE_MS);
  if (name === 'relock') await actions.relockApps();
  if (name === 'pressShield') device.screenTime.pressShieldButton('secondary');
  if (name === 'restart') {
    killApp();
    model.app = await launchStoreOnDevice(device);
  }
  if (name === 'spend') {
    const { status } = await actions.spendMinutes(argument);
    if (argument === 'exception' && status === 'unlocked') {
      expect(nowMs - model.exceptionMs).toBeGreaterThanOrEqual(7 * 24 * HOUR_MS);
      model.exceptionMs = nowMs;
    }
  }
  if (name === 'edit') {
    const { rules } = getData().limits;
    await actions.changeLimit(argument);
    const json = JSON.stringify(argument);
    if (!model.firstRequestMs.has(json)) model.firstRequestMs.set(json, nowMs);
    if (rules.waitHours !== null) expect(isLooser(getData().limits.rules, rules)).toBe(false);
  }
  if (name === 'applyPending') {
    for (const { change } of getData().limits.pendingChanges) {
      const waitMs = (getData().limits.rules.waitHours ?? 0) * HOUR_MS;
      if ((await actions.applyPendingChange(getChangeKey(change))) !== 'applied') continue;
      expect(nowMs - model.firstRequestMs.get(JSON.stringify(change))).toBeGreaterThanOrEqual(
        waitMs,
      );
    }
  }
}

/** Checks every minute that the native window will still be open, the exception's aside. */
function assertWindowAllowed({ app, exceptionMs }) {
  const { unlockWindow } = app.device.screenTime.store.getState();
  const nowMs = app.device.clock.getCurrentTime().getTime();
  const startMs = Math.max(nowMs, exceptionMs + 15 * MINUTE_MS);
  const endMs = (unlockWindow?.endsAtSeconds ?? 0) * 1_000;
  if (startMs >= endMs) return;

  const { ledger, limits } = app.getData();
  expect(sumSpentToday(ledger, nowMs)).toBeLessThanOrEqual(
    limits.rules.dailyLimitMinutes ?? Infinity,
  );
  const openTimes = Array.from(
    { length: (endMs - startMs) / MINUTE_MS },
    (_, index) => new Date(startMs + index * MINUTE_MS),
  );
  expect(openTimes.filter((time) => isQuiet(limits.rules, time))).toEqual([]);
}

it('never opens apps in quiet hours or beyond the daily limit, and loosens nothing early', () => {
  const property = fc.asyncProperty(
    fc.constantFrom('08T03:30', '08T08:40', '08T22:20'),
    fc.constantFrom({}, { dailyLimitMinutes: 30, waitHours: 1 }, ALL_LIMITS),
    fc.array(commandArbitrary, { maxLength: 60, size: 'max' }),
    async (startTime, rules, commands) => {
      jest.clearAllTimers();
      const app = await launchWithLimits(startTime, rules, { balanceMinutes: 5_000 });
      const model = { app, exceptionMs: -Infinity, firstRequestMs: new Map() };
      for (const command of commands) {
        await runCommand(model, command, app.device.clock.getCurrentTime().getTime());
        await jest.advanceTimersByTimeAsync(0);
        assertWindowAllowed(model);
      }
    },
  );
  return fc.assert(property, PROPERTY_PARAMETERS);
});
