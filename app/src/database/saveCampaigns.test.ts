import { aCampaign, aFarm, aGrazing, anIrrigation, aPlot } from '../../../test/support/builders';
import { anIncident } from '../../../test/support/fieldBuilders';
import { localDataWith } from '../../../test/support/localData';
import { readCampaignBook } from './queries/campaignBooks';
import {
  readCalendar,
  readCampaignsInUse,
  readCampaignsKept,
  readCampaignYears,
} from './queries/campaigns';
import { replaceMembers } from './queries/members';
import { readOutbox } from './queries/outbox';
import { readFarmRows } from './readRows';
import {
  closeCampaign,
  deleteCampaign,
  readAutumnStart,
  reopenCampaign,
  saveCampaignDates,
} from './saveCampaigns';

const farmId = 'farm';
const today = '2027-06-15';

function farmWith(campaigns, days = []) {
  return localDataWith({
    farms: [aFarm()],
    plots: [aPlot()],
    records: days.map((date) => anIrrigation({ id: date, date })),
    campaigns: campaigns.map(aCampaign),
  });
}

const inWords = ({ year, start, end }) => `${year}: ${start} to ${end}`;
const listed = ({ db }, day = today) => readCampaignsInUse(db, farmId, day).map(inWords).reverse();
const stored = ({ db }) => readFarmRows(db, 'campaigns', farmId).map(inWords).sort();
const move = (local, dates) => saveCampaignDates(local, { farmId, body: aCampaign(dates) });

describe('moving a boundary', () => {
  test.each([
    ['ending 2026 on 31 August', { year: 2026, end: '2026-08-31' }],
    ['starting 2027 on 1 September', { start: '2026-09-01' }],
  ])('%s moves both campaigns', (_, dates) => {
    const local = farmWith([{ year: 2026 }, {}]);
    move(local, dates);

    expect(stored(local)).toEqual([
      '2026: 2026-01-01 to 2026-08-31',
      '2027: 2026-09-01 to 2027-12-31',
    ]);
  });

  test('leaves the far end of a neighbour that has records but no row', () => {
    const local = farmWith([{ year: 2025 }], ['2026-10-01']);
    move(local, { year: 2025, end: '2025-08-31' });

    expect(listed(local).slice(1)).toEqual([
      '2026: 2025-09-01 to 2026-12-31',
      '2027: 2027-01-01 to 2027-12-31',
    ]);
  });

  test('sets the rhythm of the years that are not yet in use', () => {
    const local = farmWith([{}]);
    move(local, { end: '2027-05-31' });

    expect(listed(local)[1]).toBe('2028: 2027-06-01 to 2028-05-31');
  });

  test.each([
    ['closed-neighbour', { year: 2026, start: '2026-02-01' }],
    ['closed-neighbour', { year: 2026, start: '2025-09-01' }],
    ['closed-neighbour', { year: 2024, end: '2024-08-31' }],
    ['closed', { year: 2025, end: '2025-08-31' }],
    ['swallows-neighbour', { start: '2026-01-01' }],
    ['swallows-neighbour', { year: 2026, end: '2027-12-31' }],
    ['outside-its-year', { start: '2026-03-01', end: '2026-12-31' }],
  ])('is refused as %s for %j', (code, dates) => {
    const local = farmWith([{ year: 2025, status: 'closed' }, { year: 2026 }, {}]);

    expect(() => move(local, dates)).toThrow(expect.objectContaining({ code }));
  });
});

describe('a record of 3 January, after another phone starts 2027 on the 5th,', () => {
  test.each([
    ['has a row', [{ year: 2026 }], '2026: 2026-01-01 to 2027-01-04'],
    ['has no row', [], '2026: 2026-01-05 to 2027-01-04'],
  ])('is in a campaign before that %s', (_, earlier, expected) => {
    const local = farmWith([...earlier, { start: '2027-01-05' }], ['2027-01-03']);

    expect(listed(local)[0]).toBe(expected);
    expect(readCampaignYears(local.db, 'farm', today)).toEqual([2027, 2026]);
    expect(readCampaignBook(local.db, farmId, 'farm-2026').records).toHaveLength(1);
  });
});

describe('the campaigns in use', () => {
  test('include the new one on New Year’s Day', () => {
    expect(listed(farmWith([{}]), '2028-01-01')[1]).toBe('2028: 2028-01-01 to 2028-12-31');
  });

  test('include one with only an incident, and not the empty years after it', () => {
    const { db } = localDataWith({
      farms: [aFarm()],
      incidents: [anIncident({ date: '2024-05-01' })],
    });

    expect(readCampaignYears(db, 'farm', today)).toEqual([2027, 2024]);
  });
});

describe('the campaigns that a farm has kept', () => {
  const yearsOn = ({ db }, day) => readCampaignsKept(db, 'farm', day).map(({ year }) => year);

  test('include a past year in which nothing was entered', () => {
    expect(yearsOn(farmWith([{}]), '2029-02-01')).toEqual([2029, 2028, 2027]);
  });

  test('do not include the years after a record with a mistyped date', () => {
    expect(yearsOn(farmWith([{}], ['2017-05-01']), today)).toEqual([2027, 2017]);
  });
});

describe('closing', () => {
  test.each([
    ['a gap', '2027-01-05', '2027-01-04'],
    ['an overlap', '2026-09-01', '2026-08-31'],
  ])('beside %s stores the dates that were shown', (_, start, end) => {
    const local = farmWith([{ year: 2026 }, { start }]);
    closeCampaign(local, { farmId, year: 2026 });

    expect(stored(local)[0]).toBe(`2026: 2026-01-01 to ${end}`);
  });

  test('leaves no gap before the campaign', () => {
    const local = farmWith([{ year: 2026 }, { start: '2027-01-05' }]);
    closeCampaign(local, { farmId, year: 2027 });

    expect(stored(local)[0]).toBe('2026: 2026-01-01 to 2027-01-04');
  });

  test('gives a row to a campaign that had none', () => {
    const local = farmWith([{}], ['2026-11-14']);
    closeCampaign(local, { farmId, year: 2026 });

    expect(readCalendar(local.db, farmId).campaigns[0]).toMatchObject({
      year: 2026,
      status: 'closed',
    });
  });
});

describe('reopening', () => {
  test('keeps the days that a later campaign also claims', () => {
    const local = farmWith([{ year: 2026, status: 'closed' }, { start: '2026-09-01' }]);
    reopenCampaign(local, { farmId, year: 2026 });

    expect(listed(local)[0]).toBe('2026: 2026-01-01 to 2026-12-31');
  });

  test('is refused to an advisor', () => {
    const local = farmWith([{ status: 'closed' }]);
    replaceMembers(local.db, farmId, [
      {
        userId: local.userId,
        role: 'advisor',
        displayName: 'Advisor',
        email: '',
        ropoNumber: '',
        taxId: '',
      },
    ]);

    expect(() => reopenCampaign(local, { farmId, year: 2027 })).toThrow('not-allowed');
  });
});

describe('deleting', () => {
  test('an empty campaign between two others leaves them as they were', () => {
    const local = farmWith([{ year: 2025, status: 'closed' }, { year: 2026 }, {}]);
    deleteCampaign(local, { farmId, year: 2026 });

    expect(listed(local)).toEqual([
      '2025: 2025-01-01 to 2025-12-31',
      '2027: 2027-01-01 to 2027-12-31',
    ]);
  });

  test('the only row keeps the farm’s rhythm', () => {
    const local = farmWith([{ year: 2026, start: '2025-09-01', end: '2026-08-31' }]);
    deleteCampaign(local, { farmId, year: 2026 });

    expect(listed(local)).toEqual(['2027: 2026-09-01 to 2027-08-31']);
  });

  test('a 2025 that the first release dated 2029 gives each record its own year', () => {
    const misnamed = { year: 2025, start: '2029-01-01', end: '2029-12-31' };
    const local = farmWith([{}, misnamed], ['2025-03-01', '2029-03-01']);
    deleteCampaign(local, { farmId, year: 2025 });

    expect(listed(local)).toEqual([2025, 2027, 2029].map((year) => inWords(aCampaign({ year }))));
  });

  test.each([
    ['is closed', 2025],
    ['has a record', 2026],
    ['is today’s', 2027],
  ])('is refused for a campaign that %s', (_, year) => {
    const local = farmWith([{ year: 2025, status: 'closed' }, { year: 2026 }, {}], ['2026-12-31']);

    expect(() => deleteCampaign(local, { farmId, year })).toThrow('in-use');
  });

  test('a campaign and making it again is no conflict', () => {
    const local = farmWith([{}, { year: 2028 }]);
    deleteCampaign(local, { farmId, year: 2028 });
    saveCampaignDates(local, { farmId, baseRevision: null, body: aCampaign({ year: 2028 }) });

    const [deletion, creation] = readOutbox(local.db, farmId).slice(-2);
    expect(creation).toMatchObject({ deleted: false, baseRevision: deletion.revision });
  });
});

describe('starting the year in September', () => {
  function offerOn(campaigns, days, now = '2027-01-08') {
    const local = farmWith(campaigns, days);
    local.clock.now = () => new Date(`${now}T12:00:00Z`);
    return readAutumnStart(local, readCalendar(local.db, farmId), days.at(-1));
  }

  test('is offered for a November record on a farm made in January', () => {
    expect(inWords(offerOn([{}], ['2026-11-14']))).toBe('2027: 2026-09-01 to 2027-08-31');
  });

  test.each([
    ['a record of last spring', [{}], ['2026-04-01'], undefined],
    ['a record of this year', [{}], ['2027-01-02'], undefined],
    ['a farm with records of last spring', [{}], ['2026-04-01', '2026-11-14'], undefined],
    ['a farm that has the campaign before', [{ year: 2026 }, {}], ['2026-11-14'], undefined],
    ['a farm that chose its dates', [{ start: '2026-12-01' }], ['2026-11-14'], undefined],
    ['a closed campaign', [{ status: 'closed' }], ['2026-11-14'], undefined],
    ['a year that would already be over', [{}], ['2026-11-14'], '2027-10-01'],
  ])('is not offered for %s', (_, campaigns, days, now) => {
    expect(offerOn(campaigns, days, now)).toBeNull();
  });
});

test.each([
  ['left in January', '2026-01-20', [2027, 2026, 2025]],
  ['are still there', null, [2027, 2026, 2025]],
  ['left on New Year’s Eve', '2025-12-31', [2027, 2025]],
])('the list has each campaign that holds part of a stay whose animals %s', (_, endDate, years) => {
  const { db } = localDataWith({
    farms: [aFarm()],
    campaigns: [aCampaign()],
    records: [aGrazing({ date: '2025-11-15', endDate })],
  });

  expect(readCampaignYears(db, 'farm', today)).toEqual(years);
});
