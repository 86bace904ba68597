import { readChangesToReview } from '../../app/src/database/queries/outbox';
import { updateRow } from '../../app/src/database/saveRow';
import { discardChanges } from '../../app/src/sync/decisions';
import { setRole } from '../../server/src/database/queries/members';
import { anIrrigation } from '../support/builders';
import { createFaultyPhone, startSharedFarm } from './faultyPhone';

const saveNotes = (phone, notes) =>
  updateRow(phone.local, 'records', phone.rows('records')[0], { notes });

/** A restore has lost the farmer's edit of a worker's record, which the worker's phone may not send. */
async function workerHoldingFarmersEdit() {
  const { server, farmer } = await startSharedFarm();
  const worker = await createFaultyPhone(server, 'worker@example.com');
  setRole(server.db, 'farm', worker.user.id, 'worker');
  await worker.sync();
  worker.save('records', anIrrigation({ notes: 'First' }));
  for (const phone of [worker, farmer]) await phone.sync();
  const backup = await server.backUp();

  saveNotes(farmer, 'The farmer’s');
  for (const phone of [farmer, worker]) await phone.sync();
  await server.restore(backup);
  await worker.signIn();
  await worker.sync();
  return worker;
}

test('discarding someone else’s lost edit leaves the row as the server has it', async () => {
  const worker = await workerHoldingFarmersEdit();

  discardChanges(worker.local, readChangesToReview(worker.db));

  expect(worker.rows('records')).toMatchObject([{ notes: 'First', syncState: 'synced' }]);
});

test('one’s own edit on top of it outlasts the discarding, and is sent', async () => {
  const worker = await workerHoldingFarmersEdit();
  saveNotes(worker, 'The worker’s');

  discardChanges(worker.local, readChangesToReview(worker.db));
  await worker.sync();

  expect(worker.rows('records')).toMatchObject([{ notes: 'The worker’s', syncState: 'synced' }]);
});
