import { readWholeProduct } from '@notebook/catalogue/readCatalogue';
import { readTypedProduct } from '@notebook/catalogue/readTypedProduct';
import type { Growing } from '@notebook/domain/catalogue/offers';
import type { Product } from '@notebook/domain/catalogue/release';
import { calendarOf } from '@notebook/domain/farms/calendar';
import type { Occasion } from '@notebook/domain/records/envelope';
import { type FieldRecord, recordsOfType } from '@notebook/domain/records/record';
import type { NamedProduct } from '@notebook/domain/records/sameProduct';
import type { Treatment } from '@notebook/domain/records/treatment';
import {
  checkTreatment,
  distinctFindings,
  type Verdict,
} from '@notebook/domain/treatments/checkTreatment';
import { namedProduct } from '@notebook/domain/treatments/findings';
import {
  historyOf,
  type Surroundings,
  surroundingsOf,
} from '@notebook/domain/treatments/surroundings';
import type { Day } from '@notebook/domain/values/day';

import type { OpenCatalogue } from '../catalogue/catalogueFiles';
import { readSurroundings } from '../database/queries/surroundings';
import type { Database } from '../services/databases';
import type { LineDraft } from './lineDraft';

/** What the assistant is making. */
export type Purpose =
  /** `saved` are the records of the pass being edited. */
  | { kind: 'treatment'; farmId: string; saved: FieldRecord[] }
  | { kind: 'recommendation'; farmId: string }
  | ForMany;

/** It has a crop in place of plots, once that is chosen, and its last step checks it farm by farm. */
type ForMany = {
  kind: 'recommendation-to-many' | 'treatment-for-many';
  growing: Growing | undefined;
};

export function isForMany(purpose: Purpose): purpose is ForMany {
  return purpose.kind === 'recommendation-to-many' || purpose.kind === 'treatment-for-many';
}

/** What has been sprayed must be recorded, even where it could not be recommended. */
export function isWorkDone({ kind }: Purpose): boolean {
  return kind === 'treatment' || kind === 'treatment-for-many';
}

/** What the notebook and the catalogue say of a draft. */
export type MixFacts = {
  around: Surroundings;
  /** What the treatment being edited already broke. */
  excused: Verdict;
  /** Null until the catalogue is downloaded. */
  labels: { products: Product[]; version: Day } | null;
  /** The catalogue's products that lines from outside it name. */
  recognised: Product[];
};

export const noVerdict: Verdict = { blocks: [], warnings: [] };

export function readAround(
  db: Database,
  purpose: Purpose,
  { date, plotIds }: Occasion,
): Surroundings {
  const job = { date, plotIds };
  if (!isForMany(purpose)) {
    const around = readSurroundings(db, purpose.farmId, job);
    const ownIds = editedBy(purpose).map(({ id }) => id);
    return { ...around, treatments: around.treatments.filter(({ id }) => !ownIds.includes(id)) };
  }
  return surroundingsOf(
    job,
    historyOf({ plots: [], calendar: calendarOf('any-farm', []), records: [] }),
  );
}

export function readExcused(db: Database, purpose: Purpose): Verdict {
  return joinVerdicts(
    editedBy(purpose).map((saved) => checkTreatment(saved, readAround(db, purpose, saved))),
  );
}

export function joinVerdicts(verdicts: Verdict[]): Verdict {
  return {
    blocks: distinctFindings(verdicts.flatMap(({ blocks }) => blocks)),
    warnings: distinctFindings(verdicts.flatMap(({ warnings }) => warnings)),
  };
}

export function readTodaysLabels(
  catalogue: OpenCatalogue | null,
  regNos: string[],
): MixFacts['labels'] {
  if (catalogue === null) return null;
  const products = regNos.flatMap((regNo) => readWholeProduct(catalogue.db, regNo) ?? []);
  return { products, version: catalogue.info.version };
}

export function typedProductsIn(lines: LineDraft[]): NamedProduct[] {
  return lines.filter(({ origin }) => origin.kind === 'outside').map(namedProduct);
}

export function readRecognised(catalogue: OpenCatalogue | null, typed: NamedProduct[]): Product[] {
  return typed.flatMap((named) => (catalogue && readTypedProduct(catalogue.db, named)) ?? []);
}

export function savedPartsOf(purpose: Purpose): FieldRecord[] {
  return purpose.kind === 'treatment' ? purpose.saved : [];
}

/** One for each crop. None where the mix is new. */
export function editedBy(purpose: Purpose): Treatment[] {
  return recordsOfType(savedPartsOf(purpose), 'treatment');
}
