import { closedOrReopened } from '@notebook/domain/incidents/incident';
import { standingConfirmations } from '@notebook/domain/records/confirmations';
import { checkTreatment } from '@notebook/domain/treatments/checkTreatment';
import { bodyOf } from '@notebook/domain/values/saved';
import fc from 'fast-check';

import { noPhotoEdits } from '../../../app/src/database/queries/photos';
import { readSurroundings } from '../../../app/src/database/queries/surroundings';
import { readRow } from '../../../app/src/database/readRows';
import { closeCampaign, reopenCampaign } from '../../../app/src/database/saveCampaigns';
import { saveRecord } from '../../../app/src/database/saveRecord';
import { deleteRow, saveRow, updateRow } from '../../../app/src/database/saveRow';
import { deleteTrap } from '../../../app/src/features/monitoring/deleteTrap';
import { saveTrapCount } from '../../../app/src/features/monitoring/saveTrapCount';
import { findNewWarnings } from '../../../app/src/features/records/findNewWarnings';
import { wordsIn } from '../../../app/src/i18n/useWords';
import { aHarvest, aTreatment } from '../../support/builders';
import { anIncident, aRecommendation, aTrap } from '../../support/fieldBuilders';
import { unlessClosed } from '../../support/localData';
import { anyPick, picked } from '../choices';
import { daysAgo, safetyDays, today } from './days';
import { openRecommendations } from './implied';
import { rowsOn } from './rows';

const farmId = 'farm';

export const treatmentWith = (fields) =>
  aTreatment({ ...fields, line: { use: { safetyDays, maxApps: null } } });

const addRow = (phone, table, row) => saveRow(phone, table, { farmId, body: bodyOf(row) });

/** As a form saves, with "Save anyway" at each warning. */
function saveAnyway(phone, record, edited = null) {
  const { db, userId } = phone;
  const body = bodyOf(record);
  const applying =
    body.type === 'treatment'
      ? checkTreatment(body, readSurroundings(db, farmId, { ...body, id: edited?.id })).warnings
      : findNewWarnings(db, { farmId, body, edited }, wordsIn.en).applying;
  const by = { userId, userName: userId, confirmedAt: `${today}T08:00:00.000Z` };
  const confirmations = standingConfirmations(
    [...body.confirmations, ...applying.map(({ code }) => ({ warning: code, ...by }))],
    applying,
  );

  const edit = { farmId, id: edited?.id, baseRevision: edited?.revision, photos: noPhotoEdits };
  saveRecord(phone, { ...edit, body: { ...body, confirmations } });
}

const deleting = (table) => ({ table, make: (phone, row) => deleteRow(phone, table, row) });

/**
 * `make(phone, row, choices)` is given one of the rows of its `table`, or of those that it is
 * `offeredOn`. A move that only one of the two may make is made `by` that one.
 */
const moves = {
  report: {
    make: (phone, _, { date, severity }) =>
      addRow(phone, 'incidents', anIncident({ date, severity })),
  },
  treat: {
    weight: 3,
    table: 'incidents',
    make: (phone, { id }, { date, windSpeed }) =>
      saveAnyway(phone, treatmentWith({ incidentId: id, date, windSpeed })),
  },
  closeOrReopenIncident: {
    weight: 2,
    table: 'incidents',
    make: (phone, row, { date }) =>
      updateRow(phone, 'incidents', row, closedOrReopened(bodyOf(row), date)),
  },
  correctIncident: {
    table: 'incidents',
    make: (phone, row, { date, severity }) =>
      updateRow(phone, 'incidents', row, { date, severity }),
  },
  deleteIncident: deleting('incidents'),

  recommend: {
    by: 'advisor',
    make(phone, _, { date, otherDate }) {
      const [from, until] = [date, otherDate].sort();
      addRow(phone, 'recommendations', aRecommendation({ from, until }));
    },
  },
  apply: {
    weight: 3,
    table: 'recommendations',
    offeredOn: openRecommendations,
    make: (phone, { id }, { date }) =>
      saveAnyway(phone, treatmentWith({ recommendationId: id, date })),
  },
  decline: {
    table: 'recommendations',
    offeredOn: openRecommendations,
    make: (phone, row) => updateRow(phone, 'recommendations', row, { state: 'declined' }),
  },
  withdraw: { ...deleting('recommendations'), by: 'advisor', offeredOn: openRecommendations },

  harvest: { weight: 2, make: (phone, _, { date }) => saveAnyway(phone, aHarvest({ date })) },
  correctRecord: {
    weight: 3,
    table: 'records',
    make: (phone, row, { date, windSpeed }) =>
      saveAnyway(phone, { ...row, date, ...(row.type === 'treatment' && { windSpeed }) }, row),
  },
  deleteRecord: { ...deleting('records'), weight: 3 },

  hangTrap: { make: (phone, _, { threshold }) => addRow(phone, 'traps', aTrap({ threshold })) },
  count: { weight: 3, table: 'traps', make: saveTrapCount },
  correctThreshold: {
    weight: 2,
    table: 'traps',
    make: (phone, row, { threshold }) => updateRow(phone, 'traps', row, { threshold }),
  },
  takeDownOrPutBack: {
    table: 'traps',
    make: (phone, row) => updateRow(phone, 'traps', row, { archived: !row.archived }),
  },
  deleteCount: deleting('trap_counts'),
  deleteTrap: { table: 'traps', make: deleteTrap },

  closeOrReopenLastYear: {
    weight: 2,
    by: 'farmer',
    table: 'campaigns',
    offeredOn: ({ campaigns }) => campaigns.filter(({ end }) => end < today),
    make: (phone, row) => (row.status === 'open' ? closeCampaign : reopenCampaign)(phone, row),
  },
};

/** Around New Year, the end of a safety interval, and the last day that a count holds. */
const anyDay = fc.constantFrom(...[22, 21, 15, 10, 9, 3, 0, -1].map(daysAgo));

export const anyMove = fc.noShrink(
  fc.record({
    kind: fc.constantFrom(
      ...Object.entries(moves).flatMap(([kind, { weight = 1 }]) => Array(weight).fill(kind)),
    ),
    by: fc.constantFrom('farmer', 'advisor'),
    pick: anyPick,
    date: anyDay,
    otherDate: anyDay,
    severity: fc.constantFrom(1, 3),
    windSpeed: fc.constantFrom(null, '5'),
    count: fc.constantFrom(5, 20, 60),
    threshold: fc.constantFrom(10, 20, 200),
  }),
);

/** Answers with the phone that saved something, if one did. */
export function makeMove(phones, choices) {
  const { by = choices.by, table, offeredOn = (rows) => rows[table], make } = moves[choices.kind];
  const phone = phones.find(({ userId }) => userId === by);
  const row = table && readRow(phone.db, table, picked(offeredOn(rowsOn(phone)), choices.pick)?.id);

  return row !== null && unlessClosed(() => make(phone, row, choices)) ? phone : null;
}
