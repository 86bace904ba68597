import type { Measure } from '@notebook/domain/catalogue/doseUnit';
import { itemShape } from '@notebook/domain/farms/storeItem';
import type { Goods, Item, ItemKind } from '@notebook/domain/stock/item';
import type { PurchaseLine } from '@notebook/domain/stock/purchase';
import { itemsOf, type Stock } from '@notebook/domain/stock/stock';
import type { Day } from '@notebook/domain/values/day';
import { toDecimal } from '@notebook/domain/values/decimal';
import { type ArkErrors, type } from 'arktype';
import Big from 'big.js';

import { type FieldErrors, fieldErrorsOf } from '../../forms/fieldErrors';
import type { Words } from '../../i18n/useWords';
import type { NumberEntry } from '../../ui/fields/numberEntry';

/** What a picker hands over. A name that no list has can still be given its number. */
export type Picked = Goods & { measure: Measure | null; isTyped: boolean };

/** An item and its amount, as a purchase's or a count's form holds them. */
export type LineValues = Picked & {
  amount: NumberEntry;
  /** The amount is typed in tonnes or cubic metres. The store keeps kilos and litres. */
  isBulk?: boolean;
  lot: string;
  expiry: Day | null;
};

/** What an amount can be typed in. */
export const lineUnits = {
  l: { measure: 'l', isBulk: false },
  kg: { measure: 'kg', isBulk: false },
  units: { measure: 'units', isBulk: false },
  t: { measure: 'kg', isBulk: true },
  m3: { measure: 'l', isBulk: true },
} as const;
type LineUnit = keyof typeof lineUnits;

export const unitsOfKind: Record<ItemKind, LineUnit[]> = {
  product: ['l', 'kg', 'units'],
  fertiliser: ['kg', 't', 'l', 'm3'],
  'basic-substance': ['l', 'kg'],
};

export function unitOfLine({ measure, isBulk }: LineValues): LineUnit | null {
  if (!isBulk) return measure;
  return measure === 'kg' ? 't' : 'm3';
}

/** In the item's measure, and not yet parsed. */
export function amountOfLine({ amount, isBulk }: LineValues): NumberEntry {
  return isBulk && typeof amount === 'string' ? toDecimal(new Big(amount).times(1000)) : amount;
}

export function lineOfItem(item: Item): LineValues {
  return { ...item, isTyped: false, amount: null, lot: '', expiry: null };
}

/** What the store already holds goes on in its measure, or it would become a second item. */
export function lineOfPicked(picked: Picked, stock: Stock): LineValues {
  const held = itemsOf(stock, picked).map(({ item }) => item.measure);
  const measure = held.find((one) => one === picked.measure) ?? held[0] ?? picked.measure;
  return { ...picked, measure, amount: null, lot: '', expiry: null };
}

export function lineOfBought({ item, ...bought }: PurchaseLine): LineValues {
  return { ...item, ...bought, isTyped: item.kind !== 'fertiliser' && item.code === '' };
}

/** Not yet parsed. */
export function itemIn({ kind, name, code, measure }: LineValues): Pick<Picked, keyof Item> {
  return { kind, name, code, measure };
}

/** A shape's refusals of one line, with those of its item under their own fields. */
export function lineErrorsOf(line: LineValues, parsed: unknown, words: Words): FieldErrors {
  const refusals = [parsed, itemShape(itemIn(line))].filter(
    (result): result is ArkErrors => result instanceof type.errors,
  );
  return Object.assign({}, ...refusals.map((refused) => fieldErrorsOf(refused, words)));
}

export function replacing<Line>(lines: Line[], place: number, changes: Partial<Line>): Line[] {
  return lines.map((line, index) => (index === place ? { ...line, ...changes } : line));
}
