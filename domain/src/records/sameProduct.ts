import type { Product } from '../catalogue/release';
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

/** The same under any of a product's names. */
export function productKeyOf({ regNo, productName }: NamedProduct): string {
  return regNo === '' ? foldText(productName) : bareNumber(regNo);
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

type Listed = Pick<Product, 'regNo' | 'name' | 'otherNames' | 'status'>;

/** By its number, or else by the whole of any of its names. A name may outlive one registration. */
export function recogniseProduct<Found extends Listed>(
  typed: NamedProduct,
  products: Found[],
): Found | null {
  const numbered = products.find(
    ({ regNo }) => typed.regNo !== '' && isSameProduct(typed, { ...typed, regNo }),
  );
  const named = products.filter((product) => findName(product, typed.productName) !== null);
  return numbered ?? named.find(({ status }) => status === 'authorised') ?? named[0] ?? null;
}

/** The register's spelling of a typed name, if it is one of the product's. */
export function findName({ name, otherNames }: Listed, typed: string): string | null {
  return [name, ...otherNames].find((own) => foldText(own) === foldText(typed)) ?? null;
}
