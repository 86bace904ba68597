import { areaOn, type Plot } from '@notebook/domain/farms/plot';
import type { Occasion } from '@notebook/domain/records/envelope';
import type { RecordBody } from '@notebook/domain/records/record';
import type { Decimal } from '@notebook/domain/values/decimal';
import Big from 'big.js';

import type { NumberEntry } from '../../../ui/fields/numberEntry';

/** A type with no area has neither. */
export type AreaValues = {
  /** Null is the whole of the chosen plots, whichever they are on the day. */
  areaHa?: NumberEntry;
  /** The part of its plots that a repeated record covered, until another area is typed. */
  repeatedPart?: { areaHa: Decimal; plotIds: string[] } | null;
};

/** An area that was the whole of its plots counts as not typed. */
export function areaToEdit(record: RecordBody, plots: Plot[]): AreaValues {
  if (!('areaHa' in record)) return {};
  return { areaHa: new Big(record.areaHa).eq(areaOn(plots, record.date)) ? null : record.areaHa };
}

export function areaToRepeat(record: RecordBody, plots: Plot[]): AreaValues {
  if (!('areaHa' in record)) return {};

  const { areaHa, plotIds, date } = record;
  const isPart = new Big(areaHa).lt(areaOn(plots, date));
  return isPart ? { areaHa, repeatedPart: { areaHa, plotIds } } : { areaHa: null };
}

/** Null for the whole of the plots. A repeated part of some plots says nothing about others. */
export function typedAreaIn({
  areaHa = null,
  repeatedPart,
  plotIds,
}: AreaValues & Occasion): NumberEntry {
  if (!repeatedPart || repeatedPart.areaHa !== areaHa) return areaHa;

  const isOnSamePlots =
    plotIds.length === repeatedPart.plotIds.length &&
    plotIds.every((id) => repeatedPart.plotIds.includes(id));
  return isOnSamePlots ? areaHa : null;
}

/** The area that the form shows and saves. */
export function areaIn(values: AreaValues & Occasion, plots: Plot[]): NumberEntry {
  return typedAreaIn(values) ?? areaOn(plots, values.date);
}
