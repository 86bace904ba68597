import { screen } from '@testing-library/react-native';

import {
  aCampaign,
  aGrazing,
  anIrrigation,
  aTreatment,
  saved,
} from '../../../test/support/builders';
import { anIncident, aTrap, aTrapCount } from '../../../test/support/fieldBuilders';
import { openFarm, rowsOn, seed } from '../../../test/support/phone/app';
import { fill, pickDay, see, tap } from '../../../test/support/phone/gestures';
import {
  launchOnFarm,
  linkedPhones,
  openFarmWithCatalogue,
  syncUnseen,
} from '../../../test/support/phone/journeys';
import { newRecommendation } from '../../../test/support/serverFarm';

const date = '2026-11-15';
const closed2026 = aCampaign({ year: 2026, status: 'closed' });
const campaigns = [closed2026, aCampaign()];

test('a trap count is neither deleted from a closed campaign nor added to it', async () => {
  const phone = await openFarm({
    campaigns,
    traps: [aTrap()],
    trap_counts: [aTrapCount({ date })],
  });
  for (const name of ['Farm', 'Traps', 'Gate trap']) await tap(name);
  expect(screen.getByLabelText(/^Delete.*15 Nov 2026/)).toBeDisabled();

  await tap('Add a count');
  await fill('Catches', '7');
  await pickDay('Date', '2026-12-01');
  await tap('Save');

  await see('Campaign 2026 is closed');
  expect(rowsOn(phone, 'trap_counts')).toHaveLength(1);
});

test('an edit that was begun before closing cannot be finished with a new date', async () => {
  const phone = await openFarm({
    campaigns: [aCampaign(), aCampaign({ year: 2028 })],
    records: [anIrrigation()],
  });
  for (const name of ['750 m³ · 300 m³/ha', 'Edit']) await tap(name);
  await pickDay('Date', '2028-01-08');

  seed(phone, { campaigns: [aCampaign({ status: 'closed' })] });
  for (const name of ['Save', 'Yes, save it']) await tap(name);

  await see('Campaign 2027 is closed');
  expect(rowsOn(phone, 'records')).toMatchObject([{ date: '2027-06-01' }]);
});

test('a treatment that the server refused can be edited out of the closed campaign', async () => {
  const { farmer, advisor } = await linkedPhones();
  seed(farmer, { campaigns: [aCampaign({ status: 'closed' }), aCampaign({ year: 2026 })] });
  await syncUnseen(farmer);
  seed(advisor, { records: [aTreatment()] });
  await syncUnseen(advisor);
  await launchOnFarm(advisor);

  for (const name of [/^Sample 25 EC/, 'Edit']) await tap(name);
  await pickDay('Date', date);
  await tap('Save');

  expect(rowsOn(advisor, 'records')).toMatchObject([{ date }]);
});

test('an open incident of a closed campaign is treated from the open one', async () => {
  const phone = await openFarmWithCatalogue({ campaigns, incidents: [anIncident({ date })] });
  for (const name of [/^Incidents/, 'Aphids on the ears']) await tap(name);
  for (const label of ['Edit', 'Delete']) expect(screen.getByLabelText(label)).toBeDisabled();

  for (const name of ['Treat', 'Sample 25 EC']) await tap(name);
  await fill('Dose', '1.5');
  for (const name of ['Next', 'Save', 'Close incident']) await tap(name);

  const [incident] = rowsOn(phone, 'incidents');
  expect(incident).toMatchObject({ date, status: 'closed', closedOn: '2027-06-15' });
  expect(rowsOn(phone, 'records')).toMatchObject([{ incidentId: incident.id }]);
});

test('a recommendation of a closed campaign is applied in the open one, and not in its own', async () => {
  const advice = saved({ ...newRecommendation().body, from: date, until: '2026-12-31' });
  const { farmer: phone, advisor } = await linkedPhones();
  seed(advisor, { recommendations: [advice], campaigns: [closed2026] });
  for (const each of [advisor, phone]) await syncUnseen(each);
  await launchOnFarm(phone);
  for (const name of [/^Sample 25 EC/, 'I have applied it']) await tap(name);

  await pickDay('Date', '2026-12-20');
  await tap('Save');
  await see('Choose another date, or ask the owner to reopen the 2026 campaign.');
  await tap('Close');
  await pickDay('Date', '2027-01-08');
  await tap('Save');

  expect(rowsOn(phone, 'records')).toMatchObject([{ date: '2027-01-08' }]);
});

test('sheep that went in before closing show in the new year, and leave on one of its days', async () => {
  const phone = await openFarm({ campaigns, records: [aGrazing({ date, species: 'sheep' })] });
  for (const name of ['Since 15 Nov 2026', 'Left earlier']) await tap(name);

  await pickDay('Animals out', '2026-12-20');
  await tap('Save');
  await see(/campaign 2026, which is closed. Only the farm’s owner/);
  await pickDay('Animals out', '2027-01-20');
  await tap('Save');

  await see('Change the day they left');
  expect(rowsOn(phone, 'records')).toMatchObject([{ date, endDate: '2027-01-20' }]);
});
