import { readTypedProduct } from '@notebook/catalogue/readTypedProduct';

import { moveFromOutside } from '../../app/src/assistant/knownProduct';
import { outsideLine } from '../../app/src/assistant/lineChoices';
import { withReason } from '../../app/src/assistant/lineDraft';
import { buildCatalogueDatabase } from '../../server/src/features/catalogue/catalogueDatabase';
import { listReleases, readRelease } from '../../server/src/features/catalogue/releaseFiles';
import { openTreatment } from '../support/assistant';
import { aFarm, aPlot } from '../support/builders';
import { localDataWith } from '../support/localData';
import { newestReleaseFolder } from './officialData';

const folder = newestReleaseFolder();
const release = readRelease(folder, listReleases(folder).at(-1));
const catalogue = { db: buildCatalogueDatabase(release), info: release };

function openOn(crop) {
  const local = localDataWith({ farms: [aFarm()], plots: [aPlot({ planting: { crop } })] });
  return openTreatment({ ...local, catalogue });
}

test('SERCADIS, added three times at its maximum, is one line at that dose', () => {
  const form = openOn('wine-grape');
  for (let time = 0; time < 3; time += 1) {
    form.choose({ regNo: 'ES-00381', name: 'SERCADIS', pests: [] });
    form.typeInLine({ doseValue: '0.15' });
    form.move({ type: 'next' });
    form.move({ type: 'add-line' });
  }
  expect(form.body().lines).toMatchObject([{ doseValue: '0.15' }]);
});

test('ROTUNDO TOP is saved under that name, against each weed that was ticked', () => {
  const pests = ['Monocotiledóneas anuales', 'Dicotiledóneas anuales'];
  const form = openOn('oil-olive');
  form.choose({ regNo: 'ES-00724', name: 'ROTUNDO TOP', pests });
  form.typeInLine({ doseValue: '2' });

  expect(form.body().lines).toMatchObject([
    { productName: 'ROTUNDO TOP', pest: pests[0], otherTargets: [{ pest: pests[1] }] },
  ]);
});

test.each([
  ['24.143', '24143', 28],
  ['00381', 'ES-00381', 35],
])(
  '%s typed on vine is %s with %i days, and "No procede" is questioned',
  (typed, regNo, safetyDays) => {
    const form = openOn('wine-grape');
    const draft = {
      ...withReason(outsideLine('Mi envase'), 'newer-than-catalogue'),
      regNo: typed,
      pest: 'Oídio',
    };
    form.move({ type: 'choose-line', draft });
    form.move(moveFromOutside(draft, form.view));
    form.type({ typedSpray: { per: 'hectare', litres: '500' } });
    form.typeInLine({ doseValue: '0.02' });
    expect(form.obstacle()).toBeNull();
    expect(form.body().lines).toMatchObject([{ regNo, safetyDays }]);

    form.typeInLine({ safetyDays: 'not-applicable' });
    expect(form.obstacle().step.name).toBe('dose');
  },
);

test('every product is recognised by its bare number, and each of its names finds a product', () => {
  const find = (regNo, productName) => readTypedProduct(catalogue.db, { regNo, productName });
  const missed = release.products.filter(
    ({ regNo, name, otherNames }) =>
      find(regNo.replace('ES-', ''), '')?.regNo !== regNo ||
      [name, ...otherNames].some((own) => find('', own.toLowerCase()) === null),
  );
  expect(missed.map(({ regNo }) => regNo)).toEqual([]);
});
