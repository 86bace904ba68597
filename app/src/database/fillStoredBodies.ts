import { shapesFingerprint, withDefaults } from '@notebook/domain/rows/defaults';
import { type TableName, tableNames } from '@notebook/domain/rows/tables';
import { eq, sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '../services/databases';
import { deriveOnce } from './deriveOnce';
import { log } from './tables/log';
import { outbox } from './tables/outbox';
import { type RowTable, rowTables } from './tables/rows';

type BodyHolder = RowTable | typeof log | typeof outbox;
type StoredBody = { place: number; table: TableName; json: string };

/** An advisor's 50,000 bodies do not fit in a small phone's memory at once. */
const bodiesAtOnce = 500;

/** Gives stored bodies the defaults of new fields, once after the shapes have changed. */
export function fillStoredBodies(db: Database): void {
  deriveOnce(db, { name: 'defaults', version: shapesFingerprint }, () => {
    for (const table of tableNames) fillBodiesIn(db, rowTables[table], table);
    fillBodiesIn(db, log, log.table);
    fillBodiesIn(db, outbox, outbox.table);
    fillConflicts(db);
  });
}

function fillBodiesIn(db: Database, holder: BodyHolder, tableOfBody: TableName | SQLWrapper): void {
  const write = db
    .update(holder)
    .set({ body: sql`${sql.placeholder('json')}` })
    .where(sql`rowid = ${sql.placeholder('place')}`)
    .prepare();

  // A replayed log sits in the outbox at positions below zero.
  let after: number | undefined = Number.MIN_SAFE_INTEGER;
  while (after !== undefined) {
    const bodies: StoredBody[] = db.all(sql`
      SELECT rowid AS place, ${tableOfBody} AS "table", body AS json FROM ${holder}
      WHERE rowid > ${after} AND json_valid(body) ORDER BY rowid LIMIT ${bodiesAtOnce}`);

    for (const { place, table, json } of bodies) {
      const filled = JSON.stringify(withDefaults(table, JSON.parse(json)));
      if (filled !== json) write.run({ place, json: filled });
    }
    after = bodies.at(-1)?.place;
  }
}

/** A conflict holds the server's version of its row. */
function fillConflicts(db: Database): void {
  const changes = db
    .select({ position: outbox.position, obstacle: outbox.obstacle })
    .from(outbox)
    .all();

  for (const { position, obstacle } of changes) {
    if (obstacle?.kind !== 'conflict' || obstacle.current === null) continue;

    const { table, body } = obstacle.current;
    const current = { ...obstacle.current, body: withDefaults(table, body) };
    db.update(outbox)
      .set({ obstacle: { ...obstacle, current } })
      .where(eq(outbox.position, position))
      .run();
  }
}
