import { calculateSavingPercent } from '../pricing';

it('rounds the saving down', () => {
  expect(calculateSavingPercent(24.99, 3.99)).toBe(47);
});

it('keeps an exact percentage that binary arithmetic would round down', () => {
  expect(calculateSavingPercent(48, 5)).toBe(20);
});

it.each([
  [47.88, 3.99],
  [59.99, 3.99],
  [0, 0],
])('finds no saving in %d a year against %d a month', (yearlyPrice, monthlyPrice) => {
  expect(calculateSavingPercent(yearlyPrice, monthlyPrice)).toBe(0);
});
