import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { buildSiex, type SiexExport } from '@notebook/domain/siex/buildSiex';

import type { LocalData } from '../../database/localData';
import { readFormerRecords } from '../../database/log';
import { readLastSync } from '../../database/queries/lastSync';
import { countStuckChanges, countUnsent } from '../../database/queries/outbox';
import { readDeletedRows } from '../../database/readRows';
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
  const farmId = book.farm.id;
  // A record is withdrawn in full, with a crew that may have been deleted after it.
  const people = [...book.people, ...readDeletedRows(db, 'people', farmId)];
  const machines = [...book.machines, ...readDeletedRows(db, 'machines', farmId)];
  return buildSiex({ ...book, people, machines }, readFormerRecords(db, farmId));
}
