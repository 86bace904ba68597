import { highestSeverity } from '@notebook/domain/incidents/incident';

import {
  readOverdueRecommendations,
  readRecommendations,
} from '../../app/src/database/queries/advice';
import { readCampaignBook } from '../../app/src/database/queries/campaignBooks';
import { readIncidents, readSevereIncidents } from '../../app/src/database/queries/incidents';
import { readPhotos } from '../../app/src/database/queries/photos';
import {
  readLatestRecords,
  readRecordsCiting,
  readRecordsOfType,
} from '../../app/src/database/queries/records';
import { readTimeline } from '../../app/src/database/queries/timeline';
import { readTrapCounts } from '../../app/src/database/queries/traps';
import { readRow } from '../../app/src/database/readRows';
import { updateRow } from '../../app/src/database/saveRow';
import { aCampaign, aHarvest, anIrrigation, saved } from '../support/builders';
import { anIncident, aRecommendation, aTrapCount } from '../support/fieldBuilders';
import { createFaultyPhone, startSharedFarm } from './faultyPhone';

const campaign = aCampaign();
const oldestFirst = ['b', 'd', 'a', 'c'];
const newestFirst = [...oldestFirst].reverse();

const builders = {
  records: anIrrigation,
  incidents: (fields) => anIncident({ severity: highestSeverity, ...fields }),
  trap_counts: aTrapCount,
  recommendations: aRecommendation,
  photos: (fields) =>
    saved({
      subjectTable: 'records',
      subjectId: 'harvest',
      sha256: fields.id.repeat(64),
      width: 4,
      height: 3,
      ...fields,
    }),
};
const timeline = (page) => (db) =>
  readTimeline(db, 'farm', { campaign, type: 'irrigation', limit: 9, ...page });

test.each([
  ['the timeline', 'records', timeline(), newestFirst],
  ['the timeline’s first page', 'records', timeline({ limit: 2 }), ['c', 'a']],
  ['a plot’s page', 'records', timeline({ plotId: 'north' }), newestFirst],
  [
    'the files',
    'records',
    (db) => readCampaignBook(db, 'farm', campaign.id).records.slice(1),
    oldestFirst,
  ],
  [
    'one type’s records',
    'records',
    (db) => readRecordsOfType(db, 'farm', 'irrigation', campaign),
    oldestFirst,
  ],
  [
    'a plot’s records',
    'records',
    (db) => readRecordsCiting(db, { farmId: 'farm', anyOf: ['north'], types: ['irrigation'] }),
    oldestFirst,
  ],
  [
    'a form’s recent choices',
    'records',
    (db) => readLatestRecords(db, 'farm', 'irrigation', 9),
    newestFirst,
  ],
  ['the incidents', 'incidents', (db) => readIncidents(db, 'farm', campaign), newestFirst],
  ['the work list’s incidents', 'incidents', readSevereIncidents, newestFirst],
  ['a trap’s counts', 'trap_counts', (db) => readTrapCounts(db, 'trap'), newestFirst],
  ['the recommendations', 'recommendations', (db) => readRecommendations(db, 'farm'), oldestFirst],
  [
    'the overdue recommendations',
    'recommendations',
    (db) => readOverdueRecommendations(db, '2027-07-01'),
    oldestFirst,
  ],
  ['a record’s photos', 'photos', (db) => readPhotos(db, 'farm', 'harvest'), oldestFirst],
])(
  'in %s, a day has one order on every phone, whatever is edited',
  async (_list, table, read, expected) => {
    const { server, advisor: early } = await startSharedFarm();
    const late = await createFaultyPhone(server, early.user.email, { role: 'advisor' });
    const idsOn = ({ db }) => read(db).map(({ id }) => id);
    early.save('records', aHarvest({ id: 'harvest' }));
    for (const phone of [early, late]) await phone.sync();

    for (const id of ['a', 'c']) late.save(table, builders[table]({ id }));
    for (const id of ['b', 'd']) early.save(table, builders[table]({ id }));
    for (const [phone, id] of [
      [early, 'b'],
      [late, 'a'],
    ]) {
      phone.setClockError(60_000);
      updateRow(phone.local, table, readRow(phone.db, table, id), {});
    }
    expect(idsOn(late)).toEqual(expected.filter((id) => ['a', 'c'].includes(id)));
    for (const phone of [early, late, early]) await phone.sync();

    expect(idsOn(early)).toEqual(expected);
    expect(idsOn(late)).toEqual(expected);
  },
);
