import {
  aCampaign,
  aFertiliser,
  anIrrigation,
  aNotebook,
  aPlot,
} from '../../../test/support/builders';
import { campaignBookOf } from './campaignBook';
import { cycleOn } from './cycles';
import { inputsOfCycle } from './totals';

// The plot has 2.5 ha of wheat, whose cycle starts on 1 September.
function inputsOn(day, records, campaign = aCampaign()) {
  const plots = [aPlot(), aPlot({ id: 'south' })];
  const { ledger } = campaignBookOf(aNotebook({ plots, records }), campaign);
  return inputsOfCycle(ledger, plots[0], cycleOn(plots[0], day));
}

const date = '2027-06-01';
const waterOf = (records, campaign?) => inputsOn(date, records, campaign).waterM3Ha;
const salt = (product, fields = {}) =>
  aFertiliser({ date, product, method: 'drip-fertigation', waterM3Ha: '80', ...fields });
const irrigation = (m3, fields = {}) => anIrrigation({ date, m3, ...fields });

test.each([
  ['on one fertiliser', [salt('A')], '80'],
  ['on each salt of a day', [salt('A'), salt('B'), salt('C', { waterM3Ha: '80.0' })], '80'],
  ['on two days', [salt('A'), salt('B', { date: '2027-06-02' })], '160'],
  ['differently on two salts', [salt('A'), salt('B', { waterM3Ha: '30' })], '110'],
  ['for the same salts twice in a day', [salt('A'), salt('B'), salt('A'), salt('B')], '160'],
  ['for half of the plot and for all of it', [salt('A', { areaHa: '1.25' }), salt('B')], '80'],
  ['also as an irrigation', [salt('A'), salt('B'), irrigation('200')], '80'],
  ['also as an irrigation, rounded down', [salt('A'), irrigation('195')], '78'],
  ['during a longer irrigation', [salt('A'), irrigation('600')], '240'],
  ['beside an irrigation too small to hold it', [salt('A'), irrigation('50')], '100'],
  [
    'beside another plot’s irrigation',
    [salt('A'), irrigation('200', { plotIds: ['south'] })],
    '80',
  ],
  ['and left behind on a broadcast dressing', [salt('A', { method: 'broadcast' })], '0'],
])('water typed %s counts once', (_how, records, total) => {
  expect(waterOf(records)).toBe(total);
});

test('a campaign that was closed before such water counted keeps its total', () => {
  expect(waterOf([salt('A')], aCampaign({ status: 'closed' }))).toBe('0');
});

const tenDays = { date: '2027-08-28', endDate: '2027-09-06' };

test('a range counts by its days for each crop cycle', () => {
  const records = [
    anIrrigation({ ...tenDays, m3: '1000' }),
    aFertiliser({ ...tenDays, dose: '100', n: '10' }),
  ];

  expect([inputsOn('2027-08-31', records), inputsOn('2027-09-01', records)]).toMatchObject([
    { waterM3Ha: '160', nutrients: { n: '4' } },
    { waterM3Ha: '240', nutrients: { n: '6' } },
  ]);
});

test('a closed campaign’s total has none of a range’s later days', () => {
  const closed = aCampaign({ status: 'closed', end: '2027-08-29' });

  expect(waterOf([anIrrigation({ ...tenDays, m3: '1000' })], closed)).toBe('80');
});
