import { Directory, File } from 'expo-file-system';

export function openFolder(parent: Directory, name: string): Directory {
  const folder = new Directory(parent, name);
  folder.create({ idempotent: true });
  return folder;
}

/** The file takes its name only once it is whole, so a kill or a full disk leaves no half of it. */
export function writeWhole(file: File, bytes: Uint8Array): void {
  const partial = new File(`${file.uri}.partial`);
  partial.write(bytes);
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
