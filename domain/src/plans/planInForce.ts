import { isWoody } from '../crops/crops';
import { plantedOn, plantingOn, type Plot } from '../farms/plot';
import type { Cycle } from '../notebook/cycles';
import { cycleOfRecord } from '../notebook/recordCycles';
import type { FertiliserPlan } from '../records/fertiliserPlan';

const permanentPastures = ['pasture', 'meadow'];

/**
 * The latest plan for the cycle, among a plot's plans from oldest to newest. That of a woody crop or a
 * permanent pasture stands until another is written: Royal Decree 1051/2022, Annex III, I.1.b.
 */
export function planInForce(
  plans: FertiliserPlan[],
  plot: Plot,
  cycle: Cycle,
): FertiliserPlan | null {
  const { crop } = plantingOn(plot, cycle.start);
  const startOf = (plan: FertiliserPlan) => cycleOfRecord(plot, plan).start;
  const ofCrop = plans.filter(({ plannedCrop = crop }) => plannedCrop === crop);
  const own = ofCrop.findLast((plan) => startOf(plan) === cycle.start);
  if (own !== undefined) return own;
  if (!isWoody(crop) && !permanentPastures.includes(crop)) return null;

  const planted = plantedOn(plot, cycle.start) ?? '';
  const stands = (plan: FertiliserPlan) => planted <= startOf(plan) && startOf(plan) < cycle.start;
  return ofCrop.findLast(stands) ?? null;
}
