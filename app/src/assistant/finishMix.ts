import { doseUnitFacts } from '@notebook/domain/catalogue/doseUnit';
import type { ProductLine } from '@notebook/domain/records/productLine';
import type { Mix } from '@notebook/domain/records/treatment';
import { goesInTank, totalProductOf } from '@notebook/domain/treatments/amounts';

import { amountIn } from '../ui/fields/numberEntry';
import type { LineDraft } from './lineDraft';
import { sprayVolumeIn, type Spread } from './spread';

/** Null while a figure that the total depends on is missing. */
export function finishLine(draft: LineDraft, spread: Spread): ProductLine | null {
  const { quantity, labelGivesNoInterval, lacksReason, keepsShorterThan, doseUnit, ...line } =
    draft;
  const doseValue = amountIn(line.doseValue);
  if (doseValue === null || doseUnit === null) return null;

  const { basis, measure } = doseUnitFacts[doseUnit];
  const bases = {
    area: spread.areaHa,
    spray: sprayVolumeIn(spread),
    weight: quantity,
    volume: quantity,
  };
  const treated = amountIn(bases[basis]);
  const totalProduct = treated && amountIn(totalProductOf({ doseValue, doseUnit }, treated));
  const totalMeasure = measure ?? line.totalMeasure;

  return (
    totalProduct && totalMeasure && { ...line, doseValue, doseUnit, totalProduct, totalMeasure }
  );
}

/** Null while any line is unfinished. */
export function finishMix(drafts: LineDraft[], spread: Spread, crop: string): Mix | null {
  const areaHa = amountIn(spread.areaHa);
  const lines = drafts.flatMap((line) => finishLine(line, spread) ?? []);
  if (areaHa === null || lines.length === 0 || lines.length < drafts.length) return null;

  const isSprayed = lines.some((line) => goesInTank(line.doseUnit));
  return { crop, areaHa, lines, tankVolumeL: isSprayed ? sprayVolumeIn(spread) : null };
}
