import { choices } from './choices';
import { advisorsRole, mishaps } from './mishaps';
import { checkPromises, promisesAfterEachSync } from './promises';
import { saves } from './saves';
import { marksAnywhere, oneOf, serversFiles, serversLog, unsentChanges } from './world';

const events = { wait() {}, ...saves, ...choices, ...mishaps };

async function happen(world, name, step) {
  const hasNoFarmToOpen = name in saves && step.phone.rows('farms').length === 0;
  if (!hasNoFarmToOpen) await events[name](world, step);
}

/** After a restore, this is where the phone's user signs in again. */
export async function sync(world, step) {
  const { ledger, advisor, signedOut } = world;
  const { phone, fault } = step;
  if (signedOut.delete(phone)) await phone.signIn();
  const isUnlinked = phone.user.id === advisor.user.id && advisorsRole(world) === 'former';

  await phone.sync(fault && { ...fault, act: () => happen(world, fault.event, step) });

  if (isUnlinked) {
    ledger.noteAccepted(serversLog(world), serversFiles(world));
    ledger.noteCopyDropped(unsentChanges(phone));
    ledger.noteStillHeld(marksAnywhere(world));
  }
  await checkPromises(promisesAfterEachSync, world, phone);
}

/** Every phone starts with a treatment that has a photo, a job, and rows that nothing cites yet. */
export async function begin(world) {
  const step = { phone: world.farmer, pick: 0, detail: 0, photoEdit: { adds: true } };
  await saves.treat(world, step);
  saves.addJob(world, step);
  saves.addPlot(world, step);
  for (const detail of [0, 1]) saves.addToCrew(world, { ...step, detail });
  for (const phone of world.phones) await phone.sync();
  await mishaps.backUp(world);
}

export async function takeStep(world, planned) {
  // The advisor does as much on one phone as the farmer on two.
  const step = { ...planned, phone: oneOf([...world.phones, world.advisor], planned.phone) };
  await happen(world, step.event, step);
  if (step.hasSignal) await sync(world, step);
  await happen(world, step.choice, step);
}
