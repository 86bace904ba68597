import { findFertiliserMaterial } from '@notebook/domain/codes/fertiliserMaterials';
import { bodyOf } from '@notebook/domain/values/saved';

import { aCampaign, anIrrigation, aPlot } from '../support/builders';
import { aRecipe, aSalt, fertigationRecords } from '../support/fertigation';
import { rowsOn } from '../support/phone/app';
import { countTaps, fill, see, shownText, tap } from '../support/phone/gestures';
import { openFarmWithCatalogue, startRecord, threePlots } from '../support/phone/journeys';

const irrigated = threePlots().map((plot) =>
  aPlot({ id: plot.id, name: plot.name, planting: { irrigated: true, irrigationSystem: 'drip' } }),
);

/** Offline, on 15 June, with three plots of 2.5 ha and a water source used before. */
async function openGreenhouse({ records = [], ...rows } = {}) {
  const phone = await openFarmWithCatalogue({
    plots: irrigated,
    recipes: [aRecipe({ plotIds: ['south'] }), aRecipe({ id: 'other', name: 'Rooting' })],
    records: [anIrrigation({ date: '2027-03-01' }), ...records],
    ...rows,
  });
  phone.network.goOffline();
  return phone;
}

const jobOn = (phone) => rowsOn(phone, 'records').filter(({ jobId }) => jobId);

async function save() {
  await tap('Save');
  await see('Saved in campaign 2027');
}

test('a day’s fertigation from a recipe takes 4 taps, of a budget of 5', async () => {
  const phone = await openGreenhouse();

  const taps = await countTaps(async () => {
    await startRecord('Fertigation');
    await tap('Fruit set');
    await save();
  });

  expect(taps).toBe(4);
  expect(jobOn(phone).map(({ m3, dose }) => m3 ?? dose)).toEqual(['40', '12.8', '8', '4', '1.6']);
});

test('a fortnight’s takes 5, and is one entry', async () => {
  const phone = await openGreenhouse();

  const taps = await countTaps(async () => {
    await startRecord('Fertigation');
    await tap('Fruit set');
    await tap('16–31 May');
    await see('Water, each day');
    await save();
  });

  expect(taps).toBe(5);
  expect(jobOn(phone)[0]).toMatchObject({
    date: '2027-05-16',
    endDate: '2027-05-31',
    plotIds: ['south'],
  });
  expect(await see('Fruit set · 640 m³ · 16–31 May')).toBeOnTheScreen();
});

test('the first one takes 14, with its recipe kept', async () => {
  const phone = await openGreenhouse({ recipes: [] });
  const { salts } = aRecipe();

  const taps = await countTaps(async () => {
    await startRecord('Fertigation');
    await tap('South');
    await fill('Water', '40');
    for (const { product, amount } of salts) {
      await tap('Add a fertiliser');
      await tap(product);
      await fill(product, amount);
    }
    await fill('Keep as a recipe', 'Fruit set');
    await save();
  });

  expect(taps).toBe(14);
  expect(rowsOn(phone, 'recipes').map(bodyOf)).toEqual([bodyOf(aRecipe({ plotIds: ['south'] }))]);
});

test('repeating a fortnight asks before it adds to a day that is recorded', async () => {
  const records = [
    ...fertigationRecords({ date: '2027-05-16', endDate: '2027-05-31', recipeName: 'Fruit set' }),
    anIrrigation({ id: 'by-hand', date: '2027-06-03' }),
  ];
  const phone = await openGreenhouse({ records });

  await tap('Fruit set · 640 m³ · 16–31 May');
  await tap('Repeat');
  await tap('Save');
  await see(/already have water or a fertigation for: 3 Jun/);
  await tap('Save anyway');

  await see('Fruit set · 600 m³ · 1–15 Jun');
  expect(jobOn(phone)).toHaveLength(10);
});

test('a dryland farm is not offered it', async () => {
  await openGreenhouse({ plots: threePlots() });

  await tap('Add record');

  await see('Irrigation');
  expect(shownText()).not.toMatch('Fertigation');
});

test('a finding on one salt opens that salt’s field, and the job keeps its other records', async () => {
  const salts = [
    aSalt('urea', '0.2'),
    { ...aSalt('potassium-sulphate', '0.3'), materialClass: null },
  ];
  const phone = await openGreenhouse({ records: fertigationRecords({ salts }) });
  const before = jobOn(phone).map(({ id }) => id);

  for (const name of [
    'Farm',
    'Check',
    /Sulphate of potash/,
    'Class of material',
    findFertiliserMaterial(14).name.en,
  ])
    await tap(name);
  await save();

  expect(jobOn(phone)).toMatchObject(
    before.map((id, index) => ({ id, ...(index > 0 && { materialClass: 14 }) })),
  );
});

test('a range over New Year is said to be saved in both campaigns', async () => {
  const days = { date: '2026-12-22', endDate: '2027-01-04' };
  await openGreenhouse({
    campaigns: [aCampaign({ year: 2026 }), aCampaign()],
    records: fertigationRecords({ ...days, recipeName: 'Winter' }),
  });

  await tap(/^Winter/);
  await tap('Edit');
  await fill('Notes', 'Cold');
  await tap('Save');

  expect(await see('Saved in campaigns 2026 and 2027')).toBeOnTheScreen();
});

test('a fertigation whose recipe was removed can be kept as one again', async () => {
  const records = fertigationRecords({ recipeName: 'Winter' });
  const phone = await openGreenhouse({ records, recipes: [] });

  await tap(/^Winter/);
  await tap('Edit');
  await fill('Keep as a recipe', 'Winter');
  await save();

  expect(rowsOn(phone, 'recipes')).toMatchObject([{ name: 'Winter', water: '40' }]);
});
