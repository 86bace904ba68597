import { changePlotFrom, startPlanting } from '@notebook/domain/farms/plotChanges';
import { screen, waitFor } from '@testing-library/react-native';

import { aCampaign, aFertiliser, aPlot } from '../../../../test/support/builders';
import { launch, openFarm, rowsOn, seed } from '../../../../test/support/phone/app';
import { fill, pickDay, see, tap, tapEach } from '../../../../test/support/phone/gestures';
import {
  launchOnFarm,
  linkedPhones,
  syncUnseen,
  threePlots,
} from '../../../../test/support/phone/journeys';

const dressed = {
  plots: [aPlot({ planting: { areaHa: '4' } })],
  records: [aFertiliser({ areaHa: '4', dose: '800' })],
};

async function halveNorth() {
  await tapEach('Soft wheat · 4 ha', 'Edit plot');
  await fill('Area', '2');
  await tap('Save');
}

test('a plot that was always smaller carries its dressing along, at the same dose', async () => {
  const phone = await openFarm(dressed);

  await halveNorth();
  await tap('It was always so');
  await see('Adjust the records too?');
  expect(await see('Area: 4 ha → 2 ha')).toBeOnTheScreen();
  await tap('Adjust the record');

  expect(rowsOn(phone, 'plots')[0].plantings).toMatchObject([{ areaHa: '2' }]);
  expect(rowsOn(phone, 'records')).toMatchObject([{ areaHa: '2', dose: '800' }]);
});

test('a plot that is smaller from a day keeps its past', async () => {
  const phone = await openFarm(dressed);

  await halveNorth();
  await tap('It changes from a day');
  await pickDay('From', '2027-09-01');
  await tap('Save');

  expect(rowsOn(phone, 'plots')[0].plantings).toMatchObject([
    { areaHa: '4' },
    { areaHa: '2', from: '2027-09-01', continues: true },
  ]);
  expect(rowsOn(phone, 'records')).toMatchObject([{ areaHa: '4' }]);
});

test('filling a blank asks nothing, and the form says that it stops at a closed campaign', async () => {
  const campaigns = [aCampaign({ year: 2026, status: 'closed' }), aCampaign()];
  const phone = await openFarm({ ...dressed, campaigns });

  await tapEach('Soft wheat · 4 ha', 'Edit plot');
  await see('Campaign 2026 is closed: corrections change nothing before 1 Jan 2027.');
  await tap('More details');
  await fill('SIGPAC area', '4');
  await tap('Save');

  expect(rowsOn(phone, 'plots')).toMatchObject([
    { sigpacAreaHa: '4', plantings: [{ land: { sigpacAreaHa: null } }, { from: '2027-01-01' }] },
  ]);
});

test('many plots change crop at once from the plot list, which then shows the plan', async () => {
  await openFarm({ plots: threePlots() });

  await tapEach('See all', 'Change crop', 'North', 'South');
  await pickDay('New crop from', '2027-11-10');
  await tap('Crop');
  await fill('Search', 'barley');
  await tapEach('Barley', 'Save');

  await see('Barley from 10 Nov 2027');
  expect(screen.getAllByText('Barley from 10 Nov 2027')).toHaveLength(2);
});

test('last year’s home and list show last year’s crop', async () => {
  await openFarm({
    campaigns: [aCampaign({ year: 2026 }), aCampaign()],
    plots: [startPlanting(aPlot(), '2027-02-01', { crop: 'barley' }, [])],
  });

  await tapEach('Farm', 'Campaigns', 'Campaign 2026');
  await see('Soft wheat · 2.5 ha');
  await tap('See all');

  await see('Import plots');
  expect(await see('Soft wheat · 2.5 ha')).toBeOnTheScreen();
});

test('a plot that was given up is offered for work from before then', async () => {
  const south = changePlotFrom(
    aPlot({ id: 'south', name: 'South' }),
    '2027-03-01',
    { archived: true },
    [],
  );
  await openFarm({ plots: [aPlot(), south] });

  await tapEach('Add record', 'Irrigation');
  await see('Save');
  expect(screen.queryByText('South')).not.toBeOnTheScreen();
  await pickDay('Date', '2027-02-28');

  expect(await see('South')).toBeOnTheScreen();
});

describe('with barley planned for the autumn', () => {
  const plots = [startPlanting(aPlot(), '2027-11-10', { crop: 'barley' }, [])];

  test('“Edit plot” edits today’s wheat', async () => {
    const phone = await openFarm({ plots });

    await tapEach('Soft wheat · 2.5 ha', 'Edit plot');
    await fill('Variety', 'Artur Nick');
    await tap('Save');

    expect(rowsOn(phone, 'plots')[0].plantings).toMatchObject([
      { variety: 'Artur Nick' },
      { variety: '' },
    ]);
  });

  test('it is listed, re-dated and removed', async () => {
    const phone = await openFarm({ plots });

    await tapEach('Soft wheat · 2.5 ha', 'Crops and changes', 'From 10 Nov 2027');
    await pickDay('From', '2027-10-20');
    await tapEach('Save', 'From 20 Oct 2027', 'Remove this crop', 'Remove this crop');

    expect(rowsOn(phone, 'plots')[0].plantings).toMatchObject([{ crop: 'soft-wheat' }]);
  });
});

test('an edit that was begun before another phone’s is a conflict', async () => {
  const { farmer, advisor } = await linkedPhones();
  await launchOnFarm(farmer);
  await tapEach('Soft wheat · 2.5 ha', 'Edit plot');
  await fill('Area', '2');
  screen.unmount();

  seed(advisor, { plots: [aPlot({ planting: { areaHa: '3' } })] });
  await syncUnseen(advisor);
  await syncUnseen(farmer);
  launch(farmer);
  await tapEach('La Vega', 'Continue', 'Save');

  await waitFor(() => expect(rowsOn(farmer, 'plots')).toMatchObject([{ syncState: 'conflict' }]));
});
