import { resolve } from 'node:path';

import { ministryExportUrl } from '../external/downloadRegister';
import { fegaCataloguesUrl } from '../external/downloadSiexCatalogue';
import { createHistoryReader } from '../features/catalogue-history/history';
import { releaseFolderOf } from '../features/catalogue/releaseFiles';
import { runImport } from './runImport';

async function importCatalogue(): Promise<void> {
  const folder = releaseFolderOf(resolve(process.env.DATA_DIR || '.dev-data'));
  await runImport(process.argv.slice(2), {
    folder,
    ministryUrl: ministryExportUrl,
    fegaUrl: fegaCataloguesUrl,
    fegaPatienceMs: 60_000,
    output: console,
  });

  // The server would do it at the next visit to the history page, with that visitor waiting.
  await createHistoryReader()(folder);
}

importCatalogue().catch((error: unknown) => {
  console.error(`The import stopped. ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
});
