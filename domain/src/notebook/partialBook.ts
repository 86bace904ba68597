import { plantingName } from '../crops/crops';
import type { Plot } from '../farms/plot';
import { statesInUse } from '../farms/plotStates';
import type { FieldRecord } from '../records/record';
import { type Decimal, sum } from '../values/decimal';
import { groupBy } from '../values/groupBy';
import { isWithin } from '../values/period';
import { foldText } from '../values/text';
import type { CampaignBook } from './campaignBook';
import { countsTowards, cropOfRecord, type NamedCrop } from './recordCycles';
import { hasTicket } from './lots';
import { plotPartsOf } from './plotParts';
import { stretchesOf } from './stretches';
import type { Source, Trace } from './trace';

/** Which part of a campaign a partial notebook holds. */
export type Scope = {
  /** Whether a plot is listed though none of its records is covered. */
  holds(plot: Plot): boolean;
  /** Whether what a record, or one stretch of a range, did on this plot is in. */
  covers(plot: Plot, record: FieldRecord): boolean;
};

export function scopeOfPlots(plotIds: string[]): Scope {
  const chosen = new Set(plotIds);
  const holds = ({ id }: Plot) => chosen.has(id);
  return { holds, covers: holds };
}

/** Varieties are one crop, and so are typed names that read alike. */
export function keyOfCrop(crop: NamedCrop): string {
  return foldText(plantingName(crop, 'es'));
}

/** Each crop that the campaign's plots had, once. */
export function cropsIn({ plots, campaign }: CampaignBook): NamedCrop[] {
  const crops = plots.flatMap((plot) => statesInUse(plot, campaign).map(({ facts }) => facts));
  return [...groupBy(crops, keyOfCrop).values()].flatMap((same) => same.slice(0, 1));
}

/** A plot that had two crops gives only the records of this one. */
export function scopeOfCrop({ campaign }: CampaignBook, key: string): Scope {
  return {
    holds: (plot) => statesInUse(plot, campaign).some(({ facts }) => keyOfCrop(facts) === key),
    covers: (plot, record) => keyOfCrop(cropOfRecord(plot, record, campaign)) === key,
  };
}

/** What the trace shows, with the stages and plans of its cycles. Other lots' tickets stay out. */
export function scopeOfLot({ lot, sources }: Trace): Scope {
  const sourcesByPlot = groupBy(sources, ({ plot }) => plot.id);

  function isOf({ plot, cycle, period, received }: Source, record: FieldRecord): boolean {
    if (record.type === 'harvest') return hasTicket(lot, record.id);
    if (record.type === 'fertiliser-plan') return countsTowards(cycle, plot, record);
    if (record.type === 'fertiliser')
      return record.date <= period.end && countsTowards(cycle, plot, record);
    if (isWithin(period, record.date)) return true;
    // The stretches of an irrigation share an id, so only their days tell them apart.
    return received.some((one) => one.record.id === record.id && record.type !== 'irrigation');
  }

  return {
    holds: () => false,
    covers: ({ id }, record) => (sourcesByPlot.get(id) ?? []).some((one) => isOf(one, record)),
  };
}

/**
 * The records stay whole, and so does the ledger, so that each plot's figures are those of the whole
 * notebook. Tables take their share through `coveredPartOf`. A store's treatments name no plot, and stay.
 */
export function partialBookOf(book: CampaignBook, scope: Scope, name: string): CampaignBook {
  const coveredIds = new Set<string>();
  const records = book.records.filter((record) => {
    const plots = book.plotsOf(record);
    const stretches = stretchesOf(record, plots);
    const covered = plots.filter((plot) => stretches.some((one) => scope.covers(plot, one)));
    for (const { id } of covered) coveredIds.add(id);
    return covered.length > 0 || record.plotIds.length === 0;
  });
  const plots = book.plots.filter((plot) => coveredIds.has(plot.id) || scope.holds(plot));
  return { ...book, records, plots, partial: { name, covers: scope.covers } };
}

export type CoveredPart = { plots: Plot[]; shareOf(amount: Decimal): Decimal };

/** The record's plots that the book covers, and what falls to them of its amounts. */
export function coveredPartOf(
  { plotsOf, partial }: CampaignBook,
  record: FieldRecord,
): CoveredPart {
  const all = plotsOf(record);
  const plots = partial ? all.filter((plot) => partial.covers(plot, record)) : all;
  if (plots.length === all.length) return { plots, shareOf: (amount) => amount };

  const parts = plotPartsOf(record, all).filter(({ plot }) => plots.includes(plot));
  return { plots, shareOf: (amount) => sum(parts.map(({ shareOf }) => shareOf(amount))) };
}
