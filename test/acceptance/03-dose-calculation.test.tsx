import { rowsOn } from '../support/phone/app';
import { see, tap } from '../support/phone/gestures';
import { openFarmWithCatalogue, typeDose } from '../support/phone/journeys';

test('1.5 l/ha on 2.5 ha comes to 3.75 l, and is saved', async () => {
  const phone = await openFarmWithCatalogue();

  await typeDose('1.5');
  expect(await see('3.75 l')).toBeOnTheScreen();
  await tap('Next');
  await tap('Save');

  expect(await see('Sample 25 EC · 1.5 l/ha')).toBeOnTheScreen();
  expect(rowsOn(phone, 'records')).toMatchObject([
    { areaHa: '2.5', lines: [{ totalProduct: '3.75' }] },
  ]);
});
