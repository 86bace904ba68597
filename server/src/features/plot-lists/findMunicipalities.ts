import { municipalityFinder } from '@notebook/catalogue/municipalities';
import { municipalityKeyOf } from '@notebook/domain/catalogue/fegaLists';
import { findProvinceByName } from '@notebook/domain/codes/provinces';
import SQLite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import pLimit from 'p-limit';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import type { Catalogue } from '../../services';
import type { NamedPlace } from './readPlotList';

/** Each is a search that holds up other requests. The user is asked about any beyond these. */
const mostLookUps = 200;

/** The catalogue is tens of megabytes when open. */
const oneAtATime = pLimit(1);

/** The answers that the catalogue has to a list's questions about place names. */
export async function findMunicipalities(
  places: NamedPlace[],
  catalogue: Catalogue,
): Promise<Record<string, string>> {
  const named = places.slice(0, mostLookUps);
  const download = named.length > 0 ? await catalogue.latest() : null;
  if (download === null) return {};

  return oneAtATime(async () => {
    const db = drizzle(new SQLite(await promisify(gunzip)(download.gzipped)));
    const find = municipalityFinder(db);
    const answers = named.flatMap(({ id, province, municipality }) => {
      const number = findProvinceByName(province)?.number ?? null;
      // Under a province that is not known, a namesake elsewhere would be the wrong village.
      const found = province === '' || number !== null ? find(number, municipality) : null;
      return found ? [[id, municipalityKeyOf(found)] as const] : [];
    });
    db.$client.close();
    return Object.fromEntries(answers);
  });
}
