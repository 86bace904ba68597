import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { aCampaign, anIrrigation, aPlot, aTreatment } from '../../../../test/support/builders';
import { launch, openFarm, rowsOn, seed } from '../../../../test/support/phone/app';
import {
  fill,
  goBack,
  pickDay,
  see,
  shownText,
  tap,
} from '../../../../test/support/phone/gestures';
import {
  clientFarms,
  launchOnFarm,
  linkedPhones,
  sharedFileOf,
  startRecord,
  syncUnseen,
} from '../../../../test/support/phone/journeys';

const irrigation = '750 m³ · 300 m³/ha';

async function saveIrrigation(day) {
  await startRecord('Irrigation');
  await pickDay('Date', day);
  await fill('Water', '750');
  await tap('Well');
  await tap('Save');
}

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

test('a new campaign’s dates follow its year, and it can be deleted while empty', async () => {
  await openCampaigns();
  await tap('New campaign');
  await fill('Harvest year', '2025');
  await tap('Save');
  await tap('1 Jan 2025 – 31 Dec 2025');

  await tap('Campaign 2025');
  await tap('Edit');
  await pickDay('End', '2025-08-31');
  await tap('Delete campaign');
  await tap('Delete campaign');
  expect(shownText()).not.toMatch('2025');

  await goBack();
  await see('No records in campaign 2027');
  expect(shownText()).not.toMatch('2025');
});

test('the form says how the neighbour will move, and one save moves both', async () => {
  await openCampaigns();

  await tap('New campaign');
  await pickDay('Start', '2027-09-01');
  await see('Campaign 2027 will end on 31 Aug 2027');
  await tap('Save');

  expect(await see('1 Jan 2027 – 31 Aug 2027')).toBeOnTheScreen();
});

test('a boundary with a closed campaign is refused with the reason', async () => {
  await openCampaigns({ campaigns: [aCampaign({ status: 'closed' })] });

  await tap('New campaign');
  await pickDay('Start', '2028-02-01');
  await tap('Save');

  expect(await see(/^That would change campaign 2027, which is closed/)).toBeOnTheScreen();
});

test('dates that another phone changed while the form was open give a conflict', async () => {
  const { farmer, advisor } = await linkedPhones();
  await launchOnFarm(farmer);
  await tap('Campaign 2027');
  await tap('Edit');
  await pickDay('End', '2027-08-31');

  seed(advisor, { campaigns: [aCampaign({ end: '2027-09-30' })] });
  await syncUnseen(advisor);
  await launchOnFarm(farmer);
  await waitFor(() => expect(rowsOn(farmer, 'campaigns')).toMatchObject([{ end: '2027-09-30' }]));
  await tap('Continue');
  await tap('Save');

  await waitFor(() =>
    expect(rowsOn(farmer, 'campaigns')).toMatchObject([{ syncState: 'conflict' }]),
  );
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

describe('a November record on a farm whose only campaign starts in January', () => {
  test('joins this campaign if the year is started in September', async () => {
    const phone = await openFarm();

    await saveIrrigation('2026-11-14');
    await tap('Start in September');

    await see(irrigation);
    expect(rowsOn(phone, 'campaigns')).toMatchObject([
      { year: 2027, start: '2026-09-01', end: '2027-08-31' },
    ]);
  });

  test('is otherwise shown in its own campaign, and the next one asks nothing', async () => {
    await openFarm();
    await tap(aPlot().name);

    await saveIrrigation('2026-11-14');
    await tap('Keep January');
    await see(irrigation);
    await goBack();
    await see('Campaign 2026');
    await saveIrrigation('2026-11-20');

    expect(screen.getAllByText(irrigation)).toHaveLength(2);
  });
});

test('a new year’s first record asks nothing, and is shown though the old year was', async () => {
  await openCampaigns({ campaigns: [aCampaign({ year: 2026 })] });
  await tap('Campaign 2026');

  await saveIrrigation('2027-06-15');

  expect(await see(irrigation)).toBeOnTheScreen();
});

test('a campaign with a record and no row can be shown and exported', async () => {
  const phone = await openCampaigns({
    campaigns: [aCampaign({ start: '2027-01-05' })],
    records: [anIrrigation({ date: '2027-01-03' })],
  });

  await tap('5 Jan 2026 – 4 Jan 2027');
  await see(irrigation);
  for (const name of ['Export', '2027', '2026', 'Export and share']) await tap(name);

  expect((await sharedFileOf(phone)).name).toBe('la-vega-2026-cuaderno.pdf');
});

test('what an export of many said goes when another campaign is chosen', async () => {
  const place = { farmId: 'client-1', plotIds: ['client-1-plot'] };
  const records = [anIrrigation({ ...place, date: '2026-11-14' })];
  const { advisor } = await linkedPhones({ ...clientFarms([{}, {}]), records });
  launch(advisor);
  for (const name of ['Export', '2026', 'Export and share']) await tap(name);
  await see('Not exported: it has no campaign 2026.');

  await tap('2027');

  expect(shownText()).not.toContain('Not exported');
});

async function signAndRateBeforeClosing(advisor) {
  await launchOnFarm(advisor);
  await tap('Campaign 2027');
  await tap('Close campaign');

  await see('1 treatment is not signed');
  for (const name of [/^Sample 25 EC/, /La Vega/, /^Sign 1/]) await tap(name);
  await see('1 treatment has no efficacy');
  for (const name of [/^Sample 25 EC/, 'Good']) await tap(name);
}

test('closing lists a missing efficacy and signature, each a tap from its fix', async () => {
  const { advisor } = await linkedPhones({ records: [aTreatment({ efficacy: null })] });

  await signAndRateBeforeClosing(advisor);

  expect(shownText()).not.toMatch(/no efficacy|not signed/);
  expect(rowsOn(advisor, 'records')).toMatchObject([{ efficacy: 'good' }]);
});

test('a pass over two crops is signed and rated as one row', async () => {
  const crops = ['soft-wheat', 'barley'];
  const plots = crops.map((crop) => aPlot({ id: crop, name: crop, planting: { crop } }));
  const records = crops.map((crop) =>
    aTreatment({ id: `on-${crop}`, jobId: 'on-barley', crop, plotIds: [crop], efficacy: null }),
  );
  const { advisor } = await linkedPhones({ plots, records });

  await signAndRateBeforeClosing(advisor);

  expect(shownText()).not.toMatch(/no efficacy|not signed/);
  expect(rowsOn(advisor, 'records')).toMatchObject([{ efficacy: 'good' }, { efficacy: 'good' }]);
});

test('closing says that an earlier campaign is still open', async () => {
  await openCampaigns({ records: [anIrrigation({ date: '2026-11-14' })] });

  fireEvent.press(screen.getAllByLabelText('Close campaign')[0]);

  expect(await see('Campaign 2026 is still open')).toBeOnTheScreen();
});

test('closing says that the campaign is not over yet', async () => {
  await openCampaigns({ records: [anIrrigation()] });

  await tap('Close campaign');

  expect(await see('This campaign is not over yet')).toBeOnTheScreen();
});
