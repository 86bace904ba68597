import { plantingEditsOf } from '@notebook/domain/notebook/sownPlantings';
import fc from 'fast-check';

import { savePlotEdit } from '../../../app/src/database/plots/savePlots';
import { inTransaction } from '../../../app/src/database/transaction';
import { readAroundSowing } from '../../../app/src/features/records/sowing/readAroundSowing';
import { anyCrop, somePicks } from '../choices';
import { isoDay } from '../ledger/days';
import { factOn, lastSowing, plotsNamed, sownWith, withPlots } from '../ledger/plots';
import { entering } from '../recordForm';

/** A sowing that starts its crop, on plots that had no planting of it in the months around. */
export const step = {
  weight: 1,
  choices: {
    plots: somePicks,
    crop: anyCrop,
    daysAgo: fc.nat(120),
    amount: fc.integer({ min: 20, max: 2000 }),
  },
  move(ledger, { plots: picks, crop, daysAgo, amount }) {
    const day = ledger.today - daysAgo;
    const entry = entering(ledger, day, { fields: { type: 'work', amount }, plots: picks });
    if (entry === null) return null;

    const { after } = entry;
    const { plotNames } = after.records.find(({ mark }) => mark === after.lastMark);
    const plots = plotsNamed(after, plotNames);
    const hasIt = (plot) =>
      plot.sowings.some(
        (sown) => Math.abs(sown - day) <= 90 && factOn(plot, 'crop', sown) === crop,
      );
    const wasAddedWithIt = (plot) =>
      lastSowing(plot, day) === null &&
      day - plot.heldSince <= 90 &&
      factOn(plot, 'crop', day) === crop;
    if (plots.some(hasIt) || plots.some(wasAddedWithIt)) return null;

    return {
      ...entry,
      after: withPlots(
        after,
        plots.map((plot) => sownWith(after, plot, { crop, day })),
      ),
      save: (phone) =>
        inTransaction(phone.local.db, () => {
          entry.save(phone);
          startPlantings(phone, { plotNames, crop, day });
        }),
    };
  },
};

function startPlantings({ local, farmId, plotIds: idsByName }, { plotNames, crop, day }) {
  const plotIds = plotNames.map((name) => idsByName.get(name));
  const sowing = { date: isoDay(day), plotIds, crop, variety: '' };
  for (const edit of plantingEditsOf(sowing, readAroundSowing(local.db, farmId, sowing)))
    savePlotEdit(local, { farmId, ...edit });
}
