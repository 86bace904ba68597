import { screen } from '@testing-library/react-native';

import {
  aFertiliser,
  aGrazing,
  aHarvest,
  anIrrigation,
  aPlot,
  aTreatment,
} from '../../../../test/support/builders';
import { openFarm, rowsOn } from '../../../../test/support/phone/app';
import { doubleTap, fill, see, shownText, tap } from '../../../../test/support/phone/gestures';
import { startRecord, threePlots } from '../../../../test/support/phone/journeys';

async function choose(field, option) {
  await tap(field);
  await fill('Search', option);
  await tap(new RegExp(`^(Use “)?${option}”?$`));
}

async function save() {
  await tap('Save');
  await see('Saved in campaign 2027');
}

test('25 m³/ha of slurry with 4 kg of N a cubic metre gives 100 kg/ha, and keeps its unit', async () => {
  await openFarm({ plots: [aPlot({ planting: { crop: 'grain-maize' } })] });
  await startRecord('Fertiliser');

  await tap('Product or manure');
  await fill('Search', 'slurry');
  await tap('Pig slurry');
  await fill('Dose', '25');
  expect(await see(/^100 N/)).toBeOnTheScreen();
  await tap('Method');
  await tap('Broadcast');
  await save();

  expect(await see('Pig slurry · 25 m³/ha')).toBeOnTheScreen();
});

test('a typed grade fills in the composition', async () => {
  await openFarm();
  await startRecord('Fertiliser');

  await choose('Product or manure', '12-8-17');
  await fill('Dose', '200');

  expect(await see('24 N · 16 P₂O₅ · 34 K₂O')).toBeOnTheScreen();
});

test('a harvest of 1.500 kg is saved only once the user says which number it is', async () => {
  const phone = await openFarm();
  await startRecord('Harvest');

  await fill('Amount harvested', '1.500');
  await tap('Save');
  expect(rowsOn(phone, 'records')).toEqual([]);
  await tap('1500 kg');
  await save();

  expect(rowsOn(phone, 'records')).toMatchObject([{ kg: '1500' }]);
});

test('phenology starts from the stage that was last seen', async () => {
  const lastSeen = { ...anIrrigation(), type: 'phenology', stageCode: '65', stageLabel: '' };
  const phone = await openFarm({ records: [lastSeen] });
  await startRecord('Phenology');

  await tap('Seen on 1 Jun 2027');
  await save();

  expect(rowsOn(phone, 'records').at(-1)).toMatchObject({ date: '2027-06-15', stageCode: '65' });
});

test('an open grazing is ended in one tap', async () => {
  const phone = await openFarm({ records: [aGrazing()] });

  await tap('Still grazing');
  await tap('Left today');

  expect(rowsOn(phone, 'records')).toMatchObject([{ endDate: '2027-06-15' }]);
});

test('a double tap saves a work record once', async () => {
  const phone = await openFarm();
  await startRecord('Work');
  await choose('Task', 'Tillage');

  await doubleTap('Save');

  expect(rowsOn(phone, 'records')).toMatchObject([{ task: 'tillage' }]);
});

test('the same job entered twice raises a warning', async () => {
  await openFarm({ records: [anIrrigation({ date: '2027-06-15' })] });

  for (const name of [/^750 m³/, 'Repeat', 'Save']) await tap(name);

  expect(await see('Already recorded?')).toBeOnTheScreen();
});

test('a record is deleted only after a question', async () => {
  const phone = await openFarm({ records: [anIrrigation()] });
  await tap(/^750 m³/);

  await tap('Delete');
  expect(rowsOn(phone, 'records')).toHaveLength(1);
  await tap('Delete');

  expect(await see('No records in campaign 2027')).toBeOnTheScreen();
});

test.each([
  ['type', 'Type', 'Harvest'],
  ['plot', 'Plot', 'South'],
])('the timeline filters by %s', async (_, chip, choice) => {
  await openFarm({
    plots: threePlots(),
    records: [anIrrigation(), aHarvest({ plotIds: ['south'] })],
  });

  await tap(chip);
  await tap(choice);

  expect(await see('12,000 kg')).toBeOnTheScreen();
  expect(screen.queryByText(/^750 m³/)).not.toBeOnTheScreen();
});

test('a plot’s page adds up its crop cycle', async () => {
  await openFarm({ records: [aTreatment(), aFertiliser(), anIrrigation()] });

  await tap('North');

  expect(shownText()).toMatch(
    /Harvest from 22 June.*Nitrogen \| 30.kg\/ha.*Water \| 300.m³\/ha.*1 of 2/,
  );
});

test.each([
  [
    'Non-chemical measure',
    'Pheromones · Moths',
    { choices: { Measure: 'Pheromones', Pest: 'Moths' } },
  ],
  [
    'Treated seed',
    'Dressing · 400 kg of seed',
    { texts: { 'Seed sown': '400', Product: 'Dressing' }, taps: ['Bought treated in Spain'] },
  ],
  [
    'Store treatment',
    'Wheat · Fumigant',
    {
      texts: {
        Description: 'Wheat',
        'Amount treated': '20',
        Product: 'Fumigant',
        'Product used': '1',
      },
      choices: { Pest: 'Weevils' },
      taps: ['Litres'],
    },
  ],
  [
    'Analysis',
    'Nutrients · Soil',
    { texts: { Laboratory: 'County lab' }, taps: ['Soil', 'Nutrients'] },
  ],
])('“More” records a %s', async (type, summary, { texts = {}, choices = {}, taps = [] }) => {
  await openFarm();
  await startRecord('More');
  await tap(type);

  for (const [label, text] of Object.entries(texts)) await fill(label, text);
  for (const [label, option] of Object.entries(choices)) await choose(label, option);
  for (const name of taps) await tap(name);
  await save();

  expect(await see(summary)).toBeOnTheScreen();
});

test('a farm of greenhouses has grazing only under “More”', async () => {
  await openFarm({ plots: [aPlot({ planting: { cover: 'greenhouse' } })] });

  await tap('Add record');
  expect(screen.queryByText('Grazing')).not.toBeOnTheScreen();
  await tap('More');

  expect(await see('Grazing')).toBeOnTheScreen();
});

test('a greenhouse is offered fertigation, though nobody marked it as irrigated', async () => {
  await openFarm({ plots: [aPlot({ planting: { cover: 'greenhouse', irrigated: false } })] });

  await tap('Add record');

  expect(screen.queryByText('Fertigation')).toBeOnTheScreen();
});
