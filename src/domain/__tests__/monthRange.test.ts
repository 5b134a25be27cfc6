import { removeLastMonth } from '../monthRange';

it.each([
  ['2027-03', '2027-02'],
  ['2027-01', '2026-12'],
])('shortens a range that ends in %s to %s', (last, expectedLast) => {
  expect(removeLastMonth({ first: '2026-12', last })).toEqual({
    first: '2026-12',
    last: expectedLast,
  });
});

it('returns null for a range of one month', () => {
  expect(removeLastMonth({ first: '2026-12', last: '2026-12' })).toBeNull();
});

it.each(['America/Los_Angeles', 'Pacific/Auckland'])('skips no month in %s', (timeZone) => {
  setTimeZone(timeZone);

  expect(removeLastMonth({ first: '2026-01', last: '2027-04' })?.last).toBe('2027-03');
});
