import { aCampaign, aFarm, aPlot, aTreatment } from '../../../test/support/builders';
import { localDataWith } from '../../../test/support/localData';
import { savePlotEdit } from '../database/plots/savePlots';
import { countBreaches } from '../database/queries/reviews';
import { createReviewer } from './reviewer';

test('a wheat treatment is in breach once a late rotation puts it on sunflower', () => {
  const local = localDataWith({
    farms: [aFarm()],
    campaigns: [aCampaign()],
    plots: [aPlot()],
    records: [aTreatment()],
  });
  const reviewNext = createReviewer(local, '1');
  while (reviewNext());
  expect(countBreaches(local.db)).toEqual([]);

  const edit = { kind: 'planting', from: '2027-04-01', changes: { crop: 'sunflower' } };
  savePlotEdit(local, { farmId: 'farm', plotIds: ['north'], edit });
  while (reviewNext());

  expect(countBreaches(local.db)).toMatchObject([{ year: 2027, count: 1 }]);
});
