import { File } from 'expo-file-system';

/** The file takes its name only once it is whole, so a kill or a full disk leaves no half of it. */
export function writeWhole(file: File, bytes: Uint8Array): void {
  file.parentDirectory.create({ idempotent: true });
  const partial = new File(`${file.uri}.partial`);
  try {
    partial.write(bytes);
    // Android makes one `FileChannel.write`, which stops without an error where the disk ends.
    if (partial.size !== bytes.length) throw new Error('No space left on device');
  } catch (error) {
    deleteIfPresent(partial);
    throw error;
  }
  partial.moveSync(file, { overwrite: true });
}

export function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

/** For a result that a library leaves in the cache. */
export async function readAndDelete(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
