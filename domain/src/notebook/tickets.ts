import Big from 'big.js';

import { plantingOn, type Plot } from '../farms/plot';
import type { Occasion } from '../records/envelope';
import { type HarvestBody, type QualityFigure, qualityFigures } from '../records/harvest';
import type { Day } from '../values/day';
import { type Decimal, sum, toDecimal } from '../values/decimal';
import { groupBy } from '../values/groupBy';
import { foldText } from '../values/text';
import { countsTowards, cycleOfRecord } from './recordCycles';
import { plotFinder } from './ledger';
import { plotPartsOf } from './plotParts';

/** `kg` are the kilos that have the figure, which often comes days after the ticket. */
export type Mean = { figure: QualityFigure; value: Decimal; kg: Decimal };

export type Deliveries = { buyer: string; count: number; kg: Decimal; means: Mean[] };

/**
 * By buyer, all that the farm has harvested of these plots' crops, in the cycle that a harvest of this
 * day counts towards. `plots` has every plot that is cited.
 */
export function deliveriesOfCycle(
  occasion: Occasion,
  harvests: HarvestBody[],
  plots: Plot[],
): Deliveries[] {
  const plotsOf = plotFinder(plots);
  const seasons = plotsOf(occasion).map((plot) => ({
    plot,
    crop: plantingOn(plot, occasion.date).crop,
    cycle: cycleOfRecord(plot, { type: 'harvest', date: occasion.date }),
  }));

  const tickets = harvests.flatMap((harvest) => {
    const crops = seasons
      .filter(({ plot, cycle }) => countsTowards(cycle, plot, harvest))
      .map(({ crop }) => crop);
    const kilos = plotPartsOf(harvest, plotsOf(harvest))
      .filter(({ plot }) => crops.includes(plantingOn(plot, harvest.date).crop))
      .map(({ shareOf }) => shareOf(harvest.kg));
    return kilos.length > 0 ? { ...harvest, kg: sum(kilos) } : [];
  });

  return [...groupBy(tickets, ({ buyer }) => foldText(buyer)).values()].map((own) => ({
    buyer: own[0]?.buyer ?? '',
    count: own.length,
    kg: sum(own.map(({ kg }) => kg)),
    means: qualityFigures.flatMap((figure) => meanOf(figure, own) ?? []),
  }));
}

function meanOf(figure: QualityFigure, tickets: HarvestBody[]): Mean | null {
  const measured = tickets.flatMap(({ kg, [figure]: value }) => (value ? { kg, value } : []));
  if (measured.length === 0) return null;

  const kg = sum(measured.map((ticket) => ticket.kg));
  const weighted = sum(measured.map((ticket) => toDecimal(new Big(ticket.kg).times(ticket.value))));
  return { figure, value: toDecimal(new Big(weighted).div(kg)), kg };
}

const lettersOfPlot = 10;

/** One lot for all that is picked on the same plots in a day. `harvests` are that day's. */
export function proposedLot(day: Day, plots: Plot[], harvests: HarvestBody[]): string {
  const onSamePlots = harvests.findLast(
    ({ lot, plotIds }) =>
      lot !== '' &&
      plotIds.length === plots.length &&
      plots.every(({ id }) => plotIds.includes(id)),
  );
  if (onSamePlots) return onSamePlots.lot;

  const place = foldText(plots[0]?.name ?? '')
    .replace(/[^a-z\d]/g, '')
    .slice(0, lettersOfPlot);
  const stem = `${day.slice(2).replaceAll('-', '')}-${place.toUpperCase()}`;
  const taken = new Set(harvests.map(({ lot }) => lot));

  let lot = stem;
  for (let number = 2; taken.has(lot); number++) lot = `${stem}-${number}`;
  return lot;
}
