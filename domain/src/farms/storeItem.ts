import { type } from 'arktype';

import { measures } from '../catalogue/doseUnit';
import { signedDecimalShape } from '../values/decimal';
import { nameShape, shortTextShape } from '../values/text';

const itemKinds = ['product', 'fertiliser', 'basic-substance'] as const;

/** Something that a store can hold. It has no row of its own: purchases and counts name it. */
export const itemShape = type({
  kind: type.enumerated(...itemKinds),
  /** The name on the can or the bag. */
  name: nameShape,
  /** A product's register number, or the code in FEGA's list of the others. Empty for none. */
  code: shortTextShape,
  measure: type.enumerated(...measures),
});

/** What the store had of an item when a campaign began, and every name that it had gone by. */
export const openingShape = type({
  item: itemShape,
  names: 'string[]',
  amount: signedDecimalShape,
});
export type Opening = typeof openingShape.infer;
