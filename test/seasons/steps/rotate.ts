import fc from 'fast-check';

import { allPicked, anyCrop, anyPastDay, pastDay, somePicks } from '../choices';
import { sowing } from '../plotForms';

/** "Change crop", on one plot or several, from a day that is past or planned. */
export const step = {
  weight: 2,
  mostMoves: 2,
  choices: {
    picks: somePicks,
    crop: anyCrop,
    when: anyPastDay(250),
    daysLater: fc.constantFrom(0, 0, 0, 200),
  },
  move(ledger, { picks, crop, when, daysLater }) {
    const plots = allPicked(ledger.plots, picks);
    return sowing(ledger, plots, { crop, day: pastDay(ledger, plots[0], when) + daysLater });
  },
};
