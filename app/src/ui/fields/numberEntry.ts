import { type Decimal, positiveDecimalShape } from '@notebook/domain/values/decimal';
import { readTypedNumber } from '@notebook/domain/values/typedNumber';

/**
 * What a number field holds: a number, nothing, or text that has no single reading. No shape takes
 * the last, so `1.500` cannot be saved until the user says what it means.
 */
export type NumberEntry = Decimal | null | { typed: string };

export function entryOf(typed: string): NumberEntry {
  if (typed.trim() === '') return null;

  const [reading, otherReading] = readTypedNumber(typed);
  return reading !== undefined && otherReading === undefined ? reading : { typed };
}

/** The number so far, for totals that follow the typing. */
export function numberIn(entry: NumberEntry): Decimal | null {
  return typeof entry === 'string' ? entry : null;
}

/** Null for anything but a number above zero. */
export function amountIn(entry: NumberEntry): Decimal | null {
  const number = numberIn(entry);
  return positiveDecimalShape.allows(number) ? number : null;
}
