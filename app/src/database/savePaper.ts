import type { PaperBody, PaperSubject } from '@notebook/domain/papers/paper';
import { proposePaper } from '@notebook/domain/papers/proposePaper';
import { lacksPapers, type ProductLine, withPapers } from '@notebook/domain/records/productLine';
import { dayOf } from '@notebook/domain/values/day';

import type { LocalData } from './localData';
import { mayWrite } from './mayWrite';
import { openPartsOf } from './openParts';
import { readJob } from './queries/jobs';
import { readPaperSubject } from './queries/papers';
import type { PhotoEdits } from './queries/photos';
import { readRow } from './readRows';
import { saveWithPhotos } from './savePhotos';
import { type Edit, updateRow } from './saveRow';
import { inTransaction } from './transaction';

/** `labelOf` names the product, from outside the catalogue, whose label or authorisation it is. */
type PaperEdit = Edit<PaperBody> & { photos: PhotoEdits; labelOf?: string };

/** Saves a paper with its files, and returns its id. */
export function savePaper(local: LocalData, { labelOf, ...edit }: PaperEdit): string {
  return inTransaction(local.db, () => {
    const { kind, subject } = edit.body;
    if (kind === 'label' && labelOf !== undefined) noteLabelKept(local, subject.id, labelOf);
    return saveWithPhotos(local, 'papers', edit);
  });
}

/** Makes one new paper of what a `PapersField` gathered, if anything. Its subject is saved first. */
export function attachPaper(
  local: LocalData,
  farmId: string,
  subject: PaperSubject,
  photos: PhotoEdits,
): void {
  if (photos.added.length === 0) return;
  const row = readPaperSubject(local.db, subject);
  const proposed = proposePaper(row, dayOf(local.clock.now()));
  savePaper(local, { farmId, body: { ...proposed, title: '', subject }, photos });
}

/** Answers the notebook check, in each part of the job that this user may still change. */
function noteLabelKept(local: LocalData, recordId: string, productName: string): void {
  const lacksIt = (line: ProductLine) => line.productName === productName && lacksPapers(line);

  for (const { id, farmId } of openPartsOf(local.db, readJob(local.db, recordId))) {
    // Saving one part gives the leading one a new revision.
    const part = readRow(local.db, 'records', id);
    if (part?.type !== 'treatment' || !part.lines.some(lacksIt)) continue;
    const lines = part.lines.map((line) => (lacksIt(line) ? withPapers(line, true) : line));
    if (mayWrite(local, farmId, 'records', id)) updateRow(local, 'records', part, { lines });
  }
}
