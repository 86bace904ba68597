import { plantingOn, type Plot } from '../../farms/plot';
import type { CampaignBook } from '../../notebook/campaignBook';
import { countsTowards, cycleOfRecord } from '../../notebook/recordCycles';
import type { Harvest } from '../../records/harvest';
import { recordsOfType } from '../../records/record';
import { addDays } from '../../values/day';
import { groupBy } from '../../values/groupBy';
import { findGaps, type Gap } from '../findings';

/** Royal Decree 1201/2002 asks for samples at harvest. How long before it is our own choice. */
const mostDaysBeforeHarvest = 60;

/** Each crop cycle that is harvested needs a sample. One of another plot with its crop will do. */
export function residueAnalysis({ plots, allRecords, ledger, campaign }: CampaignBook): Gap[] {
  const samples = recordsOfType(allRecords, 'analysis')
    .filter(({ kind, material }) => kind === 'residues' && ['crop', 'produce'].includes(material))
    .flatMap((sample) =>
      ledger
        .plotsOf(sample)
        .map((plot) => ({ date: sample.date, crop: plantingOn(plot, sample.date).crop })),
    );
  const samplesByCrop = groupBy(samples, ({ crop }) => crop);

  function isSampled(plot: Plot, harvest: Harvest): boolean {
    const cycle = cycleOfRecord(plot, harvest);
    const [first = harvest] = recordsOfType(ledger.recordsOfCycle(plot, cycle), 'harvest');
    const earliest = addDays(first.date, -mostDaysBeforeHarvest);
    // A sample is of the fruit that a harvest of its day would pick.
    return (samplesByCrop.get(plantingOn(plot, harvest.date).crop) ?? []).some(
      ({ date }) => date >= earliest && countsTowards(cycle, plot, { type: 'harvest', date }),
    );
  }

  return findGaps('plot', plots, {
    residueAnalysis(plot) {
      const harvests = recordsOfType(ledger.recordsIn(plot, campaign), 'harvest');
      const day = harvests.find((harvest) => !isSampled(plot, harvest))?.date;
      return day !== undefined && { days: { start: day, end: day } };
    },
  });
}
