import { plantingOn } from '../../farms/plot';
import type { CampaignBook } from '../../notebook/campaignBook';
import type { Occasion } from '../../records/envelope';
import { recordsOfType } from '../../records/record';
import { findGaps, type Gap } from '../findings';

/** A sample of one plot stands for the others with its crop. */
export function residueAnalysis(book: CampaignBook): Gap[] {
  const cropsIn = (record: Occasion) =>
    book.plotsOf(record).map((plot) => plantingOn(plot, record.date).crop);
  const samples = recordsOfType(book.records, 'analysis').filter(({ kind }) => kind === 'residues');
  const sampled = new Set(samples.flatMap(cropsIn));

  const unsampled = recordsOfType(book.records, 'harvest').filter(
    (harvest) => !cropsIn(harvest).some((crop) => sampled.has(crop)),
  );
  return findGaps('plot', [...new Set(unsampled.flatMap(book.plotsOf))], {
    residueAnalysis: () => true,
  });
}
