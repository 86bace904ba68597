import type { PhotoBody } from '@notebook/domain/photos/photo';
import { ne } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { drafts } from '../tables/drafts';
import { outbox, type OutboxChange } from '../tables/outbox';
import { readUnsentPhotos } from './unsentPhotos';

export type UnsentWork = { changes: OutboxChange[]; photos: string[]; draftTitles: string[] };

/** All that this phone may hold the only copy of, or null if there is nothing. Photos are SHA-256s. */
export function readUnsentWork(db: Database): UnsentWork | null {
  const waiting = db
    .select()
    .from(outbox)
    .where(ne(outbox.table, 'read_markers'))
    .orderBy(outbox.position)
    .all();
  const changes = waiting.filter(({ table }) => table !== 'photos');
  const photoRows = waiting.filter(({ table, deleted }) => table === 'photos' && !deleted);
  const files = [...photoRows.map(({ body }) => body as PhotoBody), ...readUnsentPhotos(db)];
  const photos = [...new Set(files.map(({ sha256 }) => sha256))];
  const draftTitles = db
    .select()
    .from(drafts)
    .all()
    .map(({ title }) => title);

  const isNothing = changes.length + photos.length + draftTitles.length === 0;
  return isNothing ? null : { changes, photos, draftTitles };
}
