import { monthsInYear } from 'date-fns/constants';
import { Decimal } from 'decimal.js';

/**
 * Returns the saving of `yearlyPrice` against twelve payments of `monthlyPrice`; 0 without one.
 * The percentage is rounded down, so that it never overstates the saving.
 */
export function calculateSavingPercent(yearlyPrice: number, monthlyPrice: number): number {
  const monthlyTotal = new Decimal(monthlyPrice).times(monthsInYear);
  if (monthlyTotal.lte(yearlyPrice)) return 0;
  return monthlyTotal.minus(yearlyPrice).times(100).dividedToIntegerBy(monthlyTotal).toNumber();
}
