import { anyPastDay, pastDay, picked } from '../choices';
import { anyEntry, entering } from '../recordForm';

export const step = {
  weight: 4,
  mostMoves: 8,
  choices: { ...anyEntry, when: anyPastDay(300) },
  move(ledger, entry) {
    const day = pastDay(ledger, picked(ledger.plots, entry.plots[0]), entry.when);
    return entering(ledger, day, entry);
  },
};
