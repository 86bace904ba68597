import { aCampaign, aFarm, aHarvest, aPlot } from '../../../../../test/support/builders';
import { localDataWith } from '../../../../../test/support/localData';
import { readTickets } from './readTickets';

test.each([
  ['an open campaign reach back into the closed one', '2027-01-10', '36000'],
  ['a closed campaign stop at its last day', '2026-12-20', '12000'],
])('the totals of %s', (_, date, kg) => {
  const { db } = localDataWith({
    farms: [aFarm()],
    campaigns: [aCampaign({ year: 2026, status: 'closed' }), aCampaign()],
    plots: [aPlot({ planting: { crop: 'oil-olive' } })],
    records: ['2026-12-20', '2027-01-10', '2027-04-20'].map((day) => aHarvest({ date: day })),
  });

  expect(readTickets(db, 'farm', { date, plotIds: ['north'] }).deliveries).toMatchObject([{ kg }]);
});
