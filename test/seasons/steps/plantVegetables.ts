import fc from 'fast-check';

import { plotsNamed } from '../ledger/plots';
import { sowing } from '../plotForms';

/** The garden has several crops a year. */
export const step = {
  weight: 1,
  mostMoves: 4,
  choices: { crop: fc.constantFrom('lettuce', 'tomato'), daysAgo: fc.nat(250) },
  move: (ledger, { crop, daysAgo }) =>
    sowing(ledger, plotsNamed(ledger, ['Huerta']), { crop, day: ledger.today - daysAgo }),
};
