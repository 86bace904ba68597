import {
  type DoseBasis,
  type DoseUnit,
  doseUnitFacts,
  type Measure,
} from '@notebook/domain/catalogue/doseUnit';
import type { AuthorisedUse } from '@notebook/domain/catalogue/release';
import {
  isSameTarget,
  targetsOf,
  usesOf,
  withTargetCodes,
  withTargets,
} from '@notebook/domain/records/lineTargets';
import {
  mostTargetsPerLine,
  type OutsideReason,
  type ProductLine,
} from '@notebook/domain/records/productLine';
import { treatedQuantityOf } from '@notebook/domain/treatments/amounts';
import { type ChosenUse, copiedUseOf, withUses } from '@notebook/domain/treatments/copiedUse';
import isEqual from 'fast-deep-equal';

import type { NumberEntry } from '../ui/fields/numberEntry';
import type { CropUse } from './cropLines';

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
  /** The user has seen that the catalogue gives these days, and stands by a shorter interval. */
  keepsShorterThan?: number;
  /** In a pass over several crops, the uses of those that do not share this one. */
  onCrops?: Partial<Record<string, CropUse>>;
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

/**
 * The dose stays while its unit does. An interval that a new use leaves unknown is asked for, and the
 * other crops of a pass follow the new pests.
 */
export function withChosenUses({ onCrops, ...line }: LineDraft, uses: AuthorisedUse[]): LineDraft {
  const asksAgain = uses.some(
    (use) => use.safetyDays === null && !usesOf(line).some((held) => isEqual(held, use)),
  );
  const chosen = withUses(
    asksAgain ? { ...line, safetyDays: null, labelGivesNoInterval: false } : line,
    uses,
  );
  const doseUnit = copiedUseOf(chosen)?.unit ?? line.doseUnit;
  const codes = new Map(
    targetsOf(line).flatMap(({ pest, pestCode }) => (pestCode ? [[pest, pestCode]] : [])),
  );
  return {
    ...withTargetCodes(chosen, codes),
    doseUnit,
    doseValue: doseUnit === line.doseUnit ? line.doseValue : null,
  };
}

/** A line has one use for each pest, so a second takes the place of the first. */
export function plusUse(uses: AuthorisedUse[], added: AuthorisedUse): AuthorisedUse[] {
  if (uses.some(({ pest }) => pest === added.pest))
    return uses.map((use) => (use.pest === added.pest ? added : use));
  return [...uses, added].slice(0, mostTargetsPerLine);
}

/** Adds the pests that a product was chosen again for. A line from the catalogue takes only its `uses`. */
export function joinLines(held: LineDraft, again: LineDraft, uses: AuthorisedUse[]): LineDraft {
  if (held.origin.kind === 'catalogue')
    return withChosenUses(held, uses.reduce(plusUse, usesOf(held)));

  const named = [...targetsOf(held), ...targetsOf(again)].filter(({ pest }) => pest !== '');
  const distinct = named.filter(
    (target) => named.find((other) => isSameTarget(other, target)) === target,
  );
  return withTargets(held, distinct.slice(0, mostTargetsPerLine));
}

export function pestsMissingFrom(line: LineDraft, wanted: LineDraft): string[] {
  return targetsOf(wanted)
    .filter((target) => !targetsOf(line).some((held) => isSameTarget(held, target)))
    .map(({ pest }) => pest)
    .filter((pest) => pest !== '');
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
