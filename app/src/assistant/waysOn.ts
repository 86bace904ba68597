import type { OutsideReason } from '@notebook/domain/records/productLine';
import { isSameProduct } from '@notebook/domain/records/sameProduct';
import type { Block } from '@notebook/domain/treatments/findings';
import { addMonths, type Day } from '@notebook/domain/values/day';

import { listCrops } from '../describe/treatmentWords';
import type { Words } from '../i18n/useWords';
import type { Action } from '../ui/Button';
import { coversCrop, type CropLine, heldOn, usesOpenTo, withCropUse } from './cropLines';
import { type LineDraft, withReason } from './lineDraft';
import { isDoseOutOfRange } from './lineErrors';
import { isWorkDone } from './mixFacts';
import { type MixView, verdictOn } from './mixView';
import type { Move } from './steps';

export type WayOn =
  | { name: 'anotherProduct' | 'sprayed' | 'otherPlots'; move: Move }
  | { name: 'pestOfCrop'; crop: string; move: Move };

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
    (draft) =>
      isSameProduct(draft, block.product) &&
      view.cropLinesOf(draft).some((own) => own.line.origin.kind === 'catalogue'),
  );
  return waysOnFor(line, view);
}

/** What can be done with a blocked line. No one can recommend what has been sprayed already. */
export function waysOnFor(line: number, view: MixView): WayOn[] {
  const draft = view.values.lines[line];
  if (draft === undefined) return [];

  const another: WayOn = { name: 'anotherProduct', move: { type: 'replace-line', line } };
  if (!isWorkDone(view.purpose)) return [another];

  const sprayed: Move = { type: 'restate-line', line, draft: asSprayed(draft, view) };
  return [...waysOfPass(draft, line, view), another, { name: 'sprayed', move: sprayed }];
}

function waysOfPass(draft: LineDraft, line: number, view: MixView): WayOn[] {
  if (view.growings.length < 2) return [];

  const otherPlots: WayOn = { name: 'otherPlots', move: { type: 'open-plots' } };
  const asked = cropLackingPest(draft, view);
  if (asked === undefined) return [otherPlots];
  return [
    { name: 'pestOfCrop', crop: asked.growing.crop, move: moveToPestsOf(asked, line) },
    otherPlots,
  ];
}

/** A crop of a pass that may have the product, though not by the use that was chosen for another. */
export function cropLackingPest(line: LineDraft, view: MixView): CropLine | undefined {
  if (view.growings.length < 2) return undefined;
  return view
    .cropLinesOf(line)
    .find(
      (own) =>
        own.blocks.length > 0 &&
        !coversCrop(own.line, own.growing) &&
        usesOpenTo(own, view.products).length > 0,
    );
}

export function moveToPestsOf(
  { growing, line: { regNo, productName } }: CropLine,
  line: number,
): Move {
  return { type: 'choose-product', line, regNo, productName, isChange: true, crop: growing.crop };
}

/** Outside the catalogue on the crops that block it, with the longest of their intervals. */
function asSprayed(line: LineDraft, view: MixView): LineDraft {
  const reason = reasonFor(line, view);
  if (view.growings.length < 2) return withReason(heldOn(line, view.growing.crop), reason);

  const all = view.cropLinesOf(line);
  const blocked = all.filter((own) => own.blocks.length > 0 || isDoseBlocked(own, view));
  const daysOf = ({ line }: CropLine) =>
    typeof line.safetyDays === 'number' ? line.safetyDays : 0;
  const [longest] = [...blocked].sort((one, other) => daysOf(other) - daysOf(one));
  const outside: LineDraft = { ...withReason(longest?.line ?? line, reason), onCrops: {} };

  return all
    .filter(
      (own) => blocked.length > 0 && !blocked.includes(own) && own.line.origin.kind === 'catalogue',
    )
    .reduce((whole, own) => withCropUse(whole, [own.growing.crop], own.line), outside);
}

function isDoseBlocked(
  { growing, line }: CropLine,
  { values, cropMixes, judge }: MixView,
): boolean {
  const mix = cropMixes.find(({ crop }) => crop === growing.crop);
  if (mix === undefined) return isDoseOutOfRange(line);
  const { blocks } = judge({ ...mix, date: values.date, windSpeed: null });
  return blocks.some((block) => 'product' in block && isSameProduct(block.product, line));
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

export function actionsOf(ways: WayOn[], move: (move: Move) => void, words: Words): Action[] {
  return ways.map((way) => ({ label: labelOf(way, words), onPress: () => move(way.move) }));
}

function labelOf(way: WayOn, words: Words): string {
  const { t } = words;
  if (way.name === 'pestOfCrop')
    return t('passes.choosePest', { crop: listCrops([way.crop], words) });
  return t(way.name === 'otherPlots' ? 'products.changePlots' : `lines.waysOn.${way.name}`);
}
