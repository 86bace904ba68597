import { screen, waitFor } from '@testing-library/react-native';

import { aCampaign, aFarm, aPlot, saved } from '../../../../test/support/builders';
import { aProduct } from '../../../../test/support/catalogue';
import { aRecipe } from '../../../../test/support/fertigation';
import { launch, seed, signedInPhone } from '../../../../test/support/phone/app';
import { fill, see, tap } from '../../../../test/support/phone/gestures';
import {
  advisorProfile,
  openFarmWithCatalogue,
  sharedFileOf,
  startRecord,
} from '../../../../test/support/phone/journeys';
import { newRecommendation } from '../../../../test/support/serverFarm';
import { aFertiliserItem, aPurchase } from '../../../../test/support/stock';

test('the assistant shows what is left, and goes on with a job that needs more', async () => {
  await openFarmWithCatalogue({
    products: [aProduct()],
    purchases: [aPurchase({ line: { amount: '0.5' } })],
  });

  await startRecord('Treatment');
  await tap(/^In the store: 0\.5\sl/);
  await fill('Dose', '1.5');
  await see(/and the store shows 0\.5\sl/);
  await tap('Next');

  expect(await see('Save')).toBeOnTheScreen();
});

test('a fertiliser that only the store knows is offered in the picker', async () => {
  const item = aFertiliserItem({ name: 'Coop mix 9-18-27' });
  await openFarmWithCatalogue({ purchases: [aPurchase({ line: { item } })] });

  await startRecord('Fertiliser');
  await tap('Product or manure');
  await tap(/In the store: 20\skg/);

  expect(await screen.findByDisplayValue('27')).toBeOnTheScreen();
});

test('the fertiliser form says that a dose needs more than is left', async () => {
  const item = aFertiliserItem({ name: 'Coop mix 9-18-27' });
  await openFarmWithCatalogue({ purchases: [aPurchase({ line: { item } })] });

  await startRecord('Fertiliser');
  await tap('Product or manure');
  await tap(/In the store: 20\skg/);
  await fill('Dose', '100');

  expect(await see(/needs 250\skg.*the store shows 20\skg/)).toBeOnTheScreen();
});

test('the shopping list is shared as text', async () => {
  const phone = await openFarmWithCatalogue({
    purchases: [aPurchase({ line: { amount: '1' } })],
    recommendations: [saved(newRecommendation().body)],
  });

  for (const name of ['Farm', 'Store', 'Shopping list', 'Share the list']) await tap(name);

  await waitFor(() =>
    expect(phone.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/^Shopping list · La Vega\n- Sample 25 EC · No\.\sES-00000: 2\.75\sl$/),
    ),
  );
});

test('the balance is one of the CSV files of a farm with a store', async () => {
  const phone = await openFarmWithCatalogue({ purchases: [aPurchase()] });

  for (const name of ['Export', 'CSV', 'Register', 'Store balance', 'Export and share'])
    await tap(name);

  expect((await sharedFileOf(phone)).content).toContain(
    'Sample 25 EC;Fitosanitario;ES-00000;l;0;20',
  );
});

test('the work list leads an advisor to a lot that expires soon', async () => {
  const phone = await signedInPhone(advisorProfile);
  phone.network.goOffline();
  const purchases = [aPurchase({ line: { lot: 'L7', expiry: '2027-07-01' } })];
  seed(phone, { farms: [aFarm()], campaigns: [aCampaign()], plots: [aPlot()], purchases });
  launch(phone);

  await tap('Work list');
  await tap('1 product in the store needs a look');

  expect(await see(/^Lot L7 expires on 1 Jul/)).toBeOnTheScreen();
});

test('the fertigation form says that a salt needs more than is left', async () => {
  const recipe = aRecipe();
  const item = aFertiliserItem({ name: recipe.salts[0].product });
  await openFarmWithCatalogue({
    plots: [aPlot({ planting: { irrigated: true } })],
    recipes: [recipe],
    purchases: [aPurchase({ line: { item, amount: '1' } })],
  });

  await startRecord('Fertigation');
  await tap('Fruit set');

  expect(await see(/the store shows 1\skg/)).toBeOnTheScreen();
});
