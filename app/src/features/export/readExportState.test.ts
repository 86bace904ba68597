import { aCampaign, aGrazing } from '../../../../test/support/builders';
import { startSharedFarm } from '../../../../test/sync/faultyPhone';
import { readCampaignBook } from '../../database/queries/campaignBooks';
import { updateRow } from '../../database/saveRow';
import { readSiex } from './readExportState';

test('an unsent leaving of the animals keeps their stay out of the new year’s SIEX file only', async () => {
  const { farmer } = await startSharedFarm();
  farmer.save('records', aGrazing({ date: '2026-11-15' }));
  farmer.save('campaigns', aCampaign({ year: 2026, status: 'closed' }));
  await farmer.sync();
  const lacksIn = (campaignId) =>
    readSiex(farmer.db, readCampaignBook(farmer.db, 'farm', campaignId)).leftOut[0].lacks;

  updateRow(farmer.local, 'records', farmer.rows('records')[0], { endDate: '2027-01-20' });

  expect(lacksIn('farm-2026')).not.toContain('unsent');
  expect(lacksIn('farm-2027')).toContain('unsent');
});
