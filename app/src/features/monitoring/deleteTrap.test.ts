import { aCampaign } from '../../../../test/support/builders';
import { aTrap, aTrapCount } from '../../../../test/support/fieldBuilders';
import { localDataWith, unlessClosed } from '../../../../test/support/localData';
import { readTrapCounts } from '../../database/queries/traps';
import { readRow } from '../../database/readRows';
import { deleteTrap } from './deleteTrap';

test('a trap that a closed campaign counted is not deleted, nor are its later counts', () => {
  const local = localDataWith({
    campaigns: [aCampaign({ year: 2026, status: 'closed' })],
    traps: [aTrap()],
    trap_counts: [aTrapCount({ date: '2026-10-01' }), aTrapCount({ date: '2027-06-10' })],
  });

  expect(unlessClosed(() => deleteTrap(local, readRow(local.db, 'traps', 'trap')))).toBe(false);
  expect(readTrapCounts(local.db, 'trap')).toHaveLength(2);
});
