import { screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';

import {
  aFarm,
  aHarvest,
  anIrrigation,
  aPlot,
  aTreatment,
} from '../../../../test/support/builders';
import { launch, openFarm, seed } from '../../../../test/support/phone/app';
import { see, tap } from '../../../../test/support/phone/gestures';
import {
  clientFarms,
  launchOnFarm,
  linkedPhones,
  sharedFileOf,
} from '../../../../test/support/phone/journeys';
import { openLocalData } from '../../database/localData';
import { writeFarmSync } from '../../database/queries/farmSyncs';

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

test('the workbook is one tap more than the PDF', async () => {
  const phone = await openFarm({ records: [aHarvest({ lot: '3/12' })] });

  for (const name of ['Export', 'XLSX', 'Export and share']) await tap(name);

  const { name, content } = await sharedFileOf(phone);
  expect(name).toBe('la-vega-2027-cuaderno.xlsx');
  expect(strFromU8(unzipSync(content)['xl/sharedStrings.xml'])).toContain('3/12');
});

test('a client that is left out of a SIEX export opens its check', async () => {
  const { advisor } = await linkedPhones(clientFarms([{}]));
  launch(advisor);

  for (const name of ['Export', 'SIEX', 'Export and share']) await tap(name);
  await tap('The SIEX file needs these details of the farm: province, REA code.');

  expect(await see('Missing: province, REA code')).toBeOnTheScreen();
});

test('a catalogue with no SIEX codes is named as the reason, and not the pest', async () => {
  await openFarm({ ...readyForSiex(), records: [aTreatment()] });

  await tap('Export');
  await tap('SIEX');

  expect(await see('The catalogue lacks SIEX codes')).toBeOnTheScreen();
  expect(screen.queryByText(/a pest from the list/)).not.toBeOnTheScreen();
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
    expect(screen.queryByText('Export and share')).not.toBeOnTheScreen();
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
