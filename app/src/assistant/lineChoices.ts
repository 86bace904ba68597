import { readProduct, readUses } from '@notebook/catalogue/readCatalogue';
import type { Growing } from '@notebook/domain/catalogue/offers';
import type { Product } from '@notebook/domain/catalogue/release';
import type { OutsideReason } from '@notebook/domain/records/productLine';
import { copyUse } from '@notebook/domain/treatments/copiedUse';

import type { OpenCatalogue } from '../catalogue/catalogueFiles';
import { type LineDraft, startLine, withReason } from './lineDraft';
import type { Move } from './steps';

/** A new line for each use of the product that is open to the plots. */
export function readLineChoices(
  { db, info }: OpenCatalogue,
  regNo: string,
  growing: Growing,
): LineDraft[] {
  const product = readProduct(db, regNo);
  if (product === null) return [];
  return readUses(db, regNo, growing).map((use) =>
    startLine(copyUse(product, use, info.version), product.measure),
  );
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
  const [only, other] = readLineChoices(catalogue, regNo, growing).filter(
    ({ pest }) => pests.length === 0 || pests.includes(pest),
  );
  return only && !other
    ? { type: 'choose-line', draft: { ...only, productName: name } }
    : { type: 'choose-product', regNo };
}

/** Records a product that the label does not allow here, because it has been sprayed already. */
export function moveForSprayed(
  { regNo, substances, formulation, measure }: Omit<Product, 'uses'>,
  { name, reason }: { name: string; reason: OutsideReason },
): Move {
  const line = { ...outsideLine(name), regNo, substances, formulation, totalMeasure: measure };
  return { type: 'choose-line', draft: withReason(line, reason) };
}
