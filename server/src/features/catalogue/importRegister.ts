import { isDeepStrictEqual } from 'node:util';
import { type Release, releaseShape } from '@notebook/domain/catalogue/release';
import type { Day } from '@notebook/domain/values/day';

import { pestCodesFromRelease, pestCodesFromSiex } from '../../register/pestCodes';
import { currentEntries, readProduct } from '../../register/readProducts';
import type { RegisterProduct } from '../../register/registerFile';
import type { Report } from '../../register/report';
import { listReleases, readRelease, writeRelease } from './releaseFiles';
import { keepVanishedProducts } from './vanishedProducts';

type ImportOptions = {
  folder: string;
  version: Day;
  siexFolder?: string;
  onProgress?(productsRead: number, products: number): void;
};

const source =
  'Registro de Productos Fitosanitarios, Ministerio de Agricultura, Pesca y Alimentación (MAPA)';

export function importRegister(
  entries: RegisterProduct[],
  { folder, version, siexFolder, onProgress }: ImportOptions,
): { release: Release; report: Report } {
  const versions = listReleases(folder);
  const previous = readIfAny(
    folder,
    versions.findLast((other) => other < version),
  );
  const nearest = previous ?? readIfAny(folder, versions[0]);

  const report: Report = new Map();
  const findPestCode = siexFolder ? pestCodesFromSiex(siexFolder) : pestCodesFromRelease(nearest);
  const products = currentEntries(entries, report).map((entry, index, all) => {
    onProgress?.(index + 1, all.length);
    return readProduct(entry, { findPestCode, report });
  });

  const listed = releaseShape.assert({ version, source, products });
  if (nearest) refuseLargeLoss(listed, nearest);

  const release = keepVanishedProducts(listed, previous);
  writeRelease(folder, release);
  passOnVanishedProducts(folder, release);
  return { release, report };
}

function readIfAny(folder: string, version: Day | undefined): Release | null {
  return version === undefined ? null : readRelease(folder, version);
}

function refuseLargeLoss(release: Release, nearest: Release): void {
  const now = countUsable(release);
  const then = countUsable(nearest);
  if (then > 0 && now * 5 <= then * 4) {
    throw new Error(
      `The file has ${now} authorised products with uses, where the release of ${nearest.version} ` +
        `has ${then}. A fifth or more are missing, so it is taken to be incomplete.`,
    );
  }
}

function countUsable(release: Release): number {
  return release.products.filter(
    (product) => product.status === 'authorised' && product.uses.length > 0,
  ).length;
}

/** Releases that are imported out of order end up as they would have in order. */
function passOnVanishedProducts(folder: string, imported: Release): void {
  let previous = imported;
  for (const version of listReleases(folder).filter((later) => later > imported.version)) {
    const stored = readRelease(folder, version);
    previous = keepVanishedProducts(stored, previous);
    if (isDeepStrictEqual(previous, stored)) return;
    writeRelease(folder, previous);
  }
}
