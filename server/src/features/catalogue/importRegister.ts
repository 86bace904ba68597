import { type Release, releaseShape } from '@notebook/domain/catalogue/release';
import type { Day } from '@notebook/domain/values/day';
import { isDeepStrictEqual } from 'node:util';

import { readBasicSubstances, readFertiliserBrands } from '../../register/fegaLists';
import { readMunicipalities } from '../../register/municipalities';
import { pestCodeFinder } from '../../register/pestCodes';
import { readPestTree } from '../../register/pestTree';
import { currentEntries, readProduct } from '../../register/readProducts';
import type { RegisterProduct } from '../../register/registerFile';
import type { Report } from '../../register/report';
import type { SiexCatalogues } from '../../register/siexCatalogues';
import { listReleases, readRelease, writeRelease } from './releaseFiles';
import { keepVanishedProducts } from './vanishedProducts';

type ImportOptions = {
  folder: string;
  version: Day;
  siexCatalogues?: SiexCatalogues;
  /** Hears of a stored release that cannot be read, which the import passes over. */
  onBroken?(error: unknown): void;
  onProgress?(productsRead: number, products: number): void;
};

const source =
  'Registro de Productos Fitosanitarios, Ministerio de Agricultura, Pesca y Alimentación (MAPA)';

export function importRegister(
  entries: RegisterProduct[],
  options: ImportOptions,
): { release: Release; report: Report } {
  const { folder, version, siexCatalogues = {}, onProgress } = options;
  const versions = listReleases(folder);
  const previous = readFirstSound(versions.filter((other) => other < version).reverse(), options);
  const nearest =
    previous ??
    readFirstSound(
      versions.filter((other) => other >= version),
      options,
    );

  const report: Report = new Map();
  const findPestCode = pestCodeFinder(siexCatalogues, nearest);
  const products = currentEntries(entries, report).map((entry, index, all) => {
    onProgress?.(index + 1, all.length);
    return readProduct(entry, { findPestCode, report });
  });

  const pestTree = readPestTree(entries, siexCatalogues, findPestCode);
  const listed = releaseShape.assert({
    version,
    source,
    pestTree,
    products,
    ...listsFrom(siexCatalogues, nearest),
  });
  if (nearest) refuseLargeLoss(listed, nearest);

  const release = keepVanishedProducts(listed, previous);
  writeRelease(folder, release);
  passOnVanishedProducts(release, options);
  return { release, report };
}

/** A list that is missing is inherited. */
function listsFrom(
  {
    DETALLE_MATERIAL_FERT: brands,
    SUSTANCIAS_BASICAS: substances,
    MUNICIPIO_SIGPAC: places,
  }: SiexCatalogues,
  nearest: Release | null,
): Pick<Release, 'fertiliserBrands' | 'basicSubstances' | 'municipalities'> {
  return {
    fertiliserBrands: brands ? readFertiliserBrands(brands) : (nearest?.fertiliserBrands ?? []),
    basicSubstances: substances
      ? readBasicSubstances(substances)
      : (nearest?.basicSubstances ?? []),
    municipalities: places ? readMunicipalities(places) : (nearest?.municipalities ?? []),
  };
}

function readFirstSound(versions: Day[], options: ImportOptions): Release | null {
  for (const version of versions) {
    const release = readIfSound(version, options);
    if (release !== null) return release;
  }
  return null;
}

function readIfSound(version: Day, { folder, onBroken }: ImportOptions): Release | null {
  try {
    return readRelease(folder, version);
  } catch (error) {
    onBroken?.(error);
    return null;
  }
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
function passOnVanishedProducts(imported: Release, options: ImportOptions): void {
  const { folder } = options;
  let previous = imported;
  for (const version of listReleases(folder).filter((later) => later > imported.version)) {
    const stored = readIfSound(version, options);
    if (stored === null) continue;

    previous = keepVanishedProducts(stored, previous);
    if (isDeepStrictEqual(previous, stored)) return;
    writeRelease(folder, previous);
  }
}
