import type { PhotoBody } from '@notebook/domain/photos/photo';
import { sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { jsonField } from '../bodyField';

/** The SHA-256 of every photo file that anything in this notebook names. */
export function readNamedPhotos(db: Database): Set<string> {
  const sha256 = jsonField<PhotoBody>(sql`body`, 'sha256');
  const files = db.values<[string]>(sql`
    SELECT ${sha256} FROM photos
    UNION SELECT ${sha256} FROM outbox WHERE table_name = 'photos'
    UNION SELECT sha256 FROM unsent_photos
    UNION SELECT part.value FROM drafts, json_tree(form_values) AS part WHERE part.key = 'sha256'`);
  return new Set(files.flat());
}
