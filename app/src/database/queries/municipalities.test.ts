import { aFarm, aPlot } from '../../../../test/support/builders';
import { localDataWith } from '../../../../test/support/localData';
import { readFarmMunicipalities, readUsualMunicipality } from './municipalities';

function farmWith(references) {
  const plots = references.map((sigpacRef, index) => aPlot({ id: `plot${index}`, sigpacRef }));
  return localDataWith({ farms: [aFarm()], plots }).db;
}

test('the municipality with most of the farm’s plots leads', () => {
  const db = farmWith(['4:102:0:0:1:1:1', '23:60:0:0:1:1:1', '23:60:0:0:2:1:1', '', '', '']);

  expect(readFarmMunicipalities(db, 'farm')).toEqual([
    { province: 23, municipality: 60 },
    { province: 4, municipality: 102 },
  ]);
});

test('a farm with no references has no usual municipality', () => {
  expect(readUsualMunicipality(farmWith(['']), 'farm')).toBeNull();
});
