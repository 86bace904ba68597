import { doseUnitFacts, type Measure, measures } from '../catalogue/doseUnit';
import type { Product } from '../catalogue/release';
import type { itemShape } from '../farms/storeItem';
import { commonFertilisers } from '../records/commonFertilisers';
import type { FertiliserBody } from '../records/fertiliser';
import { bareNumber, type NamedProduct } from '../records/sameProduct';
import { remembered } from '../values/remembered';
import { foldText } from '../values/text';

export type Item = typeof itemShape.infer;
export type ItemKind = Item['kind'];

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

/** Two that are the same goods share one of these. */
export function searchKeysOf({ name, code }: Goods): string[] {
  return code === '' ? [nameKeyOf(name)] : [nameKeyOf(name), codeKeyOf(code)];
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
