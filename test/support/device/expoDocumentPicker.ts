// After DocumentPickerModule.kt and DocumentPickerModule.swift in expo-document-picker.
import { providedContent } from './expoFileSystem';
import { handset, leaveFile } from './handset';

/** Answers with a name and bytes, or with nothing when the user backs out. */
export const chooseDocument = jest.fn();

export async function getDocumentAsync({ copyToCacheDirectory = true }) {
  const chosen = chooseDocument();
  if (!chosen) return { canceled: true, assets: null };

  const { name, bytes } = chosen;
  const uri = copyToCacheDirectory ? uriOfCopy(bytes) : uriOfOriginal(bytes);
  return { canceled: false, assets: [{ name, uri, size: bytes.length }] };
}

function uriOfCopy(bytes) {
  return leaveFile(handset.os === 'android' ? handset.androidContextCache : handset.cache, bytes);
}

function uriOfOriginal(bytes) {
  if (handset.os === 'ios') return leaveFile(handset.root, bytes);

  const uri = 'content://com.android.providers.downloads.documents/document/msf%3A1';
  providedContent.set(uri, bytes);
  return uri;
}
