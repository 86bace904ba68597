import { aCampaign, aPlot, aTreatment } from '../../../../test/support/builders';
import { anIncident } from '../../../../test/support/fieldBuilders';
import { databaseWith } from '../../../../test/support/pulledRows';
import {
  countOpenIncidents,
  readIncidentIdOfTrap,
  readIncidents,
  readSevereIncidents,
} from './incidents';

test('open incidents are counted farm by farm', () => {
  const db = databaseWith({
    incidents: [anIncident(), anIncident(), anIncident({ farmId: 'other' })],
  });

  expect(Object.fromEntries(countOpenIncidents(db))).toEqual({ farm: 2, other: 1 });
});

test.each([{ status: 'closed' }, { deleted: true }])(
  'an incident with %j is not open',
  (fields) => {
    expect(countOpenIncidents(databaseWith({ incidents: [anIncident(fields)] })).size).toBe(0);
  },
);

test('an open incident of a closed campaign still counts', () => {
  const db = databaseWith({
    campaigns: [aCampaign({ year: 2026, status: 'closed' })],
    incidents: [anIncident({ date: '2026-06-10' }), anIncident({ date: '2027-06-10' })],
  });

  expect(countOpenIncidents(db, 'farm').get('farm')).toBe(2);
});

test('severe incidents come with the name of their plot', () => {
  const db = databaseWith({
    plots: [aPlot({ name: 'North' })],
    incidents: [anIncident({ id: 'severe', severity: 3 }), anIncident({ severity: 2 })],
  });

  expect(readSevereIncidents(db)).toMatchObject([{ id: 'severe', plotName: 'North' }]);
});

test('a campaign’s list carries over only what is still open from earlier ones', () => {
  const db = databaseWith({
    incidents: [
      anIncident({ id: 'still-open', date: '2026-12-20' }),
      anIncident({ id: 'treated', date: '2026-12-20' }),
    ],
    records: [aTreatment({ date: '2026-12-21', incidentId: 'treated' })],
  });

  expect(readIncidents(db, 'farm', aCampaign())).toMatchObject([{ id: 'still-open' }]);
});

test('an incident that was treated before a count does not answer it', () => {
  const db = databaseWith({
    incidents: [anIncident({ id: 'flies', trapId: 'trap', date: '2027-06-01' })],
    records: [aTreatment({ date: '2027-06-02', incidentId: 'flies' })],
  });

  expect(
    readIncidentIdOfTrap(db, { farmId: 'farm', trapId: 'trap', date: '2027-06-10' }),
  ).toBeNull();
});

describe.each([
  ['treated', { incidentId: 'aphids' }, {}],
  ['treated', {}, { status: 'treated', treatmentIds: ['january'] }],
  ['closed', {}, { status: 'closed', closedOn: '2027-01-08' }],
])(
  'an incident of closed 2026 that is %s in January, by %j and %j',
  (status, treatment, incident) => {
    const closed2026 = aCampaign({ year: 2026, status: 'closed' });
    const listedIn = (campaign) => {
      const db = databaseWith({
        records: [aTreatment({ id: 'january', date: '2027-01-08', ...treatment })],
        incidents: [anIncident({ id: 'aphids', date: '2026-12-20', ...incident })],
      });
      return readIncidents(db, 'farm', campaign);
    };

    test('is still open in 2026’s list', () => {
      expect(listedIn(closed2026)).toMatchObject([{ status: 'open', treatmentIds: [] }]);
    });

    test('stays in 2027’s list, and goes no further', () => {
      expect(listedIn(aCampaign())).toMatchObject([{ status }]);
      expect(listedIn(aCampaign({ year: 2028 }))).toEqual([]);
    });
  },
);
