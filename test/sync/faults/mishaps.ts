import { rmSync } from 'node:fs';

import { findFarmState } from '../../../server/src/database/queries/farmStates';
import { findMember, setRole, unlinkMember } from '../../../server/src/database/queries/members';
import { createFaultyPhone } from '../faultyPhone';
import { marksAnywhere, serversFiles, serversLog, unsentChanges } from './world';

// What happens around the notebook: to clocks, links, phones and the server.

const mostPhones = 5;

export function roleOnServer({ server }, { user }) {
  return findMember(server.db, 'farm', user.id)?.role;
}

export function unlinkedRoles(world) {
  return ['advisor', 'worker'].filter((role) => roleOnServer(world, world[role]) !== role);
}

async function loseHistory(world, replaceData) {
  world.ledger.noteAccepted(serversLog(world), serversFiles(world));
  const unheard = world.phones.flatMap(unsentChanges).map(({ revision }) => revision);
  world.ledger.noteConfirmed(
    serversLog(world).filter(({ revision }) => !unheard.includes(revision)),
  );
  await replaceData();
  world.ledger.noteStillHeld(marksAnywhere(world));
  world.signedOut = new Set(world.phones);
}

export const mishaps = {
  setClock: (_world, { phone, pick }) => phone.setClockError((pick - 2) * 86_400_000),

  unlink: ({ server, advisor }) => unlinkMember(server.db, 'farm', advisor.user.id),

  relink(world) {
    const { server, signedOut } = world;
    if (findFarmState(server.db, 'farm') === null) return;
    for (const role of unlinkedRoles(world)) {
      if (!signedOut.has(world[role])) setRole(server.db, 'farm', world[role].user.id, role);
    }
  },

  /** That phone's user signs in on another, which has no log. */
  async addPhone({ server, phones }, { phone: { user } }) {
    if (phones.length === mostPhones) return;
    const phone = await createFaultyPhone(server, user.email, { role: user.role });
    phones.push(phone);
    await phone.sync();
  },

  async backUp(world) {
    world.backup = await world.server.backUp();
  },

  restore: (world) => loseHistory(world, () => world.server.restore(world.backup)),

  loseServer(world) {
    const { server } = world;
    const empty = () => rmSync(server.dataDir, { recursive: true });
    return loseHistory(world, () => server.restart(empty));
  },
};
