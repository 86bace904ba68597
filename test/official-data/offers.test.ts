import { searchProducts } from '@notebook/catalogue/searchProducts';
import { cropsCalled } from '@notebook/domain/crops/crops';

import { buildCatalogueDatabase } from '../../server/src/features/catalogue/catalogueDatabase';
import { listReleases, readRelease } from '../../server/src/features/catalogue/releaseFiles';
import { newestReleaseFolder, officialCases } from './officialData';

const folder = newestReleaseFolder();
const catalogue = buildCatalogueDatabase(readRelease(folder, listReleases(folder).at(-1)));

test.each(officialCases('offer-cases.json'))(
  '$regNo on $crop is offered: $offered ($why)',
  ({ regNo, crop, setting, organic, offered }) => {
    const [{ id }] = cropsCalled(crop);
    const search = { crop: id, setting, organic, day: '2027-01-07', text: regNo };
    const offer = searchProducts(catalogue, search).find((found) => found.regNo === regNo);

    expect(offer?.availability === 'authorised').toBe(offered);
  },
);
