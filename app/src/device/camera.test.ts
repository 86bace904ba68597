import { unreleased } from '../../../test/support/device/expoImageManipulator';
import { picker } from '../../../test/support/device/expoImagePicker';
import {
  handset,
  handsetKinds,
  leaveFile,
  namesOfFiles,
  switchHandset,
} from '../../../test/support/device/handset';
import { camera } from './camera';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../test/support/device/expoFileSystem'),
);
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('../../../test/support/device/expoImageManipulator'),
);
jest.mock('expo-image-picker', () =>
  jest.requireActual('../../../test/support/device/expoImagePicker'),
);

function aPicture() {
  const uri = leaveFile(handset.cache, JSON.stringify({ width: 3000, height: 4000 }));
  return { uri, width: 0, height: 0 };
}

test('a denied camera says so, and the gallery still works', async () => {
  picker.isCameraAllowed = false;
  picker.assets = [aPicture(), aPicture(), aPicture()];

  expect(await camera.takePicture()).toBe('denied');
  expect(await camera.pickFromGallery(2)).toHaveLength(2);
});

test('backing out of the camera gives no pictures', async () => {
  expect(await camera.takePicture()).toEqual([]);
});

test('a picture that outlived the app is handed over once', async () => {
  const assets = [aPicture()];
  picker.pending = { canceled: false, assets };

  expect([await camera.takePending(), await camera.takePending()]).toEqual([assets, []]);
});

test.each(handsetKinds)('a picture of unreported size is fitted to 1600 px on %j', async (kind) => {
  switchHandset(kind);

  expect(await camera.compress(aPicture())).toMatchObject({ width: 1200, height: 1600 });
});

test('compressing keeps no bitmap, and adds no file to the cache', async () => {
  await camera.compress(aPicture());

  expect(unreleased.size).toBe(0);
  expect(namesOfFiles()).toHaveLength(1);
});
