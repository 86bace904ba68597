import { findRow } from '../../server/src/database/queries/rows';
import { missingPhotosOf } from '../../server/src/features/photos/missingPhotos';
import { aFarm, anIrrigation, saved } from '../support/builders';
import { newPhoto } from '../support/serverFarm';
import { startSharedFarm } from './faultyPhone';

async function addPhoto(phone, farmId) {
  const { bytes, change } = newPhoto();
  await phone.photoFiles.write(bytes);
  phone.save('photos', saved({ ...change.body, farmId }));
}

test('a farm over the quota stays on the phone, and goes when there is room', async () => {
  const { server, farmer } = await startSharedFarm();
  server.settings.quotas.farms = 1;
  farmer.save('farms', aFarm({ id: 'second', farmId: 'second' }));
  farmer.save('records', anIrrigation({ id: 'watering', farmId: 'second' }));
  await farmer.sync();
  expect(findRow(server.db, 'records', 'watering')).toBeNull();

  server.settings.quotas.farms = 2;
  await farmer.sync();

  expect(findRow(server.db, 'records', 'watering').farmId).toBe('second');
});

test('a photo over one owner’s quota holds up no other’s, and goes when there is room', async () => {
  const { server, advisor } = await startSharedFarm();
  const missing = () => ['farm', 'own'].map((farmId) => missingPhotosOf(server.db, farmId).length);
  server.settings.quotas.photoBytes = 3000;
  advisor.save('farms', aFarm({ id: 'own', farmId: 'own' }));
  for (const farmId of ['farm', 'farm', 'own']) await addPhoto(advisor, farmId);
  await advisor.sync();
  expect(missing()).toEqual([1, 0]);

  server.settings.quotas.photoBytes = 5000;
  await advisor.sync();

  expect(missing()).toEqual([0, 0]);
});
