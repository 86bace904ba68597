import type { Change } from '@notebook/domain/api/sync';
import { dayOf } from '@notebook/domain/values/day';
import { bodyOf } from '@notebook/domain/values/saved';

import { findFarmState, wasPurged } from '../../server/src/database/queries/farmStates';
import { linkAdvisor } from '../../server/src/database/queries/members';
import { findOrCreateUser } from '../../server/src/database/queries/users';
import { pushChanges } from '../../server/src/features/sync/pushChanges';
import type { Services } from '../../server/src/services';
import { demoFarms } from './demoFarms';
import type { DemoFarm, DemoRow } from './farmBook';
import { demoUsers } from './users';

/** Leaves alone a demo farm that is there already, or that someone has deleted. */
export async function seedDemo(services: Services): Promise<void> {
  const { db, clock } = services;
  for (const demo of demoFarms(dayOf(clock.now()))) {
    const isNew = findFarmState(db, demo.farm.id) === null && !wasPurged(db, demo.farm.id);
    if (isNew) storeFarm(services, demo);
  }
}

/** Each row is pushed as its author, and passes the same checks as one from a phone. */
function storeFarm(services: Services, { farm, members, rows }: DemoFarm): void {
  const { db } = services;
  db.transaction(() => {
    const authors = demoUsers
      .filter(({ id }) => members.some(({ userId }) => userId === id))
      .map(({ id, email, ...profile }) => findOrCreateUser(db, email, profile));
    const advisor = members.find(({ role }) => role === 'advisor');

    for (const entry of rows) {
      const author = authors.find(({ id }) => id === entry.row.authorId);
      if (author === undefined) throw new Error(`${entry.row.authorId} is no demo user.`);

      const request = { cursor: null, changes: [changeOf(entry)] };
      const [result] = pushChanges(services, author, farm.id, request);
      if (result?.outcome !== 'applied') {
        throw new Error(`A row of ${entry.table} in ${farm.name}: ${JSON.stringify(result)}`);
      }
      if (entry.table === 'farms' && advisor) linkAdvisor(db, farm.id, advisor.userId);
    }
  });
}

/** The change that a phone would push to create the row. */
export function changeOf({ table, row }: DemoRow): Change {
  return {
    table,
    rowId: row.id,
    revision: row.revision,
    baseRevision: null,
    body: bodyOf(row),
    deleted: false,
    updatedAt: row.updatedAt,
    serial: null,
  };
}
