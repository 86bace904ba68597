import fc from 'fast-check';

import { cleanUp } from '../support/testServer';
import { calmDown } from './faults/calmDown';
import { begin, takeStep } from './faults/events';
import { histories } from './faults/histories';
import { checkPromises, promisesAtTheEnd } from './faults/promises';
import { createWorld } from './faults/world';

const numRuns = Number(process.env.SYNC_RUNS ?? 40);
const seed = Number(process.env.SYNC_SEED ?? 1);
// Shrinking a history can take half an hour, so it is done only for the path of a known failure.
const path = process.env.SYNC_PATH;

async function checkHistory({ steps, ending }) {
  const world = await createWorld();
  try {
    await begin(world);
    for (const step of steps) await takeStep(world, step);
    await calmDown(world, ending);
    await checkPromises(promisesAtTheEnd, world);
  } finally {
    for (const { db } of world.phones) db.$client.close();
    await cleanUp();
  }
}

test(
  'phones lose nothing, double nothing and agree, whatever goes wrong',
  () =>
    fc.assert(fc.asyncProperty(histories, checkHistory), {
      numRuns,
      seed,
      path,
      endOnFailure: path === undefined,
    }),
  300_000 + numRuns * 3000,
);
