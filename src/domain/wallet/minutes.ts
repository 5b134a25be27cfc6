import { Decimal } from 'decimal.js';

/** Adds `values` in decimal arithmetic and rounds the sum to two decimals. */
export function sumMinutes(values: number[]): number {
  return values
    .reduce((sum, value) => sum.plus(value), new Decimal(0))
    .toDecimalPlaces(2)
    .toNumber();
}

export function subtractMinutes(minuend: number, subtrahend: number): number {
  return sumMinutes([minuend, -subtrahend]);
}

export function multiplyMinutes(minutes: number, factor: number): number {
  return new Decimal(minutes).times(factor).toDecimalPlaces(2).toNumber();
}
