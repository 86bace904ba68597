import { fitPhotoSize } from '@notebook/domain/photos/photo';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { Camera, Jpeg, PickedPicture } from '../services/photos';
import { readAndDelete } from './files';

export const camera: Camera = {
  async takePicture() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return 'denied';
    return picturesIn(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
  },
  // The system's picker hands over only what the user chose, so it needs no permission.
  async pickFromGallery(limit) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });
    return picturesIn(result);
  },
  async takePending() {
    const result = await ImagePicker.getPendingResultAsync();
    return result !== null && 'assets' in result ? picturesIn(result) : [];
  },
  compress,
};

function picturesIn(result: ImagePicker.ImagePickerResult): PickedPicture[] {
  if (result.canceled) return [];
  return result.assets.map(({ uri, width, height }) => ({ uri, width, height }));
}

/** Loading turns the pixels upright, and saving writes pixels alone, with no tags. */
async function compress(picture: PickedPicture): Promise<Jpeg> {
  const context = ImageManipulator.manipulate(picture.uri);
  // The picker's width and height can be 0, so the size is taken from the loaded image.
  const upright = await context.renderAsync();
  const fitted = await context.resize(fitPhotoSize(upright)).renderAsync();
  const { uri, width, height } = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });

  // A full-size bitmap takes tens of megabytes, too much to leave for the garbage collector.
  for (const holder of [context, upright, fitted]) holder.release();
  return { bytes: await readAndDelete(uri), width, height };
}
