import { type } from 'arktype';

import { instantShape } from '../values/day';
import type { Saved } from '../values/saved';
import { nameShape, shortTextShape } from '../values/text';
import { registerCodeShape, taxIdShape } from './identifiers';

export const schemes = ['national', 'global-gap', 'organic', 'integrated'] as const;
export type Scheme = (typeof schemes)[number];

/** The owner and the advisors are not here: only the server sets them. See `Member`. */
export const farmShape = type({
  name: nameShape,
  holderTaxId: taxIdShape,
  registryNo: shortTextShape,
  schemes: type
    .enumerated(...schemes)
    .array()
    .atMostLength(schemes.length),
  holderName: shortTextShape,
  address: shortTextShape,
  town: shortTextShape,
  postalCode: shortTextShape,
  /** The province's INE number. */
  province: '(1 <= number.integer <= 52) | null',
  phone: shortTextShape,
  email: shortTextShape,
  reaCode: registerCodeShape,
  regaCode: registerCodeShape,
  createdAt: instantShape,
});

export type FarmBody = typeof farmShape.infer;
export type Farm = Saved<FarmBody>;

export function blankFarm(now: Date): FarmBody {
  return {
    name: '',
    holderTaxId: '',
    registryNo: '',
    schemes: ['national'],
    holderName: '',
    address: '',
    town: '',
    postalCode: '',
    province: null,
    phone: '',
    email: '',
    reaCode: '',
    regaCode: '',
    createdAt: now.toISOString(),
  };
}
