import type { LogEntry } from '@notebook/domain/api/sync';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../openDatabase';
import { log } from '../tables/log';

const statements = preparedOnce((db: Database) => {
  const value = sql.placeholder;
  const isOfFarm = eq(log.farmId, value('farmId'));

  return {
    byRevision: db
      .select({ entry: log.entry })
      .from(log)
      .where(and(isOfFarm, eq(log.revision, value('revision'))))
      .prepare(),
    bySerial: db
      .select({ serial: log.serial })
      .from(log)
      .where(and(isOfFarm, eq(log.serial, value('serial'))))
      .prepare(),
    append: db
      .insert(log)
      .values({
        farmId: value('farmId'),
        number: value('number'),
        token: value('token'),
        revision: value('revision'),
        serial: value('serial'),
        entry: value('entry'),
      })
      .prepare(),
  };
});

export function findLogEntry(db: Database, farmId: string, revision: string): LogEntry | null {
  const found = statements(db).byRevision.get({ farmId, revision });
  return found === undefined ? null : JSON.parse(found.entry);
}

export function isSerialTaken(db: Database, farmId: string, serial: number): boolean {
  return statements(db).bySerial.get({ farmId, serial }) !== undefined;
}

export function appendToLog(db: Database, farmId: string, token: string, entry: LogEntry): void {
  const { number, revision, serial } = entry;
  const json = JSON.stringify(entry);
  statements(db).append.run({ farmId, number, token, revision, serial, entry: json });
}
