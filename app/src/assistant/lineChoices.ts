import { readProduct, readUses } from '@notebook/catalogue/readCatalogue';
import type { Growing } from '@notebook/domain/catalogue/offers';
import type { AuthorisedUse, Product } from '@notebook/domain/catalogue/release';
import { withTargets } from '@notebook/domain/records/lineTargets';
import type { OutsideReason } from '@notebook/domain/records/productLine';
import { copyUse, withUses } from '@notebook/domain/treatments/copiedUse';

import type { OpenCatalogue } from '../catalogue/catalogueFiles';
import { withCropUse } from './cropLines';
import { type LineDraft, plusUse, startLine, withReason } from './lineDraft';
import type { Move } from './steps';

/** A new line against the pests of `uses`, under the name on the user's can. Null with no uses. */
export function lineOfUses(
  { db, info }: OpenCatalogue,
  { regNo, productName }: { regNo: string; productName?: string },
  uses: AuthorisedUse[],
): LineDraft | null {
  const product = readProduct(db, regNo);
  if (product === null || uses[0] === undefined) return null;

  const chosen = withUses(copyUse(product, uses[0], info.version), uses);
  return startLine({ ...chosen, productName: productName ?? product.name }, product.measure);
}

/** A product that the user copies from its label. */
export function outsideLine(productName: string): LineDraft {
  const unknown = {
    regNo: '',
    substances: [],
    pest: '',
    pestCode: null,
    safetyDays: null,
    grazingDays: null,
  };
  const origin = { kind: 'outside', reason: 'newer-than-catalogue' } as const;
  return { ...startLine({ ...unknown, productName, origin }, null), lacksReason: true };
}

/** A product as the search found it: by one of its names, and with the pests that were ticked there. */
export type FoundProduct = { regNo: string; name: string; pests: string[] };

/** Skips the pest step where nothing is left to choose. */
export function moveForProduct(
  catalogue: OpenCatalogue,
  { regNo, name, pests }: FoundProduct,
  growings: Growing[],
): Move {
  const named = { regNo, productName: name };
  const uses = readUsesAgainst(catalogue, { regNo, pests }, growings);
  const isEachTicked = uses.every(({ pest }) => pests.includes(pest));
  const fitOneLine = uses.reduce(plusUse, []).length === uses.length;
  const isSettled = uses.length === 1 || (isEachTicked && fitOneLine);

  const draft = isSettled ? lineOfUses(catalogue, named, uses) : null;
  if (draft === null) return { type: 'choose-product', ...named, pests };
  return { type: 'choose-line', draft: withTickedPests(catalogue, draft, pests, growings) };
}

/** Of several pests ticked for a pass, each crop takes those that its own label has. */
function withTickedPests(
  catalogue: OpenCatalogue,
  line: LineDraft,
  pests: string[],
  growings: Growing[],
): LineDraft {
  if (growings.length < 2 || pests.length < 2) return line;

  return growings.reduce((whole, growing) => {
    const uses = readUses(catalogue.db, line.regNo, growing).filter(({ pest }) =>
      pests.includes(pest),
    );
    const own =
      uses.reduce(plusUse, []).length === uses.length && lineOfUses(catalogue, line, uses);
    return own ? withCropUse(whole, [growing.crop], own) : whole;
  }, line);
}

/** Those of the first crop that has any against the pests, or else all the first crop's. */
export function readUsesAgainst(
  { db }: OpenCatalogue,
  { regNo, pests }: Omit<FoundProduct, 'name'>,
  growings: Growing[],
): AuthorisedUse[] {
  const byCrop = growings.map((growing) => readUses(db, regNo, growing));
  const wanted = byCrop.map((uses) => uses.filter(({ pest }) => pests.includes(pest)));
  return wanted.find((uses) => uses.length > 0) ?? byCrop[0] ?? [];
}

/** Records a product that the label does not allow here, because it has been sprayed already. */
export function moveForSprayed(
  { regNo, substances, formulation, measure, uses }: Product,
  { name, pests, reason }: { name: string; pests: string[]; reason: OutsideReason },
): Move {
  const line = { ...outsideLine(name), regNo, substances, formulation, totalMeasure: measure };
  const targets = pests.map(
    (pest) => uses.find((use) => use.pest === pest) ?? { pest, pestCode: null },
  );
  return { type: 'choose-line', draft: withReason(withTargets(line, targets), reason) };
}
