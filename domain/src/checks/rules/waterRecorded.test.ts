import { aFertiliser, aHarvest, anIrrigation, aPlot } from '../../../../test/support/builders';
import { foundBy } from '../../../../test/support/checks';
import { waterRecorded } from './waterRecorded';

const plots = [aPlot({ planting: { irrigated: true } })];
const foundIn = (...records) => foundBy(waterRecorded, { plots, records });

test('an irrigated plot lacks water until some is recorded', () => {
  expect(foundIn()).toEqual(['irrigation']);
  expect(foundIn(anIrrigation())).toEqual([]);
});

test('a dry plot needs none', () => {
  expect(foundBy(waterRecorded, { records: [aHarvest()] })).toEqual([]);
});

test('another plot’s water does not count', () => {
  expect(foundIn(anIrrigation({ plotIds: ['south'] }))).toEqual(['irrigation']);
});

test('water for the next crop does not count for the one that was harvested', () => {
  expect(foundIn(aHarvest({ date: '2027-06-20' }), anIrrigation({ date: '2027-11-01' }))).toEqual([
    'irrigation',
  ]);
});

test('a fertigation’s water is water recorded', () => {
  expect(foundIn(aFertiliser({ method: 'drip-fertigation', waterM3Ha: '40' }))).toEqual([]);
  expect(foundIn(aFertiliser({ method: 'drip-fertigation' }))).toEqual(['irrigation']);
});
