import { reopenCampaign } from '../../../app/src/database/saveCampaigns';
import { anyPick, picked } from '../choices';
import { closedCampaigns, withCampaigns } from '../ledger/campaigns';

export const step = {
  weight: 1,
  choices: { pick: anyPick },
  move(ledger, { pick }) {
    const campaign = picked(closedCampaigns(ledger), pick);
    if (campaign === undefined) return null;

    return {
      after: withCampaigns(ledger, [{ ...campaign, isClosed: false }]),
      save: ({ local, farmId }) => reopenCampaign(local, { farmId, year: campaign.year }),
    };
  },
};
