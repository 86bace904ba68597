import type { OutsideReason } from '@notebook/domain/records/productLine';
import { isSameProduct } from '@notebook/domain/records/sameProduct';
import type { Block } from '@notebook/domain/treatments/findings';
import { addMonths, type Day } from '@notebook/domain/values/day';

import type { Words } from '../i18n/useWords';
import type { Action } from '../ui/Button';
import { type LineDraft, withReason } from './lineDraft';
import { type MixView, verdictOn } from './mixView';
import type { Move } from './steps';

export type WayOn = { name: 'anotherProduct' | 'sprayed'; move: Move };

/** Regulation 1107/2009, article 46: at most six months to sell stocks, and a further year to use them. */
const longestUseUpMonths = 18;

const endsOfAuthorisation: Block['code'][] = [
  'product-withdrawn',
  'product-expired',
  'use-withdrawn',
];

/** None for a block that is not a product's, such as a closed campaign. */
export function waysOnFrom(block: Block, view: MixView): WayOn[] {
  if (!('product' in block)) return [];
  const line = view.values.lines.findIndex(
    (draft) => draft.origin.kind === 'catalogue' && isSameProduct(draft, block.product),
  );
  return waysOnFor(line, view);
}

/** What can be done with a blocked line. No one can recommend what has been sprayed already. */
export function waysOnFor(line: number, view: MixView): WayOn[] {
  const draft = view.values.lines[line];
  if (draft === undefined) return [];

  const another: WayOn = { name: 'anotherProduct', move: { type: 'replace-line', line } };
  if (view.purpose.kind !== 'treatment') return [another];

  const sprayed = withReason(draft, reasonFor(draft, view));
  return [another, { name: 'sprayed', move: { type: 'restate-line', line, draft: sprayed } }];
}

/** "Withdrawn since" is true only where nothing else is wrong. */
function reasonFor(line: LineDraft, view: MixView): OutsideReason {
  const blocks = [...view.blocksOfUse(line), ...verdictOn(view).blocks].filter(
    (block) => 'product' in block && isSameProduct(block.product, line),
  );
  const isOnlyEnded =
    blocks.length > 0 && blocks.every(({ code }) => endsOfAuthorisation.includes(code));

  const expiry = line.origin.kind === 'catalogue' ? line.origin.expiry : null;
  const endedOn = view.products.find(({ regNo }) => regNo === line.regNo)?.withdrawnOn ?? expiry;
  return isOnlyEnded ? reasonAfterEnd(endedOn, view.values.date) : 'applied-outside-label';
}

/** For a product that was withdrawn or expired, by whether a use-up period may still run. */
export function reasonAfterEnd(endedOn: Day | null, day: Day): OutsideReason {
  const isLongPast = endedOn !== null && addMonths(endedOn, longestUseUpMonths) < day;
  return isLongPast ? 'applied-outside-label' : 'withdrawn-since';
}

export function actionsOf(ways: WayOn[], move: (move: Move) => void, { t }: Words): Action[] {
  return ways.map((way) => ({
    label: t(`lines.waysOn.${way.name}`),
    onPress: () => move(way.move),
  }));
}
