import { screen } from '@testing-library/react-native';

import { openFarm, rowsOn } from '../../../../test/support/phone/app';
import { fill, see, tap } from '../../../../test/support/phone/gestures';

async function openImport() {
  for (const name of ['Farm', 'Plots', 'Import plots']) await tap(name);
}

test('a list from Spanish Excel, imported twice, gives one plot of 2.5 ha', async () => {
  const phone = await openFarm({ plots: [] });
  const bytes = Buffer.from('Cañada;2,50;olivo\r\n', 'latin1');
  phone.documentPicker.pick.mockResolvedValue({
    name: 'parcelas.csv',
    size: bytes.length,
    read: async () => bytes,
  });
  await openImport();

  for (const name of [
    'Choose an Excel or CSV file',
    'Import 1 plot',
    'Import plots',
    'Choose an Excel or CSV file',
  ])
    await tap(name);

  expect(await screen.findByLabelText('Import 0 plots')).toBeDisabled();
  expect(rowsOn(phone, 'plots')).toMatchObject([
    { name: 'Cañada', plantings: [{ areaHa: '2.5', crop: 'oil-olive' }] },
  ]);
});

test('an unknown crop is chosen once for all its rows', async () => {
  const phone = await openFarm({ plots: [] });
  await openImport();
  await fill('Or paste the cells', 'Name\tArea\tCrop\nTop\t1\tgrain\nBottom\t2\tgrain');
  await tap('Read the list');

  for (const name of ['Crop for “grain” (2 plots)', 'Barley', 'Import 2 plots']) await tap(name);

  expect(rowsOn(phone, 'plots').map(({ plantings }) => plantings[0].crop)).toEqual([
    'barley',
    'barley',
  ]);
});

test('a file over 5 MB is refused before it is read', async () => {
  const phone = await openFarm();
  phone.documentPicker.pick.mockResolvedValue({ name: 'huge.xlsx', size: 5_000_001 });
  await openImport();

  await tap('Choose an Excel or CSV file');

  expect(await see(/up to 5,000 plots and 5 MB/)).toBeOnTheScreen();
});
