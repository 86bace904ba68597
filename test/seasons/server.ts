import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readOutbox } from '../../app/src/database/queries/outbox';
import { savePage } from '../../app/src/sync/savePage';
import { openDatabase } from '../../server/src/database/openDatabase';
import { users } from '../../server/src/database/tables/users';
import { requireKnownCursor } from '../../server/src/features/sync/cursors';
import { pushChanges } from '../../server/src/features/sync/pushChanges';
import { readLogPage } from '../../server/src/features/sync/readLogPage';
import { quotas } from '../../server/src/quotas';

export const farmer = { id: 'farmer', email: 'farmer@example.com', role: 'farmer', language: 'es' };
export const advisor = { ...farmer, id: 'advisor', email: 'advisor@example.com', role: 'advisor' };

/** The real server's rules and log, with no HTTP in between. Each history is another farm on it. */
export function openServer() {
  const folder = mkdtempSync(join(tmpdir(), 'seasons-'));
  const db = openDatabase(folder);
  db.$client.pragma('synchronous = OFF');
  db.insert(users).values([farmer, advisor]).run();
  const cursors = new Map();

  return {
    db,
    /** The server must take whatever the phone let its user save. */
    sync({ local, farmId }) {
      const cursor = cursors.get(farmId) ?? null;
      const changes = readOutbox(local.db, farmId);
      const results = pushChanges({ db, settings: { quotas } }, farmer, farmId, {
        cursor,
        changes,
      });
      expect(results.filter(({ outcome }) => outcome !== 'applied')).toEqual([]);

      const page = JSON.parse(
        readLogPage(
          db,
          { farm: { id: farmId }, role: 'owner' },
          requireKnownCursor(db, farmId, cursor),
        ),
      );
      savePage(local.db, farmId, page);
      cursors.set(farmId, page.cursor);
    },
    close() {
      db.$client.close();
      rmSync(folder, { recursive: true });
    },
  };
}
