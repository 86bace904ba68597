import { checkNotebook } from '@notebook/domain/checks/checkNotebook';
import type { Finding } from '@notebook/domain/checks/findings';
import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { sharesPlot } from '@notebook/domain/records/envelope';

import { crewOf } from '../../../reports/tables/layouts';
import type { Pack } from './pack';

export type RowFinding = { finding: Finding; book: CampaignBook };

/** The whole notebook is checked, since a part alone would be judged wrongly. */
export function findingsOf({ books, wholeBooks }: Pack): RowFinding[] {
  return books.flatMap((book, place) => {
    const crew = Object.values(crewOf(book)).flat();
    const ids = new Set([book.farm, ...book.plots, ...book.records, ...crew].map(({ id }) => id));
    const onPlots = { plotIds: book.plots.map(({ id }) => id) };
    const isOfPart = (found: Finding) =>
      ids.has(found.rowId) &&
      (found.kind !== 'interval' || sharesPlot(found.finding.treatment, onPlots));

    return checkNotebook(wholeBooks[place] ?? book)
      .filter((finding) => !book.partial || isOfPart(finding))
      .map((finding) => ({ finding, book }));
  });
}
