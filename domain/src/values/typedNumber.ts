import { type Decimal, toDecimal } from './decimal';

const plain = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const groupedWithDots = /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const groupedWithCommas = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

/**
 * Every number that a person could mean by this text: none if it is no number, and two for the
 * likes of `1.500`, which is one and a half to some and fifteen hundred to others.
 */
export function readTypedNumber(typed: string): Decimal[] {
  const text = typed
    .trim()
    .replace(/\s(?=\d{3}\b)/g, '')
    // Many Spaniards learnt to write the decimal mark as an apostrophe.
    .replace(/['’´]/, ',');
  const readings = [];

  if (plain.test(text)) readings.push(text.replace(',', '.'));
  if (groupedWithDots.test(text)) readings.push(text.replaceAll('.', '').replace(',', '.'));
  if (groupedWithCommas.test(text)) readings.push(text.replaceAll(',', ''));
  return readings.map(toDecimal);
}
