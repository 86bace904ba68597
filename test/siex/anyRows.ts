import { covers, irrigationSystems } from '@notebook/domain/farms/plot';
import { analysedMaterials, analysisKinds } from '@notebook/domain/records/analysis';
import { rangeOf } from '@notebook/domain/records/dayRange';
import {
  compositionUnits,
  fertiliserKinds,
  fertiliserMethods,
  fertiliserUnits,
} from '@notebook/domain/records/fertiliser';
import { grazingSpecies } from '@notebook/domain/records/grazing';
import { harvestDeclarations } from '@notebook/domain/records/harvest';
import { waterSources } from '@notebook/domain/records/irrigation';
import { intensityUnits, nonChemicalMeasures } from '@notebook/domain/records/nonChemical';
import { outsideReasons } from '@notebook/domain/records/productLine';
import { recordTypes } from '@notebook/domain/records/record';
import { storeTargets } from '@notebook/domain/records/storeTreatment';
import { seedTreatmentPlaces } from '@notebook/domain/records/treatedSeed';
import { efficacies, justifications } from '@notebook/domain/records/treatment';
import { seedOrigins, seedRateUnits, seedStates, workTasks } from '@notebook/domain/records/work';
import { addDays } from '@notebook/domain/values/day';
import fc from 'fast-check';

import {
  aFarm,
  aFertiliser,
  aFertiliserPlan,
  aGrazing,
  aHarvest,
  aMachine,
  anIrrigation,
  aPerson,
  aPlot,
  aProductLine,
  aRecord,
  aTreatment,
} from '../support/builders';
import { aMeasure, aStage, aStoreTreatment, aTreatedSeed, aWork } from '../support/recordBuilders';

// Rows that their shapes allow. Most have all that SIEX asks for, so that they reach the file.

const oneOf = (...values) => fc.constantFrom(...values);
const mostly = (usual, ...odd) => fc.oneof({ arbitrary: usual, weight: 9 }, oneOf(...odd));
const built = (builder, fields) => fc.record(fields).map((values) => builder({ ...values }));

/** The emoji straddle each of SIEX's lengths. */
const anyName = fc.oneof(
  oneOf(
    'Two\nlines',
    'Three\r\nshort\u2028lines',
    'A\ttab, a \u0007 and "quotes"',
    '¿5 % = $3 #1?',
    'ñ'.repeat(200),
    '👩‍🌾'.repeat(40),
  ),
  oneOf(9, 49, 149).map((length) => `${'x'.repeat(length)}🌾🌾`),
  fc.string({ unit: 'binary', maxLength: 90 }).map((text) => `a${text}`),
);
const anyText = fc.oneof(anyName, anyName, oneOf('', ' \n ', '\u0000'));
const anyCode = mostly(
  oneOf('ES-00123', '3/12', 'A\nB', '🌾🌾🌾🌾🌾'),
  '',
  '12345678901',
  'x'.repeat(200),
);
const anyAmount = fc.oneof(
  {
    arbitrary: oneOf('0.02', '0.125', '1.5', '33.33333333333333333333', '750', '12000'),
    weight: 3,
  },
  oneOf(
    '0.0000001',
    '0.004',
    '0.005',
    '99999.9996',
    '999999.99',
    '999999.995',
    '1260000',
    '999999999999',
  ),
);
const anyArea = oneOf('0.004', '0.125', '0.2', '0.3', '2', '7.499', '10000');
const anyShare = oneOf('0', '0.0004', '0.8', '27', '100');
const anyTaxId = oneOf('12345678Z', 'x-5253868-r', 'B 64717838');
const anyCrop = mostly(
  oneOf('soft-wheat', 'soft-wheat', 'oil-olive', 'sugar-beet'),
  'rice',
  'pasture',
  'vegetables',
);

export const anyDay = oneOf(
  '2026-02-01',
  '2026-10-15',
  '2026-12-31',
  '2027-01-01',
  '2027-02-10',
  '2027-06-01',
);
export const plotIds = ['north', 'south', 'east'];
export const anyPlotIds = mostly(fc.shuffledSubarray(plotIds, { minLength: 1 }), [
  'north',
  'north',
]);

export const plantingFacts = {
  crop: anyCrop,
  variety: oneOf('', 'Picual', 'picual', 'Pcual'),
  areaHa: anyArea,
  irrigated: fc.boolean(),
  irrigationSystem: mostly(oneOf(...irrigationSystems), null),
  cover: oneOf(...covers),
};
export const landFacts = {
  sigpacRef: mostly(oneOf('37:70:0:0:503:51:1', '1:1:999:999:999:99999:99999'), ''),
  cadastralRef: oneOf('', '37070A503000510000AQ', '000000000000000000MM'),
};

export const anyFarm = built(aFarm, {
  name: anyName,
  holderTaxId: anyTaxId,
  province: fc.integer({ min: 1, max: 52 }),
  reaCode: oneOf('ES370000000001', 'es 37.000-000 0001'),
  regaCode: mostly(oneOf('ES370700000001'), ''),
});

const anyPlot = (id) =>
  built(aPlot, {
    id: oneOf(id),
    name: anyName,
    ...landFacts,
    planting: fc.record({ ...plantingFacts, from: oneOf('2026-01-01', '2027-01-01') }),
  });

export const anyPerson = built(aPerson, {
  name: anyName,
  ropoNumber: mostly(oneOf('1213345988SU/1', '07\n0001', '🌾'.repeat(7)), ''),
});

export const anyMachine = built(aMachine, {
  name: anyName,
  register: oneOf('roma', 'reganip'),
  registerNumber: oneOf('370000000001', '37 🌾', ''),
  handHeld: fc.boolean(),
});

const anyPestCode = mostly(
  fc.record(
    { list: oneOf('pests', 'diseases', 'weeds', 'regulators'), code: oneOf(1, 55) },
    { noNullPrototype: true },
  ),
  null,
  { list: 'pests', code: 1000 },
);
const control = {
  applicatorId: mostly(oneOf('applicator'), null),
  machineId: mostly(oneOf('sprayer'), null),
  justification: mostly(oneOf(...justifications), null),
  efficacy: mostly(oneOf(...efficacies), null),
};

const anyLine = built(aProductLine, {
  regNo: anyCode,
  productName: fc.oneof(anyName, oneOf('Difusor CM', 'Trampa seca')),
  pestCode: anyPestCode,
  totalProduct: anyAmount,
  totalMeasure: oneOf('l', 'kg', 'units'),
  authorisationCode: mostly(oneOf(99999), null),
  origin: oneOf(
    aProductLine().origin,
    ...outsideReasons.map((reason) => ({ kind: 'outside', reason })),
  ),
});

const envelope = {
  date: anyDay,
  plotIds: anyPlotIds,
  notes: mostly(anyText, 'A long note. '.repeat(380)),
};
const recordOf = (builder, fields) => built(builder, { ...envelope, ...fields });

/** Half of them last several days. */
const overDays = (anyOfADay) =>
  fc.tuple(anyOfADay, oneOf(0, 0, 2, 15)).map(([record, moreDays]) => ({
    ...record,
    ...rangeOf({ start: record.date, end: addDays(record.date, moreDays) }),
  }));

const aBrandedFertiliser = ({ brandCode, ...fields }) =>
  aFertiliser({ ...fields, ...(brandCode && { brandCode }) });

const anyRecordOf = {
  treatment: recordOf(aTreatment, {
    ...control,
    areaHa: anyArea,
    lines: fc.array(anyLine, { minLength: 1, maxLength: 2 }),
    startTime: oneOf(null, '00:00', '23:59'),
    stageCode: oneOf(null, '00', '99'),
    drainedOn: fc.option(anyDay),
    crop: anyCrop,
  }),
  fertiliser: overDays(
    recordOf(aBrandedFertiliser, {
      brandCode: oneOf(null, 1, 99_999),
      materialClass: mostly(oneOf(3, 8, 14), null),
      kind: mostly(oneOf(...fertiliserKinds), null),
      dose: anyAmount,
      doseUnit: oneOf(...fertiliserUnits),
      n: anyShare,
      p: anyShare,
      nitricNitrogen: mostly(anyShare, null),
      compositionUnit: oneOf(...compositionUnits),
      density: mostly(oneOf('1', '1.325'), '0.001', '9999999'),
      method: oneOf(...fertiliserMethods),
      waterM3Ha: mostly(anyAmount, null),
      areaHa: anyArea,
      supplier: anyText,
      supplierCode: fc.oneof(anyText, anyTaxId, oneOf('ES370700000001')),
      deliveryNote: anyText,
      contractorNumber: anyText,
    }),
  ),
  phenology: recordOf(aStage, {}),
  work: fc.oneof(
    recordOf(aWork, { task: fc.oneof(oneOf('sowing'), oneOf(...workTasks)) }),
    recordOf(aWork, {
      task: oneOf('sowing'),
      seedRate: anyAmount,
      seedRateUnit: oneOf(...seedRateUnits),
      seedKg: anyAmount,
      lot: anyName,
      seedOrigin: oneOf(...seedOrigins),
      boughtOn: oneOf('2025-10-01'),
      seedState: oneOf(...seedStates),
    }),
  ),
  irrigation: overDays(
    recordOf(anIrrigation, {
      m3: anyAmount,
      areaHa: anyArea,
      source: oneOf(...waterSources),
      system: oneOf(null, ...irrigationSystems),
    }),
  ),
  harvest: recordOf(aHarvest, {
    kg: anyAmount,
    lot: anyText,
    buyer: anyText,
    buyerTaxId: fc.oneof(anyTaxId, oneOf('')),
    buyerAddress: anyText,
    buyerRegisterNumber: anyText,
    deliveryNote: anyText,
    mown: mostly(oneOf(false), true),
    declarations: fc.oneof(oneOf([]), fc.subarray([...harvestDeclarations])),
  }),
  grazing: recordOf(aGrazing, {
    endDate: fc.option(anyDay),
    headCount: oneOf(1, 999999),
    species: oneOf(...grazingSpecies),
    regaCode: oneOf('', 'ES370700000002'),
    ownAnimals: mostly(oneOf(true), false),
  }).filter(({ date, endDate }) => endDate === null || date <= endDate),
  'non-chemical': recordOf(aMeasure, {
    ...control,
    measure: oneOf(...nonChemicalMeasures),
    pestCode: anyPestCode,
    areaHa: anyArea,
    intensity: fc.option(anyAmount),
    intensityUnit: oneOf(...intensityUnits),
    organism: anyName,
    mdfNumber: oneOf('0123/2020', 'OCB 0123/2020'),
  }),
  'treated-seed': recordOf(aTreatedSeed, {
    areaHa: anyArea,
    seedKg: anyAmount,
    treatedAt: oneOf(...seedTreatmentPlaces),
    regNo: anyCode,
    totalProduct: mostly(anyAmount, null),
    lot: anyCode,
    efficacy: control.efficacy,
  }),
  'store-treatment': recordOf(aStoreTreatment, {
    ...control,
    target: oneOf(...storeTargets),
    targetCode: mostly(oneOf(85), null, 9999999999),
    amountTreated: anyAmount,
    pestCode: anyPestCode,
    regNo: anyCode,
    totalProduct: anyAmount,
  }),
  analysis: recordOf(aRecord, {
    type: oneOf('analysis'),
    material: oneOf(...analysedMaterials),
    kind: oneOf(...analysisKinds),
    reportNumber: anyText,
    laboratory: anyName,
    laboratoryAddress: anyText,
    results: anyText,
  }),
  'fertiliser-plan': recordOf(aFertiliserPlan, {
    expectedYieldKgHa: anyAmount,
    previousCrop: anyCrop,
    plannedCrop: anyCrop,
    plannedFrom: anyDay,
    n: anyAmount,
    p: anyShare,
  }),
};

/** A farm has one record of each type, so that another of that type is an edit of it. */
const ofEachType = recordTypes.map((type) =>
  anyRecordOf[type].map((record) => ({ ...record, id: type })),
);
export const anyRecord = fc.oneof(...ofEachType);
export const anyRecords = fc.tuple(...ofEachType);

export const anyRows = fc.record({
  farms: fc.tuple(anyFarm),
  plots: fc.tuple(...plotIds.map(anyPlot)),
  people: fc.tuple(anyPerson),
  machines: fc.tuple(anyMachine),
  records: anyRecords,
});
