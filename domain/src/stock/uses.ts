import Big from 'big.js';

import type { Measure } from '../catalogue/doseUnit';
import { totalOfDressing } from '../records/fertigationAmounts';
import { type FertiliserBody, fertiliserUnitFacts } from '../records/fertiliser';
import { intensityInCounts, type NonChemicalBody } from '../records/nonChemical';
import { overArea } from '../records/perHectare';
import { type ByRecordType, forRecord, type RecordBody } from '../records/record';
import type { NamedProduct } from '../records/sameProduct';
import { type Decimal, toDecimal } from '../values/decimal';
import { type Goods, goodsOfFertiliser, goodsOfProduct } from './item';

/** What a record took of one thing. */
export type Use = {
  goods: Goods;
  /** Null where the record does not say. */
  amount: Decimal | null;
  measure: Measure;
  /** Kilos a litre. */
  density: Decimal | null;
};

type ProductTotal = NamedProduct & { totalProduct: Decimal | null; totalMeasure: Measure };

export function productUse(line: ProductTotal): Use {
  const { totalProduct: amount, totalMeasure: measure } = line;
  return { goods: goodsOfProduct(line), amount, measure, density: null };
}

function fertiliserUse(body: FertiliserBody): Use {
  const { isByWeight, kilosOrLitres } = fertiliserUnitFacts[body.doseUnit];
  const total = totalOfDressing(body);
  return {
    goods: goodsOfFertiliser(body),
    amount: kilosOrLitres === 1 ? total : toDecimal(new Big(total).times(kilosOrLitres)),
    measure: isByWeight ? 'kg' : 'l',
    density: body.density,
  };
}

/** A basic substance, or the traps, dispensers or natural enemies that it names by their trade name. */
function measureUses(body: NonChemicalBody): Use[] {
  const { basicSubstance, tradeName, intensity, intensityUnit, areaHa } = body;
  const name = basicSubstance ?? tradeName;
  if (name === undefined) return [];

  const goods: Goods = { kind: basicSubstance ? 'basic-substance' : 'product', name, code: '' };
  if (intensityUnit === 'kg/ha' || intensityUnit === 'l/ha') {
    const amount = intensity && overArea(intensity, areaHa);
    return [{ goods, amount, measure: intensityUnit === 'kg/ha' ? 'kg' : 'l', density: null }];
  }
  const counts = intensityInCounts(body);
  return [{ goods, amount: counts && toDecimal(counts.units), measure: 'units', density: null }];
}

const nothing = (): Use[] => [];

const byRecordType: ByRecordType<Use[]> = {
  treatment: ({ lines }) => lines.map(productUse),
  fertiliser: (body) => [fertiliserUse(body)],
  phenology: nothing,
  work: nothing,
  irrigation: nothing,
  harvest: nothing,
  grazing: nothing,
  'non-chemical': measureUses,
  // Seed that someone else treated took their product.
  'treated-seed': (body) => (body.treatedAt === 'on-farm' ? [productUse(body)] : []),
  'store-treatment': (body) => [productUse(body)],
  analysis: nothing,
  'fertiliser-plan': nothing,
};

export function usesOf(body: RecordBody): Use[] {
  return forRecord(byRecordType, body);
}

/** Null where it cannot be known. Litres and kilos convert only by a density. */
export function amountIn(wanted: Measure, { amount, measure, density }: Use): Decimal | null {
  if (amount === null || measure === wanted) return amount;
  if (density === null || measure === 'units' || wanted === 'units') return null;
  const given = new Big(amount);
  return toDecimal(wanted === 'kg' ? given.times(density) : given.div(density).round(6));
}
