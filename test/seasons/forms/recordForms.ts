import { fertiliserForm } from './fertiliserForm';
import { stageShown } from './land';

const efficacy = ['good', null];
const pestControl = {
  pest: ['Moths', 'Weevils'],
  applicatorId: ['applicator', null],
  machineId: ['sprayer', null],
  justification: ['threshold', null],
  efficacy,
};

const noSeed = {
  variety: '',
  seedRate: null,
  seedRateUnit: null,
  seedKg: null,
  lot: '',
  seedOrigin: null,
  boughtOn: null,
  seedState: null,
};

/**
 * What each form shows, as its screen draws it. The app's form models have no part in this.
 *
 * - `fields`, from the top down, and `picks`, which each fill in several at a tap;
 * - `notRepeated`, what "Repeat" leaves empty;
 * - `optional`, what a record leaves out while empty, and `opensWith`, what its form then shows;
 * - `alsoChanges(sheet, change)`, the other fields that are seen to change along with one;
 * - `showsInstead(sheet)`, a blank for each hidden field and the figure that a placeholder stands for.
 */
export const recordForms = {
  fertiliser: fertiliserForm,
  phenology: {
    fields: { stageCode: ['11', '21', '55', '65', '71', '89'] },
    showsInstead(sheet) {
      const stage = stageShown(sheet);
      return stage ? { stageLabel: stage.label.en } : { stageCode: null };
    },
  },
  work: {
    fields: {
      task: ['tillage', 'other', 'sowing'],
      otherTask: ['Mending fences', 'Clearing stones', ''],
      hours: ['1.5', null],
      workers: [3, null],
      variety: ['Filon'],
      seedRate: ['180', '90000'],
      seedRateUnit: ['kg/ha', 'seeds/ha', 'plants/ha'],
      seedKg: ['70'],
      lot: ['R2-1'],
      seedOrigin: ['own', 'bought'],
      boughtOn: ['2025-10-01'],
      seedState: ['treated', 'untreated'],
    },
    notRepeated: { seedKg: null },
    optional: Object.keys(noSeed),
    opensWith: { seedRateUnit: 'kg/ha' },
    showsInstead: ({ task, seedRate, seedRateUnit, seedOrigin }) => ({
      ...(task !== 'other' && { otherTask: '' }),
      ...(seedRate === null && seedRateUnit === 'kg/ha' && { seedRateUnit: null }),
      ...(seedRateUnit !== 'seeds/ha' && { seedKg: null }),
      ...(seedRateUnit === 'plants/ha' && { seedState: null }),
      ...(seedOrigin !== 'bought' && { boughtOn: null }),
      ...(task !== 'sowing' && noSeed),
    }),
  },
  irrigation: {
    fields: {
      m3: ['1200', '75.5'],
      durationMin: [90, null],
      source: ['ground', 'surface'],
      system: ['drip', null],
      nitricNitrogen: ['12', null],
      solublePhosphorus: ['0.5', null],
    },
    hasArea: true,
  },
  harvest: {
    fields: {
      kg: ['12000', '850.5'],
      lot: ['L-1', ''],
      buyer: ['Mill', ''],
      buyerTaxId: ['12345678Z', ''],
      buyerAddress: ['Mill Lane', ''],
      buyerRegisterNumber: ['20.001', ''],
      deliveryNote: ['A-17', ''],
      oil: ['20.5', null],
      grade: ['Extra', ''],
      mown: [true, false],
      declarations: [[], ['for-seed']],
    },
    notRepeated: { lot: '', deliveryNote: '', oil: null, grade: '' },
    optional: ['oil', 'grade'],
  },
  grazing: {
    fields: {
      headCount: [20, 300],
      species: ['cattle', 'sheep'],
      endDate: [null, '2027-06-12', '2027-06-15'],
      ownAnimals: [true, false],
      regaCode: ['ES370000000002', ''],
    },
    notRepeated: { endDate: null },
  },
  'non-chemical': {
    fields: {
      measure: ['solarisation', 'natural-enemies', 'basic-substances'],
      organism: ['Orius laevigatus', ''],
      basicSubstance: ['Vinagre', ''],
      lot: ['L-1', ''],
      mdfNumber: ['12/2020', ''],
      intensity: ['400', null],
      intensityUnit: ['units/ha', 'kg/ha'],
      ...pestControl,
    },
    hasArea: true,
    notRepeated: { efficacy: null, lot: '' },
    optional: ['organism', 'basicSubstance', 'lot', 'mdfNumber'],
    alsoChanges({ measure: old, intensity, intensityUnit }, { measure = old }) {
      const units = {
        solarisation: ['units/ha', 'kg/ha'],
        'natural-enemies': ['units/m2', 'units/ha'],
        'basic-substances': ['kg/ha'],
      }[measure];
      return (
        measure !== old &&
        intensity === null &&
        !units.includes(intensityUnit) && { intensityUnit: units[0] }
      );
    },
    showsInstead: ({ measure }) => ({
      ...(measure !== 'natural-enemies' && { organism: '', mdfNumber: '' }),
      ...(measure !== 'basic-substances' && { basicSubstance: '' }),
      ...(measure === 'solarisation' && { lot: '' }),
    }),
  },
  'treated-seed': {
    fields: {
      seedKg: ['500', '62.5'],
      treatedAt: ['on-farm', 'seed-centre', 'bought-in-spain', 'bought-abroad'],
      productName: ['Dressing', 'Coating'],
      regNo: ['ES-00000', ''],
      lot: ['L-1', ''],
      substance: ['Fludioxonil', ''],
      totalProduct: ['5.25', null],
      totalMeasure: ['l', 'kg'],
      efficacy,
    },
    hasArea: true,
    notRepeated: { efficacy: null },
    showsInstead: ({ treatedAt }) =>
      treatedAt.startsWith('bought') && { totalProduct: null, totalMeasure: 'l' },
  },
  'store-treatment': {
    fields: {
      target: ['produce', 'store', 'vehicle'],
      description: ['Grain', 'Shed'],
      amountTreated: ['900', '40'],
      productName: ['Fumigant', 'Dust'],
      regNo: ['ES-00000', ''],
      totalProduct: ['1', '2.5'],
      totalMeasure: ['l', 'kg'],
      targetCode: [12, null],
      ...pestControl,
    },
    notRepeated: { efficacy: null },
    alsoChanges(sheet, { target = sheet.target }) {
      const units = { produce: 't', store: 'm³', vehicle: 'm³' };
      return {
        ...(target !== sheet.target && { targetCode: null }),
        ...(units[target] !== units[sheet.target] && { amountTreated: null }),
      };
    },
    showsInstead: ({ target }) => target === 'vehicle' && { targetCode: null },
  },
  analysis: {
    fields: {
      material: ['soil', 'water'],
      kind: ['residues', 'nutrients'],
      laboratory: ['Regional laboratory', 'Cooperative'],
      laboratoryAddress: ['Main Street', ''],
      reportNumber: ['R-1', 'R-2'],
      results: ['None found', ''],
    },
    notRepeated: { reportNumber: '', results: '' },
  },
  'fertiliser-plan': {
    fields: {
      expectedYieldKgHa: ['5000', '3200'],
      previousCrop: ['sunflower', 'barley'],
      n: ['120', null],
      p: ['60', null],
      k: ['40', null],
      madeWithTool: [true, false],
    },
    notRepeated: { previousCrop: '' },
    showsInstead: ({ n, p, k }) => (n ?? p ?? k) && { n: n ?? '0', p: p ?? '0', k: k ?? '0' },
  },
};
