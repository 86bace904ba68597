import { deletePlot } from '../../app/src/database/plots/savePlots';
import { closeCampaign } from '../../app/src/database/saveCampaigns';
import { updateRow } from '../../app/src/database/saveRow';
import { aPlot, saved } from '../support/builders';
import { startSharedFarm } from './faultyPhone';

async function startWithGroup() {
  const phones = await startSharedFarm();
  phones.farmer.save('plots', aPlot({ id: 'south', name: 'South' }));
  phones.farmer.save('plot_groups', saved({ name: 'River', plotIds: ['north', 'south'] }));
  return phones;
}

test('a group reaches the other phone, and is renamed though the campaign is closed', async () => {
  const { farmer, advisor } = await startWithGroup();
  closeCampaign(farmer.local, farmer.rows('campaigns')[0]);
  await farmer.sync();
  await advisor.sync();

  updateRow(advisor.local, 'plot_groups', advisor.rows('plot_groups')[0], { name: 'Valley' });
  await advisor.sync();
  await farmer.sync();

  expect(farmer.rows('plot_groups')).toMatchObject([{ name: 'Valley' }]);
});

test('a group does not keep a plot from being deleted', async () => {
  const { farmer, advisor } = await startWithGroup();

  deletePlot(
    farmer.local,
    farmer.rows('plots').find(({ id }) => id === 'south'),
  );
  await farmer.sync();
  await advisor.sync();

  expect(advisor.rows('plots')).toMatchObject([{ id: 'north' }]);
});
