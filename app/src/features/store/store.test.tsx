import { aTreatment } from '../../../../test/support/builders';
import { aProduct } from '../../../../test/support/catalogue';
import { launch, openFarm, rowsOn } from '../../../../test/support/phone/app';
import {
  countTaps,
  fill,
  goBack,
  pickDay,
  see,
  tap,
} from '../../../../test/support/phone/gestures';
import { openFarmWithCatalogue } from '../../../../test/support/phone/journeys';
import { anItem, aPurchase } from '../../../../test/support/stock';

async function openStore() {
  await tap('Farm');
  await tap('Store');
}

test('a purchase from the last supplier takes 7 taps from Farm home, offline', async () => {
  const earlier = aPurchase({
    supplier: 'Agro Sur',
    line: { item: anItem({ code: '', name: 'Soap' }) },
  });
  const phone = await openFarmWithCatalogue({
    products: [aProduct({ measure: 'l' })],
    purchases: [earlier],
  });
  phone.network.goOffline();

  const taps = await countTaps(async () => {
    await openStore();
    await tap('Add purchase');
    await tap('Add product');
    await fill('Search', 'sample');
    await tap('Sample 25 EC');
    await fill('Amount', '12,5');
    await tap('Agro Sur');
    await tap('Save');
  });

  await see('12.5 l');
  expect(rowsOn(phone, 'purchases').find(({ id }) => id !== earlier.id)).toMatchObject({
    supplier: 'Agro Sur',
    lines: [{ item: anItem(), amount: '12.5' }],
  });
  expect(taps).toBe(7);
});

test('an invoice of a typed product and a fertiliser outlives a kill of the app', async () => {
  const phone = await openFarm();
  await openStore();
  await tap('Add purchase');
  await tap('Save');
  await see('Add at least one product or fertiliser.');
  await tap('Add product');
  await fill('Search', 'Old can');
  await tap('Add “Old can” as typed');
  await fill('Amount', '2');
  await tap('Litres');
  await tap('Add fertiliser');
  await tap(/^Urea 46/);
  await fill('Amount', '500');

  launch(phone);
  await tap('La Vega');
  await tap(/Not saved yet: Purchase/);
  await tap('Save');

  expect(rowsOn(phone, 'purchases')[0].lines).toMatchObject([
    { item: { kind: 'product', name: 'Old can', measure: 'l' }, amount: '2' },
    { item: { kind: 'fertiliser', measure: 'kg' }, amount: '500' },
  ]);
});

test('what is left follows a corrected purchase, a count, and the count’s deletion', async () => {
  await openFarm({ purchases: [aPurchase()], records: [aTreatment()] });
  await openStore();
  await tap('16.25 l');

  await tap('Purchase');
  await tap('Edit');
  await fill('Amount', '25');
  await tap('Save');
  await see('25 l');
  await goBack();
  await see('Balance 21.25 l');

  await tap('Count what is left');
  await fill('Sample 25 EC', '14');
  await tap('Save');
  await tap('−7.25 l');
  await tap('Delete');
  await see('Delete this count?');
  await tap('Delete');

  expect(await see('21.25 l')).toBeOnTheScreen();
});

test('a count cannot be dated ahead of today', async () => {
  const phone = await openFarm({ purchases: [aPurchase()] });
  await openStore();
  await tap('Count the store');
  await fill('Sample 25 EC', '14');
  await pickDay('Date', '2027-12-01');
  await tap('Save');

  await see('Choose today or an earlier day.');
  expect(rowsOn(phone, 'stock_counts')).toEqual([]);
});
