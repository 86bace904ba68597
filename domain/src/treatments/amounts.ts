import Big from 'big.js';

import { type DoseUnit, doseUnitFacts, type Measure } from '../catalogue/doseUnit';
import { type Decimal, toDecimal } from '../values/decimal';

type Dose = { doseValue: Decimal; doseUnit: DoseUnit };

/**
 * Litres, kilos or units of product. `quantity` is in the unit's own basis: hectares, litres of
 * spray, tonnes or cubic metres.
 */
export function totalProductOf({ doseValue, doseUnit }: Dose, quantity: Decimal): Decimal {
  return toDecimal(new Big(doseValue).times(doseUnitFacts[doseUnit].factor).times(quantity));
}

/** The other way round: how much was treated with this total. */
export function treatedQuantityOf(line: Dose & { totalProduct: Decimal }): Decimal {
  const { factor } = doseUnitFacts[line.doseUnit];
  return toDecimal(new Big(line.totalProduct).div(line.doseValue).div(factor));
}

/** Dispensers, seed dressings and fumigants never see the sprayer's tank. */
export function goesInTank(doseUnit: DoseUnit): boolean {
  const { basis, measure } = doseUnitFacts[doseUnit];
  return basis === 'spray' || (basis === 'area' && measure !== 'units');
}

type ShownAmount = { value: Decimal; unit: Measure | 'ml' | 'g' };

const thousandths = { l: 'ml', kg: 'g' } as const;

/** Under a litre or a kilo, a jug or a scale reads in millilitres or grams. */
export function inHandyUnit(value: Decimal, measure: Measure): ShownAmount {
  if (measure === 'units' || new Big(value).gte(1)) return { value, unit: measure };
  return { value: toDecimal(new Big(value).times(1000)), unit: thousandths[measure] };
}
