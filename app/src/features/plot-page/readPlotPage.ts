import { type CampaignBody, isUnderWay, lastDayKnownIn } from '@notebook/domain/farms/campaign';
import { plantingOn, type Plot } from '@notebook/domain/farms/plot';
import { type Cycle, cycleOn, cyclesIn } from '@notebook/domain/notebook/cycles';
import { daysDressed } from '@notebook/domain/notebook/dressedCycles';
import { type Ledger, ledgerOf, plotAsKnownIn } from '@notebook/domain/notebook/ledger';
import { stubbleAfter } from '@notebook/domain/notebook/stubble';
import {
  harvestOfCycle,
  type HarvestTotals,
  inputsOfCycle,
  type InputTotals,
} from '@notebook/domain/notebook/totals';
import { findExcessNitrogen } from '@notebook/domain/plans/excessNitrogen';
import { planInForce } from '@notebook/domain/plans/planInForce';
import type { FertiliserPlan } from '@notebook/domain/records/fertiliserPlan';
import type { FieldRecord } from '@notebook/domain/records/record';
import { addDays, type Day, daysBetween } from '@notebook/domain/values/day';
import { groupBy } from '@notebook/domain/values/groupBy';
import { type Period, sharedDays } from '@notebook/domain/values/period';

import { type Citing, hasCiting } from '../../database/queries/citations';
import { readCitedPlots } from '../../database/queries/farms';
import { readRecordsCiting } from '../../database/queries/records';
import { readTimeline } from '../../database/queries/timeline';
import { readRow } from '../../database/readRows';
import type { Database } from '../../services/databases';

type PlotInCampaign = { plotId: string; campaign: CampaignBody };

export type ListedCycle = HarvestTotals & {
  cycle: Cycle;
  /** Its own, or that of an empty stubble after it, so that the list shows no gap. */
  lastDay: Day;
  /** It stands for its crop in the campaign, so its totals show with no tap. */
  leads: boolean;
};

export type PlotPage = {
  plot: Plot;
  /** The day on which the plot is described: today, or the campaign's last of its main crop. */
  day: Day;
  stage: FieldRecord | null;
  /** Newest first: the campaign's, and a few before them. */
  cycles: ListedCycle[];
};

export type CycleInputs = InputTotals & { plan: FertiliserPlan | null; isOverPlan: boolean };

const earlierCyclesShown = 4;
const inputTypes = ['treatment', 'fertiliser', 'irrigation'] as const;

/** Of the cycles it reads the harvests, and whether each had anything. The rest waits until one is opened. */
export function readPlotPage(
  db: Database,
  farmId: string,
  { plotId, campaign }: PlotInCampaign,
  today: Day,
): PlotPage | null {
  const stored = readRow(db, 'plots', plotId);
  if (stored === null) return null;

  const plot = plotAsKnownIn(campaign, stored);
  const isCurrent = isUnderWay(campaign, today);
  const ranked = isCurrent
    ? cyclesIn(plot, { start: campaign.start, end: today }).reverse()
    : longestFirst(plot, campaign);
  const byCrop = groupBy(ranked, ({ start }) => plantingOn(plot, start).crop);
  const leadingStarts = [...byCrop.values()].map(([first]) => first?.start);
  const [main = campaign] = ranked;

  const candidates = withEarlierCycles(plot, cyclesIn(plot, campaign), earlierCyclesShown);
  const onPlot = { farmId, anyOf: [plotId] };
  const known = { start: candidates[0]?.start ?? campaign.start, end: lastDayKnownIn(campaign) };
  const harvests = readLedger(db, campaign, { ...onPlot, ...known, types: ['harvest'] });
  const isListed = (cycle: Cycle) =>
    cycle.start === main.start ||
    Number(harvestOfCycle(harvests, plot, cycle).harvestKg) > 0 ||
    hasInputs(db, plot, campaign, cycle);
  const cycles = candidates.filter(isListed).map((cycle) => {
    const stubble = stubbleAfter(plot, cycle);
    return {
      cycle,
      lastDay: stubble && !isListed(stubble) ? stubble.end : cycle.end,
      leads: leadingStarts.includes(cycle.start),
      ...harvestOfCycle(harvests, plot, cycle),
    };
  });

  const days = { ...campaign, ...sharedDays(main, { ...known, end: campaign.end }) };
  const [stage = null] = readTimeline(db, farmId, {
    plotId,
    type: 'phenology',
    campaign: days,
    limit: 1,
  });
  return { plot, day: isCurrent ? today : days.end, stage, cycles: cycles.reverse() };
}

/** Null for no cycle, which is how a folded one reads nothing. */
export function readCycleInputs(
  db: Database,
  farmId: string,
  { plotId, campaign }: PlotInCampaign,
  cycle: Cycle | null,
): CycleInputs | null {
  const stored = cycle && readRow(db, 'plots', plotId);
  if (cycle === null || stored === null) return null;

  const plot = plotAsKnownIn(campaign, stored);
  const known = knownDays(daysDressed(plot, cycle), campaign);
  const onPlot = { farmId, anyOf: [plotId] };
  const ledger = readLedger(
    db,
    campaign,
    { ...onPlot, ...known, types: inputTypes },
    { ...onPlot, end: lastDayKnownIn(campaign), types: ['fertiliser-plan'] },
  );
  return {
    ...inputsOfCycle(ledger, plot, cycle),
    plan: planInForce(ledger.plansOf(plot), plot, cycle),
    isOverPlan: findExcessNitrogen(ledger, plot, cycle) !== null,
  };
}

function hasInputs(db: Database, plot: Plot, campaign: CampaignBody, cycle: Cycle): boolean {
  const onPlot = { farmId: plot.farmId, anyOf: [plot.id] };
  const types = ['treatment', 'irrigation'] as const;
  if (hasCiting(db, { ...onPlot, ...knownDays(cycle, campaign), types })) return true;

  // A dressing's day does not tell its cycle.
  const days = knownDays(daysDressed(plot, cycle), campaign);
  const dressings = readLedger(db, campaign, { ...onPlot, ...days, types: ['fertiliser'] });
  return dressings.recordsOfCycle(plot, cycle).length > 0;
}

function knownDays(period: Period, campaign: CampaignBody): Period {
  return sharedDays(period, { ...period, end: lastDayKnownIn(campaign) });
}

function readLedger(db: Database, campaign: CampaignBody, ...citings: Citing[]): Ledger {
  const records = readRecordsCiting(db, ...citings);
  return ledgerOf(readCitedPlots(db, records), records, campaign);
}

/** By their days in the campaign. */
function longestFirst(plot: Plot, campaign: Period): Cycle[] {
  function daysOf(cycle: Cycle): number {
    const { start, end } = sharedDays(cycle, campaign);
    return daysBetween(start, end);
  }
  return cyclesIn(plot, campaign).sort((one, other) => daysOf(other) - daysOf(one));
}

function withEarlierCycles(plot: Plot, cycles: Cycle[], count: number): Cycle[] {
  const [first] = cycles;
  if (count === 0 || first === undefined) return cycles;
  return withEarlierCycles(plot, [cycleOn(plot, addDays(first.start, -1)), ...cycles], count - 1);
}
