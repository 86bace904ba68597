import { anIrrigation, saved } from '../../../../test/support/builders';
import { launch, rowsOn, seed } from '../../../../test/support/phone/app';
import { see, shownText, tap } from '../../../../test/support/phone/gestures';
import { linkedPhones } from '../../../../test/support/phone/journeys';
import { newPhoto } from '../../../../test/support/serverFarm';

test('a record over the quota waits with its reason', async () => {
  const { server, farmer } = await linkedPhones();
  server.settings.quotas.changes = 1;
  seed(farmer, { records: [anIrrigation()] });

  launch(farmer);
  await tap('Review');

  await see(/has reached its limit on this server/);
  expect(rowsOn(farmer, 'records')).toHaveLength(1);
});

test('a photo over the quota is explained, and not as a fault of the server', async () => {
  const { server, farmer } = await linkedPhones();
  server.settings.quotas.photoBytes = 1;
  const { bytes, change } = newPhoto();
  await farmer.photoFiles.write(bytes);
  seed(farmer, { photos: [saved(change.body)] });

  launch(farmer);

  await see(/no room for more photos/);
  expect(shownText()).not.toMatch('Server fault');
});
