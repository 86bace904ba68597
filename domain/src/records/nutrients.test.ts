import { aFertiliser } from '../../../test/support/builders';
import { impossibleRichness, nutrientsPerHectare, readGrade } from './nutrients';

const nitrogenOf = (fields) => nutrientsPerHectare(aFertiliser(fields)).n;

test('300 kg/ha of 8-24-16 give 24, 72 and 48 kg', () => {
  expect(nutrientsPerHectare(aFertiliser({ dose: '300', n: '8', p: '24', k: '16' }))).toEqual({
    n: '24',
    p: '72',
    k: '48',
  });
});

test('25 t/ha at 0.8 % give 200 kg', () => {
  expect(nitrogenOf({ dose: '25', doseUnit: 't/ha', n: '0.8' })).toBe('200');
});

test('litres are weighed by their density', () => {
  expect(nitrogenOf({ dose: '100', doseUnit: 'l/ha', n: '32', density: '1.32' })).toBe('42.24');
});

test('tonnes become cubic metres by their density', () => {
  expect(
    nitrogenOf({ dose: '20', doseUnit: 't/ha', n: '4', compositionUnit: 'kg/m3', density: '0.8' }),
  ).toBe('100');
});

test('a density is ignored where dose and composition are both by volume', () => {
  expect(
    nitrogenOf({ dose: '30', doseUnit: 'm3/ha', n: '4', compositionUnit: 'kg/m3', density: '2' }),
  ).toBe('120');
});

test('litres with no density give no figure', () => {
  expect(nutrientsPerHectare(aFertiliser({ doseUnit: 'l/ha' }))).toBeNull();
});

test('N, P₂O₅ and K₂O may add up to 105 %, and no more', () => {
  expect(impossibleRichness(aFertiliser({ n: '0', p: '45', k: '60' }))).toBeNull();
  expect(impossibleRichness(aFertiliser({ n: '1', p: '45', k: '60' }))).toBe('106');
});

test('kilos in a cubic metre may add up to more', () => {
  expect(impossibleRichness(aFertiliser({ n: '420', compositionUnit: 'kg/m3' }))).toBeNull();
});

test.each(['Complejo 8-24-16', '8.24.16', 'NPK 8/24/16', '8 - 24 - 16', 'NPK 8 24 16'])(
  'the grade is read from "%s"',
  (name) => {
    expect(readGrade(name)).toEqual({ n: '8', p: '24', k: '16' });
  },
);

test('a grade may have a decimal comma', () => {
  expect(readGrade('13,5-0-46')).toEqual({ n: '13.5', p: '0', k: '46' });
});

test.each(['Urea 46', 'DAP 18-46', 'Lote 2027-06-01'])('"%s" has no grade', (name) => {
  expect(readGrade(name)).toBeNull();
});
