import { bodyOf } from '@notebook/domain/values/saved';
import { rmSync } from 'node:fs';

import { readStuckChanges } from '../../app/src/database/queries/outbox';
import { deleteRow, saveRow, updateRow } from '../../app/src/database/saveRow';
import { log } from '../../app/src/database/tables/log';
import { outbox } from '../../app/src/database/tables/outbox';
import { records } from '../../app/src/database/tables/rows';
import { adoptChanges, discardChanges, keepOverServers } from '../../app/src/sync/decisions';
import { findFarmState } from '../../server/src/database/queries/farmStates';
import { findMember, linkAdvisor, unlinkAdvisor } from '../../server/src/database/queries/members';
import { log as serverLog } from '../../server/src/database/tables/log';
import { anIrrigation } from '../support/builders';
import { unlessClosed } from '../support/localData';
import { createFaultyPhone, startSharedFarm } from './faultyPhone';
import { createLedger, markOf } from './ledger';

/** One farm on three phones, the first two its owner's, and all that can happen to them. */
export async function createWorld() {
  const { server, farmer, advisor } = await startSharedFarm();
  const phones = [farmer, await createFaultyPhone(server, farmer.user.email), advisor];
  const ledger = createLedger();
  const openForms = new Map();
  let backup = await server.backUp();
  let saves = 0;

  const recordOn = (phone, pick) => phone.rows('records').at(pick % phone.rows('records').length);
  const serversEntries = () =>
    server.db
      .select()
      .from(serverLog)
      .all()
      .map(({ entry }) => JSON.parse(entry))
      .filter(({ table }) => table === 'records');
  const heldBy = ({ db }) =>
    [records, log, outbox].flatMap((table) => db.select().from(table).all());
  const isUnlinked = () => findMember(server.db, 'farm', advisor.user.id)?.role !== 'advisor';

  function write(phone, seen) {
    saves += 1;
    const body = bodyOf(anIrrigation({ notes: `save ${saves}` }));
    const id = seen?.id ?? `record-${saves}`;
    const edit = { farmId: 'farm', id, baseRevision: seen?.revision, body };
    if (!unlessClosed(() => saveRow(phone.local, 'records', edit))) return;
    ledger.noteSave(markOf({ id, body }));
    if (seen) ledger.noteReplaced(markOf({ id, body: seen }));
  }

  function setStatus(phone, status) {
    const [campaign] = phone.rows('campaigns');
    if (campaign && campaign.status !== status)
      updateRow(phone.local, 'campaigns', campaign, { status });
  }

  function decide(phone, change, keepsOwn) {
    const { kind, current } = change.obstacle ?? {};
    if (kind === 'unclaimed' && keepsOwn) adoptChanges(phone.local, [change]);
    if (kind !== 'conflict') return;

    if (keepsOwn) keepOverServers(phone.local, change, current);
    else discardChanges(phone.local, [change]);
    const [chosen, rejected] = keepsOwn ? [change, current] : [current, change];
    if (rejected && markOf(rejected) !== (chosen && markOf(chosen)))
      ledger.noteReplaced(markOf(rejected));
  }

  function noteRestore() {
    ledger.noteRestore([...serversEntries(), ...phones.flatMap(heldBy)].map(markOf));
  }

  async function afterRestore() {
    noteRestore();
    for (const phone of phones) await phone.signIn();
  }

  const events = {
    create: ({ phone }) => write(phone),
    edit: ({ phone, pick }) => write(phone, recordOn(phone, pick)),
    openForm: ({ phone, pick }) => openForms.set(phone, recordOn(phone, pick)),
    saveForm: ({ phone }) => write(phone, openForms.get(phone)),
    delete({ phone, pick }) {
      const record = recordOn(phone, pick);
      if (record === undefined) return;
      if (!unlessClosed(() => deleteRow(phone.local, 'records', record))) return;
      ledger.noteSave(markOf({ id: record.id, deleted: true }));
      ledger.noteReplaced(markOf({ id: record.id, body: record }));
    },
    close: ({ phone }) => setStatus(phone, 'closed'),
    reopen: () => setStatus(farmer, 'open'),
    setClock: ({ phone, pick }) => phone.setClockError((pick - 2) * 86_400_000),
    decide({ phone, pick }) {
      for (const change of readStuckChanges(phone.db)) decide(phone, change, pick % 2 === 0);
    },
    async sync({ phone, pick, fault }) {
      if (phone === advisor && isUnlinked()) ledger.noteHandedIn(serversEntries().map(markOf));
      const act = () => events[fault.event]({ phone, pick });
      await phone.sync(fault && { ...fault, act });
      // A "no access" that was already on its way counts as having come before the restore.
      if (fault?.event === 'restore') noteRestore();
    },
    unlink: () => unlinkAdvisor(server.db, 'farm', advisor.user.id),
    relink: () =>
      findFarmState(server.db, 'farm') && linkAdvisor(server.db, 'farm', advisor.user.id),
    backUp: async () => (backup = await server.backUp()),
    restore: () => server.restore(backup).then(afterRestore),
    loseServer: () =>
      server.restart(() => rmSync(server.dataDir, { recursive: true })).then(afterRestore),
  };

  /** The faults are over: everybody syncs, and stands by their own work, until nothing is left. */
  async function calmDown() {
    const hasWorkLeft = ({ db }) => db.select().from(outbox).all().length > 0;
    for (let round = 0; round < 3 || (round < 40 && phones.some(hasWorkLeft)); round += 1) {
      events.relink();
      events.reopen();
      for (const phone of phones) {
        await events.sync({ phone });
        events.decide({ phone, pick: 0 });
        discardChanges(
          phone.local,
          readStuckChanges(phone.db).filter(({ table }) => table === 'campaigns'),
        );
        await events.sync({ phone });
      }
    }
    for (const phone of phones) await phone.sync();
  }

  return { server, phones, ledger, events, calmDown, serversEntries };
}
