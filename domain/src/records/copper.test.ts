import { aProductLine } from '../../../test/support/builders';
import { copperPerHectare, isCopper, isUnknownCopper } from './copper';

const tenKilosOf = (fields) => aProductLine({ totalProduct: '10', ...fields });
const onTwoHectares = (...products) =>
  copperPerHectare({ areaHa: '2', lines: products.map(tenKilosOf) });

test.each(['Oxicloruro de cobre', 'Hidróxido cúprico', 'Caldo bordelés'])(
  '%s is copper',
  (name) => {
    expect(isCopper(aProductLine({ substances: [name] }))).toBe(true);
  },
);

test('a trade name counts only where no substance is given', () => {
  expect(isCopper(aProductLine({ productName: 'Cuprosan' }))).toBe(true);
  expect(isCopper(aProductLine({ productName: 'Cuprosan', substances: ['Folpet'] }))).toBe(false);
});

test('the metal is the copper salt’s share of the product, and not its partner’s', () => {
  expect(onTwoHectares({ formulation: 'Folpet 30% + Oxicloruro de cobre 16% (expr. en Cu)' })).toBe(
    '0.8',
  );
});

test('two salts in one product add up', () => {
  expect(
    onTwoHectares({ formulation: 'Hidróxido cúprico 13,6% + Oxicloruro de cobre 13,6%' }),
  ).toBe('1.36');
});

test('outside the catalogue, the content is read beside the substance', () => {
  expect(onTwoHectares({ substances: ['Folpet 30%, oxicloruro de cobre 37,5 %'] })).toBe('1.875');
});

test.each([
  'Cimoxanilo 4% oxicloruro de cobre 40%',
  'Oxicloruro de cobre 40% cimoxanilo 4%',
  '4% cimoxanilo 40% oxicloruro de cobre',
  '40% oxicloruro de cobre 4% cimoxanilo',
  'Oxicloruro (40% de cobre)',
])('with no separator, the copper of "%s" keeps its own figure', (typed) => {
  expect(onTwoHectares({ substances: [typed] })).toBe('2');
});

test('a product of unknown content takes nothing from the known one in its tank', () => {
  expect(onTwoHectares({ formulation: 'Cobre 50%' }, { productName: 'Caldo bordelés' })).toBe(
    '2.5',
  );
});

test('a tank with no copper gives zero', () => {
  expect(onTwoHectares({ formulation: 'Azufre 80%' })).toBe('0');
});

test('only copper with no percentage is unknown', () => {
  const lines = ['Cobre', 'Cobre 50%', 'Azufre'].map((name) =>
    aProductLine({ substances: [name] }),
  );

  expect(lines.map(isUnknownCopper)).toEqual([true, false, false]);
});
