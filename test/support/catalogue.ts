import { fertiliserBrandShape } from '@notebook/domain/catalogue/fegaLists';
import { productShape, releaseShape } from '@notebook/domain/catalogue/release';

import { openStoredCatalogue, storeCatalogue } from '../../app/src/catalogue/catalogueFiles';
import { buildCatalogueDatabase } from '../../server/src/features/catalogue/catalogueDatabase';
import { releaseFolderOf, writeRelease } from '../../server/src/features/catalogue/releaseFiles';
import { aUse } from './builders';

export function aProduct({ use = {}, ...fields } = {}) {
  return productShape.assert({
    regNo: 'ES-00000',
    name: 'Sample 25 EC',
    status: 'authorised',
    uses: [aUse(use)],
    ...fields,
  });
}

export function aBrand(fields = {}) {
  return fertiliserBrandShape.assert({
    code: 9001,
    name: 'Brote',
    materialClass: 14,
    n: '15',
    p: '15',
    k: '15',
    ...fields,
  });
}

export function aRelease(fields = {}) {
  return releaseShape.assert({ version: '2027-05-28', products: [aProduct()], ...fields });
}

export function openCatalogue(products) {
  return buildCatalogueDatabase(aRelease({ products }));
}

/** Drops the release into the test server's folder, and waits until it is served. */
export async function publishRelease(server, release = aRelease()) {
  writeRelease(releaseFolderOf(server.dataDir), release);
  await server.services.catalogue.latest();
}

export function catalogueFileOf(release) {
  return buildCatalogueDatabase(release).$client.serialize();
}

/** Puts the release on a phone as a download would have. Call it before the app starts. */
export async function installCatalogue(phone, release = aRelease()) {
  await storeCatalogue(phone, catalogueFileOf(release), openStoredCatalogue(phone));
}
