import { anyArea, anyCrop, anyPick, picked } from '../choices';
import { closedCampaigns, listedCampaigns } from '../ledger/campaigns';
import { plotWith } from '../ledger/plots';

/** Adds a plot from the list of any campaign. It starts there, or after the last closed one. */
export const step = {
  weight: 1,
  choices: { pick: anyPick, crop: anyCrop, areaHa: anyArea },
  move(ledger, { pick, crop, areaHa }) {
    const shown = picked(listedCampaigns(ledger), pick);
    const openDay = Math.max(shown.start, ...closedCampaigns(ledger).map(({ end }) => end + 1));
    const enclosure = ledger.plots.length + 1;
    const plot = { name: `Nueva${enclosure}`, crop, areaHa, enclosure };

    return {
      after: { ...ledger, plots: [...ledger.plots, plotWith(plot, openDay)] },
      save: (phone) => phone.addPlots([plot], shown.start),
      days: [openDay],
      plotName: plot.name,
    };
  },
};
