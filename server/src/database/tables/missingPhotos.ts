import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ofOneFarm } from './farmStates';

/** Photo rows whose file has yet to arrive. */
export const missingPhotos = sqliteTable(
  'missing_photos',
  { photoId: text('photo_id').primaryKey(), ...ofOneFarm, sha256: text('sha256').notNull() },
  (table) => [index('missing_photos_by_farm').on(table.farmId, table.sha256)],
);
