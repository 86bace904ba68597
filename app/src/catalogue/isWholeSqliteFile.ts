// From the header's layout in https://www.sqlite.org/fileformat.html
const signature = 'SQLite format 3';
const headerLength = 100;
const pageSizeOffset = 16;
const pageCountOffset = 28;

/** SQLite itself would open a file that is cut within its last page, and read the rest as zeros. */
export function isWholeSqliteFile(bytes: Uint8Array): boolean {
  const start = String.fromCharCode(...bytes.subarray(0, signature.length));
  if (bytes.length < headerLength || start !== signature) return false;

  const header = new DataView(bytes.buffer, bytes.byteOffset, headerLength);
  return bytes.length === header.getUint16(pageSizeOffset) * header.getUint32(pageCountOffset);
}
