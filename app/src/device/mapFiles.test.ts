import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { handset, namesOfFiles } from '../../../test/support/device/handset';
import { createMapFiles } from './mapFiles';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../test/support/device/expoFileSystem'),
);

const picture = new Uint8Array([1, 2, 3]);

test('a picture is kept in the cache, which no backup holds', async () => {
  createMapFiles().write('a.jpg', picture);

  expect(readdirSync(join(handset.cache, 'map'))).toEqual(['a.jpg']);
  expect(createMapFiles().list()).toMatchObject([{ name: 'a.jpg', size: 3 }]);
  expect(await createMapFiles().read('a.jpg')).toEqual(picture);
});

test('a cache that the system emptied reads as empty', async () => {
  const files = createMapFiles();
  files.write('a.jpg', picture);

  rmSync(join(handset.cache, 'map'), { recursive: true });

  expect(files.list()).toEqual([]);
  expect(await files.read('a.jpg')).toBeNull();
});

test('all pictures can be removed, twice', () => {
  const files = createMapFiles();
  files.write('a.jpg', picture);

  files.removeAll();
  files.removeAll();

  expect(namesOfFiles()).toEqual([]);
});
