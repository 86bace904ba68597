import { anyPick, picked } from '../choices';
import { plotsNamed } from '../ledger/plots';
import { loneRecords } from '../ledger/records';
import { saving } from '../recordForm';

/** Does one of the latest jobs again today. */
export const step = {
  weight: 2,
  mostMoves: 3,
  choices: { record: anyPick },
  move(ledger, { record }) {
    const old = picked(loneRecords(ledger).slice(-10), record);
    if (old === undefined) return null;

    const copy = { ...old, mark: ledger.lastMark + 1, day: ledger.today };
    const where = { plots: plotsNamed(ledger, old.plotNames), coverage: 1 };
    return saving(ledger, old.type === 'grazing' ? { ...copy, lastDay: null } : copy, where);
  },
};
