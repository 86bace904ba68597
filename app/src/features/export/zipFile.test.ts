import { strFromU8, unzipSync } from 'fflate';
import { randomBytes } from 'node:crypto';

import { createTestShareSheet } from '../../../../test/support/phone/shareSheet';
import { shareZip, ZipTooLargeError } from './zipFile';

const adding = (files) => async (zip) => {
  for (const file of files) await zip.add(file);
  return true;
};

test('large, empty and text files come out of the ZIP file as they went in', async () => {
  const sheet = createTestShareSheet();
  const large = randomBytes(700_001);
  const files = [
    { name: 'viña/a.pdf', content: large },
    { name: 'b.csv', content: '' },
    { name: 'c.csv', content: 'Oídio' },
  ];

  await shareZip(sheet, 'all', adding(files));

  const found = unzipSync(sheet.shareFile.mock.lastCall[0].content);
  expect(large.equals(found['viña/a.pdf'])).toBe(true);
  expect([strFromU8(found['b.csv']), strFromU8(found['c.csv'])]).toEqual(['', 'Oídio']);
});

test('a large file goes to the disk in small pieces', async () => {
  const sizes = [];
  const startFile = () => ({ write: ({ length }) => sizes.push(length), share: jest.fn() });

  await shareZip({ startFile }, 'all', adding([{ name: 'a', content: randomBytes(2_000_000) }]));

  expect(Math.max(...sizes)).toBeLessThan(200_000);
});

test('a ZIP file that was stopped is deleted, and not shared', async () => {
  const sheet = createTestShareSheet();

  await shareZip(sheet, 'all', async () => false);

  expect([sheet.discard.mock.calls.length, sheet.shareFile.mock.calls.length]).toEqual([1, 0]);
});

test('a full disk deletes the ZIP file, and is reported', async () => {
  const discard = jest.fn();
  const write = () => {
    throw new Error('No space left on device');
  };

  const sharing = shareZip(
    { startFile: () => ({ write, discard }) },
    'all',
    adding([{ name: 'a', content: 'a' }]),
  );

  await expect(sharing).rejects.toThrow('No space');
  expect(discard).toHaveBeenCalled();
});

test('a ZIP file that passes its limit is refused and deleted', async () => {
  const shareSheet = createTestShareSheet();
  async function fill(zip) {
    for (const name of ['one', 'two']) await zip.add({ name, content: new Uint8Array(600) });
    return true;
  }

  await expect(shareZip(shareSheet, 'pack', fill, 1000)).rejects.toThrow(ZipTooLargeError);

  expect(shareSheet.discard).toHaveBeenCalled();
  expect(shareSheet.shareFile).not.toHaveBeenCalled();
});
