import { campaignIdOf } from '@notebook/domain/farms/campaign';
import { stateOn } from '@notebook/domain/farms/plotStates';
import { signatureOf } from '@notebook/domain/recommendations/signing';
import { bodyOf } from '@notebook/domain/values/saved';

import {
  addPlots,
  canDeletePlot,
  deletePlot,
  savePlotEdit,
} from '../../../app/src/database/plots/savePlots';
import { isCited } from '../../../app/src/database/queries/citations';
import { readActivePlots } from '../../../app/src/database/queries/farms';
import { readPhotos } from '../../../app/src/database/queries/photos';
import { isDeleted, readRow, selectRows } from '../../../app/src/database/readRows';
import { closeCampaign, reopenCampaign } from '../../../app/src/database/saveCampaigns';
import { saveRecord } from '../../../app/src/database/saveRecord';
import { deleteRow, saveRow, updateRow } from '../../../app/src/database/saveRow';
import { aMachine, aPerson, aPlot, aTreatment } from '../../support/builders';
import { aMessage, aRecommendation } from '../../support/fieldBuilders';
import { unlessClosed } from '../../support/localData';
import { newPhoto } from '../../support/serverFarm';
import { jobSaves } from './jobs';
import { isWorker, oneOf, treatmentsOn } from './world';

// What people save, through the functions that the screens call and behind the screens' guards.

const farmId = 'farm';
const today = '2027-06-15';
export const dayIn = (year) => `${year}-06-01`;
const yearOf = (detail) => oneOf([2027, 2027, 2027, 2027, 2026], detail);
const newText = ({ ledger }) => `save ${ledger.saves.length + 1}`;
const isAdvisor = (phone) => phone.user.role === 'advisor';

/** Tells the ledger, unless the phone refuses it for a closed campaign. `write` gives a new row's id. */
function save({ ledger }, phone, version, write) {
  const { table, seen } = version;
  const revives = Boolean(seen) && isDeleted(phone.db, table, seen.id);
  unlessClosed(() => {
    const newId = write();
    ledger.noteSave({ ...version, revives, rowId: seen?.id ?? newId, userId: phone.user.id });
  });
}

function saveBody(world, phone, { table, seen, body }) {
  const edit = { farmId, id: seen?.id, baseRevision: seen?.revision, body };
  save(world, phone, { table, seen, body }, () => saveRow(phone.local, table, edit));
}

function remove(world, phone, table, seen) {
  save(world, phone, { table, seen, deleted: true }, () => deleteRow(phone.local, table, seen));
}

/** What a form offers for a new choice on that day. Null where it has no plot to offer. */
function chooseRows(phone, date, pick) {
  const plots = readActivePlots(phone.db, farmId, date);
  const idFrom = (table) =>
    oneOf(selectRows(phone.db, table, { deleted: false }), pick)?.id ?? null;
  if (plots.length === 0) return null;
  return {
    date,
    plotIds: [oneOf(plots, pick).id],
    applicatorId: idFrom('people'),
    machineId: idFrom('machines'),
  };
}

async function saveTreatment(world, { phone, pick, photoEdit }, seen, fields) {
  if (fields === null) return;
  const body = { ...bodyOf(seen ?? aTreatment()), ...fields, notes: newText(world) };
  const before = readPhotos(phone.db, farmId, seen?.id);
  const removed = before.filter((photo) => photoEdit.removes && photo === oneOf(before, pick));
  const added = photoEdit.adds ? [await phone.photoFiles.write(newPhoto().bytes)] : [];
  const kept = before.filter((photo) => !removed.includes(photo));

  const photos = {
    added,
    removed: removed.map(({ sha256 }) => sha256),
    shown: [...kept.map(({ sha256 }) => sha256), ...added],
  };
  save(world, phone, { table: 'records', seen, body, photos }, () =>
    saveRecord(phone.local, {
      farmId,
      id: seen?.id,
      baseRevision: seen?.revision,
      body,
      photos: {
        added: added.map((sha256) => ({ sha256, width: 800, height: 600 })),
        removedIds: removed.map(({ id }) => id),
      },
    }),
  );
}

/** What gets a refused treatment out of a closed campaign. */
export function moveToOtherYear(world, step, seen) {
  const date = dayIn(seen.date === dayIn(2027) ? 2026 : 2027);
  return saveTreatment(world, step, seen, chooseRows(step.phone, date, step.pick));
}

export function rename(world, phone, table, seen) {
  const name = newText(world);
  if (table !== 'plots')
    return saveBody(world, phone, { table, seen, body: { ...bodyOf(seen), name } });

  const edit = { kind: 'details', day: today, changes: {}, name };
  save(world, phone, { table, seen, body: { name } }, () =>
    savePlotEdit(phone.local, { farmId, plotIds: [seen.id], edit }),
  );
}

function setStatus(world, phone, year, status) {
  const id = campaignIdOf(farmId, year);
  const seen = readRow(phone.db, 'campaigns', id);
  if ((seen?.status ?? 'open') === status || isWorker(world, phone)) return;

  save(world, phone, { table: 'campaigns', seen, body: { status } }, () => {
    (status === 'closed' ? closeCampaign : reopenCampaign)(phone.local, { farmId, year });
    return id;
  });
}

const crewTables = ['people', 'machines'];

/** Each takes the world and a step, whose `pick` chooses a row and whose `detail` chooses the rest. */
export const saves = {
  ...jobSaves,

  treat: (world, step) =>
    saveTreatment(world, step, null, chooseRows(step.phone, dayIn(yearOf(step.detail)), step.pick)),

  async editTreatment(world, step) {
    const { phone, pick, detail } = step;
    const seen = oneOf(treatmentsOn(phone), pick);
    if (!seen) return;
    const choosesAgain = detail % 5 === 0;
    await saveTreatment(world, step, seen, choosesAgain ? chooseRows(phone, seen.date, pick) : {});
  },

  openForm: ({ openForms }, { phone, pick }) =>
    openForms.set(phone, oneOf(treatmentsOn(phone), pick)),

  async saveForm(world, step) {
    const seen = world.openForms.get(step.phone);
    world.openForms.delete(step.phone);
    if (readRow(step.phone.db, 'records', seen?.id)) await saveTreatment(world, step, seen, {});
  },

  deleteTreatment(world, { phone, pick }) {
    const seen = oneOf(treatmentsOn(phone), pick);
    if (seen) remove(world, phone, 'records', seen);
  },

  addPlot(world, { phone, detail }) {
    const day = dayIn(yearOf(detail));
    const plot = { name: newText(world), facts: stateOn(aPlot(), today).facts };
    const add = () => addPlots(phone.local, { farmId, plots: [plot], day }).ids[0];
    save(world, phone, { table: 'plots', body: plot }, add);
  },

  deletePlot(world, { phone, pick }) {
    const deletable = phone.rows('plots').filter(({ id }) => canDeletePlot(phone.db, farmId, id));
    const seen = oneOf(deletable, pick);
    if (!seen) return;
    save(world, phone, { table: 'plots', seen, deleted: true }, () =>
      deletePlot(phone.local, seen),
    );
  },

  addToCrew(world, { phone, detail }) {
    const table = oneOf(crewTables, detail);
    const build = table === 'people' ? aPerson : aMachine;
    saveBody(world, phone, { table, body: bodyOf(build({ name: newText(world) })) });
  },

  deleteFromCrew(world, { phone, pick, detail }) {
    const table = oneOf(crewTables, detail);
    const deletable = phone.rows(table).filter(({ id }) => !isCited(phone.db, farmId, id));
    const seen = oneOf(deletable, pick);
    if (seen) remove(world, phone, table, seen);
  },

  rename(world, { phone, pick, detail }) {
    const table = oneOf(['plots', ...crewTables], detail);
    const seen = oneOf(phone.rows(table), pick);
    if (seen) rename(world, phone, table, seen);
  },

  close: (world, { phone, detail }) => setStatus(world, phone, yearOf(detail), 'closed'),

  reopen(world, { phone }) {
    if (isAdvisor(phone)) return;
    for (const { year } of phone.rows('campaigns')) setStatus(world, phone, year, 'open');
  },

  sendMessage: (world, { phone }) =>
    saveBody(world, phone, { table: 'messages', body: bodyOf(aMessage({ text: newText(world) })) }),

  recommend(world, { phone, pick }) {
    const chosen = chooseRows(phone, today, pick);
    if (!chosen || !isAdvisor(phone)) return;
    const body = bodyOf(aRecommendation({ plotIds: chosen.plotIds, reason: newText(world) }));
    saveBody(world, phone, { table: 'recommendations', body });
  },

  /** The farmer declines it. Its advisor withdraws it. */
  endRecommendation(world, { phone, pick }) {
    const table = 'recommendations';
    const open = phone.rows(table).filter(({ state }) => state === 'open');
    const seen = oneOf(open, pick);
    if (!seen) return;
    if (isAdvisor(phone)) return remove(world, phone, table, seen);

    const body = { state: 'declined', declinedBecause: newText(world) };
    save(world, phone, { table, seen, body }, () => updateRow(phone.local, table, seen, body));
  },

  sign(world, { phone, pick }) {
    const treatment = oneOf(treatmentsOn(phone), pick);
    if (!treatment || !isAdvisor(phone)) return;
    const signer = { ...aRecommendation().signer, name: newText(world) };
    saveBody(world, phone, { table: 'signatures', body: signatureOf(treatment, signer) });
  },
};
