import { aUse } from '../../../test/support/builders';
import { countWordingOf } from './countWording';

const read = (label, maxApps = 1) => countWordingOf(aUse({ maxApps, label }));

test.each([
  ['Una única aplicación al año.', 1],
  ['Máximo 3 aplicaciones por año.', 3],
  ['De 1 a 4 veces al año.', 4],
  ['Sin superar las 5 aplicaciones anuales.', 5],
  ['2 aplicaciones /año', 2],
  ['Una vez cada dos años.', 1],
  ['Máximos/año: 3 ciclos; 12 tratamientos', 12],
])('"%s" allows %i in a year', (conditions, most) => {
  expect(read({ conditions }).mostInYear).toBe(most);
});

test('the count itself may name the year', () => {
  expect(read({ applications: '2/año' }, 2).mostInYear).toBe(2);
});

test.each([
  'Una aplicación. No superar 4 kg/ha y año.',
  'Dosis de aplicación anual de 2 l/ha/año.',
  'En plantones de hasta 3 años, 2 aplicaciones.',
  '2 tratamientos por generación. 3 generaciones por año.',
  'Una aplicación manual contra gramíneas anuales.',
  'Una aplicación cada dos años cuando se supere 1 l/ha.',
])('"%s" sets no count for the year', (conditions) => {
  expect(read({ conditions }).mostInYear).toBeNull();
});

test('a yearly count is never under the use’s own', () => {
  expect(read({ conditions: 'En invernadero, 2 aplicaciones al año.' }, 4).mostInYear).toBe(4);
});

test.each([
  ['2 aplicaciones por ciclo.', true],
  ['3 ciclos de cultivo al año.', true],
  ['Trigo de ciclo largo.', false],
  ['Durante todo el ciclo.', false],
])('whether "%s" counts by the cycle is %s', (conditions, expected) => {
  expect(read({ conditions }).saysCycle).toBe(expected);
});
