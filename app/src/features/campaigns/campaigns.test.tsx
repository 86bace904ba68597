import { aCampaign, anIrrigation } from '../../../../test/support/builders';
import { openFarm, rowsOn } from '../../../../test/support/phone/app';
import { pickDay, see, tap } from '../../../../test/support/phone/gestures';

async function openCampaigns(rows = {}) {
  const phone = await openFarm(rows);
  await tap('Campaign 2027');
  return phone;
}

test('a new campaign follows on from the last', async () => {
  await openCampaigns();

  await tap('New campaign');
  await tap('Save');

  expect(await see('1 Jan 2028 – 31 Dec 2028')).toBeOnTheScreen();
});

test('a campaign that overlaps another is refused', async () => {
  await openCampaigns();

  await tap('New campaign');
  await pickDay('Start', '2027-09-01');
  await tap('Save');

  expect(await see(/^It overlaps campaign 2027/)).toBeOnTheScreen();
});

test('a record that a shortened campaign leaves out gets the next campaign', async () => {
  await openCampaigns({ records: [anIrrigation({ date: '2027-06-01' })] });

  await tap('Edit');
  await pickDay('End', '2027-05-31');
  await tap('Save');

  expect(await see('1 Jun 2027 – 31 May 2028')).toBeOnTheScreen();
});

test('the owner reopens a closed campaign', async () => {
  const phone = await openCampaigns({ campaigns: [aCampaign({ status: 'closed' })] });

  await tap('Reopen campaign');

  expect(rowsOn(phone, 'campaigns')).toMatchObject([{ status: 'open' }]);
});
