import { waitFor } from '@testing-library/react-native';
import writeXlsxFile from 'write-excel-file/universal-single-thread';

import { aCooperative } from '../support/clientLists';
import { launch, rowsOn, signedInPhone } from '../support/phone/app';
import { countTaps, see, tap } from '../support/phone/gestures';

test('120 clients are set up in 4 taps, of a budget of 10, and reach the server', async () => {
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
    for (const name of ['Import clients', 'Choose an Excel, CSV or map file', 'Import 120 clients'])
      await tap(name);
    await see('120 clients imported');
  });

  const pickingTheFile = 1;
  expect(taps + pickingTheFile).toBe(4);
  const tables = ['farms', 'plots', 'people', 'machines'];
  expect(tables.map((table) => rowsOn(phone, table).length)).toEqual([120, 240, 120, 120]);
  await waitFor(
    () =>
      expect(
        rowsOn(phone, 'machines').filter(({ syncState }) => syncState !== 'synced'),
      ).toHaveLength(0),
    { timeout: 100_000, interval: 1000 },
  );
}, 180_000);
