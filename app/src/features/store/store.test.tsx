import { screen, waitFor } from '@testing-library/react-native';

import { setRole } from '../../../../server/src/database/queries/members';
import { aCampaign, aTreatment } from '../../../../test/support/builders';
import { aProduct } from '../../../../test/support/catalogue';
import { newPdf } from '../../../../test/support/papers';
import { launch, openFarm, rowsOn } from '../../../../test/support/phone/app';
import {
  countTaps,
  fill,
  goBack,
  pickDay,
  see,
  tap,
} from '../../../../test/support/phone/gestures';
import {
  launchOnFarm,
  linkedPhones,
  openFarmWithCatalogue,
  syncUnseen,
} from '../../../../test/support/phone/journeys';
import { anItem, aPurchase } from '../../../../test/support/stock';
import { openLocalData } from '../../database/localData';
import { updateRow } from '../../database/saveRow';
import { wordsIn } from '../../i18n/useWords';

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
  await fill('Amount', '0,5');
  await tap('Tonnes');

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

test('a purchase cannot be moved into a closed campaign', async () => {
  const campaigns = [aCampaign({ year: 2026, status: 'closed' }), aCampaign()];
  const phone = await openFarm({ campaigns, purchases: [aPurchase()] });
  await openStore();
  for (const name of ['20 l', 'Purchase', 'Edit']) await tap(name);
  await pickDay('Date', '2026-05-01');
  await tap('Save');

  await see('Campaign 2026 is closed. Choose a day outside it.');
  expect(rowsOn(phone, 'purchases')).toMatchObject([{ date: '2027-05-01' }]);
});

test('deleting a purchase shows what was used beyond the others', async () => {
  const first = aPurchase({ date: '2027-04-01', line: { amount: '1' } });
  await openFarm({ purchases: [first, aPurchase()], records: [aTreatment()] });
  await openStore();
  for (const name of ['17.25 l', '+20 l', 'Delete']) await tap(name);
  await see('Delete this purchase?');
  await tap('Delete');

  expect(await see('2.75 l short')).toBeOnTheScreen();
});

test('an invoice’s PDF is kept with its purchase', async () => {
  const purchase = aPurchase();
  const phone = await openFarm({ purchases: [purchase] });
  const { bytes } = newPdf();
  const file = { name: 'F-1.pdf', size: bytes.length, read: async () => bytes };
  phone.documentPicker.pick.mockResolvedValue(file);
  await openStore();
  for (const name of ['Purchases', 'Sample 25 EC', 'Edit', 'PDF']) await tap(name);
  await see('F-1');
  await waitFor(() => expect(screen.getByLabelText('Save')).toBeEnabled());
  await tap('Save');

  expect(rowsOn(phone, 'papers')).toMatchObject([
    { kind: 'invoice', subject: { table: 'purchases', id: purchase.id } },
  ]);
});

test.each([
  ['worker', true],
  ['guest', false],
])('a %s reads the owner’s purchase, and cannot change it', async (role, mayAdd) => {
  const { server, advisor: phone } = await linkedPhones({ purchases: [aPurchase()] });
  setRole(server.db, 'farm', phone.user.id, role, role === 'guest' ? '2027-06-30' : null);
  await syncUnseen(phone);
  await launchOnFarm(phone);
  await openStore();
  await tap('20 l');
  await see('In and out');
  expect(screen.queryAllByText('Count what is left').length > 0).toBe(mayAdd);

  await tap('Purchase');
  await see('1 May 2027');
  expect(screen.queryByText(/^(Edit|Delete)$/)).not.toBeOnTheScreen();
});

test('two corrections of one purchase are shown side by side', async () => {
  const { farmer, advisor } = await linkedPhones({ purchases: [aPurchase()] });
  for (const [phone, amount] of [
    [advisor, '25'],
    [farmer, '22'],
  ]) {
    const [purchase] = rowsOn(phone, 'purchases');
    const lines = [{ ...purchase.lines[0], amount }];
    updateRow(openLocalData(phone, phone.user.id), 'purchases', purchase, { lines });
    await syncUnseen(phone);
  }
  await launchOnFarm(farmer);
  await openStore();
  for (const name of ['Purchases', 'Sample 25 EC', wordsIn.en.t('sync.conflictTitle')])
    await tap(name);

  expect(await see('25 l')).toBeOnTheScreen();
  expect(await see('22 l')).toBeOnTheScreen();
});
