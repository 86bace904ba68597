import { jointUse, longestInterval } from '@notebook/domain/catalogue/jointUse';
import { appliesTo } from '@notebook/domain/catalogue/offers';
import type { AuthorisedUse, Product } from '@notebook/domain/catalogue/release';
import { isSameTarget, targetsOf, usesOf } from '@notebook/domain/records/lineTargets';
import type { ProductLine } from '@notebook/domain/records/productLine';
import { isSameProduct, recogniseProduct } from '@notebook/domain/records/sameProduct';

import type { LineDraft } from './lineDraft';
import { editedBy } from './mixFacts';
import type { MixView } from './mixView';
import type { Move } from './steps';

// A line from outside the catalogue may still name a product that the catalogue has.

export type KnownProduct = {
  product: Product;
  /** Its uses on the crop: those in the plots' setting and against the line's pests, if it has any. */
  uses: AuthorisedUse[];
};

export function knownProductOf(
  line: LineDraft,
  { recognised, growing }: MixView,
): KnownProduct | null {
  const product = line.origin.kind === 'outside' ? recogniseProduct(line, recognised) : null;
  if (product === null) return null;

  const anyFarming = { ...growing, organic: false };
  const onCrop = product.uses.filter((use) => appliesTo({ ...use, setting: null }, anyFarming));
  const inSetting = narrowed(onCrop, (use) => appliesTo(use, anyFarming));
  const uses = targetsOf(line).flatMap((target) =>
    narrowed(inSetting, (use) => isSameTarget(use, target)),
  );
  return { product, uses };
}

/** Fills in what the user left blank, and writes the number as the register does. */
export function withKnownFigures(line: LineDraft, { product, uses }: KnownProduct): LineDraft {
  const isItsNumber =
    line.regNo.trim() === '' || isSameProduct(line, { ...line, regNo: product.regNo });
  const joint = jointUse(uses);
  const interval = joint?.safetyDays ?? null;

  return {
    ...line,
    regNo: isItsNumber ? product.regNo : line.regNo,
    productName: line.productName || product.name,
    substances: line.substances.length > 0 ? line.substances : product.substances,
    doseUnit: line.doseUnit ?? joint?.unit ?? null,
    totalMeasure: line.totalMeasure ?? product.measure,
    safetyDays: line.safetyDays ?? (line.labelGivesNoInterval ? null : interval),
    grazingDays: line.grazingDays ?? joint?.grazingDays ?? null,
  };
}

/** "Next" on the step that names the product. What a saved treatment names stays as it was typed. */
export function moveFromOutside(line: LineDraft, view: MixView): Move {
  if (savedVersionsOf(line, view).length > 0) return { type: 'next' };

  const known = knownProductOf(line, view);
  if (known === null) return { type: 'name-line', draft: line, uses: [] };

  // Only the user can choose among several uses against one pest.
  const uses = targetsOf(line).flatMap((target) => {
    const against = new Set(known.uses.filter((use) => isSameTarget(use, target)));
    return against.size === 1 ? [...against] : [];
  });
  return { type: 'name-line', draft: withKnownFigures(line, known), uses };
}

/** Whether "Next" would join the line to another of the same product. Going back skips that. */
export function repeatsAnother(line: LineDraft, view: MixView): boolean {
  const move = moveFromOutside(line, view);
  return (
    'draft' in move &&
    view.values.lines.some((other) => other !== line && isSameProduct(other, move.draft))
  );
}

/** The catalogue's safety interval, if the line's falls short of it and the user has not stood by theirs. */
export function undercutIntervalOf(line: LineDraft, view: MixView): number | null {
  const uses = knownProductOf(line, view)?.uses ?? usesOf(line);
  const days = longestInterval(uses);
  const isAnswered = line.safetyDays !== null || line.labelGivesNoInterval;
  const isShorter = (typeof line.safetyDays === 'number' ? line.safetyDays : 0) < (days ?? 0);
  const isStoodBy =
    line.origin.kind === 'outside' &&
    (line.keepsShorterThan === days ||
      savedVersionsOf(line, view).some(({ safetyDays }) => safetyDays === line.safetyDays));

  return isAnswered && !isStoodBy && isShorter ? days : null;
}

function savedVersionsOf(line: LineDraft, { purpose }: MixView): ProductLine[] {
  return (editedBy(purpose)?.lines ?? []).filter(
    ({ origin, regNo, productName }) =>
      origin.kind === 'outside' && regNo === line.regNo && productName === line.productName,
  );
}

function narrowed(uses: AuthorisedUse[], suits: (use: AuthorisedUse) => boolean): AuthorisedUse[] {
  return uses.some(suits) ? uses.filter(suits) : uses;
}
