import { constants, gzipSync } from 'node:zlib';
import { readCatalogueInfo } from '@notebook/catalogue/readCatalogue';
import type { Day } from '@notebook/domain/values/day';

import type { CatalogueDownload } from '../../services';
import { buildCatalogueDatabase } from './catalogueDatabase';
import { readRelease } from './releaseFiles';

/** Blocks for seconds on the real register, so a server calls it through `buildInChildProcess`. */
export async function buildDownload(folder: string, version: Day): Promise<CatalogueDownload> {
  const db = buildCatalogueDatabase(readRelease(folder, version));
  const etag = `"${readCatalogueInfo(db).fingerprint}"`;
  const gzipped = gzipSync(db.$client.serialize(), { level: constants.Z_BEST_COMPRESSION });

  db.$client.close();
  return { version, etag, gzipped };
}
