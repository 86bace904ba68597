import fc from 'fast-check';

import { countUnsent } from '../../app/src/database/queries/outbox';
import { cleanUp } from '../support/testServer';
import { markOf } from './ledger';
import { createWorld } from './world';

const numRuns = Number(process.env.SYNC_RUNS ?? 40);
const seed = Number(process.env.SYNC_SEED ?? 1);

const weights = {
  sync: 14,
  create: 3,
  edit: 5,
  openForm: 1,
  saveForm: 1,
  delete: 1,
  decide: 2,
  close: 1,
  reopen: 1,
  setClock: 1,
  unlink: 1,
  relink: 1,
  backUp: 1,
  restore: 1,
};
const eventNames = Object.entries(weights).flatMap(([name, weight]) =>
  Array(weight * 3).fill(name),
);

const fault = fc.oneof(
  { weight: 4, arbitrary: fc.constant(null) },
  fc.record({
    kind: fc.constantFrom('lost request', 'lost reply', 'captive portal', 'proxy refusal'),
    steps: fc.nat(3),
  }),
  fc.record({ kind: fc.constant('kill'), steps: fc.nat(60) }),
  fc.record({
    kind: fc.constant('meanwhile'),
    steps: fc.nat(2),
    event: fc.constantFrom('edit', 'decide', 'restore'),
  }),
);

const step = fc.record({
  event: fc.constantFrom(...eventNames, 'loseServer'),
  phone: fc.nat(2),
  pick: fc.nat(3),
  fault,
});

async function checkHistory(steps) {
  const world = await createWorld();
  try {
    for (const { event, phone, ...details } of steps)
      await world.events[event]({ phone: world.phones[phone], ...details });
    await world.calmDown();

    const entries = world.serversEntries();
    const final = [...new Map(entries.map((entry) => [entry.rowId, entry])).values()];
    const written = entries.filter(({ deleted }) => !deleted).map(markOf);
    const live = final
      .filter(({ deleted }) => !deleted)
      .map(markOf)
      .sort();
    const shownOn = (phone) =>
      phone
        .rows('records')
        .map((row) => markOf({ id: row.id, body: row }))
        .sort();

    expect({
      lost: world.ledger.owed().filter((mark) => !final.map(markOf).includes(mark)),
      doubled: written.filter((mark, index) => written.indexOf(mark) !== index),
      shown: world.phones.map(shownOn),
      unsent: world.phones.map(({ db }) => countUnsent(db)),
    }).toEqual({ lost: [], doubled: [], shown: [live, live, live], unsent: [0, 0, 0] });
  } finally {
    for (const { db } of world.phones) db.$client.close();
    await cleanUp();
  }
}

test(
  'three phones lose nothing, double nothing and agree, whatever goes wrong',
  () =>
    fc.assert(
      fc.asyncProperty(fc.noBias(fc.array(step, { maxLength: 50, size: 'max' })), checkHistory),
      { numRuns, seed },
    ),
  60_000 + numRuns * 3000,
);
