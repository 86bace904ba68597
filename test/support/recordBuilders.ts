import { aRecord } from './builders';

// The record types that few tests need. The others are in `builders.ts`.

export function aWork(fields = {}) {
  return aRecord({
    type: 'work',
    task: 'tillage',
    otherTask: '',
    hours: null,
    workers: null,
    ...fields,
  });
}

export function aStage(fields = {}) {
  return aRecord({ type: 'phenology', stageCode: '55', stageLabel: '', ...fields });
}

export function aMeasure(fields = {}) {
  return aRecord({
    type: 'non-chemical',
    measure: 'pheromones',
    pest: 'Moths',
    pestCode: null,
    areaHa: '2.5',
    intensity: null,
    intensityUnit: 'units/ha',
    applicatorId: null,
    machineId: null,
    justification: null,
    efficacy: null,
    ...fields,
  });
}

export function aTreatedSeed(fields = {}) {
  return aRecord({
    type: 'treated-seed',
    areaHa: '2.5',
    seedKg: '500',
    treatedAt: 'on-farm',
    productName: 'Dressing',
    regNo: '',
    substance: '',
    totalProduct: null,
    totalMeasure: 'l',
    lot: '',
    efficacy: null,
    ...fields,
  });
}

export function aStoreTreatment(fields = {}) {
  return aRecord({
    type: 'store-treatment',
    plotIds: [],
    target: 'store',
    description: 'Grain shed',
    targetCode: null,
    amountTreated: '900',
    pest: 'Weevils',
    pestCode: null,
    productName: 'Fumigant',
    regNo: '',
    totalProduct: '1',
    totalMeasure: 'l',
    applicatorId: null,
    machineId: null,
    justification: null,
    efficacy: null,
    ...fields,
  });
}

export function anAnalysis(fields = {}) {
  return aRecord({
    type: 'analysis',
    material: 'soil',
    kind: 'nutrients',
    reportNumber: '',
    laboratory: 'The laboratory',
    laboratoryAddress: '',
    results: '',
    ...fields,
  });
}
