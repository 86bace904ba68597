import { aFarm, aPlot } from '../../../../test/support/builders';
import { foundBy } from '../../../../test/support/checks';
import { plotDetails } from './plotDetails';

const land = { sigpacRef: '37:70:0:0:503:51:1', landUse: 'TA' };
const foundOn = (planting, farm = aFarm()) =>
  foundBy(plotDetails, { farm, plots: [aPlot({ ...land, planting })] });

test('a plot needs its SIGPAC reference and land use', () => {
  expect(foundBy(plotDetails, { plots: [aPlot()] })).toEqual(['sigpacRef', 'landUse']);
});

test('dry barley needs no more', () => {
  expect(foundOn({ crop: 'barley' })).toEqual([]);
});

test('a woody crop needs its variety', () => {
  expect(foundOn({ crop: 'oil-olive' })).toEqual(['variety']);
  expect(foundOn({ crop: 'oil-olive', variety: 'Picual' })).toEqual([]);
});

test('under GlobalG.A.P. every crop does', () => {
  expect(foundOn({ crop: 'barley' }, aFarm({ schemes: ['global-gap'] }))).toEqual(['variety']);
});

test('an irrigated plot needs its system', () => {
  expect(foundOn({ irrigated: true })).toEqual(['irrigationSystem']);
  expect(foundOn({ irrigated: true, irrigationSystem: 'drip' })).toEqual([]);
});

test('a plot that was listed by its parcel needs its enclosure', () => {
  const plots = [aPlot({ ...land, sigpacRef: '37:70:0:0:503:51:0' })];
  expect(foundBy(plotDetails, { plots })).toEqual(['enclosure']);
});
