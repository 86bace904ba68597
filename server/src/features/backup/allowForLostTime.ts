import { isNotNull, sql } from 'drizzle-orm';

import type { Database } from '../../database/openDatabase';
import { liveRowsOf } from '../../database/queries/rows';
import { farmStates, members } from '../../database/tables/farmStates';
import { invites } from '../../database/tables/invites';
import { signInCodes, signIns } from '../../database/tables/signIns';
import { trackPhotoFile } from '../photos/missingPhotos';
import { serialsSkippedByRestore } from '../sync/serials';
import { distrustRestoredTeams } from '../teams/shares';

/** A restored database cannot know what happened after its backup, so it assumes the worst. */
export function allowForLostTime(db: Database, dataDir: string, now: Date): void {
  db.transaction(() => {
    // Any of these may have been revoked or used.
    db.delete(signIns).run();
    db.delete(signInCodes).run();
    db.delete(invites).run();
    distrustRestoredTeams(db, now);

    // Changes were applied and given serials, and advisors may have been unlinked.
    const nextSerial = sql`${farmStates.nextSerial} + ${serialsSkippedByRestore}`;
    db.update(farmStates).set({ nextSerial, hasLostHistory: true, advisorsNeedReview: true }).run();
    db.update(members).set({ isFromBackup: true }).run();

    // A deletion may have been undone, so its owner gets the whole period again.
    db.update(farmStates).set({ deletedAt: now }).where(isNotNull(farmStates.deletedAt)).run();

    // Phones are asked for exactly the files that the backup lacks.
    for (const farm of db.select().from(farmStates).all()) {
      for (const photo of liveRowsOf(db, 'photos', farm.id)) trackPhotoFile({ db, dataDir }, photo);
    }
  });
}
