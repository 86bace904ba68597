import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { type FieldRecord, recordShape } from '@notebook/domain/records/record';
import { buildSiex, type SiexExport } from '@notebook/domain/siex/buildSiex';
import { and, eq, notInArray } from 'drizzle-orm';

import type { LocalData } from '../../database/localData';
import { readLastSync } from '../../database/queries/lastSync';
import { countStuckChanges, countUnsent } from '../../database/queries/outbox';
import { log } from '../../database/tables/log';
import { outbox } from '../../database/tables/outbox';
import type { CopyState } from '../../reports/pdf/writeNotebookHtml';
import type { Database } from '../../services/databases';

export function readCopyState({ db, clock }: LocalData, farmId: string): CopyState {
  return {
    madeAt: clock.now().toISOString(),
    lastSyncedAt: readLastSync(db),
    unsentCount: countUnsent(db, farmId),
    stuckCount: countStuckChanges(db, farmId),
  };
}

export function readSiex(db: Database, book: CampaignBook): SiexExport {
  // Until the server has a deletion, it may yet be refused or overruled.
  const hasNoUnsentChange = notInArray(log.rowId, db.select({ rowId: outbox.rowId }).from(outbox));
  const entries = db
    .select()
    .from(log)
    .where(and(eq(log.farmId, book.farm.id), eq(log.table, 'records'), hasNoUnsentChange))
    .orderBy(log.number)
    .all();

  const formerVersions = entries.map(
    ({
      body,
      rowId: id,
      farmId,
      revision,
      serial,
      editorId: authorId,
      updatedAt,
    }): FieldRecord => ({
      ...recordShape.assert(body),
      id,
      farmId,
      revision,
      serial,
      authorId,
      updatedAt,
      syncState: 'synced',
    }),
  );
  return buildSiex(book, formerVersions);
}
