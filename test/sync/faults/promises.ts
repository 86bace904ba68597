import { campaignIdOf } from '@notebook/domain/farms/campaign';

import { readCampaignBook } from '../../../app/src/database/queries/campaignBooks';
import { readHarvestDays } from '../../../app/src/database/queries/harvestDays';
import { countUnsent } from '../../../app/src/database/queries/outbox';
import { readPhotos } from '../../../app/src/database/queries/photos';
import { readTimeline } from '../../../app/src/database/queries/timeline';
import { stuckBy } from './choices';
import { partsOn } from './jobs';
import { contentsOf, fileMark, jobNameOf, markOf } from './ledger';
import { dayIn } from './saves';
import {
  partsOnServer,
  photosTaken,
  serversLog,
  storedRows,
  treatmentsOn,
  unsentChanges,
} from './world';

/** A failure names the promise that was broken. */
export async function checkPromises(promises, world, phone?) {
  for (const [name, check] of Object.entries(promises)) {
    try {
      await check(world, phone);
    } catch (error) {
      throw new Error(`Broken: ${name}\n${error.message}`);
    }
  }
}

const years = [2026, 2027];
const repeatsIn = (values) => values.filter((value, index) => values.indexOf(value) !== index);
const bookOf = ({ db }, year) => readCampaignBook(db, 'farm', campaignIdOf('farm', year));
const photosOf = ({ db }, { id }) => readPhotos(db, 'farm', id).map(({ sha256 }) => sha256);
const photosShown = (phone) => phone.rows('records').flatMap((record) => photosOf(phone, record));

export const promisesAfterEachSync = {
  'nobody is asked about a row unless two people changed it apart'({ ledger }, phone) {
    const needless = stuckBy(phone, 'conflict')
      .map((change) => ({ ...change, rowId: jobNameOf(change.body) ?? change.rowId }))
      .filter(({ rowId }) => !ledger.hasForked(rowId) && !ledger.rowsCutOff.has(rowId));
    expect(needless.map(markOf)).toEqual([]);
  },

  'the server holds a whole version of each job, as somebody saved it'(world) {
    const mixtures = world.ledger.jobNames().flatMap((name) => {
      const parts = partsOnServer(world, name);
      return world.ledger.versionsOfJob(name, parts).length === 0 ? parts : [];
    });
    expect(contentsOf(mixtures)).toBe('');
  },

  'no closed campaign refuses what the server once accepted'({ ledger }, phone) {
    const refused = stuckBy(phone, 'refused').filter(
      (change) => change.obstacle.reason === 'campaign-closed' && ledger.wasConfirmed(change),
    );
    expect(refused.map(markOf)).toEqual([]);
  },
};

export const promisesAtTheEnd = {
  'nothing is left unsent'({ phones }) {
    expect(phones.flatMap(unsentChanges)).toEqual([]);
    expect(phones.map(({ db }) => countUnsent(db))).toEqual(phones.map(() => 0));
  },

  'nothing saved is lost'({ ledger, farmer }) {
    const rows = storedRows(farmer).filter(({ body }) => !jobNameOf(body));
    const jobs = ledger
      .jobNames()
      .flatMap((name) => ledger.versionsOfJob(name, partsOn(farmer, name)));
    expect(ledger.missingFrom([...rows.map(markOf), ...jobs])).toEqual([]);
  },

  'nothing is doubled'(world) {
    const texts = serversLog(world).flatMap((entry) => markOf(entry).match(/save \d+$/) ?? []);
    expect(repeatsIn([...texts, ...photosShown(world.farmer)])).toEqual([]);
  },

  'every phone has the rows of the server'(world) {
    const latest = new Map(serversLog(world).map((entry) => [entry.rowId, entry]));
    const describe = ({ table, rowId, revision, serial, authorId, deleted, body }) =>
      JSON.stringify({ table, rowId, revision, serial, authorId, deleted, body });
    const expected = [...latest.values()].map(describe).sort();

    for (const rows of world.phones.map(storedRows)) {
      expect(rows.map(describe).sort()).toEqual(expected);
      expect(rows.filter(({ syncState }) => syncState !== 'synced')).toEqual([]);
    }
  },

  "a day's records have one order on every phone"({ phones }) {
    const campaign = { start: '2026-01-01', end: '2027-12-31' };
    const orders = phones.map(({ db }) =>
      readTimeline(db, 'farm', { campaign, limit: 100 }).map(({ notes }) => notes),
    );
    expect(orders).toEqual(phones.map(() => orders[0]));
  },

  'every treatment keeps its plot, crop, crew and harvest interval'({ ledger, farmer }) {
    for (const year of years) {
      const treatments = farmer.rows('records').filter(({ date }) => date === dayIn(year));
      if (treatments.length === 0) continue;
      const book = bookOf(farmer, year);
      const harvestDays = readHarvestDays(farmer.db, 'farm', dayIn(year));
      const idAmong = (rows, id) => rows.find((row) => row.id === id)?.id ?? null;

      for (const treatment of treatments) {
        const { plotIds, applicatorId, machineId } = treatment;
        const plots = book.plotsOf(treatment);
        if (plots.length === 0 && ledger.rowsCutOff.has(plotIds[0])) continue;
        expect({
          plotIds: plots.map(({ id }) => idAmong(book.plots, id)),
          crops: plots.map(({ plantings }) => plantings[0].crop),
          applicatorId: idAmong(book.people, applicatorId),
          machineId: idAmong(book.machines, machineId),
          waits: plots.map(({ id }) => harvestDays.get(id) >= `${year}-06-22`),
        }).toEqual({ plotIds, crops: ['soft-wheat'], applicatorId, machineId, waits: [true] });
      }
    }
  },

  'a record shows the photos of the version that was chosen'({ ledger, farmer }) {
    for (const record of treatmentsOn(farmer)) {
      const { owed, gone } = ledger.photosOf(
        markOf({ table: 'records', rowId: record.id, body: record }),
      );
      const shown = photosOf(farmer, record);
      expect({
        missing: owed.filter((sha256) => !shown.includes(sha256)),
        back: gone.filter((sha256) => shown.includes(sha256)),
      }).toEqual({ missing: [], back: [] });
    }
  },

  async 'the server serves exactly the photos that are shown'(world) {
    const { server, farmer, ledger } = world;
    const owner = await server.signIn(farmer.user.email);
    const shown = photosShown(farmer);

    for (const sha256 of photosTaken(world)) {
      const isShown = shown.includes(sha256);
      if (isShown && ledger.writtenOff.has(fileMark(sha256))) continue;
      const { status } = await owner.get(`/farms/farm/photos/${sha256}`);
      expect({ sha256, status }).toEqual({ sha256, status: isShown ? 200 : 404 });
    }
  },

  'messages, recommendations and signatures keep their author'({ ledger, farmer }) {
    for (const table of ['messages', 'recommendations', 'signatures']) {
      const taken = farmer
        .rows(table)
        .filter(({ id, authorId }) => authorId !== ledger.savesOf(id)[0].userId);
      expect(taken).toEqual([]);
    }
  },
};
