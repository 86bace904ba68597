import Big from 'big.js';

import type { RecommendationBody } from '../recommendations/recommendation';
import { compareDays, type Day } from '../values/day';
import { type Decimal, sum, toDecimal } from '../values/decimal';
import { groupBy } from '../values/groupBy';
import { goodsOfProduct, type Item, itemKeyOf } from './item';
import { itemsOf, type Stock } from './stock';

export type ShoppingLine = {
  key: string;
  item: Item;
  needed: Decimal;
  inStore: Decimal;
  toBuy: Decimal;
  /** The last day of the first recommendation that what is in the store does not cover. */
  until: Day;
  /** The store has some in a measure that does not convert, which is not taken off. */
  isHeldOtherwise: boolean;
};

type Open = Pick<RecommendationBody, 'lines' | 'until'>;

/** What the open recommendations need, less what is in the store. The most urgent first. */
export function shoppingListOf(open: Open[], stock: Stock): ShoppingLine[] {
  const needs = open
    .flatMap(({ lines, until }) => lines.map((line) => ({ line, until })))
    .sort((one, other) => compareDays(one.until, other.until))
    .map(({ line, until }) => {
      const item = { ...goodsOfProduct(line), measure: line.totalMeasure };
      const held = itemsOf(stock, item);
      const stocked = held.find((own) => own.item.measure === item.measure);
      return {
        key: stocked?.key ?? itemKeyOf(item),
        item,
        until,
        amount: line.totalProduct,
        // A shortfall means that a purchase was not noted, not that more must be bought.
        inStore: stocked && Number(stocked.left) > 0 ? stocked.left : '0',
        isHeldOtherwise: held.some((own) => own !== stocked && Number(own.left) > 0),
      };
    });

  return [...groupBy(needs, ({ key }) => key).values()]
    .flatMap((ofItem) => {
      const neededUpTo = (count: number) => sum(ofItem.slice(0, count).map(({ amount }) => amount));
      const uncovered = ofItem.find(({ inStore }, index) =>
        new Big(neededUpTo(index + 1)).minus(inStore).round(6).gt(0),
      );
      if (uncovered === undefined) return [];

      const { amount, ...line } = uncovered;
      const needed = neededUpTo(ofItem.length);
      return { ...line, needed, toBuy: toDecimal(new Big(needed).minus(line.inStore)) };
    })
    .sort((one, other) => compareDays(one.until, other.until));
}
