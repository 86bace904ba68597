import { aRegisterProduct, aRegisterUse, registerBytes } from '../../../test/support/register';
import { readUses } from './readUses';
import { parseRegister } from './registerFile';

function usesOf(row, product = {}) {
  const { products } = parseRegister(
    registerBytes([aRegisterProduct({ ...product, uses: [aRegisterUse(row)] })]),
  );
  return readUses(products[0], { findPestCode: () => null, report: new Map() });
}

const withConditions = (text, row = {}) => usesOf({ ...row, CondicionamientoEspecifico: text });

describe('the safety interval', () => {
  test.each([
    ['21', 21],
    ['N.P.', 'not-applicable'],
    ['N0 PROCEDE', 'not-applicable'],
    ['3-7', 7],
    ['3 FRESCO, 10 INDUSTRIA', 10],
    ['HASTA BBCH 69', null],
    ['', null],
  ])('“%s” is %s', (column, safetyDays) => {
    expect(usesOf({ 'Plazo Seguridad': column })).toMatchObject([{ safetyDays }]);
  });

  test('with a figure for each setting makes two uses', () => {
    expect(usesOf({ 'Plazo Seguridad': '10 (AIRE LIBRE) 3 (INVERNADERO)' })).toMatchObject([
      { setting: 'open-air', safetyDays: 10 },
      { setting: 'greenhouse', safetyDays: 3 },
    ]);
  });

  test('gives way to a longer one in the conditions', () => {
    expect(withConditions('Para conserva, el plazo de seguridad es de 14 días.')).toMatchObject([
      { safetyDays: 14 },
    ]);
  });
});

describe('the dose', () => {
  test.each([
    ['a lone minimum is the one dose', 1.5, 0, { doseMin: 1.5, doseMax: 1.5 }],
    ['two zeros are unknown', 0, 0, { doseMin: null, doseMax: null }],
    ['a minimum above the maximum is unknown', 3, 2, { doseMin: null, doseMax: null }],
  ])('%s', (_, min, max, dose) => {
    expect(usesOf({ Dosis_Min: min, Dosis_Max: max })).toMatchObject([dose]);
  });

  test('a concentration’s cap is neither the water nor the year’s total', () => {
    const text = 'Caldo de 1.000 l/ha. No pasar de 1,2 l/ha. Como mucho 3,6 l/ha y año.';
    expect(withConditions(text, { 'Unidad Medida dosis': '%' })).toMatchObject([{ maxPerHa: 1.2 }]);
  });

  test.each(['Una aplicación a 2 l/ha o dos aplicaciones a 1 l/ha.', 'Como mucho 2 l/ha y año.'])(
    '“%s” is a split dose',
    (text) => {
      expect(withConditions(text)).toMatchObject([{ splitDose: true }]);
    },
  );

  test('advice against splitting does not make a split dose', () => {
    expect(usesOf({}, { Condicionamiento: 'No se deben usar dosis divididas.' })).toMatchObject([
      { splitDose: false },
    ]);
  });
});

test.each([
  ['Máx. 3', 3],
  ['1-3', 3],
  ['8 h/noche', null],
])('“%s” allows %s applications', (column, maxApps) => {
  expect(usesOf({ Aplicaciones: column })).toMatchObject([{ maxApps }]);
});

test('a blank count of applications is taken from the conditions', () => {
  expect(
    withConditions('Hasta tres aplicaciones por campaña.', { Aplicaciones: '' }),
  ).toMatchObject([{ maxApps: 3 }]);
});

test('the days that livestock stay out are taken from the conditions', () => {
  expect(withConditions('Impedir la entrada de ganado durante 15 días.')).toMatchObject([
    { grazingDays: 15 },
  ]);
});

test('the conditions leave a crop out of its group', () => {
  expect(withConditions('Excepto limonero.', { Cultivo: 'Cítricos' })).toMatchObject([
    { crop: 'citrus', exceptCrops: ['lemon'] },
  ]);
});

test('a crop that the product does not list for greenhouses is for the open air', () => {
  const Condicionamiento =
    'Todos los usos son al aire libre, excepto pepino, que va en invernadero.';
  expect(usesOf({}, { Condicionamiento })).toMatchObject([{ setting: 'open-air' }]);
});

test('a use for amateurs is left out', () => {
  expect(usesOf({ TipoUsuario: 'No Profesional' })).toEqual([]);
});

test.each([
  ['AZUFRE', 'allowed'],
  ['DELTAMETRIN', 'not-allowed'],
])('a spray of %s is %s on organic plots', (substance, organic) => {
  expect(usesOf({}, { substance })).toMatchObject([{ organic }]);
});
