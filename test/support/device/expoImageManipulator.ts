// After ImageManipulatorModule.kt in expo-image-manipulator. A picture's file holds its size as JSON.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { handset, leaveFile } from './handset';

export const SaveFormat = { JPEG: 'jpeg' };

export const unreleased = new Set();

function sharedObject(members) {
  const object = { ...members, release: () => unreleased.delete(object) };
  unreleased.add(object);
  return object;
}

function imageOf(size) {
  const saveAsync = async () => ({ ...size, uri: leaveFile(handset.cache, JSON.stringify(size)) });
  return sharedObject({ ...size, saveAsync });
}

export const ImageManipulator = {
  manipulate(uri: string) {
    let size = JSON.parse(readFileSync(fileURLToPath(uri), 'utf8'));
    const context = sharedObject({
      resize({ width, height }) {
        const scale = width ? width / size.width : height / size.height;
        size = { width: width ?? size.width * scale, height: height ?? size.height * scale };
        return context;
      },
      renderAsync: async () => imageOf(size),
    });
    return context;
  },
};
