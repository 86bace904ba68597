import { checkNotebook } from '@notebook/domain/checks/checkNotebook';
import { type Finding, type Gap, keyOfGap } from '@notebook/domain/checks/findings';
import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { siexGaps } from '@notebook/domain/siex/siexGaps';
import { type PestCodes, withPestCodes } from '@notebook/domain/treatments/pestCodes';

/** What the check lists in sight, and what it folds away. No gap is in both. */
export type CheckParts = { inSight: Finding[]; siexOnly: Gap[] };

/** With `forSiex`, all that the file lacks is in sight, and nothing else is listed. */
export function checkPartsOf(
  book: CampaignBook,
  pestCodes: PestCodes,
  forSiex = false,
): CheckParts {
  const records = book.records.map((record) => withPestCodes(record, pestCodes));
  const ofSiex = siexGaps({ ...book, records });
  if (forSiex) return { inSight: ofSiex, siexOnly: [] };

  const inSight = checkNotebook(book);
  const listed = new Set(inSight.flatMap((found) => (found.kind === 'gap' ? keyOfGap(found) : [])));
  return { inSight, siexOnly: ofSiex.filter((gap) => !listed.has(keyOfGap(gap))) };
}
