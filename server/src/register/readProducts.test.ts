import { productOf } from '../../../test/support/readRegister';
import { aRegisterUse } from '../../../test/support/register';

test.each([
  [['1.1'], ['herbicide']],
  [
    ['6.2', '8.4'],
    ['fungicide', 'insecticide'],
  ],
  [['12.1'], ['other']],
])('a product against the pests %j is %j', (codes, kinds) => {
  const uses = codes.map((CodigoAgente) => aRegisterUse({ CodigoAgente }));
  expect(productOf({ uses }).kinds).toEqual(kinds);
});

test('a withdrawn product has its last day of sale', () => {
  expect(productOf({ Estado: 'Cancelado', Fecha_LimiteVenta: '2027/03/01' }).saleUntil).toBe(
    '2027-03-01',
  );
});
