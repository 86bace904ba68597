import { type } from 'arktype';

import { decimalShape, positiveDecimalShape } from '../values/decimal';
import { nameShape } from '../values/text';

const percentShape = decimalShape.narrow((share) => Number(share) <= 100);
const formShape = percentShape.or('null').default(null);

/** A row of FEGA's list of fertilisers. Its figures are percentages by weight, and null is unknown. */
export const fertiliserBrandShape = type({
  code: '0 <= number.integer <= 99999',
  name: nameShape,
  /** Empty for a product that anyone makes. */
  maker: "string = ''",
  /** The code of SIEX's list of fertiliser materials. */
  materialClass: '0 <= number.integer <= 99',
  isLiquid: 'boolean = false',
  n: percentShape,
  p: percentShape,
  k: percentShape,
  /** Kilos a litre. */
  density: positiveDecimalShape.or('null').default(null),
  organicNitrogen: formShape,
  ureicNitrogen: formShape,
  nitricNitrogen: formShape,
  ammoniacalNitrogen: formShape,
  solublePhosphorus: formShape,
});
export type FertiliserBrand = typeof fertiliserBrandShape.infer;

/** Approved under article 23 of Regulation 1107/2009, so it has no register number. `code` is SIEX's. */
export const basicSubstanceShape = type({
  code: 'number.integer >= 0',
  name: nameShape,
  purpose: "string = ''",
});
export type BasicSubstance = typeof basicSubstanceShape.infer;

/** `municipality` is SIGPAC's number for it within the province, which often differs from the INE's. */
export const municipalityShape = type({
  province: '1 <= number.integer <= 52',
  municipality: '1 <= number.integer <= 999',
  name: nameShape,
});
export type Municipality = typeof municipalityShape.infer;

export const municipalityCodeShape = municipalityShape.omit('name');
export type MunicipalityCode = typeof municipalityCodeShape.infer;

/** The start of its plots' SIGPAC references: `23:92`. */
export function municipalityKeyOf({ province, municipality }: MunicipalityCode): string {
  return `${province}:${municipality}`;
}
