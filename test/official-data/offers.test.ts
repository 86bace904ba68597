import { nameFound, pestsSettledBy } from '@notebook/catalogue/productOffer';
import { readUses } from '@notebook/catalogue/readCatalogue';
import { searchProducts } from '@notebook/catalogue/searchProducts';
import { openShelf } from '@notebook/catalogue/shelf';
import { cropsCalled } from '@notebook/domain/crops/crops';

import { buildCatalogueDatabase } from '../../server/src/features/catalogue/catalogueDatabase';
import { listReleases, readRelease } from '../../server/src/features/catalogue/releaseFiles';
import { newestReleaseFolder, officialCases } from './officialData';

const folder = newestReleaseFolder();
const catalogue = buildCatalogueDatabase(readRelease(folder, listReleases(folder).at(-1)));

function search(crop, text, growing = {}) {
  const shelf = openShelf(catalogue, { crop, setting: 'open-air', organic: false, ...growing });
  return searchProducts(shelf, { day: '2027-01-07', text }).offers;
}

test.each(officialCases('offer-cases.json'))(
  '$regNo on $crop is offered: $offered ($why)',
  ({ regNo, crop, setting, organic, offered }) => {
    const [{ id }] = cropsCalled(crop);
    const offer = search(id, regNo, { setting, organic }).find(
      ({ product }) => product.regNo === regNo,
    );

    expect(offer?.availability === 'authorised').toBe(offered);
  },
);

test.each([
  ['repilo', 'oil-olive', 'Repilo del olivo, Venturia oleaginea', 187],
  ['mildiu', 'wine-grape', 'Mildiu de la vid, Plasmopara viticola', 143],
])('"%s" on %s finds every product whose label names it', (text, crop, pest, count) => {
  const naming = search(crop, text).filter((offer) =>
    readUses(catalogue, offer.product.regNo, { crop, setting: 'open-air', organic: false }).some(
      (use) => use.pest === pest,
    ),
  );

  expect(naming.filter(({ availability }) => availability !== 'withdrawn')).toHaveLength(count);
});

test('"vallico" on wheat finds the herbicides for annual grasses', () => {
  expect(search('soft-wheat', 'vallico').flatMap(pestsSettledBy)).toContain('Gramíneas anuales');
});

test('ROTUNDO TOP leads with the name on the can', () => {
  const offer = search('oil-olive', 'rotundo top').find(
    ({ product }) => product.name === 'HERBITON',
  );

  expect(nameFound(offer)).toBe('ROTUNDO TOP');
});
