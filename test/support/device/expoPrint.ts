// After PrintModule.kt, FileUtils.kt and ExpoPrintToFile.swift in expo-print.
import { handset, leaveFile } from './handset';

export const printedPdf = new Uint8Array([...Buffer.from('%PDF-1.4'), 0x00, 0x80, 0xff]);

export async function printToFileAsync({ base64 }) {
  const folder = handset.os === 'android' ? handset.androidContextCache : handset.cache;
  return {
    uri: leaveFile(folder, printedPdf),
    numberOfPages: 1,
    base64: base64 ? Buffer.from(printedPdf).toString('base64') : null,
  };
}
