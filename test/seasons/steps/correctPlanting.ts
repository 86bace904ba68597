import { anyCrop, anyPick, picked } from '../choices';
import { isoDay } from '../ledger/days';
import { corrected, factOn, laterSowings, withPlots } from '../ledger/plots';

/** Under "Crops and changes", names another crop for a sowing of any year. */
export const step = {
  weight: 1,
  choices: { pick: anyPick, crop: anyCrop },
  move(ledger, { pick, crop }) {
    const sowings = ledger.plots.flatMap((plot) =>
      laterSowings(plot).map((day) => ({ plot, day })),
    );
    if (sowings.length === 0) return null;

    const { plot, day } = picked(sowings, pick);
    if (factOn(plot, 'crop', day) === crop) return null;

    const edit = { kind: 'entry', day: isoDay(day), changes: { crop } };
    return {
      after: withPlots(ledger, [corrected(ledger, plot, { fact: 'crop', value: crop, day })]),
      save: (phone) => phone.editPlots([plot], edit),
      days: [day],
      plotName: plot.name,
    };
  },
};
