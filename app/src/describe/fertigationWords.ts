import type { FarmNames } from '@notebook/domain/notebook/farmNotebook';
import { type DayRange, periodOf } from '@notebook/domain/records/dayRange';
import { totalOfDressing, type TypedAmount } from '@notebook/domain/records/fertigationAmounts';
import { type FertiliserBody, fertiliserUnitFacts } from '@notebook/domain/records/fertiliser';
import type { IrrigationBody } from '@notebook/domain/records/irrigation';
import { type Nutrients, nutrientsPerHectare } from '@notebook/domain/records/nutrients';
import type { RecipeBody } from '@notebook/domain/records/recipe';
import type { RecordBody } from '@notebook/domain/records/record';
import { type Decimal, sum } from '@notebook/domain/values/decimal';

import type { Words } from '../i18n/useWords';
import type { Fact } from '../ui/Facts';
import { plotsFact } from './plotWords';
import { describeNutrients, describePerHectare, fact, joinParts } from './recordWords';

export const waterUnits = { total: 'm³', hectare: 'm³/ha' };

export function saltUnitOf(
  { doseUnit }: Pick<FertiliserBody, 'doseUnit'>,
  per: TypedAmount['per'],
): string {
  const [unit, smallUnit] = fertiliserUnitFacts[doseUnit].isByWeight ? ['kg', 'g'] : ['l', 'ml'];
  return { total: unit, hectare: `${unit}/ha`, litre: `${smallUnit}/l` }[per];
}

/** "1–15 jun". Empty for a single day, which a record's date says already. */
function describeRange(range: DayRange, { format }: Words): string {
  return range.endDate === undefined ? '' : format.shortDays(periodOf(range));
}

export function summaryOfFertigation(parts: RecordBody[], words: Words): string {
  const irrigation = parts.find((part) => part.type === 'irrigation');
  const salts = parts.filter((part) => part.type === 'fertiliser');
  return joinParts(
    irrigation?.fertigation?.recipeName || salts.map(({ product }) => product).join(' + '),
    irrigation ? words.format.rounded(irrigation.m3, 'm³') : '',
    irrigation ? describeRange(irrigation, words) : '',
  );
}

/** What the water and each salt come to over the whole area and range, and the nutrients of them all. */
export function fertigationTotals(
  parts: RecordBody[],
  words: Words,
  { withTyped = false } = {},
): Fact[] {
  const { t, format } = words;
  const irrigations = parts.filter((part) => part.type === 'irrigation');
  const salts = parts.filter((part) => part.type === 'fertiliser');
  const supplied = salts.flatMap((salt) => nutrientsPerHectare(salt) ?? []);
  const totalOf = (nutrient: keyof Nutrients) => sum(supplied.map((rates) => rates[nutrient]));

  function describe(part: IrrigationBody | FertiliserBody, amount: Decimal, unit: string): string {
    const total = joinParts(
      format.rounded(amount, unit),
      describePerHectare(amount, part.areaHa, unit, words),
    );
    return [total, withTyped && describeTyped(part, words)].filter(Boolean).join('\n');
  }

  return [
    ...irrigations.map((water) => fact(t('recordFields.water'), describe(water, water.m3, 'm³'))),
    ...salts.map((salt) =>
      fact(salt.product, describe(salt, totalOfDressing(salt), saltUnitOf(salt, 'total'))),
    ),
    fact(
      t('recordFields.supplied'),
      describeNutrients({ n: totalOf('n'), p: totalOf('p'), k: totalOf('k') }, words),
    ),
  ];
}

/** Empty where it is one of the totals. */
function describeTyped(part: IrrigationBody | FertiliserBody, { t, format }: Words): string {
  if (part.typedAmount === undefined) return '';

  const { value, per, isDaily } = part.typedAmount;
  const unit =
    part.type === 'irrigation' ? waterUnits[part.typedAmount.per] : saltUnitOf(part, per);
  const amount = format.exact(value, unit);
  if (per === 'litre') return t('fertigation.typed', { amount });
  return isDaily ? t('fertigation.typed', { amount: t('fertigation.daily', { amount }) }) : '';
}

export function recipeFacts(recipe: RecipeBody, words: Words, { plots }: FarmNames): Fact[] {
  const { t, format } = words;
  return [
    fact(t('fertigation.recipeName'), recipe.name),
    plotsFact(recipe, plots, words),
    fact(t('fertigation.recipeDays'), String(recipe.dayCount)),
    fact(t('recordFields.water'), format.exact(recipe.water, waterUnits[recipe.waterPer])),
    ...recipe.salts.map((salt) =>
      fact(
        salt.product,
        joinParts(
          format.exact(salt.amount, saltUnitOf(salt, recipe.saltsPer)),
          describeNutrients(salt, words),
        ),
      ),
    ),
  ];
}
