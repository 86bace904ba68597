import { lineageOf } from '../crops/crops';
import { type IrrigationSystem, plantingOn, type Plot } from '../farms/plot';
import { awaitsSowing } from '../notebook/dressedCycles';
import { cycleOfRecord } from '../notebook/recordCycles';
import type { Ledger } from '../notebook/ledger';
import { stretchesOf } from '../notebook/stretches';
import { type FertiliserBody, hasNitrogen } from '../records/fertiliser';
import type { ClosedPeriodExemption } from '../records/fertiliserPlan';
import { planAwaitingSowing } from './awaitedCrop';
import { planInForce } from './planInForce';

// Royal Decree 1051/2022, article 4.5 and Annex II.

/** By its ninth final provision. */
const inForceFrom = '2024-01-01';

/** The law closes stone and pome fruit from leaf fall to budbreak. Their two months are our own reading. */
const closedMonths = {
  'winter-cereals': [6, 7, 8, 9],
  rice: [9, 10, 11, 12, 1, 2, 3],
  olive: [11, 12, 1],
  citrus: [11, 12, 1],
  'tree-nuts': [11, 12, 1],
  persimmon: [11, 12, 1],
  'wine-grape': [11, 12, 1, 2],
  'table-grape': [12, 1, 2],
  'stone-fruit': [12, 1],
  'pome-fruit': [12, 1],
};
type ClosedGroup = keyof typeof closedMonths;

const ownExemptions: Partial<Record<ClosedGroup, ClosedPeriodExemption[]>> = {
  citrus: ['unpicked-citrus'],
  'stone-fruit': ['in-leaf'],
  'pome-fruit': ['in-leaf'],
};

const localisedSystems: (IrrigationSystem | null)[] = [
  'drip',
  'micro-sprinkler',
  'open-hydroponic',
  'closed-hydroponic',
];

/** SIEX's classes of liming material, organic soil improver and other soil improver. */
const amendmentClasses: (number | null)[] = [12, 13, 17];

export type ClosedPeriodFinding = { code: 'nitrogen-in-closed-period'; group: ClosedGroup };

export function findClosedPeriod(
  ledger: Ledger,
  plot: Plot,
  dressing: FertiliserBody,
): ClosedPeriodFinding | null {
  return (
    stretchesOf(dressing, [plot])
      .map((stretch) => judgeStretch(ledger, plot, stretch))
      .find(Boolean) ?? null
  );
}

function judgeStretch(
  ledger: Ledger,
  plot: Plot,
  dressing: FertiliserBody,
): ClosedPeriodFinding | null {
  const { date, endDate = date, kind, materialClass, method } = dressing;
  if (endDate < inForceFrom) return null;

  const cycle = cycleOfRecord(plot, dressing);
  const plans = ledger.plansOf(plot);
  const awaited = planAwaitingSowing(plans, plot, dressing);
  const planting = plantingOn(plot, date < cycle.start ? cycle.start : date);
  const { irrigated, irrigationSystem } = planting;
  const crop = awaited?.plannedCrop ?? planting.crop;
  const group = closedGroupOf(crop);
  const months = [date, endDate].map((day) => Number(day.slice(5, 7)));
  if (group === null || !closedMonths[group].some((month) => months.includes(month))) return null;

  const isAmendment = kind === 'amendment' || amendmentClasses.includes(materialClass);
  const isLocalised =
    method === 'drip-fertigation' || (irrigated && localisedSystems.includes(irrigationSystem));
  if (!hasNitrogen(dressing) || isAmendment || isLocalised) return null;

  const plan = awaited ?? planInForce(plans, plot, cycle);
  // Neither a sowing nor a plan tells its crop, and the last one's closed period is not the next one's.
  if (plan === null && awaitsSowing(plot, dressing)) return null;

  const noted = plan?.exemptions ?? [];
  const isExempt = exemptionsOpenTo(crop).some((exemption) => noted.includes(exemption));
  return isExempt ? null : { code: 'nitrogen-in-closed-period', group };
}

/** None for a crop that has no closed period. */
export function exemptionsOpenTo(crop: string): ClosedPeriodExemption[] {
  const group = closedGroupOf(crop);
  return group === null
    ? []
    : ['precision-farming', 'regional-period', ...(ownExemptions[group] ?? [])];
}

function closedGroupOf(crop: string): ClosedGroup | null {
  // A pome fruit, but its leaves never fall.
  if (crop === 'loquat') return null;
  return lineageOf(crop).find((id): id is ClosedGroup => Object.hasOwn(closedMonths, id)) ?? null;
}
