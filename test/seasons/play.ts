import fc from 'fast-check';
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import { PlotRefusedError } from '../../app/src/database/plots/savePlots';
import { CampaignRefusedError } from '../../app/src/database/saveCampaigns';
import { ClosedCampaignError } from '../../app/src/errors/ClosedCampaignError';
import { changesClosedCampaign } from './ledger/closing';
import { firstDay, newLedger } from './ledger/newLedger';
import { anyGlance, momentOf } from './moment';
import { LabelCountError, Phone } from './Phone';

function modulesIn(folder) {
  return readdirSync(join(__dirname, folder)).map((file) => ({
    name: basename(file, '.ts'),
    ...jest.requireActual(join(__dirname, folder, file)),
  }));
}

/**
 * Each file of `steps/` exports a `step`: its `weight` among the others, the `choices` to draw, and
 * `mostMoves` if it makes several saves at a sitting. Its `move(ledger, choices)` answers with null
 * where there is nothing to do, or else with:
 *
 * - `after`, the ledger once it is saved, and `save(phone)`, which does the same in the app;
 * - `isBlocked` or `isRefused`, if a label or a rule of its own stops it. A move that would change
 *   what a closed campaign holds need not say so;
 * - the `days` and `plotName` whose figures it bears on, if any.
 */
export const stepKinds = Object.fromEntries(
  modulesIn('steps').map(({ name, step }) => [name, step]),
);

/**
 * Each file of `promises/` exports a `check`. After each step it is given a `momentOf`, and a map of its
 * own that lasts for the history. One that exports an `output` runs only when that is looked at.
 */
const promises = modulesIn('promises');

/** A failing history shrinks only by dropping steps and moves. Shrinking each number takes minutes. */
function anyStepIn(year) {
  const kinds = Object.entries(stepKinds).map(([kind, { weight, choices, mostMoves = 1 }]) => ({
    weight,
    arbitrary: fc.record({
      kind: fc.constant(kind),
      today: fc.noShrink(fc.nat(364)).map((day) => firstDay + 365 * year + day),
      moves: fc.array(fc.noShrink(fc.record(choices)), { minLength: 1, maxLength: mostMoves }),
      glance: fc.noShrink(anyGlance),
    }),
  }));
  return fc.oneof(...kinds);
}

const anyYears = [0, 1, 2].map((year) => fc.array(anyStepIn(year), { maxLength: 9, size: 'max' }));

export const anyHistory = fc.noBias(
  fc.record({
    startMonth: fc.constantFrom(1, 1, 9, 11),
    steps: fc
      .tuple(...anyYears)
      .map((years) => years.flat().sort((one, other) => one.today - other.today)),
  }),
);

/** Plays a history in the app and in the ledger. `count` is told how each move ended. */
export function play({ startMonth, steps }, { local, server, count }) {
  const phone = new Phone(local, startMonth);
  const memories = promises.map(() => new Map());
  let ledger = newLedger(startMonth);

  function checkPromises(made, glance) {
    server.sync(phone);
    const moment = momentOf(phone, ledger, made, glance);
    for (const [index, { check, output }] of promises.entries())
      if (output === undefined || moment.outputs.includes(output)) check(moment, memories[index]);
  }

  for (const { kind, today, moves, glance } of steps) {
    phone.today = today;
    ledger = { ...ledger, today };
    const made = [];

    for (const choices of moves) {
      const move = stepKinds[kind].move(ledger, choices);
      const outcome = move === null ? 'idle' : attempt(move, phone, ledger);
      count(kind, outcome);
      if (outcome !== 'saved') continue;
      ledger = move.after;
      made.push(move);
    }
    if (made.length > 0) checkPromises(made, glance);
  }
  checkPromises([], null);
}

/** The app must save, block or refuse a move exactly when the ledger does. */
function attempt(move, phone, ledger) {
  const isRefused = move.isRefused || changesClosedCampaign(ledger, move.after);
  const outcome = outcomeOf(() => move.save(phone));

  if (move.isBlocked) expect(outcome).toBe('blocked');
  else expect(outcome).toBe(isRefused ? 'refused' : 'saved');
  return outcome;
}

function outcomeOf(save) {
  try {
    save();
    return 'saved';
  } catch (error) {
    if (error instanceof LabelCountError) return 'blocked';
    const refusals = [ClosedCampaignError, CampaignRefusedError, PlotRefusedError];
    if (refusals.some((refusal) => error instanceof refusal)) return 'refused';
    throw error;
  }
}
