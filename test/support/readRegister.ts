import { readProduct } from '../../server/src/register/readProducts';
import { parseRegister } from '../../server/src/register/registerFile';
import { aRegisterProduct, aRegisterUse, registerBytes } from './register';

/** What the import makes of an invented entry. */
export function productOf(fields) {
  const { products } = parseRegister(registerBytes([aRegisterProduct(fields)]));
  return readProduct(products[0], { findPestCode: () => null, report: new Map() });
}

export function usesOf(row, product = {}) {
  return productOf({ ...product, uses: [aRegisterUse(row)] }).uses;
}

export function withConditions(text, row = {}) {
  return usesOf({ ...row, CondicionamientoEspecifico: text });
}
