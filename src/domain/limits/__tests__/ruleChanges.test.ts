import { NIGHT_RANGE, WORK_RANGE } from '../../../../dev/sampleLimits';
import { INITIAL_LIMITS } from '../limits';
import { getReadyTime } from '../pendingChanges';
import { requestRuleChange } from '../ruleChanges';

const NOW = new Date('2027-01-09T09:12:00Z');
const LATER = new Date('2027-01-09T09:40:00Z');
const RULES = { dailyLimitMinutes: 60, pauseSeconds: 30, waitHours: 1, quietRanges: [NIGHT_RANGE] };
const LIMITS = { ...INITIAL_LIMITS, rules: RULES };
const RAISE = { kind: 'dailyLimitMinutes', value: 120 };

it.each([
  ['a higher limit', RAISE],
  ['a removed limit', { kind: 'dailyLimitMinutes', value: null }],
  ['a shorter pause', { kind: 'pauseSeconds', value: 10 }],
  ['a removed wait', { kind: 'waitHours', value: null }],
  ['less quiet time', { kind: 'setQuietRange', range: { ...NIGHT_RANGE, endMinute: 360 } }],
  ['a removed range', { kind: 'removeQuietRange', range: NIGHT_RANGE }],
])('stores %s as pending', (_, change) => {
  expect(requestRuleChange(LIMITS, change, NOW)).toEqual({
    status: 'pending',
    limits: { ...LIMITS, pendingChanges: [{ change, requestedAt: NOW.toISOString() }] },
  });
});

it.each([
  ['a lower limit', { kind: 'dailyLimitMinutes', value: 30 }, { dailyLimitMinutes: 30 }],
  ['a longer wait', { kind: 'waitHours', value: 24 }, { waitHours: 24 }],
  [
    'another range',
    { kind: 'setQuietRange', range: WORK_RANGE },
    { quietRanges: [NIGHT_RANGE, WORK_RANGE] },
  ],
])('applies %s at once', (_, change, expectedRules) => {
  expect(requestRuleChange(LIMITS, change, NOW).limits.rules).toEqual({
    ...RULES,
    ...expectedRules,
  });
});

it('applies a loosening change at once without a wait', () => {
  const limits = { ...LIMITS, rules: { ...RULES, waitHours: null } };

  expect(requestRuleChange(limits, RAISE, NOW).limits.rules.dailyLimitMinutes).toBe(120);
});

it('changes nothing for an invalid range', () => {
  const change = { kind: 'setQuietRange', range: { ...NIGHT_RANGE, weekdays: [] } };

  expect(requestRuleChange(LIMITS, change, NOW)).toEqual({ status: 'noWeekday', limits: LIMITS });
});

describe('with a pending change', () => {
  function listReadyTimesAfter(change) {
    const { limits } = requestRuleChange(
      requestRuleChange(LIMITS, RAISE, NOW).limits,
      change,
      LATER,
    );
    return limits.pendingChanges.map((pendingChange) => getReadyTime(limits, pendingChange));
  }

  it('does not restart the wait for the same change', () => {
    expect(listReadyTimesAfter(RAISE)).toEqual([new Date('2027-01-09T10:12:00Z')]);
  });

  it('restarts the wait for another value', () => {
    expect(listReadyTimesAfter({ ...RAISE, value: 240 })).toEqual([
      new Date('2027-01-09T10:40:00Z'),
    ]);
  });

  it('drops it for a stricter value of the same setting', () => {
    expect(listReadyTimesAfter({ ...RAISE, value: 30 })).toEqual([]);
  });

  it('keeps it beside a pending change to another setting', () => {
    expect(listReadyTimesAfter({ kind: 'pauseSeconds', value: null })).toHaveLength(2);
  });

  it('delays it when the wait is lengthened', () => {
    expect(listReadyTimesAfter({ kind: 'waitHours', value: 24 })).toEqual([
      new Date('2027-01-10T09:12:00Z'),
    ]);
  });
});
