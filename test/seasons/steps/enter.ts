import fc from 'fast-check';

import { anyEntry, entering } from '../recordForm';

/** The work of the last few weeks, entered at one sitting. */
export const step = {
  weight: 4,
  mostMoves: 8,
  choices: { ...anyEntry, daysAgo: fc.nat(45) },
  move: (ledger, entry) => entering(ledger, ledger.today - entry.daysAgo, entry),
};
