import fc from 'fast-check';

import { allPicked, anyCrop, somePicks } from '../choices';
import { factOn } from '../ledger/plots';
import { entering } from '../recordForm';

/** A worksheet for the first plot's crop or for another, which is under way or up to six months off. */
export const step = {
  weight: 1,
  mostMoves: 2,
  choices: {
    plots: somePicks,
    otherCrop: fc.option(anyCrop, { freq: 2 }),
    daysAhead: fc.integer({ min: -120, max: 180 }),
    amount: fc.integer({ min: 50, max: 200 }),
  },
  move(ledger, { plots, otherCrop, daysAhead, amount }) {
    const from = ledger.today + daysAhead;
    const crop = otherCrop ?? factOn(allPicked(ledger.plots, plots)[0], 'crop', from);
    const fields = { type: 'fertiliser-plan', amount, planned: { crop, from } };
    return entering(ledger, ledger.today, { fields, plots, coverage: 1 });
  },
};
