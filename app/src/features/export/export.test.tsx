import { screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';

import {
  aFarm,
  aHarvest,
  anIrrigation,
  aPlot,
  aTreatment,
} from '../../../../test/support/builders';
import { launch, openFarm, rowsOn, seed } from '../../../../test/support/phone/app';
import { see, tap } from '../../../../test/support/phone/gestures';
import {
  clientFarms,
  launchOnFarm,
  linkedPhones,
  sharedFileOf,
  syncUnseen,
} from '../../../../test/support/phone/journeys';
import { openLocalData } from '../../database/localData';
import { writeFarmSync } from '../../database/queries/farmSyncs';
import { deleteRow } from '../../database/saveRow';

const readyForSiex = () => ({
  farms: [aFarm({ reaCode: 'ES370000000001', province: 37 })],
  plots: [aPlot({ sigpacRef: '37:70:0:0:503:51:1' })],
});

test('a PDF made offline says that the phone has unsent work', async () => {
  const { farmer } = await linkedPhones();
  farmer.network.goOffline();
  seed(farmer, { records: [aTreatment()] });
  await launchOnFarm(farmer);

  await tap('Export');
  await tap('Export and share');

  expect((await sharedFileOf(farmer)).name).toBe('la-vega-2027-cuaderno.pdf');
  expect(farmer.printer.printToPdf.mock.lastCall[0]).toMatch(
    /Última sincronización.*15 jun 2027.*sin enviar al servidor, incluidos aquí: 1/,
  );
});

test('a record that cannot go in the SIEX file is listed with what it lacks', async () => {
  await openFarm({ ...readyForSiex(), records: [anIrrigation()] });

  await tap('Export');
  await tap('SIEX');

  expect(await see('Needs: the irrigation system')).toBeOnTheScreen();
});

test('a harvest that goes in the SIEX file without its sale is said to', async () => {
  const forSeed = aHarvest({ buyer: 'Co-op', declarations: ['for-seed'] });
  const { farmer } = await linkedPhones({ ...readyForSiex(), records: [forSeed] });
  await launchOnFarm(farmer);

  for (const name of ['Export', 'SIEX']) await tap(name);

  expect(await see(/1 harvest goes without its sale/)).toBeOnTheScreen();
});

test('a deleted record goes in the SIEX file as a deletion', async () => {
  const { farmer } = await linkedPhones({ ...readyForSiex(), records: [aHarvest()] });
  deleteRow(openLocalData(farmer, farmer.user.id), 'records', rowsOn(farmer, 'records')[0]);
  await syncUnseen(farmer);
  await launchOnFarm(farmer);

  for (const name of ['Export', 'SIEX', 'Export and share']) await tap(name);

  const [local] = JSON.parse((await sharedFileOf(farmer)).content).CUADERNO;
  expect(local.ActividadesExplotacion.Cosecha).toMatchObject([{ Borrar: true }]);
});

test('the workbook is one tap more than the PDF', async () => {
  const phone = await openFarm({ records: [aHarvest({ lot: '3/12' })] });

  for (const name of ['Export', 'XLSX', 'Export and share']) await tap(name);

  const { name, content } = await sharedFileOf(phone);
  expect(name).toBe('la-vega-2027-cuaderno.xlsx');
  expect(strFromU8(unzipSync(content)['xl/sharedStrings.xml'])).toContain('3/12');
});

test.each([
  ['PDF', 'cuaderno.pdf'],
  ['XLSX', 'cuaderno.xlsx'],
  ['CSV', 'tratamiento.csv'],
  ['SIEX', 'siex.json'],
])('an advisor exports two farms of one name as %s, in a folder each', async (format, ending) => {
  const rows = clientFarms([{}, {}]);
  const farms = ['Ana', 'Luis'].map((holderName, index) =>
    aFarm({ id: rows.farms[index].id, holderName, reaCode: 'ES370000000001', province: 37 }),
  );
  const { advisor } = await linkedPhones({ ...rows, farms });
  launch(advisor);

  for (const name of ['Export', format, 'Export and share']) await tap(name);

  expect(Object.keys(unzipSync((await sharedFileOf(advisor)).content)).sort()).toEqual([
    `ana-la-vega/la-vega-2027-${ending}`,
    `luis-la-vega/la-vega-2027-${ending}`,
  ]);
});

test('a client that is left out of a SIEX export opens its check', async () => {
  const { advisor } = await linkedPhones(clientFarms([{}]));
  launch(advisor);

  for (const name of ['Export', 'SIEX', 'Export and share']) await tap(name);
  await tap(/The SIEX file needs/);

  expect(await see('Missing: full address, REA code')).toBeOnTheScreen();
});

test('a catalogue with no SIEX codes is named as the reason, and not the pest', async () => {
  await openFarm({ ...readyForSiex(), records: [aTreatment()] });

  await tap('Export');
  await tap('SIEX');

  expect(await see('The catalogue lacks SIEX codes')).toBeOnTheScreen();
  expect(screen.queryByText(/a pest from the list/)).toBeNull();
});

describe('a phone that starts offline with part of a farm', () => {
  async function launchWithPartOfFarm() {
    const { advisor } = await linkedPhones(clientFarms([{}, {}]));
    writeFarmSync(openLocalData(advisor, advisor.user.id).db, 'client-1', { isPartial: true });
    advisor.network.goOffline();
    launch(advisor);
  }

  test('does not export it', async () => {
    await launchWithPartOfFarm();

    await tap('Client 1');
    await tap('Export');

    expect(await see('The download has not finished')).toBeOnTheScreen();
    expect(screen.queryByText('Export and share')).toBeNull();
  });

  test('does not export it among many', async () => {
    await launchWithPartOfFarm();

    await tap('Export');

    expect(await see(/Only part of Client 1 is on this phone/)).toBeOnTheScreen();
    expect(screen.getByText('Export and share')).toBeDisabled();
  });
});

test('a register that the next campaign chosen lacks gives way to the treatments', async () => {
  const phone = await openFarm({ records: [aHarvest(), anIrrigation({ date: '2026-06-01' })] });

  for (const name of ['Export', 'CSV', 'Register', 'Harvest', '2026', 'Export and share'])
    await tap(name);

  expect((await sharedFileOf(phone)).name).toBe('la-vega-2026-tratamiento.csv');
});
