import { countWordingOf } from '../../catalogue/countWording';
import { isAnnual, isVegetable } from '../../crops/cycleDays';
import { plantingOn, type Plot } from '../../farms/plot';
import { cycleOn } from '../../notebook/cycles';
import type { Day } from '../../values/day';
import { applicationsOn } from '../applications';
import { type ChosenUse, copiedUseOf } from '../copiedUse';
import { namedPlots, namedProduct, type Warning } from '../findings';
import type { Surroundings } from '../surroundings';

/** Where vegetables follow one another, a label that names no period may mean the whole campaign. */
export function tooManyInCampaign(line: ChosenUse, around: Surroundings): Warning | null {
  const use = copiedUseOf(line);
  const maxApps = use?.maxApps ?? null;
  if (use === null || maxApps === null) return null;

  const passed = around.plots.filter((plot) => {
    if (!hasVegetablesOn(plot, around.date)) return false;
    const inCycle = applicationsOn(plot, cycleOn(plot, around.date), line, around);
    const inCampaign = applicationsOn(plot, around.campaign, line, around).filter(({ date }) =>
      hasVegetablesOn(plot, date),
    );
    return inCycle.length < maxApps && inCampaign.length >= maxApps;
  });
  if (passed.length === 0) return null;

  const { mostInYear, saysCycle } = countWordingOf(use);
  if (mostInYear !== null || saysCycle) return null;
  return {
    code: 'too-many-in-campaign',
    product: namedProduct(line),
    plots: namedPlots(passed),
    maxApps,
  };
}

function hasVegetablesOn(plot: Plot, day: Day): boolean {
  const { crop } = plantingOn(plot, day);
  return isVegetable(crop) && isAnnual(crop);
}
