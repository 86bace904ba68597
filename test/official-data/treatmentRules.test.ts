import { doseUnitFacts } from '@notebook/domain/catalogue/doseUnit';
import { appliesTo } from '@notebook/domain/catalogue/offers';
import { findCrop } from '@notebook/domain/crops/crops';
import { stagesOf } from '@notebook/domain/crops/stages';
import { bareNumber } from '@notebook/domain/records/sameProduct';
import { totalProductOf } from '@notebook/domain/treatments/amounts';
import { checkTreatment } from '@notebook/domain/treatments/checkTreatment';
import { copyUse } from '@notebook/domain/treatments/copiedUse';
import { counterpartOf, successorOf } from '@notebook/domain/treatments/successor';
import {
  historyOf,
  surroundingsOf,
  yearsThatMatter,
} from '@notebook/domain/treatments/surroundings';
import { toDecimal } from '@notebook/domain/values/decimal';

import { aNotebook, aPlanting, aPlot, aTreatment } from '../support/builders';
import { realRelease } from './officialData';

const { products, version } = realRelease('2026-12-18');
const productsByNumber = new Map(products.map((product) => [product.regNo, product]));
const everyUse = products.flatMap((product) => product.uses.map((use) => ({ product, use })));

const outdoors = (crop) => ({ crop, setting: 'open-air', organic: false });
const blankTreatment = aTreatment();
const blankFarm = aNotebook();

function find(regNo, crop) {
  const product = productsByNumber.get(regNo);
  return { product, crop, use: product.uses.find((use) => appliesTo(use, outdoors(crop))) };
}

/** On one hectare. */
function applying(
  { product, use },
  {
    dose,
    date = '2026-06-01',
    litres = use.volumeMinLHa ?? use.volumeMaxLHa ?? 100,
    stageCode = null,
  },
) {
  const amount = { doseValue: toDecimal(dose), doseUnit: use.unit ?? 'l/ha' };
  const { basis, measure } = doseUnitFacts[amount.doseUnit];
  const line = {
    ...copyUse({ ...product, expiry: null }, use, version),
    ...amount,
    totalProduct: totalProductOf(amount, toDecimal(basis === 'spray' ? litres : 1)),
    totalMeasure: measure ?? product.measure ?? 'l',
  };
  return {
    ...blankTreatment,
    id: date,
    date,
    areaHa: '1',
    tankVolumeL: toDecimal(litres),
    stageCode,
    lines: [line],
  };
}

function plotOf(crop, { setting = null, sown = ['2020-01-01'], ...fields } = {}) {
  const cover = setting ?? 'open-air';
  return aPlot({
    plantings: sown.map((from) => aPlanting({ from, crop, cover, areaHa: '1' })),
    ...fields,
  });
}

/** The codes of the last of some treatments. */
function findingsOn(plot, records) {
  const job = records.at(-1);
  const history = historyOf({ ...blankFarm, plots: [plot], records });
  const { blocks, warnings } = checkTreatment(job, surroundingsOf(job, history));
  return [...blocks, ...warnings].map(({ code }) => code);
}

function findingsAfter(label, doses) {
  const records = doses.map((dose, place) =>
    applying(label, { dose, date: `2026-0${place + 4}-01` }),
  );
  return findingsOn(plotOf(label.crop), records);
}

/** A middle dose in the label's least water. Where that passes its cap, less product, and then less water. */
function ordinary({ doseMin, doseMax, unit, maxPerHa, volumeMinLHa, volumeMaxLHa }) {
  const litres = volumeMinLHa ?? volumeMaxLHa ?? 100;
  const middle = doseMax === null ? 0.001 : ((doseMin ?? 0) + doseMax) / 2;
  if (maxPerHa === null) return { dose: middle, litres };

  const mostDoseTimesLitres = (0.999 * maxPerHa) / Number(doseUnitFacts[unit].factor);
  const dose = Math.max(doseMin ?? 0, Math.min(middle, mostDoseTimesLitres / litres));
  const total = totalProductOf({ doseValue: toDecimal(dose), doseUnit: unit }, toDecimal(litres));
  return { dose, litres: Number(total) > maxPerHa ? mostDoseTimesLitres / dose : litres };
}

test('a first application at a middle dose, and at the label’s volume and stage, meets no question', () => {
  const questioned = everyUse
    .filter(({ use }) => findCrop(use.crop) !== null)
    .flatMap((label) => {
      const { crop, setting, stageMin, stageMax, beforeCrop } = label.use;
      const opening = stageMin ?? (stageMax === null ? -1 : 0);
      const stageCode = stagesOf(crop).findLast(({ code }) => Number(code) <= opening)?.code;
      const plot = plotOf(crop, { setting, firstPlantedOn: beforeCrop ? '2026-06-10' : null });
      const found = findingsOn(plot, [applying(label, { ...ordinary(label.use), stageCode })]);
      return found.map((code) => `${code} ${label.product.regNo} ${crop}`);
    });

  expect([...new Set(questioned)]).toEqual([]);
});

test('no two products have one number without its ES', () => {
  expect(new Set(products.map(({ regNo }) => bareNumber(regNo))).size).toBe(products.length);
});

test('no label looks further back than a job’s surroundings', () => {
  expect(
    everyUse
      .filter(({ use }) => use.everyYears > yearsThatMatter)
      .map(({ product }) => product.regNo),
  ).toEqual([]);
});

test('SERCADIS three times in a mix is three times its dose', () => {
  const label = find('ES-00381', 'apple');
  const job = applying(label, { dose: label.use.doseMax });
  const lines = [...job.lines, ...job.lines, ...job.lines];

  expect(findingsOn(plotOf('apple'), [{ ...job, lines }])).toEqual(
    expect.arrayContaining(['product-repeated', 'doses-add-up']),
  );
});

test.each([
  ['ES-00724', 'orange', [2.5, 2.5], []],
  ['ES-00724', 'orange', [5, 5], ['over-season-total']],
  ['ES-00387', 'sugar-beet', [0.5, 0.5], []],
  ['ES-00387', 'sugar-beet', [1, 1], ['full-dose-repeated']],
  ['ES-00474', 'maize', [0.4, 0.2], []],
  ['ES-00474', 'maize', [0.6, 0.6], ['full-dose-repeated']],
  ['ES-01144', 'rapeseed', [0.5, 0.5], ['full-dose-repeated']],
  ['14954', 'wine-grape', [30, 30], ['split-dose-repeated']],
  ['ES-01516', 'rice', [0.4375, 0.4375], []],
  ['ES-01516', 'rice', [0.5, 0.4375], ['over-season-total']],
  ['ES-00245', 'maize', [0.03, 0.02], []],
  ['ES-00245', 'tomato', [0.06, 0.05], []],
  ['18767', 'oil-olive', [0.01], []],
])('%s on %s at %j finds %j', (regNo, crop, doses, codes) => {
  expect(findingsAfter(find(regNo, crop), doses)).toEqual(codes);
});

test.each([
  [['02', '03', '04'], ['too-many-applications']],
  [['02', '03', '06', '07'], []],
  [['02', '03', '06', '07', '10'], ['too-many-applications']],
])('ES-00563 on three crops of lettuce, in months %j, finds %j', (months, codes) => {
  const plot = plotOf('lettuce', { sown: ['2026-01-01', '2026-05-01', '2026-09-01'] });
  const records = months.map((month) =>
    applying(find('ES-00563', 'lettuce'), { dose: 0.15, date: `2026-${month}-10` }),
  );

  expect(findingsOn(plot, records)).toEqual(codes);
});

test('glyphosate for before sowing is asked about on wheat in ear', () => {
  const job = applying(find('ES-01138', 'soft-wheat'), { dose: 2, stageCode: '55' });

  expect(findingsOn(plotOf('soft-wheat'), [job])).toEqual(['crop-standing']);
});

test('AUROS on wheat has its use on barley', () => {
  const { product, use } = find('18087', 'soft-wheat');

  expect(counterpartOf(use, product, outdoors('barley'))).toMatchObject({
    crop: 'barley',
    pest: use.pest,
  });
});

test('every use is its own successor', () => {
  expect(
    everyUse
      .filter(({ product, use }) => !successorOf(use, product))
      .map(({ product }) => product.regNo),
  ).toEqual([]);
});

test('of the uses of 4 December, only one that the ministry removed has no successor', () => {
  const lost = realRelease('2026-12-04').products.flatMap(({ regNo, uses }) =>
    uses
      .filter((use) => !successorOf(use, productsByNumber.get(regNo)))
      .map(({ crop }) => `${regNo} ${crop}`),
  );

  expect(lost).toEqual(['ES-00028 lettuce']);
});
