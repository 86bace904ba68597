import { groupByJob } from '@notebook/domain/records/job';

import { aCampaign, aFertiliser, aGrazing, anIrrigation } from '../../../../test/support/builders';
import { localDataWith } from '../../../../test/support/localData';
import { databaseWith } from '../../../../test/support/pulledRows';
import { readTimeline } from './timeline';

const records = [
  aGrazing({ id: 'still-there', date: '2026-11-15' }),
  aGrazing({ id: 'gone', date: '2026-11-15', endDate: '2026-12-31' }),
  aGrazing({ id: 'elsewhere', date: '2026-10-01', endDate: '2027-01-01', plotIds: ['south'] }),
  anIrrigation({ id: 'last-year', date: '2026-12-31' }),
  anIrrigation({ id: 'this-year' }),
];

test.each([
  [{}, ['this-year', 'still-there', 'elsewhere']],
  [{ type: 'grazing' }, ['still-there', 'elsewhere']],
  [{ plotId: 'north' }, ['this-year', 'still-there']],
  [{ plotId: 'north', type: 'irrigation' }, ['this-year']],
])('2027’s timeline, filtered by %j, has of 2026 only the stays that reach it', (filter, ids) => {
  const page = { campaign: aCampaign(), limit: 30, ...filter };

  expect(readTimeline(databaseWith({ records }), 'farm', page).map(({ id }) => id)).toEqual(ids);
});

test.each([{ limit: 1 }, { type: 'irrigation' }, { plotId: 'south' }])(
  'a page with %j holds all that its campaign has of a job',
  (filter) => {
    const job = [
      anIrrigation({ id: 'december', date: '2026-12-28' }),
      anIrrigation({ id: 'water', date: '2027-01-01' }),
      aFertiliser({ id: 'salt', date: '2027-01-01', plotIds: ['south'] }),
    ].map((part, index) => ({ ...part, serial: index + 1, jobId: 'december' }));

    const page = readTimeline(databaseWith({ records: job }), 'farm', {
      campaign: aCampaign(),
      limit: 30,
      ...filter,
    });

    expect(groupByJob(page).map((parts) => parts.map(({ id }) => id))).toEqual([['salt', 'water']]);
  },
);

test('a search finds a plot’s records without going through every farm’s citations', () => {
  const { db, changes } = localDataWith();
  const logQuery = jest.spyOn(changes, 'logQuery');
  const search = [{ text: 'north', values: [] }];

  readTimeline(db, 'farm', { campaign: aCampaign(), limit: 30, search });

  const [query, parameters] = logQuery.mock.lastCall;
  const plan = db.$client.prepare(`EXPLAIN QUERY PLAN ${query}`).all(parameters);
  const steps = plan.map(({ detail }) => detail).filter((step) => step.includes('citations'));
  expect([...new Set(steps)]).toEqual([
    'SEARCH citations USING PRIMARY KEY (farm_id=? AND cited_id=?)',
  ]);
});
