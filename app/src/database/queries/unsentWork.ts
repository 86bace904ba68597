import { ne } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { drafts } from '../tables/drafts';
import { outbox, type OutboxChange } from '../tables/outbox';
import type { UnsentPhoto } from '../tables/unsentPhotos';
import { readUnsentPhotos } from './unsentPhotos';

export type UnsentWork = { changes: OutboxChange[]; photos: UnsentPhoto[]; draftTitles: string[] };

/** All that this phone may hold the only copy of, or null if there is nothing. */
export function readUnsentWork(db: Database): UnsentWork | null {
  const changes = db
    .select()
    .from(outbox)
    .where(ne(outbox.table, 'read_markers'))
    .orderBy(outbox.position)
    .all();
  const photos = readUnsentPhotos(db).filter(({ hidden }) => !hidden);
  const draftTitles = db
    .select()
    .from(drafts)
    .all()
    .map(({ title }) => title);

  const isNothing = changes.length + photos.length + draftTitles.length === 0;
  return isNothing ? null : { changes, photos, draftTitles };
}
