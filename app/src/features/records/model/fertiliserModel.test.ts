import { commonFertilisers } from '@notebook/domain/records/commonFertilisers';

import { throughForm } from '../../../../../test/support/recordForms';
import { typedFertiliser } from './fertiliserModel';

function picked(wanted) {
  const { name, composition } = commonFertilisers.find(({ id }) => id === wanted);
  return { product: name.en, ...composition };
}

function savedAfter(...changes) {
  return throughForm('new', { type: 'fertiliser' }, [{ method: 'broadcast' }, ...changes]);
}

const savedWith = (composition) => savedAfter({ product: 'Own mix' }, { dose: '5' }, composition);

test('20000 kg/ha become 20 t/ha when a manure is picked', () => {
  expect(savedAfter({ dose: '20000' }, picked('cattle-manure'))).toMatchObject({
    dose: '20',
    doseUnit: 't/ha',
  });
});

test('a dose by weight keeps its unit when a liquid is picked', () => {
  expect(savedAfter({ dose: '200' }, picked('nitrogen-solution'))).toMatchObject({
    dose: '200',
    doseUnit: 'kg/ha',
  });
});

test('a dose that reads two ways keeps its unit when a manure is picked', () => {
  const saved = savedAfter({ dose: { typed: '20.000' } }, picked('cattle-manure'), {
    dose: '20000',
  });

  expect(saved).toMatchObject({ dose: '20000', doseUnit: 'kg/ha' });
});

test('a unit that the user taps names the number already typed', () => {
  const saved = savedAfter(picked('urea'), { dose: '0.3' }, { doseUnit: 't/ha' });

  expect(saved).toMatchObject({ dose: '0.3', doseUnit: 't/ha' });
});

test('a slurry’s typical kg/m³ do not become percentages', () => {
  const saved = savedAfter(
    picked('pig-slurry'),
    { compositionUnit: '%' },
    { n: '0.4', dose: '25', density: '1' },
  );

  expect(saved).toMatchObject({ n: '0.4', p: '0', k: '0', ammoniacalNitrogen: null });
});

test('the typical forms of nitrogen go when the nitrogen is corrected, and typed ones stay', () => {
  const slurry = [picked('pig-slurry'), { dose: '25' }];

  expect(savedAfter(...slurry, { n: '2' })).toMatchObject({ p: '2', ammoniacalNitrogen: null });
  expect(savedAfter(...slurry, { ammoniacalNitrogen: '0.8' }, { n: '2' }).ammoniacalNitrogen).toBe(
    '0.8',
  );
});

test('a composition typed before the product’s name stays', () => {
  expect(savedAfter({ n: '7', dose: '300' }, typedFertiliser('Own mix', '')).n).toBe('7');
});

test('a typed name does not inherit another product’s composition', () => {
  const saved = savedAfter(picked('urea'), { dose: '300' }, typedFertiliser('Lime', 'Urea 46%'));

  expect(saved).toMatchObject({ n: '0', ureicNitrogen: null });
});

test('blank nutrients are zero', () => {
  expect(savedWith({ n: '27' })).toMatchObject({ n: '27', p: '0', k: '0' });
  expect(savedWith({ p: '52', k: '34' })).toMatchObject({ n: '0', p: '52', k: '34' });
});

test('a manure’s nitrogen cannot be left blank', () => {
  const { errors } = savedAfter(picked('cattle-manure'), { dose: '20', n: null });

  expect(errors).toEqual({ n: 'This is needed.' });
});

test('a richness of 166 % is refused', () => {
  expect(savedWith({ n: '46', p: '60', k: '60' }).errors.compositionUnit).toMatch(/166.%/);
});

test.each([
  ['potassium phosphite', '59', '39'],
  ['potassium pyrophosphate', '43', '57'],
])('%s is not too rich', (_, p, k) => {
  expect(savedWith({ p, k })).toMatchObject({ p, k });
});

describe('a brand', () => {
  const brand = [{ ...picked('urea'), product: 'Brote', brandCode: 9001 }, { dose: '100' }];

  test('keeps its code, and not its forms of nitrogen, when the nitrogen is corrected', () => {
    expect(savedAfter(...brand, { n: '40' })).toMatchObject({
      brandCode: 9001,
      ureicNitrogen: null,
    });
  });

  test.each([
    ['a common product', picked('urea')],
    ['a typed name', typedFertiliser('Mix 8-8-8', 'Brote')],
    ['another class of material', { materialClass: 16 }],
  ])('loses its code to %s', (_, change) => {
    expect(Object.keys(savedAfter(...brand, change))).not.toContain('brandCode');
  });
});
