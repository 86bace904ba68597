import {
  aFarm,
  aFertiliser,
  aHarvest,
  aMachine,
  aPerson,
  aPlot,
  aTreatment,
} from '../../../test/support/builders';
import { aBook, foundBy } from '../../../test/support/checks';
import { checkNotebook } from './checkNotebook';

const foundUnder = (schemes, rows) => foundBy(checkNotebook, { farm: aFarm({ schemes }), ...rows });
const outside = (reason) => ({ kind: 'outside', reason });

// Each rule has its own tests. These are of which rules are run.
const careless = {
  plots: [aPlot({ nitrateZone: true, planting: { irrigated: true } })],
  people: [aPerson({ cards: [{ level: 'basic', expiry: '2020-01-01' }] })],
  machines: [aMachine({ boughtOn: '2010-01-01' })],
  records: [
    aTreatment({ applicatorId: 'applicator', machineId: 'sprayer', windSpeed: '9' }),
    aTreatment({ line: { formulation: 'Cobre 50%', totalProduct: '160' } }),
    aTreatment({ line: { origin: outside('applied-outside-label'), substances: ['Glifosato'] } }),
    aTreatment({ line: { origin: outside('newer-than-catalogue'), productName: 'Cobre' } }),
    aFertiliser({ materialClass: 8, dose: '2000' }),
    aFertiliser({ materialClass: 14 }),
    aHarvest(),
  ],
};
const onOrganicPlot = { ...careless, plots: [aPlot({ planting: { organic: true } })] };

function addedBy(schemes, rows) {
  const byLaw = foundUnder([], careless);
  return new Set(foundUnder(schemes, rows).filter((name) => !byLaw.includes(name)));
}

test.each([
  'strong-wind',
  'harvest-too-early',
  'applied-outside-label',
  'card-not-valid',
  'inspection-overdue',
  'too-much-copper',
  'too-much-manure',
  'holderName',
  'sigpacRef',
  'ropoNumber',
  'efficacy',
  'papers',
  'copperContent',
  'nutrientForms',
  'fertiliserPlan',
])('every farm is checked for %s', (name) => {
  expect(foundUnder([], careless)).toContain(name);
});

test('an organic plot’s inputs are judged whatever the farm’s schemes', () => {
  expect(addedBy([], onOrganicPlot)).toEqual(
    new Set(['not-for-organic', 'substance-not-organic', 'mineral-nitrogen', 'substance']),
  );
});

test('the organic scheme asks for an organic plot and for reasons', () => {
  expect(addedBy(['organic'], careless)).toEqual(new Set(['organicPlot', 'justification']));
});

test('the organic scheme limits manure', () => {
  expect(addedBy(['organic'], onOrganicPlot)).toContain('too-much-organic-manure');
});

test('integrated production adds its own rules', () => {
  expect(addedBy(['integrated'], careless)).toEqual(
    new Set([
      'no-yearly-check',
      'technician',
      'justification',
      'soilAnalysis',
      'residueAnalysis',
      'irrigation',
      'buyer',
    ]),
  );
});

test('GlobalG.A.P. adds its own rules', () => {
  expect(addedBy(['global-gap'], careless)).toEqual(
    new Set([
      'variety',
      'justification',
      'substance',
      'weather',
      'signature',
      'operatorId',
      'lot',
      'irrigation',
    ]),
  );
});

test('breaches come before gaps', () => {
  const isGap = checkNotebook(aBook(careless)).map(({ kind }) => kind === 'gap');

  expect(isGap.indexOf(true)).toBe(isGap.lastIndexOf(false) + 1);
});

test('a rule that two schemes share reports once', () => {
  const names = foundUnder(['organic', 'integrated'], { records: [aTreatment()] });

  expect(names.filter((name) => name === 'justification')).toHaveLength(1);
});

test('a substance that two rules ask for is listed once', () => {
  const records = [aTreatment({ line: { origin: outside('newer-than-catalogue') } })];
  const names = foundUnder(['global-gap'], { ...onOrganicPlot, records });

  expect(names.filter((name) => name === 'substance')).toHaveLength(1);
});
