import { foundBy } from '../../../../test/support/checks';
import { anAnalysis } from '../../../../test/support/recordBuilders';
import { soilAnalysis } from './soilAnalysis';

const foundWith = (fields) => foundBy(soilAnalysis, { records: [anAnalysis(fields)] });

test('a plot that was never analysed lacks an analysis', () => {
  expect(foundBy(soilAnalysis)).toEqual(['soilAnalysis']);
});

test.each(['nutrients', 'soil-properties'])('an analysis of %s clears it', (kind) => {
  expect(foundWith({ material: 'soil', kind })).toEqual([]);
});

test.each(['gmo', 'residues', 'microbes', 'heavy-metals'])(
  'a test of the soil for %s does not',
  (kind) => {
    expect(foundWith({ material: 'soil', kind })).toEqual(['soilAnalysis']);
  },
);

test('the nutrients of a leaf do not', () => {
  expect(foundWith({ material: 'crop', kind: 'nutrients' })).toEqual(['soilAnalysis']);
});

test('an analysis counts if it was at most five years old when the campaign began', () => {
  expect(foundWith({ date: '2022-01-01' })).toEqual([]);
  expect(foundWith({ date: '2021-12-31' })).toEqual(['soilAnalysis']);
});

test('one made after the campaign does not count', () => {
  expect(foundWith({ date: '2028-01-01' })).toEqual(['soilAnalysis']);
});

test('another plot’s does not count', () => {
  expect(foundWith({ plotIds: ['south'] })).toEqual(['soilAnalysis']);
});
