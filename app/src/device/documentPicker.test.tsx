import { Platform } from 'react-native';

import { chooseDocument } from '../../../test/support/device/expoDocumentPicker';
import { switchHandset } from '../../../test/support/device/handset';
import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker', () =>
  jest.requireActual('../../../test/support/device/expoDocumentPicker'),
);
jest.mock('expo-file-system', () =>
  jest.requireActual('../../../test/support/device/expoFileSystem'),
);

test.each([
  ['a build', false],
  ['Expo Go', true],
])('a picked file can be read in %s', async (_app, isExpoGo) => {
  switchHandset({ os: Platform.OS, isExpoGo });
  const bytes = new Uint8Array([1, 2, 3]);
  chooseDocument.mockReturnValueOnce({ name: 'parcelas.csv', bytes });

  const picked = await documentPicker.pick();

  expect(picked).toMatchObject({ name: 'parcelas.csv', size: 3 });
  expect(await picked.read()).toEqual(bytes);
});

test('backing out picks nothing', async () => {
  expect(await documentPicker.pick()).toBeNull();
});
