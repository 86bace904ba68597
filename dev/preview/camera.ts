import { fitPhotoSize } from '@notebook/domain/photos/photo';

import type { Camera, PickedPicture } from '../../app/src/services/photos';
import { chooseFiles } from './chooseFiles';

export const camera: Camera = {
  takePicture: () => choosePictures(1),
  pickFromGallery: choosePictures,
  takePending: async () => [],
  async compress(picture) {
    const { width, height } = fitPhotoSize(picture);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(await loadImage(picture.uri), 0, 0, width, height);

    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
    return { bytes: new Uint8Array(await jpeg.arrayBuffer()), width, height };
  },
};

async function choosePictures(limit: number): Promise<PickedPicture[]> {
  const files = await chooseFiles({ accept: 'image/*', multiple: limit > 1 });
  const uris = files.slice(0, limit).map((file) => URL.createObjectURL(file));
  const images = await Promise.all(uris.map(loadImage));
  return images.map(({ src, width, height }) => ({ uri: src, width, height }));
}

async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}
