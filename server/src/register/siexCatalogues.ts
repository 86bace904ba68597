import { ensureString } from 'ensure-string';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';

import { brandHeadings, substanceHeadings } from './fegaLists';
import { municipalityHeadings } from './municipalities';

const pestHeadings = ['Código SIEX', 'Código', 'Fecha de baja'];

/** The catalogues of FEGA's that an import takes, and the headings that it reads in each. */
const headingsByName = {
  PLAGAS: pestHeadings,
  ENFERMEDADES: pestHeadings,
  MALAS_HIERBAS: pestHeadings,
  REGULADORES_CRECIMIENTO: pestHeadings,
  DETALLE_MATERIAL_FERT: Object.values(brandHeadings),
  SUSTANCIAS_BASICAS: Object.values(substanceHeadings),
  MUNICIPIO_SIGPAC: Object.values(municipalityHeadings),
};

export type SiexCatalogueName = keyof typeof headingsByName;
const names = Object.keys(headingsByName) as SiexCatalogueName[];

const optionalNames: SiexCatalogueName[] = [
  'DETALLE_MATERIAL_FERT',
  'SUSTANCIAS_BASICAS',
  'MUNICIPIO_SIGPAC',
];

/** A row's cells, by their headings. */
export type SiexRow = Partial<Record<string, string>>;

/** The rows in force of each catalogue that could be had. */
export type SiexCatalogues = Partial<Record<SiexCatalogueName, SiexRow[]>>;

export type FetchedCatalogues = { catalogues: SiexCatalogues; failures: string[] };

/** Throws unless the folder has the lists of pests, since somebody named it. */
export function readSiexCatalogues(folder: string): SiexCatalogues {
  const catalogues: SiexCatalogues = {};
  for (const name of names) {
    const file = `${name}.csv`;
    const path = [join(folder, file), join(folder, 'catalogues', file)].find(existsSync);
    if (path !== undefined) catalogues[name] = parseCatalogue(name, readFileSync(path));
    else if (!optionalNames.includes(name))
      throw new Error(`The SIEX folder ${folder} has no ${file}.`);
  }
  return catalogues;
}

/** Never rejects: one that fails is named in `failures`, and costs no other. */
export async function fetchSiexCatalogues(
  download: (name: SiexCatalogueName) => Promise<Uint8Array>,
): Promise<FetchedCatalogues> {
  const catalogues: SiexCatalogues = {};
  const failures: string[] = [];

  async function fetchOne(name: SiexCatalogueName): Promise<void> {
    try {
      catalogues[name] = parseCatalogue(name, await download(name));
    } catch (error) {
      failures.push(`${name}: ${String(error)}`);
    }
  }

  await Promise.all(names.map(fetchOne));
  return { catalogues, failures: failures.sort() };
}

function parseCatalogue(name: SiexCatalogueName, bytes: Uint8Array): SiexRow[] {
  const { data, errors, meta } = Papa.parse<SiexRow>(ensureString(bytes), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (header) => header.trim(),
    transform: (value) => value.trim(),
  });
  const missing = headingsByName[name].find((heading) => !meta.fields?.includes(heading));
  if (missing) throw new Error(`${name}.csv has no heading "${missing}".`);
  if (errors.length > 0 || data.length === 0)
    throw new Error(`${name}.csv is cut short or damaged.`);
  return data.filter((row) => !row['Fecha de baja']);
}
