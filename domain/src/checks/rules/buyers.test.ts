import { aHarvest } from '../../../../test/support/builders';
import { foundBy } from '../../../../test/support/checks';
import { buyers } from './buyers';

const foundWith = (fields) => foundBy(buyers, { records: [aHarvest(fields)] });

test('a harvest lacks its buyer until one is named', () => {
  expect(foundWith({ buyer: '' })).toEqual(['buyer']);
  expect(foundWith({ buyer: 'The mill' })).toEqual([]);
});

test('mown forage needs no buyer', () => {
  expect(foundWith({ mown: true })).toEqual([]);
});
