import { measureClockShift } from '../clockReading';

const earlier = { wallSeconds: 1000, monotonicSeconds: 500 };
const setBack = { wallSeconds: 1000, monotonicSeconds: 560 };

describe('measureClockShift', () => {
  it('measures a clock set back when only one reading has a boot id', () => {
    expect(measureClockShift(earlier, { ...setBack, bootId: 'first' })).toBe(-60);
  });

  it('ignores rounding when only one reading has a boot id', () => {
    const now = { wallSeconds: 1059, monotonicSeconds: 560, bootId: 'first' };

    expect(measureClockShift(earlier, now)).toBe(0);
  });

  it('measures no shift between different boots', () => {
    expect(
      measureClockShift({ ...earlier, bootId: 'first' }, { ...setBack, bootId: 'second' }),
    ).toBe(0);
  });
});
