import { type } from 'arktype';

import { doseUnitFacts, type Measure, measures } from '../catalogue/doseUnit';
import type { Product } from '../catalogue/release';
import { commonFertilisers } from '../records/commonFertilisers';
import type { FertiliserBody } from '../records/fertiliser';
import { bareNumber, type NamedProduct } from '../records/sameProduct';
import { remembered } from '../values/remembered';
import { foldText, nameShape, shortTextShape } from '../values/text';

const itemKinds = ['product', 'fertiliser', 'basic-substance'] as const;
export type ItemKind = (typeof itemKinds)[number];

/** Something that a store can hold. It has no row of its own: purchases and counts name it. */
export const itemShape = type({
  kind: type.enumerated(...itemKinds),
  /** The name on the can or the bag. */
  name: nameShape,
  /** A product's register number, or the code in FEGA's list of the others. Empty for none. */
  code: shortTextShape,
  measure: type.enumerated(...measures),
});
export type Item = typeof itemShape.infer;

/** What an item is, however it is measured. */
export type Goods = Omit<Item, 'measure'>;

export function goodsOfProduct({ regNo, productName }: NamedProduct): Goods {
  return { kind: 'product', name: productName, code: regNo };
}

/** The one that most of its doses give, since records take it in that: a trap's formulation is a solid. */
export function measureOfProduct({ measure, uses }: Product): Measure | null {
  const dosedIn = uses.map(({ unit }) => unit && (doseUnitFacts[unit].measure ?? measure));
  const usesIn = (one: Measure | null) => dosedIn.filter((other) => one && other === one).length;
  return measures.reduce((most, one) => (usesIn(one) > usesIn(most) ? one : most), measure);
}

export function goodsOfFertiliser(body: Pick<FertiliserBody, 'product' | 'brandCode'>): Goods {
  return { kind: 'fertiliser', name: body.product, code: String(body.brandCode ?? '') };
}

/** The same under any name where it has a code. Its measure is part of it. */
export function itemKeyOf({ kind, name, code, measure }: Item): string {
  return [kind, measure, code === '' ? `name:${nameKeyOf(name)}` : codeKeyOf(code)].join(':');
}

/** By code where both have one, and otherwise by name. */
export function isSameGoods(one: Goods, other: Goods): boolean {
  if (one.kind !== other.kind) return false;
  return one.code !== '' && other.code !== ''
    ? codeKeyOf(one.code) === codeKeyOf(other.code)
    : nameKeyOf(one.name) === nameKeyOf(other.name);
}

const codeKeyOf = remembered(bareNumber);

/** A common fertiliser is stored under its name in the language of the phone that picked it. */
const spanishNames = new Map(
  commonFertilisers.map(({ name }) => [foldText(name.en), foldText(name.es)]),
);

const nameKeyOf = remembered((name: string) => {
  const folded = foldText(name);
  return spanishNames.get(folded) ?? folded;
});
