import { listReleases, readRelease } from '../../server/src/features/catalogue/releaseFiles';
import { publishRelease } from '../support/catalogue';
import { openFarm, rowsOn, signedInPhone } from '../support/phone/app';
import { fill, tap } from '../support/phone/gestures';
import { startRecord } from '../support/phone/journeys';
import { startTestServer } from '../support/testServer';
import { newestReleaseFolder } from './officialData';

test('a real product is downloaded, found and recorded through the screens', async () => {
  const folder = newestReleaseFolder();
  const server = await startTestServer({ now: '2027-01-07T09:00:00Z' });
  await publishRelease(server, readRelease(folder, listReleases(folder).at(-1)));
  const phone = await openFarm({}, await signedInPhone({ server }));

  await startRecord('Treatment');
  await fill('Name, number or substance', 'ES-00652');
  await tap(/^No. ES-00652/);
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
