import { join } from 'node:path';
import { ensureString } from 'ensure-string';
import Papa from 'papaparse';

import { runScript } from '../../processes/runScript';
import { findColumns, mostTitleRows } from './findColumns';

/** A spreadsheet's number is exact, and text has yet to be read. */
export type Cell = string | number;
export type Sheet = { name: string; rows: Cell[][] };

const workbookScript = join(__dirname, 'readWorkbookScript.ts');
const delimiters = [';', '\t', ',', '|'];

let lastWorkbook: Promise<unknown> = Promise.resolve();

/** Null for what is neither a workbook nor text. */
export async function readSheets(bytes: Buffer): Promise<Sheet[] | null> {
  if (bytes.toString('latin1', 0, 4) === 'PK\x03\x04') return readWorkbook(bytes);

  const text = ensureString(bytes);
  if (text.includes('\0') || text.startsWith('%PDF')) return null;
  return [{ name: '', rows: splitText(text.replace(/\r\n?/g, '\n')) }];
}

/** A few megabytes can unpack to gigabytes, so each is opened in a small process, one at a time. */
function readWorkbook(bytes: Buffer): Promise<Sheet[] | null> {
  const reading = lastWorkbook
    .then(() =>
      runScript(workbookScript, [], { input: bytes, mostMegabytes: 300, timeLimitMs: 15_000 }),
    )
    .then((output): Sheet[] => JSON.parse(output.toString()))
    .catch(() => null);
  lastWorkbook = reading;
  return reading;
}

/** Title rows and decimal commas mislead a count of delimiters. The right one shows the columns. */
function splitText(text: string): string[][] {
  const split = (delimiter: string, preview = 0) =>
    Papa.parse<string[]>(text, { delimiter, preview }).data;
  const scores = delimiters.map(
    (delimiter) => findColumns(split(delimiter, mostTitleRows))?.places.size ?? 0,
  );
  return split(delimiters[scores.indexOf(Math.max(...scores))] ?? ';');
}
