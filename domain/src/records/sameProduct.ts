import { foldText } from '../values/text';
import type { ProductLine } from './productLine';

export type NamedProduct = Pick<ProductLine, 'regNo' | 'productName'>;

/** A number typed from a label may read `25.509`, and an emergency product may have only a name. */
export function isSameProduct(one: NamedProduct, other: NamedProduct): boolean {
  if (one.regNo === '' || other.regNo === '') {
    return foldText(one.productName) === foldText(other.productName);
  }
  return productKeyOf(one) === productKeyOf(other);
}

/** The same under any of a product's names. People leave the `ES` out of `ES-00381`. */
export function productKeyOf({ regNo, productName }: NamedProduct): string {
  return regNo === '' ? foldText(productName) : bareNumber(regNo).replace(/^ES(?=0)/, '');
}

/**
 * `ES-00381` is also typed `00381`. The register's older numbers, which have no `ES`, start above
 * 11,000, so the two series do not meet.
 */
export function bareNumber(regNo: string): string {
  return regNo
    .toUpperCase()
    .replace(/[\s.-]/g, '')
    .replace(/^N[º°]/, '')
    .replace(/^ES(\d+)$/, (_whole, digits: string) => digits.padStart(5, '0'));
}
