import { printedPdf } from '../../../test/support/device/expoPrint';
import { handsetKinds, namesOfFiles, switchHandset } from '../../../test/support/device/handset';
import { printer } from './printer';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../test/support/device/expoFileSystem'),
);
jest.mock('expo-print', () => jest.requireActual('../../../test/support/device/expoPrint'));

test.each(handsetKinds)('printing answers with the bytes of the PDF on %j', async (kind) => {
  switchHandset(kind);

  expect(await printer.printToPdf('<p>Cuaderno</p>')).toEqual(printedPdf);
});

test('printing leaves no copy of the notebook in the cache', async () => {
  await printer.printToPdf('<p>Cuaderno</p>');

  expect(namesOfFiles()).toEqual([]);
});
