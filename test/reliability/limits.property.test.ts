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

async function runCommand(app, [name, argument]) {
  const { actions, device, getData } = app;
  if (name === 'wait') device.clock.advanceTime(argument * MINUTE_MS);
  if (name === 'relock') await actions.relockApps();
  if (name === 'pressShield') device.screenTime.pressShieldButton('secondary');
  if (name === 'spend') return (await actions.spendMinutes(argument)).status;
  if (name === 'edit') await actions.changeLimit(argument);
  if (name === 'applyPending') {
    const appliedChanges = [];
    for (const { change } of getData().limits.pendingChanges) {
      const { waitHours } = getData().limits.rules;
      const status = await actions.applyPendingChange(getChangeKey(change));
      if (status === 'applied') appliedChanges.push({ change, waitMs: (waitHours ?? 0) * HOUR_MS });
    }
    return appliedChanges;
  }
}

/** Runs `commands` on a new device, and returns a record of the state after each one. */
async function recordSteps(startTime, rules, commands) {
  jest.clearAllTimers();
  let app = await launchWithLimits(startTime, rules, { balanceMinutes: 5_000 });
  const { device } = app;
  const steps = [];
  for (const [name, argument] of commands) {
    const previousRules = app.getData().limits.rules;
    if (name === 'restart') {
      app.killApp();
      app = await launchStoreOnDevice(device);
    }
    const result = await runCommand(app, [name, argument]);
    await jest.advanceTimersByTimeAsync(0);
    steps.push({
      name,
      argument,
      result,
      previousRules,
      rules: app.getData().limits.rules,
      ledger: app.getData().ledger,
      nowMs: device.clock.getCurrentTime().getTime(),
      windowEndMs: (device.screenTime.store.getState().unlockWindow?.endsAtSeconds ?? 0) * 1_000,
    });
  }
  return steps;
}

function assertForAllRuns(assertSteps: (steps) => void) {
  const property = fc.asyncProperty(
    fc.constantFrom('08T03:30', '08T08:40', '08T22:20'),
    fc.constantFrom({}, { dailyLimitMinutes: 30, waitHours: 1 }, ALL_LIMITS),
    fc.array(commandArbitrary, { maxLength: 60, size: 'max' }),
    async (...run) => assertSteps(await recordSteps(...run)),
  );
  return fc.assert(property, PROPERTY_PARAMETERS);
}

function isException({ argument, result }) {
  return argument === 'exception' && result === 'unlocked';
}

/** Returns the steps after which the native window is open beyond the last exception's 15 min. */
function listOpenSteps(steps) {
  let exceptionEndMs = -Infinity;
  return steps.flatMap((step) => {
    if (isException(step)) exceptionEndMs = step.nowMs + 15 * MINUTE_MS;
    const startMs = Math.max(step.nowMs, exceptionEndMs);
    return startMs < step.windowEndMs ? { ...step, startMs } : [];
  });
}

it('never keeps apps open beyond the daily limit', () =>
  assertForAllRuns((steps) => {
    for (const { ledger, rules, nowMs } of listOpenSteps(steps)) {
      expect(sumSpentToday(ledger, nowMs)).toBeLessThanOrEqual(rules.dailyLimitMinutes ?? Infinity);
    }
  }));

it('never keeps apps open in quiet hours', () =>
  assertForAllRuns((steps) => {
    for (const { rules, startMs, windowEndMs } of listOpenSteps(steps)) {
      const openTimes = Array.from(
        { length: (windowEndMs - startMs) / MINUTE_MS },
        (_, index) => new Date(startMs + index * MINUTE_MS),
      );
      expect(openTimes.filter((time) => isQuiet(rules, time))).toEqual([]);
    }
  }));

it('grants at most one exception in 7 days', () =>
  assertForAllRuns((steps) => {
    let previousMs = -Infinity;
    for (const { nowMs } of steps.filter(isException)) {
      expect(nowMs - previousMs).toBeGreaterThanOrEqual(7 * 24 * HOUR_MS);
      previousMs = nowMs;
    }
  }));

it('loosens nothing by an edit while a wait is set', () =>
  assertForAllRuns((steps) => {
    for (const { name, rules, previousRules } of steps) {
      if (name !== 'edit' || previousRules.waitHours === null) continue;
      expect(isLooser(rules, previousRules)).toBe(false);
    }
  }));

it('applies no pending change before its wait is over', () =>
  assertForAllRuns((steps) => {
    for (const { result, nowMs } of steps.filter(({ name }) => name === 'applyPending')) {
      for (const { change, waitMs } of result) {
        const json = JSON.stringify(change);
        const firstRequest = steps.find(({ argument }) => JSON.stringify(argument) === json);
        expect(nowMs - firstRequest.nowMs).toBeGreaterThanOrEqual(waitMs);
      }
    }
  }));
