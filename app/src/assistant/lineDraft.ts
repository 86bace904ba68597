import {
  type DoseBasis,
  type DoseUnit,
  doseUnitFacts,
  type Measure,
} from '@notebook/domain/catalogue/doseUnit';
import type { OutsideReason, ProductLine } from '@notebook/domain/records/productLine';
import { treatedQuantityOf } from '@notebook/domain/treatments/amounts';
import { type ChosenUse, copiedUseOf } from '@notebook/domain/treatments/copiedUse';

import type { NumberEntry } from '../ui/fields/numberEntry';

/** A product of the mix, as far as it has been filled in. */
export type LineDraft = ChosenUse & {
  doseValue: NumberEntry;
  doseUnit: DoseUnit | null;
  /** Litres or kilos, for a dose whose unit says neither. */
  totalMeasure: Measure | null;
  /** Tonnes or cubic metres, for a dose that goes by those. */
  quantity: NumberEntry;
  /** The user found no safety interval on the label, so it stays unknown. */
  labelGivesNoInterval: boolean;
  /** The user is yet to say why the product is outside the catalogue. */
  lacksReason?: boolean;
};

/** The dose is never filled in for the user. */
export function startLine(use: ChosenUse, totalMeasure: Measure | null): LineDraft {
  const doseUnit = copiedUseOf(use)?.unit ?? null;
  return {
    ...use,
    doseValue: null,
    doseUnit,
    totalMeasure,
    quantity: null,
    labelGivesNoInterval: false,
  };
}

export function draftOfLine(line: ProductLine): LineDraft {
  return {
    ...line,
    quantity: quantityUnitOf(line) ? treatedQuantityOf(line) : null,
    labelGivesNoInterval: line.safetyDays === null,
  };
}

/** Only an emergency authorisation has a code, so another reason takes it away. */
export function withReason(line: LineDraft, reason: OutsideReason): LineDraft {
  const { authorisationCode, ...uncoded } = line;
  const kept = reason === 'emergency-authorisation' ? line : uncoded;
  return { ...kept, origin: { kind: 'outside', reason }, lacksReason: false };
}

/** For a dose that goes by the tonne or the cubic metre. */
export function quantityUnitOf({ doseUnit }: Pick<LineDraft, 'doseUnit'>): string | undefined {
  const units: Partial<Record<DoseBasis, string>> = { weight: 't', volume: 'm³' };
  return doseUnit === null ? undefined : units[doseUnitFacts[doseUnit].basis];
}
