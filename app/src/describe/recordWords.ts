import {
  isDoseWorkedOut,
  isTypedAsTotal,
  totalOfDressing,
} from '@notebook/domain/records/fertigationAmounts';
import type { FertiliserBody } from '@notebook/domain/records/fertiliser';
import type { GrazingBody } from '@notebook/domain/records/grazing';
import type { Nutrients } from '@notebook/domain/records/nutrients';
import { perHectare } from '@notebook/domain/records/perHectare';
import type { RecordType } from '@notebook/domain/records/record';
import type { WorkBody } from '@notebook/domain/records/work';
import { type Decimal, toDecimal } from '@notebook/domain/values/decimal';

import type { Words } from '../i18n/useWords';
import type { Fact } from '../ui/Facts';

export function fact(label: string, value: string | null): Fact {
  return { label, value: value ?? '' };
}

export function dateLabelOf(type: RecordType, { t }: Words): string {
  if (type === 'grazing') return t('recordFields.startDate');
  if (type === 'treated-seed') return t('occasional.sownOn');
  if (type === 'fertiliser-plan') return t('occasional.plannedOn');
  return t('common.date');
}

/** "300 m³/ha". Empty while there is no amount, or no area to spread it over. */
export function describePerHectare(
  amount: Decimal | null,
  areaHa: Decimal,
  unit: string,
  { format }: Words,
): string {
  if (amount === null || Number(areaHa) <= 0) return '';
  return format.rounded(perHectare(amount, areaHa), `${unit}/ha`);
}

/** Empty for an amount that was left out. */
export function describeAmount(
  amount: Decimal | number | null,
  unit: string | undefined,
  { format }: Words,
): string {
  return amount === null ? '' : format.exact(toDecimal(amount), unit);
}

/** "Poda · 12 h", without the parts that are empty. */
export function joinParts(...parts: string[]): string {
  return parts.filter((part) => part !== '').join(' · ');
}

/** An office writes its members as "Gil Paz, Ana", and commas alone would not tell those apart. */
export function joinNames(names: string[]): string {
  return names.join(names.some((name) => name.includes(',')) ? '; ' : ', ');
}

/** "60 N · 30 P₂O₅ · 0 K₂O" */
export function describeNutrients({ n, p, k }: Nutrients, { format }: Words): string {
  return joinParts(format.rounded(n, 'N'), format.rounded(p, 'P₂O₅'), format.rounded(k, 'K₂O'));
}

/** "300 kg/ha", or of one that was typed as a total, "3000 kg · 333,33 kg/ha". */
export function describeDressing(body: FertiliserBody, { t, format }: Words): string {
  const unit = t(`recordFields.units.${body.doseUnit}`);
  const dose = format[isDoseWorkedOut(body) ? 'rounded' : 'exact'](body.dose, unit);
  if (!isTypedAsTotal(body)) return dose;

  const total = format.exact(totalOfDressing(body), t(`fertiliserTotals.units.${body.doseUnit}`));
  return joinParts(total, dose);
}

export function describeTask({ task, otherTask }: WorkBody, { t }: Words): string {
  return task === 'other' && otherTask !== '' ? otherTask : t(`recordFields.tasks.${task}`);
}

export function describeSeedRate(
  { seedRate, seedRateUnit }: WorkBody,
  { t, format }: Words,
): string {
  return seedRate && seedRateUnit ? format.exact(seedRate, t(`sowing.units.${seedRateUnit}`)) : '';
}

export function describeHerd({ species, headCount }: GrazingBody, words: Words): string {
  const number = describeAmount(headCount, undefined, words);
  return joinParts(
    words.t(`recordFields.speciesNames.${species}`),
    words.t('recordFields.head', { count: headCount, number }),
  );
}

/** "1 h 30 min" */
export function describeDuration(minutes: number | null): string {
  if (minutes === null) return '';

  const hours = Math.floor(minutes / 60);
  const parts = [hours > 0 && `${hours}\u00a0h`, minutes % 60 > 0 && `${minutes % 60}\u00a0min`];
  return parts.filter(Boolean).join(' ');
}

export function yesOrNo(answer: boolean, { t }: Words): string {
  return t(answer ? 'common.yes' : 'common.no');
}

/** The name of the row with that id. It is empty for no id, which hides the fact. */
export function nameIn(rows: { id: string; name: string }[], id: string | null): string {
  return rows.find((row) => row.id === id)?.name ?? '';
}
