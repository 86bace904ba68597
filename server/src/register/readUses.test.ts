import { usesOf, withConditions } from '../../../test/support/readRegister';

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

  test.each([
    'En invierno, dosis: 1-2,5 kg/ha. En post-floración: 0,04-0,08 %, sin superar 0,8 kg/ha.',
    'Dosis: 2,5 l/ha, o en post-floración (0,04-0,08 %; 0,8 l/ha).',
  ])('the weaker spray of “%s” changes neither the cap nor the least dose', (text) => {
    const row = { Dosis_Min: 0.1, Dosis_Max: 0.25, 'Unidad Medida dosis': '%' };

    expect(withConditions(text, row)).toMatchObject([{ maxPerHa: 2.5, lowestDose: null }]);
  });

  test.each([
    ['Pueden realizarse 2 aplicaciones a 1,5 l/ha.', 3],
    ['Se pueden dar 2 aplicaciones, la primera a 2 l/ha y la segunda a 1,2 l/ha.', 3.2],
    ['Se puede fraccionar en 2 aplicaciones de 1 l/ha.', null],
    ['Se puede fraccionar en 2 aplicaciones, sin pasar de 1,8 l/ha.', null],
  ])('the parts of “%s” may pass one full dose, up to %s', (text, maxPerSeasonHa) => {
    expect(withConditions(text, { Aplicaciones: '1' })).toMatchObject([{ maxPerSeasonHa }]);
  });

  test('one full dose or two halves is a split dose', () => {
    expect(withConditions('Una aplicación a 2 l/ha o dos aplicaciones a 1 l/ha.')).toMatchObject([
      { splitDose: true },
    ]);
  });

  test.each([
    ['Una aplicación a 2 l/ha o dos aplicaciones a 1,5 l/ha.', true],
    ['La dosis se puede fraccionar.', true],
    ['Dos aplicaciones a 2 l/ha o 4 aplicaciones a 1 l/ha.', false],
    ['Una aplicación en otoño o dos aplicaciones en primavera.', false],
    ['Una aplicación a 1 l/ha en otoño, o dos aplicaciones a 2 l/ha.', false],
  ])('“%s” allows the top dose only once: %s', (text, fullDoseOnce) => {
    expect(withConditions(text)).toMatchObject([{ splitDose: true, fullDoseOnce }]);
  });

  test('a dose that may be divided allows its parts, though the column says one application', () => {
    const text = 'Se puede fraccionar en 2 aplicaciones de 0,6 l/ha.';
    expect(withConditions(text, { Aplicaciones: '1' })).toMatchObject([
      { maxApps: 2, splitDose: true, lowestDose: 0.6 },
    ]);
  });

  test.each([
    ['3', 3],
    ['15', 2],
  ])('%s l/ha under glass, where the column says 2, allows %s', (stated, doseMax) => {
    const uses = withConditions(
      `Dosis de 1,5 l/ha al aire libre y de ${stated} l/ha en invernadero.`,
    );
    expect(uses).toMatchObject([{ doseMax: 1.5 }, { setting: 'greenhouse', doseMax }]);
  });

  test('a crop with a dose of its own is set apart from its group', () => {
    expect(withConditions('En trigo duro, dosis de 1,2 l/ha.', { Cultivo: 'Trigo' })).toMatchObject(
      [
        { crop: 'wheat', exceptCrops: ['durum-wheat'], doseMax: 2 },
        { crop: 'durum-wheat', doseMax: 1.2 },
      ],
    );
  });

  test.each([
    ['1ª aplicación: 2 l/ha; 2ª aplicación: 0,7 l/ha.', 0.7],
    ['Junto con cobre, rebajar la dosis a 0,4 l/ha.', 0.4],
    ['Dos aplicaciones, con un mojante a 0,3 l/ha.', null],
  ])('“%s” lowers the least dose to %s', (text, lowestDose) => {
    expect(withConditions(text)).toMatchObject([{ doseMin: 1, lowestDose }]);
  });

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

test.each([
  'Hasta tres aplicaciones por campaña.',
  'Nº máximo de aplicaciones/campaña: 3.',
  'Máximo 3 apl./campaña.',
  'Un máximo de 3 aplicaciones, una en abril y posteriormente otras 2.',
])('a blank count of applications is taken from “%s”', (text) => {
  expect(withConditions(text, { Aplicaciones: '' })).toMatchObject([{ maxApps: 3 }]);
});

test('a setting in brackets heads the limits that follow it', () => {
  const text = '(Aire libre). Hasta 2 aplicaciones.\n(Invernadero). Hasta 4 aplicaciones.';
  expect(withConditions(text, { Aplicaciones: '' })).toMatchObject([
    { setting: 'open-air', maxApps: 2 },
    { setting: 'greenhouse', maxApps: 4 },
  ]);
});

test('each setting has its own days between applications', () => {
  expect(
    withConditions('Intervalo de 12 días al aire libre, y de 6 días en invernadero.'),
  ).toMatchObject([{ minIntervalDays: 12 }, { minIntervalDays: 6 }]);
});

test('the product’s ban on a crop holds beside one on seed crops', () => {
  const Condicionamiento = 'No usar el producto en maíz dulce ni maíz para producción de simiente.';
  expect(usesOf({ Cultivo: 'Maíz' }, { Condicionamiento })).toMatchObject([
    { exceptCrops: ['sweet-maize'] },
  ]);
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
