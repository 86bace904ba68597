import { signerOf } from '@notebook/domain/recommendations/signerOf';

import { catalogueOf, openRecommendation, openTreatment } from '../../../../test/support/assistant';
import {
  aFarm,
  aMachine,
  aPerson,
  aPlanting,
  aPlot,
  aTreatment,
  saved,
} from '../../../../test/support/builders';
import { aProduct } from '../../../../test/support/catalogue';
import { localDataWith, saveRows } from '../../../../test/support/localData';
import { newRecommendation } from '../../../../test/support/serverFarm';
import { outsideLine } from '../../assistant/lineChoices';
import { withReason } from '../../assistant/lineDraft';
import { startTreatment } from './treatmentDraft';

const plot = (id, areaHa, crop = 'soft-wheat') =>
  aPlot({ id, name: id, planting: { areaHa, crop } });

function farmWith(rows) {
  const plots = [
    plot('north', '3.65'),
    plot('south', '2'),
    plot('grove', '5', 'olive'),
    plot('paddy', '1', 'rice'),
  ];
  return localDataWith({ farms: [aFarm()], plots, ...rows });
}

/** 3.65 ha at 800 l/ha and 0.5 %. */
const copper = aTreatment({
  id: 'job',
  areaHa: '3.65',
  tankVolumeL: '2920',
  line: {
    use: { unit: '%', doseMin: 0.1, doseMax: 1 },
    doseValue: '0.5',
    totalProduct: '14.6',
    totalMeasure: 'kg',
  },
});

describe.each([
  ['an edit', { recordId: 'job' }],
  ['a repeat', { repeatOf: 'job' }],
  ['an adjusted recommendation', { recommendationId: 'advice', adjusts: true }],
])('%s', (_, parameters) => {
  function open(changes = {}, rows = {}) {
    const job = { ...copper, ...changes };
    const { areaHa, tankVolumeL, lines } = job;
    const advice = saved({
      ...newRecommendation().body,
      id: 'advice',
      from: job.date,
      areaHa,
      tankVolumeL,
      lines,
    });
    return openTreatment(
      farmWith({ records: [job], recommendations: [advice], ...rows }),
      parameters,
    );
  }
  const onTwoHectares = { areaHa: '2', tankVolumeL: '1600', lines: [{ totalProduct: '8' }] };

  test('takes the area of other plots, at the same spray rate', () => {
    const form = open();

    form.type({ plotIds: ['south'] });

    expect(form.body()).toMatchObject(onTwoHectares);
  });

  test('keeps the spray rate on an area that is typed', () => {
    const form = open();

    form.type({ typedArea: { ha: '2' } });

    expect(form.body()).toMatchObject(onTwoHectares);
  });

  test('takes the area that the plot has on its date', () => {
    const plantings = [
      aPlanting({ areaHa: '3.65' }),
      aPlanting({ from: '2027-06-10', areaHa: '2' }),
    ];
    const form = open({}, { plots: [aPlot({ plantings })] });

    form.type({ date: '2027-06-12' });

    expect(form.body()).toMatchObject(onTwoHectares);
  });

  test('alters no figure of a part of a plot, even at a rate that is not round', () => {
    const lines = [{ ...copper.lines[0], totalProduct: '5' }];
    const mix = { areaHa: '3', tankVolumeL: '1000', lines };

    expect(open(mix).body()).toMatchObject(mix);
  });
});

test('a typed area is kept when another plot is ticked and unticked', () => {
  const form = openTreatment(farmWith(), { plotIds: ['north'] });
  form.type({ typedArea: { ha: '0.5' } });

  form.type({ plotIds: ['north', 'south'] });
  form.type({ plotIds: ['north'] });

  expect(form.view.spread.areaHa).toBe('0.5');
});

test('a part of one plot is repeated on the whole of another', () => {
  const form = openTreatment(farmWith({ records: [{ ...copper, areaHa: '0.5' }] }), {
    repeatOf: 'job',
  });

  form.type({ plotIds: ['south'] });

  expect(form.body().areaHa).toBe('2');
});

test('a new treatment has the last spray rate of its own crop', () => {
  const form = openTreatment(farmWith({ records: [copper] }), { plotIds: ['south'] });
  const onWheat = form.view.spread.spray.litres;

  form.type({ plotIds: ['grove'] });

  expect([onWheat, form.view.spread.spray.litres]).toEqual(['800', null]);
});

test('an edit of a treatment that outgrew its plot can still be saved as it was', () => {
  const form = openTreatment(farmWith({ records: [{ ...copper, plotIds: ['south'] }] }), {
    recordId: 'job',
  });

  expect([form.obstacle(), form.body().areaHa]).toEqual([null, '3.65']);
});

test('an edit of a treatment that a rotation left on two crops gives each its own', () => {
  const form = openTreatment(farmWith({ records: [{ ...copper, plotIds: ['grove', 'north'] }] }), {
    recordId: 'job',
  });

  expect(form.parts().map(({ crop }) => crop)).toEqual(['olive', 'soft-wheat']);
});

test('moved from rice to olives, a treatment loses its drained day and a stage that olives lack', () => {
  const onRice = { plotIds: ['paddy'], crop: 'rice', stageCode: '21', drainedOn: '2027-05-30' };
  const form = openTreatment(farmWith({ records: [{ ...copper, ...onRice }] }), {
    recordId: 'job',
  });
  expect(form.body()).toMatchObject(onRice);

  form.type({ plotIds: ['grove'] });

  expect(form.body()).toMatchObject({ crop: 'olive', stageCode: null, drainedOn: null });
});

test.each([
  ['an edit keeps the tank that it was mixed in', { recordId: 'job' }, {}, '1000'],
  ['an edit can take today’s tank', { recordId: 'job' }, { usesTodaysTank: true }, '2000'],
  ['another machine brings its own tank', { recordId: 'job' }, { machineId: 'knapsack' }, '15'],
  ['a repeat is mixed in today’s tank', { repeatOf: 'job' }, {}, '2000'],
])('%s', (_, parameters, changes, capacityL) => {
  const farm = farmWith({
    machines: [
      aMachine({ tankCapacityL: '2000' }),
      aMachine({ id: 'knapsack', tankCapacityL: '15' }),
    ],
    records: [{ ...copper, machineId: 'sprayer', tankCapacityL: '1000' }],
  });
  const form = openTreatment(farm, parameters);

  form.type(changes);

  expect(form.body().tankCapacityL).toBe(capacityL);
});

describe('a new treatment’s applicator and machine', () => {
  const crew = { people: [aPerson()], machines: [aMachine()] };
  const startOn = (rows) => startTreatment(farmWith(rows).db, { farmId: aFarm().id }, '2027-03-01');

  test('are the farm’s only ones the first time', () => {
    expect(startOn(crew)).toMatchObject({ applicatorId: 'applicator', machineId: 'sprayer' });
  });

  test('are those of the user’s own last treatment, though a workmate has sprayed since', () => {
    const local = farmWith({ ...crew, records: [aTreatment({ date: '2027-02-01' })] });
    saveRows(
      { ...local, userId: 'worker' },
      { records: [aTreatment({ date: '2027-02-10', applicatorId: 'workmate' })] },
    );

    expect(startTreatment(local.db, { farmId: 'farm' }, '2027-03-01', 'farmer')).toMatchObject({
      applicatorId: aTreatment().applicatorId,
    });
  });

  test('pass over someone whose card has run out', () => {
    const gone = aPerson({ id: 'gone', cards: [{ level: 'basic', expiry: '2027-02-15' }] });
    const records = [
      aTreatment({ date: '2027-02-01', applicatorId: 'applicator' }),
      aTreatment({ date: '2027-02-10', applicatorId: 'gone' }),
    ];

    expect(startOn({ people: [aPerson(), gone], records }).applicatorId).toBe('applicator');
  });

  test('stay with someone who has sprayed since their card ran out', () => {
    const late = aPerson({ id: 'late', cards: [{ level: 'basic', expiry: '2027-02-05' }] });
    const records = [
      aTreatment({ date: '2027-02-01', applicatorId: 'applicator' }),
      aTreatment({ date: '2027-02-10', applicatorId: 'late' }),
    ];

    expect(startOn({ people: [aPerson(), late], records }).applicatorId).toBe('late');
  });

  test('are not guessed among several', () => {
    const machines = [aMachine(), aMachine({ id: 'knapsack' })];

    expect(startOn({ machines })).toMatchObject({ applicatorId: null, machineId: null });
  });

  test('stay blank if the last treatment had none', () => {
    const values = startOn({ ...crew, records: [copper] });

    expect(values).toMatchObject({ applicatorId: null, machineId: null });
  });
});

describe('a product outside the catalogue', () => {
  function editOutside() {
    const line = {
      origin: { kind: 'outside', reason: 'emergency-authorisation' },
      authorisationCode: 7,
    };
    const form = openTreatment(farmWith({ records: [aTreatment({ id: 'job', line })] }), {
      recordId: 'job',
    });
    form.move({ type: 'open-line', line: 0 });
    return form;
  }

  test('that is backed out of leaves the search in reach', () => {
    const form = openTreatment(farmWith());
    form.type({ plotIds: ['north'] });
    form.move({ type: 'next' });
    form.move({ type: 'choose-line', draft: outsideLine('Rescue') });

    for (const type of ['back', 'back', 'next']) form.move({ type });

    expect(form.view.step.name).toBe('product');
  });

  test('whose name was cleared sends Save to its own step', () => {
    const form = editOutside();

    form.typeInLine({ productName: '' });
    form.move({ type: 'back' });

    expect(form.obstacle()).toMatchObject({ step: { name: 'outside', line: 0 } });
  });

  test('loses its authorisation’s code with that reason', () => {
    const form = editOutside();

    form.move({ type: 'change-line', draft: withReason(form.values.lines[0], 'withdrawn-since') });

    expect(form.body().lines[0]).not.toHaveProperty('authorisationCode');
  });
});

test('a recommendation by the share of spray stays signed on less land, but not at another rate', () => {
  const phone = {
    ...farmWith(),
    catalogue: catalogueOf([aProduct({ measure: 'kg', use: { unit: '%' } })]),
  };
  const { signer } = newRecommendation().body;
  const advising = openRecommendation(phone, 'farm');
  advising.type({ plotIds: ['north'], typedSpray: { per: 'hectare', litres: '800' } });
  advising.move({ type: 'next' });
  advising.move({ type: 'choose-line', draft: advising.usesOf('ES-00000')[0] });
  advising.typeInLine({ doseValue: '1' });
  const recommendations = [saved({ ...advising.bodies(signer)[0], id: 'advice' })];
  const form = openTreatment(farmWith({ recommendations }), {
    recommendationId: 'advice',
    adjusts: true,
  });

  function signerAfter(changes) {
    form.type(changes);
    return signerOf(form.body(), { signatures: [], recommendations }, 'owner');
  }

  expect(signerAfter({ typedArea: { ha: '2' } })).toMatchObject({ name: signer.name });
  expect(signerAfter({ typedSpray: { per: 'job', litres: '2920' } })).toBeNull();
});
