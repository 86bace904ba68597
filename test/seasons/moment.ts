import fc from 'fast-check';

import { readCampaignsInUse } from '../../app/src/database/queries/campaigns';
import { CampaignView } from './CampaignView';
import { anyPick, picked } from './choices';
import { listedCampaigns } from './ledger/campaigns';
import { hasDay, isoDay } from './ledger/days';

/** `tables` are the PDF and the CSV. */
const outputs = ['screens', 'check', 'tables', 'siex'];

export const anyGlance = fc.record({ campaign: anyPick, plot: anyPick, output: anyPick });

/**
 * The app and the ledger after a step. Reading everything each time would be too slow, so its `glance`
 * picks one each for `campaigns`, `plotNames` and `outputs`, where the step bore if it can. With no
 * glance, as at the end of a history, they are all of them.
 */
export function momentOf(phone, ledger, moves, glance) {
  const shown = readCampaignsInUse(phone.local.db, phone.farmId, isoDay(ledger.today)).reverse();
  const views = shown.map((campaign) => new CampaignView(phone, campaign));
  const listed = listedCampaigns(ledger);
  const changedDays = moves.flatMap(({ days = [] }) => days);

  function chosen(what, all, isTouched = () => true) {
    if (glance === null) return all;
    return [picked(all.some(isTouched) ? all.filter(isTouched) : all, glance[what])];
  }

  return {
    phone,
    ledger,
    changedDays,
    /** Of each campaign that the app lists, oldest first. */
    views,
    viewOf: ({ year }) => views.find(({ campaign }) => campaign.year === year),
    campaigns: chosen('campaign', listed, (campaign) =>
      changedDays.some((day) => hasDay(campaign, day)),
    ),
    outputs: chosen('output', outputs),
    plotNames: chosen(
      'plot',
      ledger.plots.map(({ name }) => name),
      (name) => moves.some(({ plotName }) => plotName === name),
    ),
  };
}
