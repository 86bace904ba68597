import { balanceOf } from '@notebook/domain/plans/balance';
import type { Nutrient } from '@notebook/domain/records/nutrients';
import type { Worksheet } from '@notebook/domain/records/worksheet';

import { type Job, planFertiliser } from './jobs';

type Worked = Omit<Parameters<typeof planFertiliser>[0], Nutrient> & { worksheet: Worksheet };

function workOutPlan(fields: Worked): Job {
  return planFertiliser({
    ...fields,
    ...balanceOf(fields.worksheet, fields.expectedYieldKgHa).needs,
  });
}

const noCredits = {
  soilNitrogen: null,
  humus: null,
  previousCrop: null,
  water: null,
  manure: null,
  phosphorusLevel: null,
  potassiumLevel: null,
};

const spread = { method: 'broadcast', machinery: 'Abonadora centrífuga' } as const;

export const wheatPlan = workOutPlan({
  previousCrop: 'barley',
  expectedYieldKgHa: '4200',
  soil: {
    texture: 'loam',
    organicMatterPercent: '1.2',
    ph: '7.9',
    phosphorusMgKg: '9',
    potassiumMgKg: '210',
  },
  worksheet: {
    ...noCredits,
    uptake: {
      crop: 'soft-wheat',
      residuesStay: true,
      n: { value: '28', source: 'mapa' },
      p: { value: '7.4', source: 'navigator' },
      k: { value: '4.9', source: 'navigator' },
    },
    humus: { yearlyKgHa: '26.4', months: '7', wettedPercent: '100' },
    previousCrop: { leftKgHa: '-10' },
    phosphorusLevel: { factor: '1.5' },
  },
  dressings: [
    {
      ...spread,
      timing: 'Noviembre, antes de sembrar',
      material: 'Complejo 8-24-8',
      n: '16',
      p: '47',
      k: '16',
      method: 'broadcast-and-buried',
    },
    { ...spread, timing: 'Enero, en el ahijado', material: 'Urea 46 %', n: '55', p: '0', k: '0' },
    { ...spread, timing: 'Marzo, en el encañado', material: 'NAC 27 %', n: '42', p: '0', k: '0' },
  ],
  measures: ['split-doses'],
  rotation: 'Trigo blando y cebada, en años alternos',
  waterSupply: 'Secano. Unos 500 mm, de octubre a abril',
});

export const olivePlan = workOutPlan({
  previousCrop: 'oil-olive',
  expectedYieldKgHa: '6000',
  soil: {
    texture: 'clay',
    organicMatterPercent: '1.4',
    ph: '8.1',
    phosphorusMgKg: '9.6',
    potassiumMgKg: '257',
  },
  worksheet: {
    ...noCredits,
    uptake: {
      crop: 'oil-olive',
      residuesStay: false,
      n: { value: '17.5', source: 'mapa' },
      p: { value: '4.5', source: 'mapa' },
      k: { value: '22.5', source: 'mapa' },
    },
    humus: { yearlyKgHa: '21', months: '12', wettedPercent: '100' },
  },
  dressings: [
    {
      ...spread,
      timing: 'Marzo, antes de las lluvias',
      material: 'Complejo 20-5-10',
      n: '80',
      p: '20',
      k: '40',
    },
    {
      timing: 'Octubre',
      material: 'Nitrato potásico',
      n: '3',
      p: '0',
      k: '9',
      method: 'foliar',
      machinery: 'Atomizador',
    },
  ],
  measures: ['split-doses'],
  waterSupply: 'Unos 480 mm, de octubre a mayo',
});
