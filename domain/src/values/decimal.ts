import { type } from 'arktype';
import Big from 'big.js';

import { refuse } from './problems';

/** An exact number, kept as text such as `"3.75"` and computed with big.js. */
export type Decimal = `${number}`;

export const signedDecimalShape = type('string').narrow(
  (text, context): text is Decimal =>
    /^-?\d{1,12}(\.\d{1,20})?$/.test(text) || refuse(context, 'not-a-number'),
);

export const decimalShape = signedDecimalShape.narrow(
  (value, context) => Number(value) >= 0 || refuse(context, 'not-above-zero'),
);

export const positiveDecimalShape = signedDecimalShape.narrow(
  (value, context) => Number(value) > 0 || refuse(context, 'not-above-zero'),
);

export function toDecimal(value: Big | number | string): Decimal {
  // `toString` would write small numbers with an exponent.
  return new Big(value).round(20).toFixed() as Decimal;
}

export function sum(values: Decimal[]): Decimal {
  return toDecimal(values.reduce((total, value) => total.plus(value), new Big(0)));
}

/** Two places, or two significant digits where two places would hide the amount: 0.004 stays. */
export function roundForDisplay(value: Decimal): Decimal {
  const exact = new Big(value);
  return toDecimal(exact.abs().lt('0.1') ? exact.prec(2) : exact.round(2));
}

/** A plot's share of a harvest is worked out by area, so its grams would claim too much. */
export function roundWeight(value: Decimal): Decimal {
  return new Big(value).gte(100) ? toDecimal(new Big(value).round()) : roundForDisplay(value);
}

/** A total that is at its limit must not pass it by what a division left over. */
export function isOver(limit: number, total: Decimal): boolean {
  return new Big(total).round(6).gt(limit);
}
