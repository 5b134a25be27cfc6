import { NIGHT_RANGE } from '../../../../dev/sampleLimits';
import {
  dropsQuietTime,
  findQuietPeriod,
  findQuietRangeError,
  skipQuietPeriod,
} from '../quietHours';

const FRIDAY_NIGHT = { ...NIGHT_RANGE, weekdays: [5] };

function createRange(startHour: number, endHour: number) {
  return {
    ...NIGHT_RANGE,
    id: `${startHour}`,
    startMinute: startHour * 60,
    endMinute: endHour * 60,
  };
}

describe('skipQuietPeriod', () => {
  it.each([
    ['Saturday 01:00 is quiet', '2027-01-09T01:00Z', '2027-01-09T07:00Z'],
    ['Saturday 23:30 is not', '2027-01-09T23:30Z', '2027-01-09T23:30Z'],
    ['the start is quiet', '2027-01-08T23:00Z', '2027-01-09T07:00Z'],
    ['the end is not', '2027-01-09T07:00Z', '2027-01-09T07:00Z'],
  ])('with Friday only, %s', (_, time, expected) => {
    expect(skipQuietPeriod([FRIDAY_NIGHT], new Date(time))).toEqual(new Date(expected));
  });

  it.each([
    ['overlapping', 6],
    ['adjoining', 7],
  ])('joins %s ranges', (_, startHour) => {
    const ranges = [createRange(startHour, 9), NIGHT_RANGE];

    expect(skipQuietPeriod(ranges, new Date('2027-01-08T23:30Z'))).toEqual(
      new Date('2027-01-09T09:00Z'),
    );
  });

  it.each([
    ['starts', '2027-03-14T05:00Z', '2027-03-14T11:00Z'],
    ['ends', '2027-11-07T04:00Z', '2027-11-07T12:00Z'],
  ])('ends at 07:00 local time when daylight saving %s', (_, time, expected) => {
    setTimeZone('America/New_York');

    expect(skipQuietPeriod([NIGHT_RANGE], new Date(time))).toEqual(new Date(expected));
  });
});

describe('findQuietPeriod', () => {
  it('finds a period almost a week ahead', () => {
    expect(findQuietPeriod([FRIDAY_NIGHT], new Date('2027-01-09T07:00Z'))).toEqual({
      startsAt: new Date('2027-01-15T23:00Z'),
      endsAt: new Date('2027-01-16T07:00Z'),
    });
  });

  it('skips a range that lies in the hour that daylight saving removes', () => {
    setTimeZone('America/New_York');

    const period = findQuietPeriod([createRange(2, 3)], new Date('2027-03-14T05:00Z'));

    expect(period?.startsAt).toEqual(new Date('2027-03-15T06:00Z'));
  });
});

it.each([
  ['noLength', [createRange(9, 9)]],
  ['noWeekday', [{ ...NIGHT_RANGE, weekdays: [] }]],
  ['noOpenTime', [NIGHT_RANGE, createRange(7, 23)]],
  ['tooManyRanges', [1, 3, 5, 7].map((hour) => createRange(hour, hour + 1))],
  [null, [NIGHT_RANGE, createRange(7, 22)]],
])('findQuietRangeError returns %s', (expected, ranges) => {
  expect(findQuietRangeError(ranges)).toBe(expected);
});

it.each([
  ['a longer range', [createRange(22, 8)], false],
  ['the same time in two ranges', [createRange(23, 2), createRange(2, 7)], false],
  ['a longer range that starts later', [createRange(0, 12)], true],
  ['fewer weekdays', [FRIDAY_NIGHT], true],
])('dropsQuietTime for %s', (_, newRanges, expected) => {
  expect(dropsQuietTime([NIGHT_RANGE], newRanges)).toBe(expected);
});
