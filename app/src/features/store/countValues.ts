import { stockCountShape } from '@notebook/domain/stock/stockCount';
import type { Day } from '@notebook/domain/values/day';
import type { ArkErrors } from 'arktype';

import type { CountedItem } from '../../database/saveStockCounts';
import type { FieldErrors } from '../../forms/fieldErrors';
import type { Words } from '../../i18n/useWords';
import { amountOfLine, itemIn, lineErrorsOf, type LineValues } from './lineValues';

/** `listed` is what the store held when the count began, and `added` what was found besides. */
export type CountValues = { date: Day; listed: LineValues[]; added: LineValues[] };

const countedShape = stockCountShape.pick('item', 'amount');
const countShape = stockCountShape.pick('date').and({ counted: countedShape.array() });

export type Count = { date: Day; counted: CountedItem[] };

/** A listed item that was left blank was not counted. Zero is a count. */
export function parseCount({ date, listed, added }: CountValues): Count | ArkErrors {
  const lines = [...listed.filter(({ amount }) => amount !== null), ...added];
  return countShape({ date, counted: lines.map(countedIn) });
}

export function countedLineErrors(line: LineValues, words: Words): FieldErrors {
  return lineErrorsOf(line, countedShape(countedIn(line)), words);
}

function countedIn(line: LineValues) {
  return { item: itemIn(line), amount: amountOfLine(line) };
}
