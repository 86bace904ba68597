import { screen } from '@testing-library/react-native';

import { openLocalData } from '../../app/src/database/localData';
import { readOutbox } from '../../app/src/database/queries/outbox';
import { aCampaign, aHarvest, aPlot, aTreatment } from '../support/builders';
import { openFarm, rowsOn } from '../support/phone/app';
import { countTaps, fill, pickDay, see, shownText, tap } from '../support/phone/gestures';
import { startRecord, threePlots } from '../support/phone/journeys';
import { aWork } from '../support/recordBuilders';

async function typeTicket(kilos, number) {
  await fill('Amount harvested', kilos);
  await fill('Ticket number', number);
}

test('each further ticket takes 3 taps with its oil, and an interval is asked about once', async () => {
  const phone = await openFarm({
    plots: [aPlot({ planting: { crop: 'oil-olive' } })],
    records: [aTreatment()],
  });
  phone.network.goOffline();
  await startRecord('Harvest');
  await typeTicket('4000', '871');
  for (const name of ['Use lot 270615-NORTH', 'Another ticket', 'Save anyway']) await tap(name);

  const taps = await countTaps(async () => {
    await typeTicket('4000', '872');
    await fill('Oil yield', '21');
    await tap('Another ticket');
  });

  const ticket = {
    kg: '4000',
    lot: '270615-NORTH',
    confirmations: [{ warning: 'harvest-too-early' }],
  };
  expect(taps).toBe(3);
  expect(rowsOn(phone, 'records').slice(1)).toMatchObject([
    ticket,
    { ...ticket, deliveryNote: '872', oil: '21' },
  ]);
  expect(shownText()).toMatch(
    /22 Jun 2027.*8,?000.kg \| 2 tickets · Oil yield 21.% \(over 4,?000.kg\)/,
  );
});

test('a ticket that comes later in the day takes 3 from Farm home', async () => {
  const first = { date: '2027-06-15', plotIds: ['south'], buyer: 'Mill', lot: 'A' };
  const phone = await openFarm({ plots: threePlots(), records: [aHarvest(first)] });
  phone.network.goOffline();

  const taps = await countTaps(async () => {
    await tap('Another ticket');
    await typeTicket('3500', '873');
    await tap('Save');
  });

  expect(taps).toBe(3);
  expect(rowsOn(phone, 'records')).toMatchObject([first, { ...first, kg: '3500' }]);
});

test('a harvest that is entered afresh is asked about its interval again', async () => {
  await openFarm({ records: [aTreatment()] });
  await startRecord('Harvest');
  await typeTicket('4000', '871');
  for (const name of ['Save', 'Save anyway']) await tap(name);

  await startRecord('Harvest');
  await typeTicket('3500', '872');
  await tap('Save');

  expect(await see('Save anyway')).toBeOnTheScreen();
});

test('a double tap cannot reach “Another ticket” on the next, empty ticket', async () => {
  await openFarm();
  await startRecord('Harvest');
  await typeTicket('4000', '871');

  await tap('Another ticket');

  expect(screen.getByRole('button', { name: 'Another ticket' })).toBeDisabled();
});

test('a closed campaign offers no further ticket', async () => {
  await openFarm({
    campaigns: [aCampaign({ status: 'closed' })],
    records: [aHarvest({ date: '2027-06-15', kg: '300' })],
  });

  await see('300 kg');

  expect(shownText()).not.toContain('Another ticket');
});

test('a ticket’s page has its buyer’s total, and leads to the day’s other tickets', async () => {
  const phone = await openFarm({ records: [aHarvest({ kg: '300' }), aHarvest({ kg: '500' })] });

  await tap('300 kg');
  await see('No buyer: 800 kg');
  await tap('500 kg');
  await fill('Moisture', '12');
  await tap('Save');

  expect(rowsOn(phone, 'records')).toMatchObject([{ kg: '300' }, { kg: '500', moisture: '12' }]);
});

test('deleting a sowing says that the crop which began with it stays', async () => {
  const date = '2027-03-01';
  await openFarm({
    plots: [aPlot({ firstPlantedOn: date })],
    records: [aWork({ task: 'sowing', date })],
  });

  for (const name of [/^Sowing or planting/, 'Delete']) await tap(name);

  expect(await see(/The plots keep their crop/)).toBeOnTheScreen();
});

test('releasing two species takes 9, of a budget of 10', async () => {
  const phone = await openFarm({ plots: threePlots() });
  phone.network.goOffline();

  const taps = await countTaps(async () => {
    await startRecord('More');
    for (const name of [
      'Non-chemical measure',
      'South',
      'Release natural enemies',
      'Amblyseius swirskii',
    ])
      await tap(name);
    await fill('Amount released', '75');
    for (const name of ['Add another organism', 'Orius laevigatus']) await tap(name);
    await fill('Amount released', '2');
    await tap('Save');
    await see('Saved in campaign 2027');
  });

  const [{ id: jobId }] = rowsOn(phone, 'records');
  expect(taps).toBe(9);
  expect(rowsOn(phone, 'records')).toMatchObject([
    { jobId, organism: 'Amblyseius swirskii', intensity: '75', pest: 'Whiteflies' },
    { jobId, organism: 'Orius laevigatus', intensity: '2', pest: 'Thrips' },
  ]);
});

test('a sowing starts its crop, which follows it to another day but not into a closed campaign', async () => {
  const phone = await openFarm({
    campaigns: [aCampaign({ year: 2026, status: 'closed' }), aCampaign()],
  });
  const plantings = () => rowsOn(phone, 'plots')[0].plantings.slice(1);
  await startRecord('Work');
  for (const name of ['Task', 'Sowing or planting', 'Start a crop with it', 'Soft wheat'])
    await tap(name);
  await fill('Variety', 'Filon');
  await tap('Save');

  for (const day of ['2027-06-10', '2026-12-10']) {
    for (const name of ['Sowing or planting · Soft wheat · Filon', 'Edit']) await tap(name);
    await pickDay('Date', day);
    await tap('Save');
  }

  expect(await see(/2026 is closed/)).toBeOnTheScreen();
  expect(plantings()).toMatchObject([{ from: '2027-06-10', variety: 'Filon', continues: false }]);
});

test('a sowing is sent after its plantings, so that no version of it is on the old crop', async () => {
  const phone = await openFarm();
  phone.network.goOffline();
  await startRecord('Work');
  for (const name of ['Task', 'Sowing or planting', 'Start a crop with it', 'Barley', 'Save'])
    await tap(name);
  await see(/^Sowing or planting · Barley/);

  const unsent = readOutbox(openLocalData(phone, phone.user.id).db, 'farm');

  expect(unsent.slice(-2).map(({ table }) => table)).toEqual(['plots', 'records']);
});
