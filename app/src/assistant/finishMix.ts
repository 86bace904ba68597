import { doseUnitFacts } from '@notebook/domain/catalogue/doseUnit';
import { perHectare } from '@notebook/domain/records/perHectare';
import type { ProductLine } from '@notebook/domain/records/productLine';
import type { Mix } from '@notebook/domain/records/treatment';
import { goesInTank, sprayVolumeOf, totalProductOf } from '@notebook/domain/treatments/amounts';
import {
  type Decimal,
  positiveDecimalShape,
  roundForDisplay,
} from '@notebook/domain/values/decimal';

import { type NumberEntry, numberIn } from '../ui/fields/numberEntry';
import type { LineDraft, MixDraft } from './mixDraft';

/** Null for anything but a number above zero. */
export function amountIn(entry: NumberEntry): Decimal | null {
  const number = numberIn(entry);
  return positiveDecimalShape.allows(number) ? number : null;
}

/** Litres for the whole job. */
export function sprayVolumeIn({ spray, areaHa }: MixDraft): Decimal | null {
  const [litres, area] = [amountIn(spray.litres), amountIn(areaHa)];
  if (spray.per === 'job') return litres;
  return litres && area && sprayVolumeOf(litres, area);
}

/** Litres on each hectare. */
export function sprayRateIn({ spray, areaHa }: MixDraft): Decimal | null {
  const [litres, area] = [amountIn(spray.litres), amountIn(areaHa)];
  if (spray.per === 'hectare') return litres;
  return litres && area && roundForDisplay(perHectare(litres, area));
}

/** Null while a figure that the total depends on is missing. */
export function finishLine(draft: LineDraft, mix: MixDraft): ProductLine | null {
  const { quantity, labelGivesNoInterval, lacksReason, doseUnit, ...line } = draft;
  const doseValue = amountIn(line.doseValue);
  if (doseValue === null || doseUnit === null) return null;

  const { basis, measure } = doseUnitFacts[doseUnit];
  const bases = { area: mix.areaHa, spray: sprayVolumeIn(mix), weight: quantity, volume: quantity };
  const treated = amountIn(bases[basis]);
  const totalProduct = treated && amountIn(totalProductOf({ doseValue, doseUnit }, treated));
  const totalMeasure = measure ?? line.totalMeasure;

  return (
    totalProduct && totalMeasure && { ...line, doseValue, doseUnit, totalProduct, totalMeasure }
  );
}

/** Null while any line is unfinished. */
export function finishMix(draft: MixDraft, crop: string): Mix | null {
  const areaHa = amountIn(draft.areaHa);
  const lines = draft.lines.flatMap((line) => finishLine(line, draft) ?? []);
  if (areaHa === null || lines.length === 0 || lines.length < draft.lines.length) return null;

  const isSprayed = lines.some((line) => goesInTank(line.doseUnit));
  return { crop, areaHa, lines, tankVolumeL: isSprayed ? sprayVolumeIn(draft) : null };
}
