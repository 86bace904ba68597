import {
  aFertiliser,
  aMachine,
  anIrrigation,
  aPerson,
  aTreatment,
  aUse,
  saved,
} from '../support/builders';
import { aProduct } from '../support/catalogue';
import { aTrap, aTrapCount } from '../support/fieldBuilders';
import { launch, rowsOn, seed, signedInPhone } from '../support/phone/app';
import { countTaps, fill, see, tap } from '../support/phone/gestures';
import {
  advisorProfile,
  clientFarms,
  openFarmWithCatalogue,
  startRecord,
  threePlots,
} from '../support/phone/journeys';
import { newRecommendation } from '../support/serverFarm';

const uses = [aUse({ maxApps: 5 }), aUse({ pest: 'rust' })];
const products = [aProduct({ uses }), aProduct({ regNo: 'ES-00001', name: 'Second 10 SC', uses })];
const usedBefore = { date: '2027-03-01', applicatorId: 'applicator', machineId: 'sprayer' };

/** Offline, with three plots, and an applicator, a machine and a water source used before. */
async function openUsedFarm(rows = {}) {
  const records = [aTreatment(usedBefore), anIrrigation()];
  const phone = await openFarmWithCatalogue({
    products,
    plots: threePlots(),
    people: [aPerson()],
    machines: [aMachine()],
    records,
    ...rows,
  });
  phone.network.goOffline();
  return phone;
}

async function addProduct(name) {
  await tap(name);
  await tap('aphids');
  await fill('Dose', '1.2');
  await tap('Next');
}

async function startTreatmentOnSouth() {
  await startRecord('Treatment');
  await tap('South');
  await tap('Next');
  await addProduct('Sample 25 EC');
}

async function save() {
  await tap('Save');
  await see('Saved in campaign 2027');
}

test('a treatment with one product takes 8 taps, of a budget of 10', async () => {
  const phone = await openUsedFarm();

  const taps = await countTaps(() => startTreatmentOnSouth().then(save));

  expect(taps).toBe(8);
  expect(rowsOn(phone, 'records').at(-1)).toMatchObject({
    applicatorId: 'applicator',
    machineId: 'sprayer',
    tankVolumeL: '500',
  });
});

test('a further product takes 4', async () => {
  await openUsedFarm();
  await startTreatmentOnSouth();

  const taps = await countTaps(() =>
    tap('Add another product').then(() => addProduct('Second 10 SC')),
  );

  expect(taps).toBe(4);
  expect(await see('Step 5 of 5 · Review')).toBeOnTheScreen();
});

test('repeating a treatment takes 3, of a budget of 4', async () => {
  await openUsedFarm();

  const taps = await countTaps(async () => {
    await tap('Sample 25 EC · 1.5 l/ha');
    await tap('Repeat');
    await save();
  });

  expect(taps).toBe(3);
});

test('confirming a recommendation takes 3, of a budget of 4', async () => {
  await openUsedFarm({ recommendations: [saved(newRecommendation().body)] });

  const taps = await countTaps(async () => {
    await tap('Apply by 20 June');
    await tap('I have applied it');
    await save();
  });

  expect(taps).toBe(3);
});

test('an irrigation takes 5, of a budget of 6', async () => {
  await openUsedFarm();

  const taps = await countTaps(async () => {
    await startRecord('Irrigation');
    await tap('South');
    await fill('Water', '400');
    await save();
  });

  expect(taps).toBe(5);
});

test('one alert to 40 vineyards takes 4, of a budget of 8', async () => {
  const phone = await signedInPhone(advisorProfile);
  phone.network.goOffline();
  seed(phone, clientFarms([...Array(40).fill({ crop: 'wine-grape' }), { crop: 'barley' }]));
  launch(phone);

  const taps = await countTaps(async () => {
    await tap('Notify');
    await tap('Wine grape (40)');
    await fill('Message', 'Mildew risk');
    await tap('Send');
  });

  expect(taps).toBe(4);
  expect(rowsOn(phone, 'messages').filter(({ isAlert }) => isAlert)).toHaveLength(40);
});

test('a fertiliser as a total takes 8 taps, one more than by the hectare', async () => {
  const phone = await openFarmWithCatalogue({
    plots: threePlots(),
    records: [aFertiliser({ product: 'Potash', n: '0' })],
  });

  const taps = await countTaps(async () => {
    await startRecord('Fertiliser');
    for (const name of ['South', 'Product or manure', 'Potash', 'In total']) await tap(name);
    await fill('Amount on these plots', '700');
    await tap('Save');
    await see('Saved in campaign 2027');
  });

  expect(taps).toBe(8);
  expect(rowsOn(phone, 'records').at(-1).typedAmount).toEqual({ value: '700', per: 'total' });
});

const advisedUntil = (until) => saved({ ...newRecommendation().body, until });

test('two recommendations take one line, and confirming one takes 4 taps, of a budget of 4', async () => {
  await openFarmWithCatalogue({
    products: [aProduct({ uses: [aUse({ maxApps: 5 })] })],
    plots: threePlots(),
    people: [aPerson()],
    machines: [aMachine()],
    records: [aTreatment({ date: '2027-03-01', applicatorId: 'applicator', machineId: 'sprayer' })],
    recommendations: [advisedUntil('2027-06-25'), advisedUntil('2027-06-20')],
  });
  await see('2 open recommendations');

  const taps = await countTaps(async () => {
    for (const name of ['Apply by 20 June', 'Apply by 25 June', 'I have applied it', 'Save'])
      await tap(name);
    await see('Saved in campaign 2027');
  });

  expect(taps).toBe(4);
});

test('two traps over their threshold take one line, which leads to them all', async () => {
  await openFarmWithCatalogue({
    traps: [aTrap(), aTrap({ id: 'well', name: 'Well trap', pest: 'Moth' })],
    trap_counts: [aTrapCount({ count: 31 }), aTrapCount({ trapId: 'well', count: 40 })],
  });

  await tap('2 traps are over their threshold');

  expect(await see('Well trap')).toBeOnTheScreen();
});
