import writeXlsxFile from 'write-excel-file/universal-single-thread';

import { aSheet } from '../../../../../test/support/clientLists';
import { launch, signedInPhone } from '../../../../../test/support/phone/app';
import { see, tap } from '../../../../../test/support/phone/gestures';

test('a workbook with a sheet for each member says why it gives no clients', async () => {
  const phone = await signedInPhone({ email: 'advisor@example.com', role: 'advisor' });
  const sheets = [
    aSheet('Ana Gil', 'Parcela;Superficie;Cultivo', 'El Soto;2;olivo'),
    aSheet('Luis Mora', 'Parcela;Superficie;Cultivo', 'La Loma;4;cebada'),
  ].map(({ name, rows }) => ({ sheet: name, data: rows }));
  const bytes = new Uint8Array(await writeXlsxFile(sheets).toArrayBuffer());
  phone.documentPicker.pick.mockResolvedValue({
    name: 'socios.xlsx',
    size: bytes.length,
    read: async () => bytes,
  });
  launch(phone);

  for (const name of ['Import clients', 'Choose an Excel, CSV or map file']) await tap(name);

  expect(await see(/A sheet’s name is not read as its holder/)).toBeOnTheScreen();
});
