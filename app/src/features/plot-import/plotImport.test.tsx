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
    'Choose an Excel, CSV or map file',
    'Import 1 plot',
    'Import plots',
    'Choose an Excel, CSV or map file',
  ])
    await tap(name);

  expect(await screen.findByLabelText('Import 0 plots')).toBeDisabled();
  expect(rowsOn(phone, 'plots')).toMatchObject([
    { name: 'Cañada', plantings: [{ areaHa: '2.5', crop: 'oil-olive' }] },
  ]);
});

async function paste(...lines: string[]) {
  await openImport();
  await fill('Or paste the cells', lines.join('\n'));
  await tap('Read the list');
}

test('an unknown crop holds back only its own rows, and is chosen once for them all', async () => {
  const phone = await openFarm({ plots: [] });
  await paste('Name;Area;Crop', 'Top;1;zzz', 'Bottom;2;zzz', 'Side;3;oats');

  for (const name of ['Import 1 plot', 'Crop for “zzz”', 'Barley', 'Import 2 plots'])
    await tap(name);

  const crops = rowsOn(phone, 'plots').map(({ plantings }) => plantings[0].crop);
  expect(crops.sort()).toEqual(['barley', 'barley', 'oats']);
});

test('a column that was ignored can be said to be the area, and a row can be skipped', async () => {
  const phone = await openFarm({ plots: [] });
  await paste('Name;Crop;Sup. SIGPAC;Mine', 'Top;oats;9;2', 'Bottom;oats;9;3');

  for (const name of ['Columns', 'Mine', 'Area', 'Import Bottom', 'Import 1 plot']) await tap(name);

  expect(rowsOn(phone, 'plots')).toMatchObject([{ name: 'Top', plantings: [{ areaHa: '2' }] }]);
});

test('a second crop follows the first on one plot', async () => {
  const phone = await openFarm({ plots: [] });
  await paste(
    'Nombre;Superficie;Cultivo;Fecha inicio;Fecha fin',
    'Vega;2;cebada;01/11/2026;15/06/2027',
    'Vega;2;maíz;20/06/2027;30/11/2027',
  );

  await tap('Import 1 plot');

  expect(rowsOn(phone, 'plots')).toMatchObject([
    { firstPlantedOn: '2026-11-01', plantings: [{ crop: 'barley' }, { from: '2027-06-20' }] },
  ]);
});

test('a file over 5 MB is refused before it is read', async () => {
  const phone = await openFarm();
  phone.documentPicker.pick.mockResolvedValue({ name: 'huge.xlsx', size: 5_000_001 });
  await openImport();

  await tap('Choose an Excel, CSV or map file');

  expect(await see(/up to 5,000 plots and 5 MB/)).toBeOnTheScreen();
});

const twoHolders = [
  'Holder;NIF;Name;Area;Crop',
  'Ana Gil;00000001R;Top;1;oats',
  'Luis Paz;00000002W;Top;2;oats',
  ';;Bottom;3;oats',
];

test('a list with two holders asks whose plots go into the farm', async () => {
  const phone = await openFarm({ plots: [] });
  await paste(...twoHolders);

  for (const name of ['Luis Paz', 'Import 2 plots']) await tap(name);

  expect(
    rowsOn(phone, 'plots')
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['Bottom', 'Top']);
});

test('each holder can get their own farm instead, and one with a wrong NIF once it is typed again', async () => {
  const phone = await openFarm({ plots: [] });
  await paste(...twoHolders, 'Eva Sol;00000003X;Side;1;oats');

  for (const name of ['Give each their own farm', 'Import 2 clients']) await tap(name);
  await see('Import 0 clients');
  await tap(/^Holder’s NIF “00000003X” is not valid/);
  await fill('Holder’s NIF', '00000003A');
  for (const name of ['Done', 'Import 1 client']) await tap(name);
  await see('1 client imported');

  expect([rowsOn(phone, 'farms').length, rowsOn(phone, 'plots').length]).toEqual([4, 4]);
});
