import { sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';

export function isNotebookEmpty(db: Database): boolean {
  const found = db.values(sql`
    SELECT 1 FROM farms UNION ALL SELECT 1 FROM outbox UNION ALL SELECT 1 FROM support_requests
    LIMIT 1`);
  return found.length === 0;
}
