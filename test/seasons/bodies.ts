import { bodyOf } from '@notebook/domain/values/saved';

import { blankFacts } from '../../app/src/features/plots/plotFacts';
import { blankWorksheet } from '../../app/src/features/records/plan/worksheetValues';
import {
  aFertiliser,
  aFertiliserPlan,
  aGrazing,
  aHarvest,
  anIrrigation,
  aTreatment,
} from '../support/builders';
import { aMeasure, aWork } from '../support/recordBuilders';
import { throughForm } from '../support/recordForms';
import { isoDay } from './ledger/days';
import { labels } from './ledger/labels';
import { nitrogenInATonne, quantityOf } from './ledger/totals';

// What the forms would save for the ledger's records and plots, with all that SIEX asks for.

const builders = {
  treatment: (record, crew) =>
    aTreatment({
      ...crew,
      crop: record.crop,
      areaHa: String(record.areaHa),
      efficacy: 'good',
      justification: 'threshold',
      line: lineOf(record),
    }),
  fertiliser: ({ amount, areaHa, isTotal }) =>
    aFertiliser({
      kind: 'base-dressing',
      materialClass: 8,
      dose: String(amount),
      doseUnit: 't/ha',
      ...(isTotal && { typedAmount: { value: (amount * areaHa).toFixed(9), per: 'total' } }),
      n: String(nitrogenInATonne / 10),
      p: '0',
      k: '0',
      areaHa: String(areaHa),
    }),
  'fertiliser-plan': ({ amount, planned }) =>
    planned ? workedPlanOf(amount, planned) : aFertiliserPlan({ n: String(amount) }),
  irrigation: ({ amount, areaHa }) =>
    anIrrigation({ m3: String(amount), areaHa: String(areaHa), system: 'drip' }),
  work: ({ amount }) =>
    aWork({
      task: 'sowing',
      seedRateUnit: 'seeds/ha',
      seedKg: String(amount),
      seedOrigin: 'own',
      seedState: 'untreated',
    }),
  'non-chemical': ({ organism, amount, areaHa }, crew) =>
    aMeasure({
      ...crew,
      measure: 'natural-enemies',
      organism,
      pestCode: { list: 'pests', code: 189 },
      areaHa: String(areaHa),
      intensity: String(amount),
      intensityUnit: 'units',
      efficacy: 'good',
      justification: 'threshold',
    }),
  harvest: ({ amount }) => aHarvest({ kg: String(amount) }),
  grazing: ({ amount, lastDay }) =>
    aGrazing({ headCount: amount, endDate: lastDay === null ? null : isoDay(lastDay) }),
};

/** Through the form. A tonne takes 20 kg of N and the crop before leaves 10, so it needs `amount`. */
function workedPlanOf(amount, { crop, from }) {
  const own = (value) => ({ value, source: 'own' });
  const uptake = { crop, residuesStay: false, n: own('20'), p: own('8'), k: own('15') };
  return throughForm('new', { type: 'fertiliser-plan' }, [
    { plannedCrop: crop, plannedFrom: isoDay(from), previousCrop: 'sunflower' },
    { expectedYieldKgHa: String((amount + 10) * 50) },
    { worksheet: { ...blankWorksheet, uptake, previousCrop: { leftKgHa: '10' } } },
  ]);
}

export function labelledUseOf(product) {
  const { most, isYearly } = labels[product];
  return {
    crop: 'all-plants',
    pestCode: { list: 'pests', code: 93 },
    maxApps: most,
    label: { applications: isYearly ? `${most} al año` : '' },
  };
}

function lineOf(treatment) {
  return {
    regNo: treatment.product,
    productName: treatment.product,
    doseValue: String(treatment.amount),
    totalProduct: String(quantityOf(treatment)),
    use: labelledUseOf(treatment.product),
  };
}

/** Its mark goes in its notes, by which the screens and files name it. */
export function recordBodyOf(record, { plotIds, crew }) {
  const body = bodyOf(builders[record.type](record, crew));
  return { ...body, date: isoDay(record.day), plotIds, notes: String(record.mark) };
}

export const sigpacRefOf = (enclosure) => `37:70:0:0:503:51:${enclosure}`;

export function plotChangeOf(fact, value) {
  if (fact === 'enclosure') return { sigpacRef: sigpacRefOf(value) };
  return { [fact]: fact === 'areaHa' ? String(value) : value };
}

export function newPlotOf({ name, crop, areaHa, enclosure, sownOn = null }) {
  return {
    name,
    firstPlantedOn: sownOn === null ? null : isoDay(sownOn),
    facts: {
      ...blankFacts,
      crop,
      areaHa: String(areaHa),
      sigpacRef: sigpacRefOf(enclosure),
      nitrateZone: true,
      irrigated: true,
      irrigationSystem: 'drip',
    },
  };
}
