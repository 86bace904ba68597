import fc from 'fast-check';

import { anyCrop, anyLandChange, anyPick, picked } from '../choices';
import { editingPlot } from '../plotForms';

const anyCropChange = fc.record({ fact: fc.constant('crop'), value: anyCrop });

/** "It was always so", of a plot's crop, area or SIGPAC reference. */
export const step = {
  weight: 2,
  mostMoves: 2,
  choices: {
    plot: anyPick,
    change: fc.oneof(anyLandChange, anyCropChange),
    carriesRecords: fc.boolean(),
  },
  move: (ledger, { plot, change, carriesRecords }) =>
    editingPlot(ledger, picked(ledger.plots, plot), { ...change, carriesRecords }),
};
