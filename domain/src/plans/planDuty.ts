import { isAmongCrops } from '../crops/crops';
import { areaOn, landOn, plantedOn, plantingOn, type Plot } from '../farms/plot';
import type { CampaignBook } from '../notebook/campaignBook';
import { recordsOfType, type RecordType } from '../records/record';
import type { Day } from '../values/day';
import { isWithin } from '../values/period';
import { remembered } from '../values/remembered';

// Royal Decree 1051/2022, article 4.2.

const dutyFrom = '2026-09-01';
/** An irrigated crop that was sown in these months needed its plan sooner. */
const earlySowings = { start: '2026-03-01', end: '2026-06-30' };
const mostExemptHectares = 10;
const fodder = ['grassland', 'forage-legumes', 'forage-maize', 'fodder-beet'];

/** Answers whether fertilising one of the book's plots on a day calls for a plan. */
export function planDutyIn(book: CampaignBook): (plot: Plot, day: Day) => boolean {
  const isExemptOn = remembered((day: Day) => isFarmExempt(book, day));
  return (plot, day) => hasDutyBegun(plot, day) && !isExemptOn(day);
}

/** On a plot that `hasGrownFodder`, these decide whether the whole farm is exempt. */
export const typesDecidingDuty: RecordType[] = ['fertiliser', 'harvest'];

export function hasGrownFodder({ plantings }: Plot): boolean {
  return plantings.some(({ crop }) => isAmongCrops(crop, fodder));
}

function hasDutyBegun(plot: Plot, day: Day): boolean {
  if (day >= dutyFrom) return true;
  const sown = plantedOn(plot, day);
  return (
    sown !== null && sown <= day && isWithin(earlySowings, sown) && plantingOn(plot, day).irrigated
  );
}

/**
 * The law goes by production unit, which the notebook does not keep. Unfertilised pasture, which is
 * always exempt, is taken as one unit, and the rest of the farm as another.
 */
function isFarmExempt({ plots, ledger, campaign }: CampaignBook, day: Day): boolean {
  const grows = (plot: Plot, groups: string[]) => isAmongCrops(plantingOn(plot, day).crop, groups);
  const recordsOn = (plot: Plot) => ledger.recordsIn(plot, campaign);
  const isUnfertilisedPasture = (plot: Plot) =>
    grows(plot, ['grassland']) && recordsOfType(recordsOn(plot), 'fertiliser').length === 0;
  const isOwnFodder = (plot: Plot) =>
    grows(plot, fodder) &&
    recordsOfType(recordsOn(plot), 'harvest').every(({ buyer }) => buyer === '');

  const unit = plots.filter((plot) => !landOn(plot, day).archived && !isUnfertilisedPasture(plot));
  const isDry = unit.every((plot) => !plantingOn(plot, day).irrigated);
  return (isDry || unit.every(isOwnFodder)) && Number(areaOn(unit, day)) <= mostExemptHectares;
}
