import Big from 'big.js';

import { doseUnitFacts } from '../catalogue/doseUnit';
import { areaOn, plantingOn, type Plot } from '../farms/plot';
import { type Occasion, plotsOf } from '../records/envelope';
import { type FertiliserBody, fertiliserUnitFacts, isManure } from '../records/fertiliser';
import type { HarvestBody } from '../records/harvest';
import { intensityInCounts, type NonChemicalBody } from '../records/nonChemical';
import { type Nutrients, nutrientsPerHectare } from '../records/nutrients';
import { perHectare } from '../records/perHectare';
import type { ProductLine } from '../records/productLine';
import { type ByRecordType, forRecord, type RecordBody } from '../records/record';
import type { StoreTreatmentBody } from '../records/storeTreatment';
import { copiedUseOf } from '../treatments/copiedUse';
import { type Decimal, toDecimal } from '../values/decimal';
import type { Quantity } from './bounds';

/** The value is null for a figure that was left out. */
type Figure = { quantity: Quantity; value: Decimal | null; unit: string };

const figures: ByRecordType<Figure[], [plots: Plot[]]> = {
  treatment: ({ temperatureC, windSpeed, tankVolumeL, areaHa, lines }) => [
    figure('temperature', temperatureC, '°C'),
    figure('wind', windSpeed, 'm/s'),
    figure('spray', tankVolumeL && perHectare(tankVolumeL, areaHa), 'l/ha'),
    ...lines.flatMap((line) => figuresOfLine(line, areaHa)),
  ],
  fertiliser: figuresOfFertiliser,
  phenology: () => [],
  work: ({ hours, workers, seedRate = null, seedRateUnit }) => [
    figure('hours', hours, 'h'),
    figure('workers', workers),
    figure('seed', seedRateUnit === 'kg/ha' ? seedRate : null, 'kg/ha'),
  ],
  irrigation: ({ m3, areaHa, durationMin, nitricNitrogen, solublePhosphorus }) => [
    figure('water', perHectare(m3, areaHa), 'm³/ha'),
    figure('duration', durationMin, 'min'),
    figure('dissolved', nitricNitrogen, 'mg N/l'),
    figure('dissolved', solublePhosphorus, 'mg P₂O₅/l'),
  ],
  harvest: figuresOfHarvest,
  grazing: ({ headCount }) => [figure('animals', headCount)],
  'non-chemical': figuresOfMeasure,
  'treated-seed': ({ seedKg, areaHa, totalProduct, totalMeasure }) => [
    figure('seed', perHectare(seedKg, areaHa), 'kg/ha'),
    figure(
      'productOnStock',
      totalProduct && new Big(totalProduct).times(1000).div(seedKg),
      `${totalMeasure}/t`,
    ),
  ],
  'store-treatment': figuresOfStore,
  analysis: () => [],
  'fertiliser-plan': (plan, plots) => [
    figure(yieldOn(plan, plots), plan.expectedYieldKgHa, 'kg/ha'),
    richestOf(plan),
  ],
};

/** A record's figures, each in the unit of its bounds. */
export function figuresOf(record: RecordBody, plots: Plot[]): Figure[] {
  return forRecord(figures, record, plotsOf(record, plots));
}

function figure(quantity: Quantity, value: Big | Decimal | number | null, unit = ''): Figure {
  return { quantity, value: value === null ? null : toDecimal(value), unit };
}

/** What the register gave, or was held to its range, is no slip. */
function figuresOfLine(line: ProductLine, areaHa: Decimal): Figure[] {
  const use = copiedUseOf(line);
  const typedIntervals = (['safetyDays', 'grazingDays'] as const).flatMap((name) => {
    const days = line[name];
    return typeof days === 'number' && days !== use?.[name] ? [figure('interval', days)] : [];
  });

  const { basis } = doseUnitFacts[line.doseUnit];
  const isSpread = (basis === 'area' || basis === 'spray') && line.totalMeasure !== 'units';
  if (!isSpread || use?.doseMax) return typedIntervals;

  const rate = perHectare(line.totalProduct, areaHa);
  return [figure('product', rate, `${line.totalMeasure}/ha`), ...typedIntervals];
}

function figuresOfFertiliser(body: FertiliserBody): Figure[] {
  const { isByWeight, kilosOrLitres } = fertiliserUnitFacts[body.doseUnit];
  const thousands = new Big(body.dose).times(kilosOrLitres).div(1000);
  const supplied = nutrientsPerHectare(body);

  return [
    figure(isManure(body) ? 'manure' : 'dressing', thousands, isByWeight ? 't/ha' : 'm³/ha'),
    figure('density', body.density, 'kg/l'),
    ...(supplied ? [richestOf(supplied)] : []),
    figure('water', body.waterM3Ha, 'm³/ha'),
  ];
}

function richestOf({ n, p, k }: Nutrients): Figure {
  return [
    figure('nutrient', n, 'kg N/ha'),
    figure('nutrient', p, 'kg P₂O₅/ha'),
    figure('nutrient', k, 'kg K₂O/ha'),
  ].reduce((richest, other) => (Number(other.value) > Number(richest.value) ? other : richest));
}

function figuresOfHarvest(harvest: HarvestBody, plots: Plot[]): Figure[] {
  if (plots.length < harvest.plotIds.length) return [];

  const kgHa = perHectare(harvest.kg, areaOn(plots, harvest.date));
  return [figure(yieldOn(harvest, plots), kgHa, 'kg/ha')];
}

function yieldOn({ date }: Occasion, plots: Plot[]): Quantity {
  const isCovered = plots.some((plot) => plantingOn(plot, date).cover !== 'open-air');
  return isCovered ? 'yieldUnderCover' : 'yield';
}

/** Natural enemies are released by the million, so only traps are counted. */
function figuresOfMeasure(body: NonChemicalBody): Figure[] {
  const { measure, intensity, intensityUnit } = body;
  const counts = intensityInCounts(body);
  if (counts === null) return [figure('material', intensity, intensityUnit)];

  const isHung = measure === 'traps' || measure === 'light-traps' || measure === 'pheromones';
  return isHung ? [figure('traps', counts['units/ha'])] : [];
}

function figuresOfStore(body: StoreTreatmentBody): Figure[] {
  const unit = body.target === 'produce' ? 't' : 'm³';
  const rate = new Big(body.totalProduct).div(body.amountTreated);
  return [
    figure('stock', body.amountTreated, unit),
    figure('productOnStock', rate, `${body.totalMeasure}/${unit}`),
  ];
}
