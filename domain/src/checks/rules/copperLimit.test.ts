import { aProductLine, aTreatment } from '../../../../test/support/builders';
import { aBook, foundBy } from '../../../../test/support/checks';
import { copperLimit } from './copperLimit';

// On 2.5 ha, 140 kg of a product that is half copper are 28 kg/ha.
const copper = (totalProduct) => ({ formulation: 'Oxicloruro de cobre 50%', totalProduct });
const sprayed = (date, kilos) => aTreatment({ date, line: copper(kilos) });
const foundIn = (...records) => foundBy(copperLimit, { records });

test('28 kg/ha in seven years is within the limit', () => {
  expect(foundIn(sprayed('2022-06-01', '70'), sprayed('2027-06-01', '70'))).toEqual([]);
});

test('more is a breach of the plot, with its figure', () => {
  const records = [sprayed('2021-01-01', '71'), sprayed('2027-12-31', '70')];

  expect(copperLimit(aBook({ records }))).toMatchObject([
    { rowId: 'north', finding: { code: 'too-much-copper', kgPerHa: '28.2' } },
  ]);
});

test('copper of the eighth year back no longer counts', () => {
  expect(foundIn(sprayed('2020-12-31', '71'), sprayed('2027-06-01', '70'))).toEqual([]);
});

test('next year’s copper does not count yet', () => {
  expect(foundIn(sprayed('2027-06-01', '70'), sprayed('2028-01-01', '71'))).toEqual([]);
});

test('known copper counts though the tank also held an unknown one', () => {
  const lines = [aProductLine(copper('141')), aProductLine({ productName: 'Caldo bordelés' })];

  expect(foundIn(aTreatment({ lines }))).toEqual(['too-much-copper']);
});
