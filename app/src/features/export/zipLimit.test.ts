import { createTestShareSheet } from '../../../../test/support/phone/shareSheet';
import { shareZip, ZipTooLargeError } from './zipFile';

test('a ZIP that passes its limit is refused and deleted', async () => {
  const shareSheet = createTestShareSheet();
  async function fill(zip) {
    for (const name of ['one', 'two']) await zip.add({ name, content: new Uint8Array(600) });
    return true;
  }

  await expect(shareZip(shareSheet, 'pack', fill, 1000)).rejects.toThrow(ZipTooLargeError);

  expect(shareSheet.discard).toHaveBeenCalled();
  expect(shareSheet.shareFile).not.toHaveBeenCalled();
});
