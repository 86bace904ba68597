import { type Product, type Release, releaseShape } from '@notebook/domain/catalogue/release';
import { addDays, type Day, yearOf } from '@notebook/domain/values/day';

import { sampleBasicSubstances, sampleBrands, sampleMunicipalities } from './fegaLists';
import { cerealsAndPasture } from './products/cerealsAndPasture';
import { citrusAndAlmond } from './products/citrusAndAlmond';
import { oliveAndVine } from './products/oliveAndVine';
import { vegetables } from './products/vegetables';

const products = [...cerealsAndPasture, ...oliveAndVine, ...vegetables, ...citrusAndAlmond];

const newProduct = 'EJ-00038';
const extendedProduct = 'EJ-00017';

const asTheyWere: Record<string, (product: Product, version: Day) => Partial<Product>> = {
  'EJ-00001': ({ uses }) => ({ uses: uses.map((use) => ({ ...use, doseMax: 1.25 })) }),
  'EJ-00010': ({ uses }) => ({ uses: uses.map((use) => ({ ...use, maxApps: 4 })) }),
  'EJ-00014': ({ uses }) => ({ uses: uses.map((use) => ({ ...use, safetyDays: 7 })) }),
  'EJ-00039': () => ({ status: 'authorised' }),
  [extendedProduct]: (_, version) => ({ expiry: addDays(version, 60) }),
};

/** Invented products, with every kind of use that the real register has. */
export function sampleRelease(version: Day): Release {
  const expiry = `${yearOf(version) + 3}-12-31`;
  return releaseShape.assert({
    version,
    source: 'Productos inventados, solo para pruebas',
    sample: true,
    fertiliserBrands: sampleBrands,
    basicSubstances: sampleBasicSubstances,
    municipalities: sampleMunicipalities,
    products: products.map((product) =>
      product.regNo === extendedProduct ? { ...product, expiry } : product,
    ),
  });
}

/** What `sampleRelease` replaced, so that there is one change of each kind to show. */
export function earlierSampleRelease(version: Day): Release {
  const release = sampleRelease(version);
  return {
    ...release,
    products: release.products
      .filter((product) => product.regNo !== newProduct)
      .map((product) => ({ ...product, ...asTheyWere[product.regNo]?.(product, version) })),
  };
}
