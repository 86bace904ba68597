import { dayOfPaper, type Paper, type PaperSubject } from '@notebook/domain/papers/paper';
import type { FiledPaper, SubjectRow } from '@notebook/domain/papers/papersOf';
import { isPhotoShown } from '@notebook/domain/photos/photo';
import { groupBy } from '@notebook/domain/values/groupBy';
import { and, eq, type SQL } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField, jsonField } from '../bodyField';
import { isAmong } from '../isAmong';
import { readFarmRows, readRows, selectRows } from '../readRows';
import { asAdded } from '../rowOrder';
import { papers, photos, records } from '../tables/rows';
import { readJob } from './jobs';

type SubjectTable = PaperSubject['table'];

/** Every paper of the farm, as they were added. */
export function readPapers(db: Database, farmId: string): FiledPaper[] {
  return selectPapers(db, farmId);
}

export function readPaper(db: Database, farmId: string, id: string): FiledPaper | null {
  return selectPapers(db, farmId, eq(papers.id, id))[0] ?? null;
}

/** Those attached to any of these rows. */
export function readPapersOn(
  db: Database,
  farmId: string,
  table: SubjectTable,
  ids: string[],
): FiledPaper[] {
  if (ids.length === 0) return [];
  const isOfTable = eq(jsonField<PaperSubject>(bodyField(papers, 'subject'), 'table'), table);
  return selectPapers(db, farmId, isOfTable).filter(
    ({ attachedTo }) => attachedTo !== null && ids.includes(attachedTo.body.id),
  );
}

/** What a paper can be attached to from the folder, newest first. Of records, only analyses. */
export function readPaperSubjects(
  db: Database,
  farmId: string,
  table: SubjectTable | undefined,
): SubjectRow[] {
  if (table === undefined) return [];
  const isAnalysis = and(eq(records.farmId, farmId), eq(records.type, 'analysis'));
  const rows =
    table === 'records'
      ? selectRows(db, table, { where: isAnalysis, orderBy: [asAdded(records)] })
      : readFarmRows(db, table, farmId);
  return rows.map((body) => ({ table, body }) as SubjectRow).reverse();
}

/** A job keeps the paper of a part that an edit removed. */
export function readPaperSubject(db: Database, { table, id }: PaperSubject): SubjectRow | null {
  const [body = table === 'records' ? readJob(db, id)[0] : undefined] = readRows(db, table, [id]);
  return body ? ({ table, body } as SubjectRow) : null;
}

function selectPapers(db: Database, farmId: string, where?: SQL): FiledPaper[] {
  const found = selectRows(db, 'papers', {
    where: and(eq(papers.farmId, farmId), where),
    orderBy: [asAdded(papers)],
  });
  if (found.length === 0) return [];

  const ids = found.map(({ id }) => id);
  const isTheirs = and(eq(photos.farmId, farmId), isAmong(bodyField(photos, 'subjectId'), ids));
  const files = groupBy(
    selectRows(db, 'photos', { where: isTheirs, orderBy: [asAdded(photos)] }),
    ({ subjectId }) => subjectId,
  );
  const subjects = readLiveSubjects(db, found);

  return found.map((paper) => {
    const row = subjects.get(paper.subject.id) ?? readPaperSubject(db, paper.subject);
    const attachedTo = row?.body.farmId === farmId ? row : null;
    const subjectDay = attachedTo && 'date' in attachedTo.body ? attachedTo.body.date : undefined;
    return {
      ...paper,
      attachedTo,
      day: dayOfPaper(paper, () => subjectDay),
      files: (files.get(paper.id) ?? []).filter(({ id }) =>
        isPhotoShown(id, { deleted: false, body: paper }),
      ),
    };
  });
}

function readLiveSubjects(db: Database, found: Paper[]): Map<string, SubjectRow> {
  const byTable = groupBy(found, ({ subject }) => subject.table);
  return new Map(
    [...byTable].flatMap(([table, own]) => {
      const ids = own.map(({ subject }) => subject.id);
      return readRows(db, table, ids).map(
        (body) => [body.id, { table, body } as SubjectRow] as const,
      );
    }),
  );
}
