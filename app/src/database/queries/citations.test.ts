import { aFertiliser, anIrrigation, aTreatment } from '../../../../test/support/builders';
import { anIncident, aTrap } from '../../../../test/support/fieldBuilders';
import { localDataWith, saveRows } from '../../../../test/support/localData';
import { discardChanges } from '../../sync/decisions';
import { readRow } from '../readRows';
import { deleteRow } from '../saveRow';
import { isCited } from './citations';
import { readOutbox } from './outbox';

test.each([
  ['a record', 'its plot', { records: [anIrrigation()] }, 'north'],
  [
    'a treatment',
    'its applicator',
    { records: [aTreatment({ applicatorId: 'driver' })] },
    'driver',
  ],
  ['a dressing', 'its operator', { records: [aFertiliser({ operatorId: 'driver' })] }, 'driver'],
  ['a dressing', 'its machine', { records: [aFertiliser({ machineId: 'spreader' })] }, 'spreader'],
  ['an incident', 'its plot', { incidents: [anIncident()] }, 'north'],
  ['a trap', 'its plot', { traps: [aTrap()] }, 'north'],
])('%s cites %s', (_row, _cited, rows, id) => {
  expect(isCited(localDataWith(rows).db, 'farm', id)).toBe(true);
});

test('a note that spells an id does not cite it', () => {
  const { db } = localDataWith({ records: [anIrrigation({ notes: 'south' })] });

  expect(isCited(db, 'farm', 'south')).toBe(false);
});

test('a record that is moved to another plot and day no longer cites the first', () => {
  const local = localDataWith({ records: [anIrrigation({ id: 'job' })] });
  saveRows(local, {
    records: [anIrrigation({ id: 'job', plotIds: ['south'], date: '2027-05-01' })],
  });

  expect([isCited(local.db, 'farm', 'north'), isCited(local.db, 'farm', 'south')]).toEqual([
    false,
    true,
  ]);
});

test('a deleted record cites nothing', () => {
  const local = localDataWith({ records: [anIrrigation({ id: 'job' })] });
  deleteRow(local, 'records', readRow(local.db, 'records', 'job'));

  expect(isCited(local.db, 'farm', 'north')).toBe(false);
});

test('a discarded record cites nothing', () => {
  const local = localDataWith({ records: [anIrrigation()] });
  discardChanges(local, readOutbox(local.db, 'farm'));

  expect(isCited(local.db, 'farm', 'north')).toBe(false);
});
