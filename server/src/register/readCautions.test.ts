import { productOf, usesOf, withConditions } from '../../../test/support/readRegister';
import { aRegisterUse } from '../../../test/support/register';

const withProductText = (Condicionamiento, substance = 'AZUFRE', row = {}) =>
  usesOf(row, { Condicionamiento, substance });

test.each([
  ['Tratar entre BBCH 21-45.', 21, 45],
  ['Desde BBCH 11 (una hoja) hasta BBCH 75 (frutos a medio crecer).', 11, 75],
  ['Antes de BBCH 60.', null, 59],
  ['BBCH<70', null, 69],
  ['A partir del cuajado (BBCH 71).', 71, null],
  ['No aplicar después de BBCH 32.', null, 32],
  ['BBCH 12-59 y 70-85', 12, 85],
  ['BBCH 93-55', 93, 55],
  ['BBCH 93-55 o BBCH 72-80', 72, 55],
  ['No aplicar entre BBCH 40-49.', null, null],
  ['BBCH 20-30, con las malas hierbas en BBCH 11-14.', 20, 30],
])('the stage “%s” runs from %s to %s', (Bbch, stageMin, stageMax) => {
  expect(usesOf({ Bbch })).toMatchObject([{ stageMin, stageMax }]);
});

test.each([
  ['300-1.200 l/ha', 300, 1200],
  ['600 l/ha', 600, 600],
  ['Hasta 900 l/ha', null, 900],
  ['Tractor: 500-800 l/ha. Mochila: 300-600 l/ha', 300, 800],
  ['Si hay rebrotes: 350 l/ha', null, null],
])('the volume “%s” runs from %s to %s', (column, volumeMinLHa, volumeMaxLHa) => {
  expect(usesOf({ 'Volumen Caldo': column })).toMatchObject([{ volumeMinLHa, volumeMaxLHa }]);
});

test('a volume in the conditions is told from the dose, and quoted', () => {
  expect(withConditions('Dosis de 2 l/ha. Gastar un caldo de 250 a 450 l/ha.')).toMatchObject([
    {
      volumeMinLHa: 250,
      volumeMaxLHa: 450,
      quotes: { volume: 'Gastar un caldo de 250 a 450 l/ha.' },
    },
  ]);
});

test('two methods that differ only in volume stay one use, which allows both', () => {
  const uses = ['200-400 l/ha', '300-900 l/ha'].map((column) =>
    aRegisterUse({ 'Volumen Caldo': column }),
  );
  expect(productOf({ uses }).uses).toMatchObject([{ volumeMinLHa: 200, volumeMaxLHa: 900 }]);
});

test.each([
  ['2 aplicaciones por ciclo y 5 aplicaciones al año.', 2, 5],
  ['2 aplicaciones por campaña.', null, null],
  ['En trigo de ciclo largo, 4 l/ha y año.', null, null],
])('“%s” allows %s a cycle and %s a year', (text, maxAppsPerCycle, maxAppsPerYear) => {
  expect(withConditions(text)).toMatchObject([{ maxAppsPerCycle, maxAppsPerYear }]);
});

test.each([
  ['Tratar solo cada tres años.', 3],
  ['Una vez cada 2 años cuando se pase de 1,5 l/ha.', null],
  ['En árboles de más de 4 años.', null],
])('“%s” is one year in %s', (text, everyYears) => {
  expect(withConditions(text)).toMatchObject([{ everyYears }]);
});

test.each([
  ['Como mucho 3,5 l/ha y año.', 3.5, 'year'],
  ['Dosis máxima por campaña: 3 l/ha.', 3, null],
  ['Hasta 2.500 ml/ha por ciclo.', 2.5, 'cycle'],
  ['Hasta 2 kg/ha y año de sustancia activa.', null, null],
  ['Contra gramíneas anuales, 1,5 l/ha.', null, null],
  ['Dos aplicaciones máximo por campaña a dosis de 1 l/ha.', null, null],
])('“%s” caps a season at %s', (text, maxPerSeasonHa, seasonOfCap) => {
  expect(withConditions(text)).toMatchObject([{ maxPerSeasonHa, seasonOfCap }]);
});

test('the year’s copper is the crop’s own, and no cap on the product', () => {
  const text = 'Hasta 2 kg Cu/ha y año en olivo y 3.500 g Cu/ha y año en tomate.';
  expect(withProductText(text, 'HIDROXIDO CUPRICO')).toMatchObject([
    { maxCopperPerYear: 3.5, maxPerSeasonHa: null },
  ]);
});

test.each([
  ['al año', { substances: ['Azufre'], maxApps: 4, per: 'year' }],
  ['consecutivas', null],
])('a count “%s” of all products with a substance is shared as %j', (words, sharedCount) => {
  expect(
    withProductText(`Con ningún producto que contenga azufre más de 4 aplicaciones ${words}.`),
  ).toMatchObject([{ sharedCount }]);
});

test.each([
  ['No tratar en plena floración.', true],
  ['En primavera, evitando la floración.', true],
  ['No tratar después del final de la floración.', false],
  ['Si hace frío, no tratar durante la floración.', false],
])('“%s” bans treating in flower: %s', (text, notInFlower) => {
  expect(withConditions(text)).toMatchObject([{ notInFlower }]);
});

test.each([
  ['AZUFRE', 'Dejar 20 días hasta usar aceites.', 20],
  ['ACEITE DE PARAFINA', 'Dejar 35 días tras un azufre.', 35],
  ['FOLPET', 'Dejar 35 días tras un azufre.', null],
])('for %s, “%s” keeps sulphur and oil %s days apart', (substance, text, sulphurOilGapDays) => {
  expect(withProductText(text, substance)).toMatchObject([{ sulphurOilGapDays }]);
});

test.each([
  ['Solo en presiembra.', true],
  ['En post-emergencia de las malas hierbas y pre-emergencia del cultivo.', true],
  ['En presiembra o en post-emergencia.', false],
  ['En pre-emergencia de las malas hierbas.', false],
])('“%s” is only for ground with no crop: %s', (Bbch, beforeCrop) => {
  expect(usesOf({ Bbch })).toMatchObject([{ beforeCrop }]);
});
