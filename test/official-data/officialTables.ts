import { foldText } from '@notebook/domain/values/text';
import { ensureString } from 'ensure-string';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

import { officialFile } from './officialData';

export function officialTable(...parts: string[]) {
  const text = ensureString(readFileSync(officialFile('data', ...parts)));
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

/** The rows of a SIEX catalogue that are not retired, as lists of cells, by their code. */
export function siexCatalogue(name: string) {
  const rows = officialTable('siex', 'catalogues', `${name}.csv`)
    .filter((row) => !row['Fecha de baja'])
    .map((row) => Object.values(row));
  const byCode = new Map(rows.map((cells) => [cells[0]?.replace(/^0(?=\d)/, ''), cells]));
  return { size: byCode.size, row: (code: string | number) => byCode.get(String(code)) ?? [] };
}

/** True when two names have a word in common, whatever its ending. */
export function shareAWord(ours: string, official = '') {
  const stemsOf = (name: string) => foldText(name).match(/\b[a-z]{3,4}/g) ?? [];
  const officialStems = new Set(stemsOf(official));
  return stemsOf(ours).some(
    (stem) => !['del', 'las', 'los'].includes(stem) && officialStems.has(stem),
  );
}
