import { searchProducts } from '@notebook/catalogue/searchProducts';
import { openShelf } from '@notebook/catalogue/shelf';
import { compareReleases } from '@notebook/domain/catalogue/changes';
import { findCrop } from '@notebook/domain/crops/crops';

import { buildCatalogueDatabase } from '../../server/src/features/catalogue/catalogueDatabase';
import { earlierSampleRelease, sampleRelease } from './sampleRelease';

const release = sampleRelease('2027-05-28');

test('names only crops of the crop table', () => {
  const uses = release.products.flatMap((product) => product.uses);
  const crops = uses.flatMap((use) => [use.crop, ...use.exceptCrops]);

  expect(crops.filter((crop) => !findCrop(crop))).toEqual([]);
});

test.each([
  'soft-wheat',
  'barley',
  'oil-olive',
  'wine-grape',
  'tomato',
  'potato',
  'orange',
  'almond',
  'pasture',
])('gives %s more than one product to choose from', (crop) => {
  const shelf = openShelf(buildCatalogueDatabase(release), {
    crop,
    setting: 'open-air',
    organic: false,
  });

  const { offers } = searchProducts(shelf, { day: '2027-06-01', text: '' });

  expect(offers.filter((offer) => offer.availability === 'authorised').length).toBeGreaterThan(1);
});

test('differs from the earlier sample by products added, withdrawn and changed', () => {
  const { products } = compareReleases(earlierSampleRelease('2027-05-21'), release);

  expect(new Set(products.map((change) => change.kind))).toEqual(
    new Set(['added', 'withdrawn', 'changed']),
  );
});
