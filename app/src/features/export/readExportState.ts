import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { buildSiex, type SiexExport } from '@notebook/domain/siex/buildSiex';

import type { LocalData } from '../../database/localData';
import { readFormerRecords } from '../../database/log';
import { readLastSync } from '../../database/queries/lastSync';
import { countStuckChanges, countUnsent } from '../../database/queries/outbox';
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
  return buildSiex(book, readFormerRecords(db, book.farm.id));
}
