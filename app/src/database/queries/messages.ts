import { rolesThatCan } from '@notebook/domain/access/can';
import { type Message, readMarkerIdOf } from '@notebook/domain/messages/message';
import type { Reader } from '@notebook/domain/messages/receipts';
import { groupBy } from '@notebook/domain/values/groupBy';
import { and, desc, eq, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField } from '../bodyField';
import type { LocalData } from '../localData';
import { readRow, selectRows } from '../readRows';
import { saveRow } from '../saveRow';
import { messages, readMarkers } from '../tables/rows';

/** Alerts count among the messages too. */
export type Unread = { messages: number; alerts: number; latestText: string };

/**
 * By farm: of one farm, or of all. A farm with nothing unread is left out. A message to many is for
 * the farms' own people and not their other advisors, and is read once any copy of it is.
 */
export function countUnread(db: Database, userId: string, farmId?: string): Map<string, Unread> {
  const batchId = bodyField(messages, 'batchId');
  const copyKey = sql`(${batchId}) || (${bodyField(messages, 'text')})`;
  const advisedFarms = sql`SELECT farm_id FROM members WHERE user_id = ${userId} AND role = 'advisor'`;
  const readCopies = sql`
    SELECT ${copyKey} FROM messages
    JOIN read_markers ON read_markers.id = messages.farm_id || '-' || ${userId}
    WHERE messages.serial <= ${bodyField(readMarkers, 'upToSerial')} AND ${batchId} IS NOT NULL`;

  // With `max`, SQLite takes the other bare columns from the row that holds the maximum.
  const farms = db.all<Unread & { farmId: string }>(sql`
    SELECT farms.id AS farmId, count(*) AS messages, sum(${bodyField(messages, 'isAlert')}) AS alerts,
           ${bodyField(messages, 'text')} AS latestText, max(messages.serial)
    FROM farms
    LEFT JOIN read_markers ON read_markers.id = farms.id || '-' || ${userId}
    CROSS JOIN messages ON messages.farm_id = farms.id
      AND messages.serial > coalesce(${bodyField(readMarkers, 'upToSerial')}, 0)
    WHERE NOT messages.deleted AND messages.author_id <> ${userId}
      AND (${batchId} IS NULL OR farms.id NOT IN (${advisedFarms}) AND ${copyKey} NOT IN (${readCopies}))
      ${sql`AND farms.id = ${farmId}`.if(farmId !== undefined)}
    GROUP BY farms.id`);

  return new Map(farms.map((farm) => [farm.farmId, farm]));
}

/** Newest first, in the server's order and not the senders' clocks'. The unsent are the newest. */
export function readThread(db: Database, farmId: string, limit: number): Message[] {
  const orderBy = [sql`${messages.serial} DESC NULLS FIRST`, sql`rowid DESC`];
  return selectRows(db, 'messages', { where: eq(messages.farmId, farmId), orderBy, limit });
}

/** Of all farms, newest first. */
export function readAlertsSentBy(db: Database, userId: string, limit: number): Message[] {
  const where = and(eq(messages.authorId, userId), bodyField(messages, 'isAlert'));
  const orderBy = [desc(bodyField(messages, 'sentAt'))];
  return selectRows(db, 'messages', { where, orderBy, limit });
}

/** The farms that have a copy of one message to many. */
export function readFarmsWrittenTo(
  db: Database,
  { sentAt, text }: Pick<Message, 'sentAt' | 'text'>,
): string[] {
  return db
    .select({ farmId: messages.farmId })
    .from(messages)
    .where(and(eq(bodyField(messages, 'sentAt'), sentAt), eq(bodyField(messages, 'text'), text)))
    .values()
    .map(([farmId]) => farmId as string);
}

/** By farm: of one farm, or of all. A team's colleague counts once they have read there. */
export function readReaders(db: Database, farmId?: string): Map<string, Reader[]> {
  const readers = db.all<Reader & { farmId: string }>(sql`
    SELECT members.farm_id AS farmId, user_id AS userId, display_name AS displayName, role,
           coalesce(${bodyField(readMarkers, 'upToSerial')}, 0) AS upToSerial
    FROM members
    LEFT JOIN read_markers ON read_markers.id = members.farm_id || '-' || user_id
    WHERE role IN ${rolesThatCan('get-alerts')}
      AND (team_id IS NULL OR read_markers.id IS NOT NULL)
      ${sql`AND members.farm_id = ${farmId}`.if(farmId !== undefined)}`);

  return groupBy(readers, (reader) => reader.farmId);
}

/** The marker only ever moves on, so looking at a thread again saves nothing. */
export function markRead(local: LocalData, farmId: string, upToSerial: number): void {
  const id = readMarkerIdOf(farmId, local.userId);
  const marker = readRow(local.db, 'read_markers', id);
  if (upToSerial <= (marker?.upToSerial ?? 0)) return;

  const edit = { farmId, id, baseRevision: marker?.revision, body: { upToSerial } };
  saveRow(local, 'read_markers', edit);
}
