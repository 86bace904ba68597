import { aFarm, aPlot, aTreatment } from '../../../../test/support/builders';
import { localDataWith } from '../../../../test/support/localData';
import { readHarvestDays } from './harvestDays';

test('a treatment dated ahead puts the plot’s harvest day back', () => {
  const records = [aTreatment({ date: '2027-06-01' }), aTreatment({ date: '2027-06-20' })];
  const { db } = localDataWith({ farms: [aFarm()], plots: [aPlot()], records });

  expect(readHarvestDays(db, 'farm', '2027-06-15').get('north')).toBe('2027-07-11');
});
