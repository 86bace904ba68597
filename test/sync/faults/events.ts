import { NotAllowedError } from '../../../app/src/errors/NotAllowedError';
import { choices } from './choices';
import { mishaps, roleOnServer } from './mishaps';
import { checkPromises, promisesAfterEachSync } from './promises';
import { saves } from './saves';
import { isWorker, marksAnywhere, oneOf, serversFiles, serversLog, unsentChanges } from './world';

const events = { wait() {}, ...saves, ...choices, ...mishaps };

async function happen(world, name, step) {
  const hasNoFarmToOpen = name in saves && step.phone.rows('farms').length === 0;
  if (hasNoFarmToOpen) return;
  try {
    await events[name](world, step);
  } catch (error) {
    // A worker tries all that the others do, and their phone refuses what the role forbids.
    if (!(isWorker(world, step.phone) && error instanceof NotAllowedError)) throw error;
  }
}

/** After a restore, this is where the phone's user signs in again. */
export async function sync(world, step) {
  const { ledger, signedOut } = world;
  const { phone, fault } = step;
  if (signedOut.delete(phone)) await phone.signIn();
  const isUnlinked = roleOnServer(world, phone) === 'former';

  await phone.sync(fault && { ...fault, act: () => happen(world, fault.event, step) });

  if (isUnlinked) {
    ledger.noteAccepted(serversLog(world), serversFiles(world));
    ledger.noteCopyDropped(unsentChanges(phone));
    ledger.noteStillHeld(marksAnywhere(world));
  }
  await checkPromises(promisesAfterEachSync, world, phone);
}

/** Every phone starts with the farmer's and the worker's job and treatment with a photo, and uncited rows. */
export async function begin(world) {
  const step = { phone: world.farmer, pick: 0, detail: 0, photoEdit: { adds: true } };
  await saves.treat(world, step);
  saves.addJob(world, step);
  saves.addPlot(world, step);
  for (const detail of [0, 1]) saves.addToCrew(world, { ...step, detail });
  for (const phone of world.phones) await phone.sync();

  const workersStep = { ...step, phone: world.worker };
  await saves.treat(world, workersStep);
  saves.addJob(world, workersStep);
  for (const phone of [world.worker, ...world.phones]) await phone.sync();
  await mishaps.backUp(world);
}

export async function takeStep(world, planned) {
  // The advisor does as much on one phone as the farmer on two.
  const step = { ...planned, phone: oneOf([...world.phones, world.advisor], planned.phone) };
  await happen(world, step.event, step);
  if (step.hasSignal) await sync(world, step);
  await happen(world, step.choice, step);
}
