import { creditNames } from '../records/worksheet';
import { balanceOf } from './balance';
import { humusYearlyKgHa, leftByPreviousCrop, levelFactor } from './creditFigures';
import { proposedUptake, publishedUptake } from './uptake';

const noCredits = Object.fromEntries(creditNames.map((name) => [name, null]));

/** By each nutrient's first source. */
function balance(crop, yieldKgHa, credits = {}, residuesStay = false) {
  const { n, p, k } = publishedUptake(crop, residuesStay);
  const uptake = { crop, residuesStay, n: n[0], p: p[0], k: k[0] };
  return balanceOf({ ...noCredits, ...credits, uptake }, yieldKgHa);
}
const written = ({ n, p, k }) => `${n}/${p}/${k}`;

test.each([
  ['Sativum', 'alfalfa', '5290', '0/27/114', '0/27/114'],
  ['Sativum', 'soft-wheat', '6907', '200/62/151', '193/83/190'],
  ['Serra', 'soft-wheat', '5000', '150/75/175', '140/60/138'],
  ['MAPA', 'almond', '2500', '80/30/120', '84/30/118'],
  ['MAPA', 'oil-olive', '8000', '130/35/180', '140/36/180'],
])(
  '%s’s %s at %s kg/ha, published as %s, takes up %s',
  (_source, crop, yieldKgHa, published, ours) => {
    const { needs } = balance(crop, yieldKgHa);
    const publishedN = Number(published.split('/')[0]);

    expect(written(needs)).toBe(ours);
    expect(Math.abs(Number(needs.n) - publishedN)).toBeLessThanOrEqual(publishedN / 10);
  },
);

describe('5 t of wheat, which take up 140/60/138,', () => {
  const manure = {
    kind: 'sheep',
    tonnesHa: '10',
    n: '6',
    p: '3.5',
    k: '10',
    firstYearPercent: '45',
  };

  test.each([
    ['134/60/138', { soilNitrogen: { mineralKgHa: '40', usedPercent: '15' } }],
    ['129/60/138', { humus: { yearlyKgHa: '33', months: '8', wettedPercent: '50' } }],
    ['150/60/138', { previousCrop: { leftKgHa: '-10' } }],
    [
      '122/58/128',
      {
        water: {
          m3Ha: '2000',
          nitrateMgL: '50',
          efficiencyPercent: '80',
          phosphateMgL: '1',
          potashMgL: '5',
        },
      },
    ],
    ['113/25/38', { manure }],
    ['140/90/0', { phosphorusLevel: { factor: '1.5' }, potassiumLevel: { factor: '0' } }],
    ['0/60/138', { previousCrop: { leftKgHa: '200' } }],
  ])('leave %s for fertiliser after %j', (left, credits) => {
    expect(written(balance('soft-wheat', '5000', credits).fertiliser)).toBe(left);
  });

  test('need the whole of their manure as well, which is how it is counted once spread', () => {
    expect(written(balance('soft-wheat', '5000', { manure }).needs)).toBe('173/60/138');
  });

  test('take away only the grain’s P₂O₅ and K₂O where the straw stays', () => {
    expect(written(balance('soft-wheat', '5000', {}, true).needs)).toBe('140/37/25');
  });
});

test('a legume gets no nitrogen, even after a cereal', () => {
  expect(balance('lentil', '1000', { previousCrop: { leftKgHa: '-10' } }).needs.n).toBe('0');
});

test('nothing is proposed where two sources disagree', () => {
  expect(proposedUptake('oil-olive', false)).toEqual({
    n: null,
    p: { value: '4.5', source: 'mapa' },
    k: { value: '22.5', source: 'mapa' },
  });
});

test('nothing is proposed for a crop that no source has', () => {
  expect(proposedUptake('avocado', false)).toEqual({ n: null, p: null, k: null });
});

test('a soil’s level steps down only above each bound', () => {
  const factors = ['12', '12.1', '18', '30', '31'].map((level) => levelFactor('p', 'loam', level));

  expect(factors).toEqual(['1.5', '1', '1', '0.5', '0']);
  expect(levelFactor('k', 'clay', '310')).toBe('0.5');
});

test('a loam with 1.5 % of organic matter gives 33 kg N/ha a year', () => {
  expect(humusYearlyKgHa('loam', '1.5')).toBe('33');
});

test('a previous crop leaves its group’s nitrogen', () => {
  const crops = ['alfalfa', 'chickpea', 'lettuce', 'barley', 'sunflower'];

  expect(crops.map(leftByPreviousCrop)).toEqual(['80', '40', '30', '-10', null]);
});
