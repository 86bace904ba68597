import { fertiliserBrandShape } from '@notebook/domain/catalogue/fegaLists';
import { stageLabel } from '@notebook/domain/crops/stages';
import { areaOn, plantingOn, type Plot } from '@notebook/domain/farms/plot';
import { cycleOfRecord } from '@notebook/domain/notebook/recordCycles';
import { commonFertilisers } from '@notebook/domain/records/commonFertilisers';
import type { Envelope } from '@notebook/domain/records/envelope';
import { doseFrom, type TypedAmount } from '@notebook/domain/records/fertigationAmounts';
import { nutrientForms } from '@notebook/domain/records/fertiliser';
import type { RecordBody, RecordBodyOf, RecordType } from '@notebook/domain/records/record';
import { addDays, type Day } from '@notebook/domain/values/day';
import { type Decimal, toDecimal } from '@notebook/domain/values/decimal';
import { pick } from '@notebook/domain/values/pick';

import { sampleBrands } from '../../sample-catalogue/fegaLists';
import { mixOf, type Recipe } from '../mixes';

/** Plots of one crop that are worked together, with who and what works them. */
export type Block = {
  plots: [Plot, ...Plot[]];
  personId: string | null;
  machineId: string | null;
  handToolId?: string;
};

/** One piece of work, which can be done on any block on any day. */
export type Job = (block: Block, date: Day) => RecordBody;

type Fields<Type extends RecordType> = Omit<RecordBodyOf<Type>, keyof Envelope | 'type'>;
type Changes<Type extends RecordType> = Partial<RecordBodyOf<Type>>;

export function spray(recipe: Recipe, changes: Changes<'treatment'> = {}): Job {
  return (block, date) => ({
    ...envelope(block, date),
    ...mixOf(recipe, block.plots, date),
    type: 'treatment',
    applicatorId: block.personId,
    machineId: block.machineId,
    tankCapacityL: 'unrecorded',
    startTime: '08:30',
    stageCode: null,
    drainedOn: null,
    sky: 'sunny',
    temperatureC: '16',
    windSpeed: '1.5',
    justification: 'monitoring',
    efficacy: 'good',
    recommendationId: null,
    incidentId: null,
    ...changes,
  });
}

/** A top dressing with a brand of the sample catalogue, entered as the whole sacks that it took. */
export function spreadSacks(name: string, kilosAHectare: number): Job {
  const sackKilos = 25;
  const brand = fertiliserBrandShape.assert(sampleBrands.find((sample) => sample.name === name));
  const product = {
    product: name,
    brandCode: brand.code,
    ...pick(brand, ['n', 'p', 'k', ...nutrientForms]),
  };

  return (block, date) => {
    const areaHa = areaOn(block.plots, date);
    const sacks = Math.round((kilosAHectare * Number(areaHa)) / sackKilos);
    const typedAmount: TypedAmount = { value: toDecimal(sacks * sackKilos), per: 'total' };
    const dose = doseFrom(typedAmount, { date, areaHa });
    return fertilise('npk-15-15-15', dose, { ...product, typedAmount })(block, date);
  };
}

export function fertilise(id: string, dose: Decimal, changes: Changes<'fertiliser'> = {}): Job {
  const fertiliser = commonFertilisers.find((candidate) => candidate.id === id);
  if (fertiliser === undefined) throw new Error(`There is no fertiliser ${id}.`);
  return (block, date) => ({
    ...envelope(block, date),
    ...fertiliser.composition,
    type: 'fertiliser',
    product: fertiliser.name.es,
    kind: 'top-dressing',
    dose,
    method: 'broadcast',
    waterM3Ha: null,
    areaHa: areaOn(block.plots, date),
    supplier: 'Suministros de Ejemplo, S.L.',
    supplierCode: 'B00000018',
    deliveryNote: documentNumber('A', block, date),
    operatorId: block.personId,
    machineId: null,
    contractorNumber: '',
    ...changes,
  });
}

export function planFertiliser(fields: Omit<Fields<'fertiliser-plan'>, 'madeWithTool'>): Job {
  return (block, date) => {
    const [plot] = block.plots;
    const { start } = cycleOfRecord(plot, { type: 'fertiliser-plan', date });
    return {
      ...envelope(block, date),
      type: 'fertiliser-plan',
      plannedCrop: plantingOn(plot, start).crop,
      plannedFrom: start,
      madeWithTool: false,
      ...fields,
    };
  };
}

export function irrigate(m3PerHa: number, durationMin: number): Job {
  return (block, date) => ({
    ...envelope(block, date),
    type: 'irrigation',
    m3: overBlock(m3PerHa, block, date),
    durationMin,
    source: 'ground',
    system: plantingOn(block.plots[0], date).irrigationSystem,
    areaHa: areaOn(block.plots, date),
    nitricNitrogen: null,
    solublePhosphorus: null,
  });
}

export function observe(stageCode: string): Job {
  return (block, date) => ({
    ...envelope(block, date),
    type: 'phenology',
    stageCode,
    stageLabel: stageLabel(plantingOn(block.plots[0], date).crop, stageCode, 'es') ?? '',
  });
}

export function work(
  task: Fields<'work'>['task'],
  hoursPerHa: number,
  workers = 1,
  changes: Changes<'work'> = {},
): Job {
  return (block, date) => ({
    ...envelope(block, date),
    type: 'work',
    task,
    otherTask: '',
    hours: overBlock(hoursPerHa, block, date),
    workers,
    ...changes,
  });
}

export function harvest(kgPerHa: number, buyer: string, changes: Changes<'harvest'> = {}): Job {
  return (block, date) => ({
    ...envelope(block, date),
    type: 'harvest',
    kg: overBlock(kgPerHa, block, date),
    lot: documentNumber('L', block, date),
    buyer,
    buyerTaxId: 'B00000026',
    buyerAddress: 'Polígono de Ejemplo, nave 4',
    buyerRegisterNumber: '00.000000/J',
    deliveryNote: documentNumber('V', block, date),
    mown: false,
    declarations: [],
    ...changes,
  });
}

export function graze(headCount: number, days: number, regaCode: string): Job {
  return (block, date) => ({
    ...envelope(block, date),
    type: 'grazing',
    endDate: addDays(date, days),
    headCount,
    species: 'cattle',
    regaCode,
    ownAnimals: true,
  });
}

type Control = Pick<Fields<'non-chemical'>, 'measure' | 'pest' | 'pestCode' | 'intensity'> &
  Partial<RecordBodyOf<'non-chemical'>>;

export function controlWithoutChemicals(fields: Control): Job {
  return (block, date) => ({
    ...envelope(block, date),
    intensityUnit: 'units/ha',
    ...fields,
    type: 'non-chemical',
    areaHa: areaOn(block.plots, date),
    applicatorId: block.personId,
    machineId: block.handToolId ?? null,
    justification: 'monitoring',
    efficacy: 'good',
  });
}

export function sowTreatedSeed(kgPerHa: number): Job {
  return (block, date) => ({
    ...envelope(block, date),
    type: 'treated-seed',
    totalProduct: null,
    totalMeasure: 'l',
    areaHa: areaOn(block.plots, date),
    seedKg: overBlock(kgPerHa, block, date),
    treatedAt: 'bought-in-spain',
    productName: 'Ejemplo Semilla 2,5 FS',
    regNo: 'EJ-00007',
    substance: 'Fludioxonil',
    lot: documentNumber('S', block, date),
    efficacy: 'good',
  });
}

export function treatStore(fields: Omit<Fields<'store-treatment'>, 'applicatorId'>): Job {
  return (block, date) => ({
    ...envelope(block, date),
    ...fields,
    type: 'store-treatment',
    plotIds: [],
    applicatorId: block.personId,
  });
}

export function analyse(fields: Pick<Fields<'analysis'>, 'material' | 'kind' | 'results'>): Job {
  return (block, date) => ({
    ...envelope(block, date),
    ...fields,
    type: 'analysis',
    reportNumber: documentNumber('B', block, date),
    laboratory: 'Laboratorio de Ejemplo',
    laboratoryAddress: 'Calle de Ejemplo, 12, Córdoba',
  });
}

function envelope({ plots }: Block, date: Day): Envelope {
  return { date, plotIds: plots.map((plot) => plot.id), notes: '', confirmations: [] };
}

function overBlock(amountPerHa: number, { plots }: Block, date: Day): Decimal {
  return toDecimal(Math.ceil(amountPerHa * Number(areaOn(plots, date))));
}

export function documentNumber(prefix: string, { plots }: Block, date: Day): string {
  return `${prefix}${date.slice(2).replaceAll('-', '')}-${plots[0].serial}`;
}
