import { aHarvest, aPlot } from '../../../../test/support/builders';
import { foundBy } from '../../../../test/support/checks';
import { anAnalysis } from '../../../../test/support/recordBuilders';
import { residueAnalysis } from './residueAnalysis';

// A vineyard's cycle runs from December to November.
const vines = (id) => aPlot({ id, planting: { crop: 'wine-grape' } });
const plots = [vines('north'), vines('south'), aPlot({ id: 'wheat' })];
const harvest = aHarvest({ date: '2027-11-01' });
const aSample = (fields) =>
  anAnalysis({ date: '2027-11-01', material: 'produce', kind: 'residues', ...fields });
const foundIn = (...records) => foundBy(residueAnalysis, { plots, records });

test('a harvest with no sample lacks one', () => {
  expect(foundIn(harvest)).toEqual(['residueAnalysis']);
});

test('a crop that is not harvested yet needs none', () => {
  expect(foundIn()).toEqual([]);
});

test.each(['crop', 'produce'])('a sample of the %s clears it', (material) => {
  expect(foundIn(harvest, aSample({ material }))).toEqual([]);
});

test.each(['water', 'soil'])('a sample of the %s does not', (material) => {
  expect(foundIn(harvest, aSample({ material }))).toEqual(['residueAnalysis']);
});

test('a test for something else does not', () => {
  expect(foundIn(harvest, aSample({ kind: 'gmo' }))).toEqual(['residueAnalysis']);
});

test('January’s sample does not stand for November’s harvest', () => {
  expect(foundIn(harvest, aSample({ date: '2027-01-15' }))).toEqual(['residueAnalysis']);
});

test('a sample may be taken up to 60 days before the harvest', () => {
  expect(foundIn(harvest, aSample({ date: '2027-09-02' }))).toEqual([]);
  expect(foundIn(harvest, aSample({ date: '2027-09-01' }))).toEqual(['residueAnalysis']);
});

test('stored produce may be sampled months after its harvest', () => {
  expect(foundIn(aHarvest({ date: '2027-08-01' }), aSample({ date: '2027-11-20' }))).toEqual([]);
});

test('a sample at the first picking stands for the later ones', () => {
  const date = '2027-08-01';

  expect(foundIn(aHarvest({ date }), aSample({ date }), harvest)).toEqual([]);
});

test('another plot’s sample will do only if it has the same crop', () => {
  expect(foundIn(harvest, aSample({ plotIds: ['south'] }))).toEqual([]);
  expect(foundIn(harvest, aSample({ plotIds: ['wheat'] }))).toEqual(['residueAnalysis']);
});
