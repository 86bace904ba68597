import type { Product } from '@notebook/domain/catalogue/release';
import { foldText } from '@notebook/domain/values/text';

/** Labels print one number as `25509` or `25.509`, and people leave the dash out of `ES-00448`. */
export function searchTextOf({ name, otherNames, regNo, substances }: Product): string {
  return foldText([name, ...otherNames, regNo, ...substances].join(' ').replace(/[.-]/g, ''));
}

/** A product is found when its search text holds each of these. */
export function searchWordsOf(typed: string): string[] {
  return foldText(typed.replaceAll('.', ''))
    .split(/[ -]/)
    .filter((word) => word !== '');
}
