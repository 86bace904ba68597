import { shareAsync } from 'expo-sharing';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import { shareSheet } from './shareSheet';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../test/support/device/expoFileSystem'),
);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function pathOfShared(name: string, content: string) {
  await shareSheet.shareFile({ name, mimeType: 'text/csv', content });
  return fileURLToPath(shareAsync.mock.lastCall[0]);
}

test('a shared file keeps its name, less what a file system refuses', async () => {
  expect(basename(await pathOfShared('Viña 1/2 [norte].csv', ''))).toBe('Viña 1-2 -norte-.csv');
});

test('sharing under the same name again hands over the new content', async () => {
  await pathOfShared('cuaderno.csv', 'Mildiu y botritis');

  expect(readFileSync(await pathOfShared('cuaderno.csv', 'Oídio'), 'utf8')).toBe('Oídio');
});

test('a file written piece by piece is shared whole, with nothing of one that a kill cut short', async () => {
  const start = () => shareSheet.startFile({ name: 'todo.zip', mimeType: 'application/zip' });
  start().write(Buffer.from('An earlier and longer one'));

  const file = start();
  for (const piece of ['Mil', 'diu']) file.write(Buffer.from(piece));
  await file.share();

  const path = fileURLToPath(shareAsync.mock.lastCall[0]);
  expect([basename(path), readFileSync(path, 'utf8')]).toEqual(['todo.zip', 'Mildiu']);
});
