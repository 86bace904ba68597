import fc from 'fast-check';

import { anyLandChange, anyPastDay, anyPick, pastDay, picked } from '../choices';
import { editingPlot } from '../plotForms';

/** "From this day it is so", of a plot's area or SIGPAC reference. */
export const step = {
  weight: 2,
  mostMoves: 2,
  choices: {
    pick: anyPick,
    change: anyLandChange,
    when: anyPastDay(300),
    daysLater: fc.constantFrom(0, 0, 0, 200),
    carriesRecords: fc.boolean(),
  },
  move(ledger, { pick, change, when, daysLater, carriesRecords }) {
    const plot = picked(ledger.plots, pick);
    const from = pastDay(ledger, plot, when) + daysLater;
    return editingPlot(ledger, plot, { ...change, from, carriesRecords });
  },
};
