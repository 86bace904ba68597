import fc from 'fast-check';

import { aPlot } from '../../../test/support/builders';
import { sum, toDecimal } from '../values/decimal';
import { plotPartsOf, splitInHundredths } from './plotParts';

function shared(amount, areas) {
  const plots = areas.map((areaHa) => aPlot({ planting: { areaHa } }));
  return plotPartsOf({ date: '2027-06-01' }, plots).map(({ shareOf }) => shareOf(amount));
}

test('0.02 kg/ha on 0.2, 0.3 and 2 ha is 0.004, 0.006 and 0.04 kg', () => {
  expect(shared('0.05', ['0.2', '0.3', '2'])).toEqual(['0.004', '0.006', '0.04']);
});

test('a job on the whole of its plots gives each its own area', () => {
  expect(shared('3.5', ['1.1275', '2.3725'])).toEqual(['1.1275', '2.3725']);
});

test('a job on nearly all of its plots gives none more than its area', () => {
  expect(shared('21.12', ['1.129', '20'])).toEqual(['1.129', '19.991']);
});

test('parts that never end have two places', () => {
  expect(shared('1000', ['1', '2'])).toEqual(['333.33', '666.67']);
});

test('small parts that never end keep three digits', () => {
  expect(shared('0.01', ['1', '2'])).toEqual(['0.00333', '0.00667']);
});

test('the parts of any area add up to it, and each is above zero and within its plot', () => {
  const squareMetres = fc.integer({ min: 1, max: 500_000 });
  fc.assert(
    fc.property(fc.array(squareMetres, { minLength: 2 }), squareMetres, (sizes, worked) => {
      const areas = sizes.map((size) => toDecimal(size / 10_000));
      const areaHa = toDecimal(Math.min(Math.ceil(worked / 100) / 100, Number(sum(areas))));

      const parts = shared(areaHa, areas);

      expect(sum(parts)).toBe(areaHa);
      expect(parts.filter((part, index) => !(part > 0 && Number(part) <= areas[index]))).toEqual(
        [],
      );
    }),
  );
});

test('in hundredths, halves of 0.25 still add up to it', () => {
  expect(splitInHundredths('0.25', ['1', '1'])).toEqual(['0.13', '0.12']);
});

test('in hundredths, a part of 0.004 is not lost', () => {
  expect(splitInHundredths('0.05', ['0.2', '0.3', '2'])).toEqual(['0.004', '0.006', '0.04']);
});

test('parts that end only after the grams have two places', () => {
  expect(shared('390', ['0.37', '0.91'])).toEqual(['112.73', '277.27']);
});
