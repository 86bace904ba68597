import { foldText } from '../values/text';
import type { ProductLine } from './productLine';

export type NamedProduct = Pick<ProductLine, 'regNo' | 'productName'>;

/** A number typed from a label may read `25.509`, and an emergency product may have only a name. */
export function isSameProduct(one: NamedProduct, other: NamedProduct): boolean {
  if (one.regNo === '' || other.regNo === '') {
    return foldText(one.productName) === foldText(other.productName);
  }
  return bareNumber(one.regNo) === bareNumber(other.regNo);
}

export function bareNumber(regNo: string): string {
  return regNo.replace(/[\s.-]/g, '').toUpperCase();
}
