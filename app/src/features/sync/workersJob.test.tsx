import { screen, waitFor } from '@testing-library/react-native';

import { setRole } from '../../../../server/src/database/queries/members';
import { launch, rowsOn } from '../../../../test/support/phone/app';
import { see, tap } from '../../../../test/support/phone/gestures';
import { linkedPhones, syncUnseen } from '../../../../test/support/phone/journeys';
import { release } from '../../../../test/support/phone/release';

/** The worker added Encarsia to their own job, and the owner had saved it with these meanwhile. */
async function openConflictWith(...ownersParts) {
  const { server, farmer, advisor: worker } = await linkedPhones();
  setRole(server.db, 'farm', worker.user.id, 'worker');
  release(worker, 'Orius', 'Adalia');
  for (const phone of [worker, farmer]) await syncUnseen(phone);
  release(farmer, ...ownersParts);
  await syncUnseen(farmer);
  server.clock.advance({ hours: 1 });
  release(worker, 'Orius', 'Adalia', 'Encarsia');

  launch(worker);
  await tap('Review');
  await tap('Choose a version');
  return worker;
}

async function expectSynced(phone, organisms) {
  const states = () => rowsOn(phone, 'records').map((row) => `${row.organism} ${row.syncState}`);
  await waitFor(() => expect(states().sort()).toEqual(organisms.map((name) => `${name} synced`)));
}

test('a worker whose job has gained another’s part shares their version, and keeps the other', async () => {
  const worker = await openConflictWith('Orius', 'Adalia', 'Aphidius');
  await see(/only their version can be kept/);
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Aphidius/);

  await tap('Share my version');
  expect(worker.shareSheet.shareText.mock.lastCall[0]).toMatch(/Encarsia/);
  await tap('Keep the server’s version');

  await expectSynced(worker, ['Adalia', 'Aphidius', 'Orius']);
});

test('a worker keeps their version of a job whose parts are all still theirs', async () => {
  const worker = await openConflictWith('Orius');

  await tap('Keep this phone’s version');

  await expectSynced(worker, ['Adalia', 'Encarsia', 'Orius']);
});
