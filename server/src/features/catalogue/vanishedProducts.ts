import type { Product, Release } from '@notebook/domain/catalogue/release';

/** A product that leaves the register stays, as withdrawn: a farmer may still have it in the shed. */
export function keepVanishedProducts(release: Release, previous: Release | null): Release {
  const listed = release.products.filter((product) => !product.vanished);
  const numbers = new Set(listed.map((product) => product.regNo));
  const vanished = (previous?.products ?? [])
    .filter((product) => !numbers.has(product.regNo))
    .map((product): Product => ({
      ...product,
      status: 'withdrawn',
      withdrawnOn: product.withdrawnOn ?? release.version,
      vanished: true,
    }));
  return { ...release, products: [...listed, ...vanished] };
}
