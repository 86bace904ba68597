import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { PestCode, Release } from '@notebook/domain/catalogue/release';
import { ensureString } from 'ensure-string';
import Papa from 'papaparse';

import type { RegisterUse } from './registerFile';

export type FindPestCode = (row: Pick<RegisterUse, 'Agente' | 'CodigoAgente'>) => PestCode | null;

const siexLists: { list: PestCode['list']; file: string }[] = [
  { list: 'pests', file: 'PLAGAS.csv' },
  { list: 'diseases', file: 'ENFERMEDADES.csv' },
  { list: 'weeds', file: 'MALAS_HIERBAS.csv' },
  { list: 'regulators', file: 'REGULADORES_CRECIMIENTO.csv' },
];

/** The SIEX lists give the register's own pest code, such as `6.1.1`, in their column `Código`. */
export function pestCodesFromSiex(folder: string): FindPestCode {
  const codes = new Map(
    siexLists.flatMap(({ list, file }) => readList(list, locate(folder, file))),
  );
  return (row) => codes.get(row.CodigoAgente) ?? null;
}

export function pestCodesFromRelease(release: Release | null): FindPestCode {
  const uses = release?.products.flatMap((product) => product.uses) ?? [];
  const codes = new Map(uses.filter((use) => use.pestCode).map((use) => [use.pest, use.pestCode]));
  return (row) => codes.get(row.Agente) ?? null;
}

function locate(folder: string, file: string): string {
  const path = [join(folder, file), join(folder, 'catalogues', file)].find(existsSync);
  if (path === undefined) throw new Error(`The SIEX folder ${folder} has no ${file}.`);
  return path;
}

function readList(list: PestCode['list'], path: string): [string, PestCode][] {
  const { data } = Papa.parse<Partial<Record<string, string>>>(ensureString(readFileSync(path)), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (header) => header.trim(),
    transform: (value) => value.trim(),
  });
  const current = data.filter(
    (row) => row['Código'] && /^\d+$/.test(row['Código SIEX'] ?? '') && !row['Fecha de baja'],
  );
  if (current.length === 0) {
    throw new Error(`${path} has no rows under the headings "Código SIEX" and "Código".`);
  }
  // Some of the weeds' codes end in a dot, which the register's never do.
  return current.map((row) => [
    (row['Código'] ?? '').replace(/\.$/, ''),
    { list, code: Number(row['Código SIEX']) },
  ]);
}
