import { campaignIdOf } from '@notebook/domain/farms/campaign';
import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import type { RecordBody } from '@notebook/domain/records/record';
import { type CampaignSpan, partIn, type RecordPart } from '@notebook/domain/records/recordParts';
import { buildSiex, type SiexExport } from '@notebook/domain/siex/buildSiex';
import { historyTables, type SentVersion, untilClosing } from '@notebook/domain/siex/history';
import { type PestCodes, withPestCodes } from '@notebook/domain/treatments/pestCodes';
import { bodyOf } from '@notebook/domain/values/saved';
import isEqual from 'fast-deep-equal';

import type { LocalData } from '../../database/localData';
import { readSentRows, readSentVersions } from '../../database/log';
import { readLastSync } from '../../database/queries/lastSync';
import { countStuckChanges, countUnsent } from '../../database/queries/outbox';
import { readRow } from '../../database/readRows';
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

export function readSiex(
  db: Database,
  book: CampaignBook,
  pestCodes: PestCodes = new Map(),
): SiexExport {
  const records = book.records.map((part): RecordPart =>
    isSent(db, book.campaign, part) ? { ...part, syncState: 'synced' } : part,
  );
  return buildSiex(
    { ...book, records: records.map((record) => withPestCodes(record, pestCodes)) },
    readHistory(db, book).map((version) =>
      version.table === 'records'
        ? { ...version, row: withPestCodes(version.row, pestCodes) }
        : version,
    ),
  );
}

function readHistory(db: Database, { farm, campaign }: CampaignBook): SentVersion[] {
  const history = readSentRows(db, farm.id, historyTables);
  const row = readRow(db, 'campaigns', campaignIdOf(farm.id, campaign.year));
  return row?.status === 'closed' ? untilClosing(history, row.revision) : history;
}

/** An unsent change to a stay's later days leaves this campaign's part as the server has it. */
function isSent(db: Database, campaign: CampaignSpan, part: RecordPart): boolean {
  if (part.syncState === 'synced') return true;
  const sent = readSentVersions(db, { table: 'records', rowId: part.id }).at(-1);
  return (
    sent?.deleted === false && isEqual(partIn(campaign, sent.body as RecordBody), bodyOf(part))
  );
}
