import fc from 'fast-check';

import { closeCampaign } from '../../../app/src/database/saveCampaigns';
import { anyPick, picked } from '../choices';
import { listedCampaigns, withCampaigns } from '../ledger/campaigns';

/** Mostly closes the oldest campaign that is over. Out of turn it may be any, even today's. */
export const step = {
  weight: 3,
  choices: { outOfTurn: fc.option(anyPick, { freq: 2 }) },
  move(ledger, { outOfTurn }) {
    const open = listedCampaigns(ledger).filter(({ isClosed }) => !isClosed);
    const nearlyOver = open.filter(({ end }) => end < ledger.today + 90);
    const campaign =
      outOfTurn === null
        ? open.find(({ end }) => end < ledger.today)
        : picked(nearlyOver, outOfTurn);
    if (campaign === undefined) return null;

    return {
      after: withCampaigns(ledger, [{ ...campaign, isClosed: true }]),
      save: ({ local, farmId }) => closeCampaign(local, { farmId, year: campaign.year }),
    };
  },
};
