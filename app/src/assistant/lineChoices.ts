import { readProduct, readUses } from '@notebook/catalogue/readCatalogue';
import type { Growing } from '@notebook/domain/catalogue/offers';
import { copyUse } from '@notebook/domain/treatments/copiedUse';

import type { OpenCatalogue } from '../catalogue/catalogueFiles';
import { type LineDraft, startLine } from './lineDraft';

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
