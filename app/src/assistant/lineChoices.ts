import { readProduct, readUses } from '@notebook/catalogue/readCatalogue';
import type { Growing } from '@notebook/domain/catalogue/offers';
import type { AuthorisedUse, Product } from '@notebook/domain/catalogue/release';
import { withTargets } from '@notebook/domain/records/lineTargets';
import type { OutsideReason } from '@notebook/domain/records/productLine';
import { copyUse, withUses } from '@notebook/domain/treatments/copiedUse';

import type { OpenCatalogue } from '../catalogue/catalogueFiles';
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
  growing: Growing,
): Move {
  const named = { regNo, productName: name };
  const uses = usesAgainst(pests, readUses(catalogue.db, regNo, growing));
  const isEachTicked = uses.every(({ pest }) => pests.includes(pest));
  const fitOneLine = uses.reduce(plusUse, []).length === uses.length;
  const isSettled = uses.length === 1 || (isEachTicked && fitOneLine);

  const draft = isSettled ? lineOfUses(catalogue, named, uses) : null;
  return draft ? { type: 'choose-line', draft } : { type: 'choose-product', ...named, pests };
}

/** All of them, where none is against those pests. */
export function usesAgainst(pests: string[], uses: AuthorisedUse[]): AuthorisedUse[] {
  const wanted = uses.filter(({ pest }) => pests.includes(pest));
  return wanted.length > 0 ? wanted : uses;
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
