import fc from 'fast-check';

import { allPicked, anyPastDay, pastDay, somePicks } from '../choices';
import { anyCoverage, entering } from '../recordForm';

/** Manure that is entered as tonnes in all, which stay when its plots' area changes. */
export const step = {
  weight: 1,
  mostMoves: 3,
  choices: {
    plots: somePicks,
    when: anyPastDay(90),
    coverage: anyCoverage,
    amount: fc.integer({ min: 5, max: 40 }),
  },
  move(ledger, { plots, when, coverage, amount }) {
    const day = pastDay(ledger, allPicked(ledger.plots, plots)[0], when);
    return entering(ledger, day, {
      fields: { type: 'fertiliser', amount, isTotal: true },
      plots,
      coverage,
    });
  },
};
