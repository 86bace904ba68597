import fc from 'fast-check';

import { readStuckChanges } from '../../app/src/database/queries/outbox';
import { readWorkList } from '../../app/src/features/work-list/readWorkList';
import { discardChanges, keepOverServers } from '../../app/src/sync/decisions';
import { runsOf } from './runs';
import { openServer } from './server';
import { today } from './states/days';
import { impliedStates, impliedUnsigned } from './states/implied';
import { anyMove, makeMove } from './states/moves';
import { rowsOn } from './states/rows';
import { shownStates } from './states/shown';
import { openTwoPhones } from './states/twoPhones';

const runs = runsOf(12);
jest.setTimeout(60_000 + 1000 * runs.numRuns);

/** Too rare for the usual number of runs to draw. */
const thresholdRaisedAfterClosing = {
  moves: [
    { kind: 'closeOrReopenLastYear', pick: 0 },
    { kind: 'correctThreshold', by: 'advisor', pick: 0, threshold: 200 },
  ],
};

/** The phones work apart for a while, and then both sync. */
const anySpell = fc.record({
  moves: fc.array(anyMove, { maxLength: 10, size: 'max' }),
  isAdvisorFirst: fc.boolean(),
  keepsOwn: fc.boolean(),
});

function checkStates(phone) {
  const rows = rowsOn(phone);
  const shown = shownStates(phone, rows);
  expect(shown).toEqual(impliedStates(rows));
  return shown;
}

/** The work list's counts that are kept up in the background. */
function reviewedCounts(phone, appVersion) {
  phone.review(appVersion);
  const { unsignedCount, breaches } = readWorkList(phone.db, phone.userId, today);
  expect(unsignedCount).toBe(impliedUnsigned(rowsOn(phone)).length);
  return breaches;
}

/** A change that was refused can only be discarded. */
async function syncAndDecide(phone, keepsOwn) {
  await phone.sync();
  const stuck = readStuckChanges(phone.db);
  if (stuck.length === 0) return;

  checkStates(phone);
  for (const change of stuck) {
    const { kind, current } = change.obstacle;
    if (keepsOwn && kind === 'conflict') keepOverServers(phone, change, current);
    else discardChanges(phone, [change]);
  }
  await syncAndDecide(phone, false);
}

/** Answers with the number of moves that saved something. */
async function playSpell(phones, { moves, isAdvisorFirst, keepsOwn }) {
  let savedCount = 0;
  for (const move of moves) {
    const phone = makeMove(phones, move);
    if (phone === null) continue;
    savedCount += 1;
    checkStates(phone);
  }

  const [first, second] = isAdvisorFirst ? phones.toReversed() : phones;
  for (const phone of [first, second, first]) await syncAndDecide(phone, keepsOwn);
  expect(checkStates(first)).toEqual(checkStates(second));
  expect(reviewedCounts(first)).toEqual(reviewedCounts(second));
  return savedCount;
}

test('every state is what the live rows imply, on two phones that sync in either order', async () => {
  const server = openServer();
  const phones = await openTwoPhones(server);
  const runOnAll = (statement) =>
    [server, ...phones].forEach(({ db }) => db.$client.exec(statement));
  let [madeCount, savedCount] = [0, 0];

  async function play(spells) {
    for (const spell of spells) {
      madeCount += spell.moves.length;
      savedCount += await playSpell(phones, spell);
    }
    expect(reviewedCounts(phones[0])).toEqual(reviewedCounts(phones[0], 'newer'));
  }

  try {
    await fc.assert(
      fc
        .asyncProperty(fc.noBias(fc.array(anySpell, { minLength: 1, maxLength: 4 })), play)
        .beforeEach(() => runOnAll('BEGIN'))
        .afterEach(() => runOnAll('ROLLBACK')),
      { ...runs, examples: [[[thresholdRaisedAfterClosing]]] },
    );
  } finally {
    for (const { db } of phones) db.$client.close();
    server.close();
  }

  // Histories in which little is saved would keep any promise.
  expect(savedCount).toBeGreaterThan(madeCount / 2);
});
