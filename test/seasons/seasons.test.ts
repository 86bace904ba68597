import fc from 'fast-check';

import { addUp } from './ledger/plots';
import { openPhoneData, thenUndone } from './phoneData';
import { anyHistory, play, stepKinds } from './play';
import { runsOf } from './runs';
import { openServer } from './server';

test('a farm keeps its promises through three years of entering, correcting and closing', () => {
  const local = openPhoneData();
  const server = openServer();
  const tally = Object.fromEntries(
    Object.keys(stepKinds).map((kind) => [kind, { saved: 0, refused: 0, blocked: 0, idle: 0 }]),
  );
  const count = (kind, outcome) => (tally[kind][outcome] += 1);

  try {
    fc.assert(
      fc.property(anyHistory, (history) =>
        thenUndone(local, () => play(history, { local, server, count })),
      ),
      runsOf(15),
    );
  } finally {
    local.db.$client.close();
    server.close();
  }

  if (process.env.SEASON_RUNS) console.table(tally);
  // Histories in which little is saved would keep any promise.
  const total = (outcome) => addUp(Object.values(tally).map((counts) => counts[outcome]));
  expect(total('saved')).toBeGreaterThan(total('refused') + total('blocked') + total('idle'));
});
