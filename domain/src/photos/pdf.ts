export const pdfType = 'application/pdf';

/** By its first bytes. Some invoicing programs put a byte order mark or blank lines before them. */
export function isPdf(bytes: Uint8Array): boolean {
  const start = String.fromCharCode(...bytes.subarray(0, 64));
  return /^(\xEF\xBB\xBF)?\s*%PDF-/.test(start);
}
