import { isDay } from '@notebook/domain/values/day';
import { readFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { downloadRegister, ministryExportUrl } from '../external/downloadRegister';
import { createHistoryReader } from '../features/catalogue-history/history';
import { importRegister } from '../features/catalogue/importRegister';
import { releaseFolderOf, releasePath } from '../features/catalogue/releaseFiles';
import { findDay, parseRegister } from '../register/registerFile';
import { describeReport } from '../register/report';

const productsBetweenUpdates = 500;

async function importCatalogue(): Promise<void> {
  const { values } = parseArgs({
    options: { register: { type: 'string' }, siex: { type: 'string' }, date: { type: 'string' } },
  });
  if (values.date !== undefined && !isDay(values.date)) {
    throw new Error(`--date takes a day such as 2027-01-08, not "${values.date}".`);
  }

  const register = parseRegister(await fetchRegister(values.register));
  const version = values.date ?? findDay(basename(values.register ?? '')) ?? register.date;
  if (version === null) {
    throw new Error("Neither the file nor its name gives the release's date. Add --date DAY.");
  }

  const folder = releaseFolderOf(resolve(process.env.DATA_DIR || '.dev-data'));
  const options = {
    folder,
    version,
    siexFolder: values.siex,
    onProgress: showProgress,
    onBroken: showBroken,
  };
  const { release, report } = importRegister(register.products, options);

  const uses = release.products.flatMap((product) => product.uses);
  console.log(['', ...describeReport(report), ''].join('\n'));
  console.log(
    `Wrote ${release.products.length} products and ${uses.length} uses to ${releasePath(folder, version)}`,
  );

  // The server would do it at the next visit to the history page, with that visitor waiting.
  await createHistoryReader()(folder);
}

function fetchRegister(file: string | undefined): Promise<Uint8Array> {
  console.log(file === undefined ? `Downloading ${ministryExportUrl}` : `Reading ${file}`);
  return file === undefined ? downloadRegister(ministryExportUrl) : readFile(file);
}

function showBroken(error: unknown): void {
  console.error(`Passing over a release. ${String(error)}`);
}

function showProgress(done: number, total: number): void {
  if (done % productsBetweenUpdates === 0 || done === total)
    console.log(`${done} of ${total} products`);
}

importCatalogue().catch((error: unknown) => {
  console.error(`The import stopped. ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
});
