import { jointUse, longestInterval } from '@notebook/domain/catalogue/jointUse';
import { appliesTo, availabilityOn, type Growing } from '@notebook/domain/catalogue/offers';
import type { AuthorisedUse, Product } from '@notebook/domain/catalogue/release';
import { isSameTarget, targetsOf, usesOf } from '@notebook/domain/records/lineTargets';
import type { ProductLine } from '@notebook/domain/records/productLine';
import { isSameProduct, recogniseProduct } from '@notebook/domain/records/sameProduct';
import { copyUse, withUses } from '@notebook/domain/treatments/copiedUse';

import { heldOn, withCropUse } from './cropLines';
import { type LineDraft, startLine } from './lineDraft';
import { editedBy } from './mixFacts';
import type { MixView } from './mixView';
import type { Move } from './steps';

// A line from outside the catalogue may still name a product that the catalogue has.

export type KnownProduct = {
  product: Product;
  /** Its uses on the crops: those in the plots' setting and against the line's pests, if it has any. */
  uses: AuthorisedUse[];
};

export function knownProductOf(
  line: LineDraft,
  { recognised, growings, values }: MixView,
): KnownProduct | null {
  const product = line.origin.kind === 'outside' ? recogniseProduct(line, recognised) : null;
  const whole =
    values.lines.find((other) => other.origin.kind === 'outside' && isSameProduct(other, line)) ??
    line;
  const typedFor = growings.filter(
    ({ crop }) => heldOn({ ...line, onCrops: whole.onCrops }, crop).origin.kind === 'outside',
  );
  return (
    product && { product, uses: typedFor.flatMap((growing) => usesFor(line, product, growing)) }
  );
}

function usesFor(line: LineDraft, product: Product, growing: Growing): AuthorisedUse[] {
  const anyFarming = { ...growing, organic: false };
  const onCrop = product.uses.filter((use) => appliesTo({ ...use, setting: null }, anyFarming));
  const inSetting = narrowed(onCrop, (use) => appliesTo(use, anyFarming));
  return targetsOf(line).flatMap((target) =>
    narrowed(inSetting, (use) => isSameTarget(use, target)),
  );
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

  const draft = withListedCrops(withKnownFigures(line, known), known.product, view);
  return { type: 'name-line', draft, uses: soleUsesFor(line, known.product, view.growing) };
}

/** Only the user can choose among several uses against one pest. */
function soleUsesFor(line: LineDraft, product: Product, growing: Growing): AuthorisedUse[] {
  return targetsOf(line).flatMap((target) => {
    const against = new Set(
      usesFor(line, product, growing).filter((use) => isSameTarget(use, target)),
    );
    return against.size === 1 ? [...against] : [];
  });
}

/** Where the label lacks only some crops of a pass, the others go by their own use. */
function withListedCrops(line: LineDraft, product: Product, view: MixView): LineDraft {
  const { growings, catalogueVersion, values } = view;
  const isListed = (growing: Growing) => product.uses.some((use) => appliesTo(use, growing));
  const hasLapsed = availabilityOn(product, values.date) !== 'authorised';
  if (catalogueVersion === null || hasLapsed || line.onCrops || growings.every(isListed))
    return line;

  return growings.filter(isListed).reduce((whole, growing) => {
    const uses = soleUsesFor(line, product, growing);
    if (uses[0] === undefined) return whole;
    const listed = startLine(withUses(copyUse(product, uses[0], catalogueVersion), uses), null);
    return withCropUse(whole, [growing.crop], listed);
  }, line);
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
  return editedBy(purpose)
    .flatMap(({ lines }) => lines)
    .filter(
      ({ origin, regNo, productName }) =>
        origin.kind === 'outside' && regNo === line.regNo && productName === line.productName,
    );
}

function narrowed(uses: AuthorisedUse[], suits: (use: AuthorisedUse) => boolean): AuthorisedUse[] {
  return uses.some(suits) ? uses.filter(suits) : uses;
}
