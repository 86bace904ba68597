import { isDay } from '@notebook/domain/values/day';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';

import { downloadRegister } from '../external/downloadRegister';
import { downloadSiexCatalogue } from '../external/downloadSiexCatalogue';
import { importRegister } from '../features/catalogue/importRegister';
import { releasePath } from '../features/catalogue/releaseFiles';
import { findDay, parseRegister } from '../register/registerFile';
import { describeReport } from '../register/report';
import {
  type FetchedCatalogues,
  fetchSiexCatalogues,
  readSiexCatalogues,
} from '../register/siexCatalogues';

type Surroundings = {
  /** Where the releases are. */
  folder: string;
  ministryUrl: string;
  fegaUrl: string;
  fegaPatienceMs: number;
  output: Pick<Console, 'log' | 'error'>;
};

const productsBetweenUpdates = 500;

/** Writes a release, as the command line asks. */
export async function runImport(args: string[], surroundings: Surroundings): Promise<void> {
  const { folder, output } = surroundings;
  const { values } = parseArgs({
    args,
    options: { register: { type: 'string' }, siex: { type: 'string' }, date: { type: 'string' } },
  });
  if (values.date !== undefined && !isDay(values.date)) {
    throw new Error(`--date takes a day such as 2027-01-08, not "${values.date}".`);
  }

  const register = parseRegister(await fetchRegister(values.register, surroundings));
  const version = values.date ?? findDay(basename(values.register ?? '')) ?? register.date;
  if (version === null) {
    throw new Error("Neither the file nor its name gives the release's date. Add --date DAY.");
  }

  const { catalogues, failures } = await fetchSiex(values, surroundings);
  const { release, report } = importRegister(register.products, {
    folder,
    version,
    siexCatalogues: catalogues,
    onBroken: (error) => output.error(`Passing over a release. ${String(error)}`),
    onProgress(done, total) {
      if (done % productsBetweenUpdates === 0 || done === total)
        output.log(`${done} of ${total} products`);
    },
  });

  const uses = release.products.flatMap((product) => product.uses);
  output.log(['', ...describeReport(report), ''].join('\n'));
  output.log(
    `Wrote ${release.products.length} products and ${uses.length} uses to ${releasePath(folder, version)}`,
  );
  if (failures.length > 0) output.error(describeFailures(failures));
}

function fetchRegister(
  file: string | undefined,
  { ministryUrl, output }: Surroundings,
): Promise<Uint8Array> {
  output.log(file === undefined ? `Downloading ${ministryUrl}` : `Reading ${file}`);
  return file === undefined ? downloadRegister(ministryUrl) : readFile(file);
}

/** FEGA is called only along with the ministry, so that an import from a file calls no host. */
async function fetchSiex(
  files: { register?: string; siex?: string },
  { fegaUrl, fegaPatienceMs, output }: Surroundings,
): Promise<FetchedCatalogues> {
  if (files.siex !== undefined) return { catalogues: readSiexCatalogues(files.siex), failures: [] };
  if (files.register !== undefined) return { catalogues: {}, failures: [] };

  output.log(`Downloading ${fegaUrl}`);
  return fetchSiexCatalogues((name) => downloadSiexCatalogue(fegaUrl, name, fegaPatienceMs));
}

function describeFailures(failures: string[]): string {
  return [
    "These catalogues of FEGA's could not be downloaded:",
    ...failures.map((failure) => `  ${failure}`),
    'The release has only the codes that an earlier one had from them. ' +
      'Import again later, or save them in a folder and name it with --siex.',
  ].join('\n');
}
