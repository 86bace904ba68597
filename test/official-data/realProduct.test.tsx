import { listReleases, readRelease } from '../../server/src/features/catalogue/releaseFiles';
import { aPlot } from '../support/builders';
import { publishRelease } from '../support/catalogue';
import { openFarm, rowsOn, signedInPhone } from '../support/phone/app';
import { fill, pickDay, see, tap } from '../support/phone/gestures';
import { startRecord } from '../support/phone/journeys';
import { startTestServer } from '../support/testServer';
import { newestReleaseFolder } from './officialData';

async function openFarmInJanuary(rows = {}) {
  const folder = newestReleaseFolder();
  const server = await startTestServer({ now: '2027-01-07T09:00:00Z' });
  await publishRelease(server, readRelease(folder, listReleases(folder).at(-1)));
  return openFarm(rows, await signedInPhone({ server }));
}

test('a real product is downloaded, found and recorded through the screens', async () => {
  const phone = await openFarmInJanuary();

  await startRecord('Treatment');
  await fill('Product or pest', 'ES-00652');
  await tap(/^No\.\sES-00652/);
  await tap(/^0.75–1.25 l\/ha/);
  await fill('Dose', '1.2');
  await tap('Next');
  await tap('Save');

  expect(rowsOn(phone, 'records')).toMatchObject([
    {
      lines: [{ regNo: 'ES-00652', totalProduct: '3', origin: { catalogueVersion: '2026-12-18' } }],
    },
  ]);
});

test('KERB FLO, which expired on 31 December, is entered in January for a day in December', async () => {
  const phone = await openFarmInJanuary({ plots: [aPlot({ planting: { crop: 'rapeseed' } })] });
  await startRecord('Treatment');
  await fill('Product or pest', '17845');
  await see('Expired on 31 Dec 2026');

  await tap(/^No\.\s17845/);
  await pickDay('Date', '2026-12-10');
  await tap(/^No\.\s17845/);
  await tap(/^Monocotiledóneas anuales/);
  await fill('Dose', '1.75');
  await tap('Next');
  await tap('Save');

  expect(rowsOn(phone, 'records')).toMatchObject([
    { date: '2026-12-10', lines: [{ productName: 'KERB FLO', totalProduct: '4.375' }] },
  ]);
});
