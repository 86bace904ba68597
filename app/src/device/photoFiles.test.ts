import { handset, namesOfFiles, switchHandset } from '../../../test/support/device/handset';
import { createPhotoFiles } from './photoFiles';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../test/support/device/expoFileSystem'),
);
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => crypto.subtle.digest(algorithm, bytes),
}));

const abc = new Uint8Array([97, 98, 99]);

test('a photo is kept under its SHA-256', async () => {
  const sha256 = await createPhotoFiles().write(abc);

  expect(sha256).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
  expect(await createPhotoFiles().read(sha256)).toEqual(abc);
});

test('a photo can be removed twice', async () => {
  const photoFiles = createPhotoFiles();
  const sha256 = await photoFiles.write(abc);

  photoFiles.remove(sha256);
  photoFiles.remove(sha256);

  expect(photoFiles.uriOf(sha256)).toBeNull();
});

test.each(['android', 'ios'])(
  'a photo that does not fit fails and leaves no part on %s',
  async (os) => {
    switchHandset({ os });
    handset.freeBytes = 2;

    await expect(createPhotoFiles().write(abc)).rejects.toThrow();

    expect(namesOfFiles()).toEqual([]);
  },
);
