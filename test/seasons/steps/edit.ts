import fc from 'fast-check';

import { allPicked, anyPastDay, anyPick, pastDay, picked, somePicks } from '../choices';
import { plotsNamed } from '../ledger/plots';
import { loneRecords } from '../ledger/records';
import { anyCoverage, saving } from '../recordForm';

/** Gives a record another amount, and perhaps another day or other plots. */
export const step = {
  weight: 2,
  mostMoves: 3,
  choices: {
    record: anyPick,
    when: fc.option(anyPastDay(300), { freq: 2 }),
    plots: fc.option(somePicks, { freq: 2 }),
    coverage: anyCoverage,
  },
  move(ledger, { record, when, plots: picks, coverage }) {
    const old = picked(loneRecords(ledger), record);
    if (old === undefined) return null;

    const plots = picks ? allPicked(ledger.plots, picks) : plotsNamed(ledger, old.plotNames);
    const day = when ? pastDay(ledger, plots[0], when) : old.day;
    if (day > (old.lastDay ?? day)) return null;
    return saving(ledger, { ...old, day, amount: Math.ceil(old.amount / 2) }, { plots, coverage });
  },
};
