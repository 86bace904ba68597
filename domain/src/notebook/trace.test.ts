import {
  aFertiliser,
  aHarvest,
  anIrrigation,
  aPlanting,
  aPlot,
  aProductLine,
  aTreatment,
} from '../../../test/support/builders';
import { anAnalysis } from '../../../test/support/recordBuilders';
import { lotsOf } from './lots';
import { countIntervals, traceOf } from './trace';

const barleyThenWheat = [
  aPlanting({ crop: 'barley' }),
  aPlanting({ from: '2026-11-10', crop: 'soft-wheat' }),
];
const north = aPlot({ plantings: barleyThenWheat });
const south = aPlot({ id: 'south', name: 'South', planting: { areaHa: '7.5' } });
const ticket = (date, fields = {}) => aHarvest({ date, lot: 'A1', ...fields });
const sprayed = (date, safetyDays, fields = {}) =>
  aTreatment({ date, line: { safetyDays }, ...fields });

function traced(records, tickets = [ticket('2027-07-01')]) {
  return traceOf(lotsOf(tickets)[0], [north, south], [...records, ...tickets]);
}

const daysIn = ({ sources }) => sources[0].received.map(({ record }) => record.date);
const statesIn = ({ sources }) =>
  sources[0].received.flatMap(({ intervals }) => intervals.map(({ state }) => state));

test('a lot’s tickets go together over New Year, and apart from next season’s of that number', () => {
  const lots = lotsOf([
    ticket('2026-12-20'),
    ticket('2027-01-08', { lot: 'a1' }),
    ticket('2027-12-01'),
  ]);

  expect(lots.map(({ start, end, kg }) => [start, end, kg])).toEqual([
    ['2027-12-01', '2027-12-01', '12000'],
    ['2026-12-20', '2027-01-08', '24000'],
  ]);
});

test('tickets with no lot are not one lot', () => {
  expect(lotsOf([aHarvest(), aHarvest()])).toHaveLength(2);
});

test('a trace has the base dressing that came before the sowing', () => {
  const records = [
    aFertiliser({ date: '2026-11-02', kind: 'top-dressing' }),
    aFertiliser({ date: '2026-11-03', kind: 'base-dressing' }),
  ];

  expect(daysIn(traced(records))).toEqual(['2026-11-03']);
});

test('five weeks before a sowing after vegetables, only a base dressing or an amendment is in the trace', () => {
  const plot = aPlot({ plantings: [aPlanting({ crop: 'tomato' }), barleyThenWheat[1]] });
  const tickets = [ticket('2027-07-01')];
  const records = [
    aFertiliser({ date: '2026-09-10', kind: 'base-dressing' }),
    aFertiliser({ date: '2026-09-11', kind: 'amendment' }),
    aFertiliser({ date: '2026-10-05', kind: null }),
    aFertiliser({ date: '2026-10-06', kind: 'base-dressing' }),
  ];

  const trace = traceOf(lotsOf(tickets)[0], [plot], [...records, ...tickets]);

  expect(daysIn(trace)).toEqual(['2026-09-11', '2026-10-06']);
});

test('a short crop keeps the base dressing that is nearer to its own planting', () => {
  const plantings = ['2027-03-01', '2027-04-20'].map((from) =>
    aPlanting({ from, crop: 'lettuce' }),
  );
  const plot = aPlot({ plantings: [aPlanting({ crop: 'lettuce' }), ...plantings] });
  const tickets = [ticket('2027-04-18')];
  const records = [aFertiliser({ date: '2027-03-02', kind: 'base-dressing' }), ...tickets];

  expect(daysIn(traceOf(lotsOf(tickets)[0], [plot], records))).toEqual(['2027-03-02']);
});

test('a trace goes from the sowing, in the campaign before, to the harvest', () => {
  const days = ['2026-04-01', '2026-11-20', '2027-03-01', '2027-07-02'];

  const trace = traced(days.map((date) => aFertiliser({ date })));

  expect(daysIn(trace)).toEqual(['2026-11-20', '2027-03-01']);
});

test.each([
  [30, 'kept'],
  [31, 'broken'],
  ['not-applicable', 'kept'],
  [null, 'unknown'],
])('an interval of %s days, 30 days before the harvest, is %s', (safetyDays, state) => {
  expect(statesIn(traced([sprayed('2027-06-01', safetyDays)]))).toEqual([state]);
});

test('each product of a mix has its own verdict', () => {
  const lines = [aProductLine({ safetyDays: 7 }), aProductLine({ safetyDays: 60 })];

  expect(statesIn(traced([aTreatment({ lines })]))).toEqual(['kept', 'broken']);
});

test('a treatment between two pickings is judged by the second', () => {
  const records = [sprayed('2027-06-28', 7), sprayed('2027-07-02', 7)];

  const trace = traced(records, [ticket('2027-07-01'), ticket('2027-07-10')]);

  expect(statesIn(trace)).toEqual(['broken', 'kept']);
});

test('a treatment of the crop before shows only while it may still bear on the harvest', () => {
  const trace = traced([
    sprayed('2026-05-01', null),
    sprayed('2026-10-01', 21),
    sprayed('2026-10-02', 300),
    sprayed('2026-10-03', null),
  ]);

  expect(daysIn(trace)).toEqual(['2026-10-02', '2026-10-03']);
});

test('a fortnight’s water counts up to the harvest, and by the plot’s part', () => {
  const days = { date: '2027-06-27', endDate: '2027-07-06' };
  const water = anIrrigation({ ...days, m3: '1000', plotIds: ['north', 'south'] });

  const [{ record, shareOf }] = traced([water]).sources[0].received;

  expect([record.endDate, shareOf(record.m3)]).toEqual(['2027-07-01', '125']);
});

test('an analysis of the picked produce is in its trace', () => {
  expect(daysIn(traced([anAnalysis({ date: '2027-07-03' })]))).toEqual(['2027-07-03']);
});

test('a ticket of two plots gives each its kilos, and a treatment of both counts once', () => {
  const both = { plotIds: ['north', 'south'] };

  const trace = traced([sprayed('2027-06-20', 21, both)], [ticket('2027-07-01', both)]);

  expect(trace.sources.map(({ kg }) => kg)).toEqual(['3000', '9000']);
  expect(countIntervals(trace)).toEqual({ broken: 1, unknown: 0, kept: 0 });
});
