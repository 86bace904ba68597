import { screen, waitFor } from '@testing-library/react-native';
import writeXlsxFile from 'write-excel-file/universal-single-thread';

import { districtCentre, districtEnclosures } from '../../dev/district/district';
import { aCooperative } from '../support/clientLists';
import { launch, openFarm, rowsOn, signedInPhone } from '../support/phone/app';
import { countTaps, press, see, tap, tapMap } from '../support/phone/gestures';

test('30 plots go on an empty farm in 37 taps, of a budget of 45', async () => {
  const fields = [12, 13, 15].flatMap((polygon) =>
    districtEnclosures
      .filter(({ sigpacRef }) => sigpacRef.startsWith(`23:60:0:0:${polygon}:`))
      .filter(({ declaredCrop }) => declaredCrop !== null)
      .slice(0, 10),
  );
  const phone = await openFarm({ plots: [] });
  phone.location.current.mockResolvedValue({ position: districtCentre, accuracyM: 5 });

  const taps = await countTaps(async () => {
    await tap('Add from map');
    await tap('Go to where I am');
    for (const { centre } of fields) await tapMap(centre);
    await see(/^30 fields/);
    await tap('Review and add');
    await see('What grows in 2027?');
    const questions = screen.getAllByText(/in the CAP claim of 2026$/);
    const choices = screen.getAllByRole('radio');
    const choicesEach = choices.length / questions.length;
    for (let first = 0; first < choices.length; first += choicesEach) await press(choices[first]);
    await tap('Add 30 plots');
    await see('30 plots added');
  });

  expect(taps).toBe(37);
  expect(new Set(rowsOn(phone, 'plots').map(({ name }) => name)).size).toBe(30);
  expect(rowsOn(phone, 'outlines')).toHaveLength(30);
  // The server logs an error if the test's end cuts off the large reply that brings them back.
  await waitFor(() =>
    expect(rowsOn(phone, 'outlines').filter(({ syncState }) => syncState !== 'synced')).toEqual([]),
  );
});

test('120 clients are set up in 4 taps, of a budget of 10', async () => {
  const phone = await signedInPhone({ email: 'advisor@example.com', role: 'advisor' });
  const sheets = aCooperative(120, 2).map(({ name, rows }) => ({ sheet: name, data: rows }));
  const bytes = new Uint8Array(await writeXlsxFile(sheets).toArrayBuffer());
  phone.documentPicker.pick.mockResolvedValue({
    name: 'socios.xlsx',
    size: bytes.length,
    read: async () => bytes,
  });
  launch(phone);

  const taps = await countTaps(async () => {
    for (const name of ['Import clients', 'Choose an Excel, CSV or map file']) await tap(name);
    await see('Import 120 clients');
    phone.network.goOffline();
    await tap('Import 120 clients');
    await see('120 clients imported');
  });

  const pickingTheFile = 1;
  expect(taps + pickingTheFile).toBe(4);
  const tables = ['farms', 'plots', 'people', 'machines'];
  expect(tables.map((table) => rowsOn(phone, table).length)).toEqual([120, 240, 120, 120]);
});
