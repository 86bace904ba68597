import { aGrazing, aHarvest, aTreatment } from '../../../test/support/builders';
import { checkIntervals } from './checkIntervals';

const codesFor = (record, treatments) => checkIntervals(record, treatments).map(({ code }) => code);

test('a harvest hears of a known interval and of an unknown one', () => {
  const treatments = [
    aTreatment({ line: { safetyDays: 21 } }),
    aTreatment({ line: { safetyDays: null } }),
  ];

  expect(codesFor(aHarvest(), treatments)).toEqual([
    'harvest-too-early',
    'safety-interval-unknown',
  ]);
});

test('a stay hears of going in early and of a treatment among the animals', () => {
  const treatments = [
    aTreatment({ date: '2027-05-30', line: { grazingDays: 15 } }),
    aTreatment({ date: '2027-06-10' }),
  ];

  expect(codesFor(aGrazing({ date: '2027-06-01' }), treatments)).toEqual([
    'grazing-too-early',
    'treated-while-grazing',
  ]);
});

test('a wait for livestock does not hold a harvest back', () => {
  const line = { safetyDays: 'not-applicable', grazingDays: 15 };

  expect(codesFor(aHarvest(), [aTreatment({ line })])).toEqual([]);
});
