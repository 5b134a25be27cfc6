import { followClock } from '../clockTracking';
import { INITIAL_LIMITS } from '../limits';

const DAY_SECONDS = 86_400;
const START_TIME = '2027-01-09T10:00:00.000Z';
const START_SECONDS = Date.parse(START_TIME) / 1_000;

describe('without a boot id', () => {
  const limits = {
    ...INITIAL_LIMITS,
    clockReference: { wallSeconds: START_SECONDS, monotonicSeconds: 500 },
    dayUsage: {
      firstSpendAt: START_TIME,
      endsAt: '2027-01-10T04:00:00.000Z',
      spentMinutes: 60,
      spendCount: 1,
    },
    pendingChanges: [{ change: { kind: 'import' }, requestedAt: START_TIME }],
  };
  const nextDayReading = { wallSeconds: START_SECONDS + DAY_SECONDS, monotonicSeconds: 500 };

  it('moves a wait with a clock that was set forward', () => {
    expect(followClock(limits, nextDayReading).pendingChanges[0].requestedAt).toBe(
      '2027-01-10T10:00:00.000Z',
    );
  });

  it('lets the day end, because the phone may have been off', () => {
    expect(followClock(limits, nextDayReading).dayUsage).toEqual(limits.dayUsage);
  });

  it('restores everything when the clock is corrected', () => {
    expect(followClock(followClock(limits, nextDayReading), limits.clockReference)).toEqual(limits);
  });

  it('counts the wall clock across a reboot that a lower uptime than the latest reveals', () => {
    const laterReading = { wallSeconds: START_SECONDS + 7_200, monotonicSeconds: 7_700 };
    const rebootedReading = { ...nextDayReading, monotonicSeconds: 900 };

    const { pendingChanges } = followClock(followClock(limits, laterReading), rebootedReading);

    expect(pendingChanges).toEqual(limits.pendingChanges);
  });
});
