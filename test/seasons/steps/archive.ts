import fc from 'fast-check';

import { anyPastDay, anyPick, pastDay, picked } from '../choices';
import { formDay } from '../ledger/campaigns';
import { factOn } from '../ledger/plots';
import { editingPlot } from '../plotForms';

/** Gives a plot up from a day, or uses again one that was given up. */
export const step = {
  weight: 1,
  mostMoves: 2,
  choices: { pick: anyPick, prefersArchived: fc.boolean(), when: anyPastDay(300) },
  move(ledger, { pick, prefersArchived, when }) {
    const isArchived = (plot) => factOn(plot, 'archived', formDay(ledger));
    const plot = (prefersArchived && ledger.plots.find(isArchived)) || picked(ledger.plots, pick);
    const from = pastDay(ledger, plot, when);
    return editingPlot(ledger, plot, { fact: 'archived', value: !isArchived(plot), from });
  },
};
