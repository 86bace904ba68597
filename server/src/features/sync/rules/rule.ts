import type { RefusalReason } from '@notebook/domain/api/sync';
import type { FarmLookups } from '@notebook/domain/rows/closedCampaigns';
import type { BodyOf, TableName } from '@notebook/domain/rows/tables';

import type { Database } from '../../../database/openDatabase';
import type { StoredRow } from '../../../database/queries/rows';
import type { Access } from '../../../http/access';

export type Refusal = { reason: RefusalReason; detail: string };

/** A well-formed change, beside the row that it would replace. */
export type Edit<Table extends TableName> = {
  rowId: string;
  body: BodyOf<Table>;
  deleted: boolean;
  current: StoredRow<Table> | null;
  /** The server applied this change once before, and a restore lost it. */
  isReplay: boolean;
  /** The sender, unless they are replaying someone else's change. */
  editorId: string;
};

export type EditContext = Access & { db: Database; lookups: FarmLookups };

export type Rule<Table extends TableName> = (
  edit: Edit<Table>,
  context: EditContext,
) => Refusal | null;

export function notAllowed(detail: string): Refusal {
  return { reason: 'not-allowed', detail };
}

export function invalid(detail: string): Refusal {
  return { reason: 'invalid', detail };
}
