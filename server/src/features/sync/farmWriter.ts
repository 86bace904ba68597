import type { Change, LogEntry } from '@notebook/domain/api/sync';
import type { TableName } from '@notebook/domain/rows/tables';
import { randomBytes } from 'node:crypto';

import type { Database } from '../../database/openDatabase';
import { updateFarmState } from '../../database/queries/farmStates';
import { appendToLog } from '../../database/queries/log';
import { writeRow } from '../../database/queries/rows';
import type { Access } from '../../http/access';
import type { Edit } from './rules/rule';
import { giveSerial } from './serials';

type FarmWriter = {
  write(change: Change, edit: Edit<TableName>): void;
  saveCounters(): void;
};

/**
 * Writes changes to a farm's log and rows. It counts entries and serials in memory, so use one
 * writer for one transaction and call `saveCounters` at its end.
 */
export function createFarmWriter(db: Database, { farm, user }: Access): FarmWriter {
  const farmId = farm.id;
  // A backup holds all of a transaction or none of it, so its entries can share a token.
  const token = randomBytes(8).toString('hex');
  let { lastNumber, nextSerial } = farm;

  function serialOfNewRow(claimed: number | null): number {
    const given = giveSerial(db, { farmId, nextSerial }, claimed);
    nextSerial = given.nextSerial;
    return given.serial;
  }

  return {
    write(change, { body, current, editorId }) {
      const { table, rowId, revision, deleted } = change;
      const serial = current?.serial ?? serialOfNewRow(change.serial);
      const authorId = current?.authorId ?? editorId;
      lastNumber += 1;

      // What differs between entries comes first, and what repeats stays together for gzip.
      const entry: LogEntry = {
        number: lastNumber,
        serial,
        rowId,
        revision,
        updatedAt: change.updatedAt,
        baseRevision: change.baseRevision,
        deleted,
        editorId,
        restoredBy: editorId === user.id ? undefined : user.id,
        authorId,
        table,
        body,
      };
      appendToLog(db, farmId, token, entry);
      writeRow(db, table, { id: rowId, farmId, revision, serial, authorId, deleted, body });
    },

    saveCounters() {
      if (lastNumber > farm.lastNumber) updateFarmState(db, farmId, { lastNumber, nextSerial });
    },
  };
}
