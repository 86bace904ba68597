import type { Measure } from '@notebook/domain/catalogue/doseUnit';
import { cropName } from '@notebook/domain/crops/crops';
import type { ProductLine } from '@notebook/domain/records/productLine';
import type { RecordBody } from '@notebook/domain/records/record';
import type { Mix } from '@notebook/domain/records/treatment';
import { inHandyUnit } from '@notebook/domain/treatments/amounts';
import type { Decimal } from '@notebook/domain/values/decimal';

import type { Words } from '../i18n/useWords';
import { doseUnitText } from './limitWords';

/** "Sample 25 EC · 1.5 l/ha + Cobre 50 · 0.3 %" */
export function treatmentSummary({ lines }: Pick<Mix, 'lines'>, words: Words): string {
  return lines.map((line) => `${line.productName} · ${describeDose(line, words)}`).join(' + ');
}

export function describeDose(
  line: Pick<ProductLine, 'doseValue' | 'doseUnit'>,
  words: Words,
): string {
  return words.format.exact(line.doseValue, doseUnitText(line.doseUnit, words));
}

/** "3.75 l", or "876 g" */
export function describeProductAmount(
  amount: Decimal,
  measure: Measure,
  { t, format }: Words,
): string {
  const { value, unit } = inHandyUnit(amount, measure);
  return format.rounded(value, unit === 'units' ? t('catalogue.units') : unit);
}

/** "No. 25509 · Azufre" */
export function describeProduct(
  { regNo, substances }: Pick<ProductLine, 'regNo' | 'substances'>,
  { t }: Words,
): string {
  const number = regNo && t('treatments.regNo', { regNo });
  return [number, substances.join(' + ')].filter(Boolean).join(' · ');
}

/** "soft wheat, barley", to go within a sentence. */
export function listCrops(crops: string[], { language }: Words): string {
  return crops.map((crop) => cropName(crop, language).toLowerCase()).join(', ');
}

/** The crops of a pass, or of one treatment. */
export function nameTreatedCrops(parts: RecordBody[], { language }: Words): string {
  const crops = parts.flatMap((part) => (part.type === 'treatment' ? part.crop : []));
  return [...new Set(crops)].map((crop) => cropName(crop, language)).join(', ');
}
