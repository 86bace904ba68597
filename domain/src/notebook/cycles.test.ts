import { aPlot } from '../../../test/support/builders';
import { changePlotFrom, startPlanting } from '../farms/plotChanges';
import { cycleOn, cyclesIn, isOpenEnded } from './cycles';
import { cycleOfRecord } from './recordCycles';

const plotOf = (crop, fields = {}) => aPlot({ planting: { crop, from: '2027-01-01', ...fields } });
const sown = (plot, day, crop) => startPlanting(plot, day, { crop }, []);
const inWords = ({ start, end }) => `${start} to ${end}`;

test.each([
  ['soft-wheat', {}, '2026-09-01 to 2027-08-31'],
  ['tomato', { cover: 'greenhouse' }, '2026-07-01 to 2027-06-30'],
  ['strawberry', { cover: 'greenhouse' }, '2026-09-01 to 2027-08-31'],
  ['oil-olive', {}, '2026-03-01 to 2027-02-28'],
  ['wine-grape', {}, '2026-12-01 to 2027-11-30'],
  ['sunflower', {}, '2027-01-01 to 2027-12-31'],
  ['soft-wheat', { cycleDay: '10-15' }, '2026-10-15 to 2027-10-14'],
])('%s %j with no known start is on 8 January in the cycle from %s', (crop, fields, expected) => {
  expect(inWords(cycleOn(plotOf(crop, fields), '2027-01-08'))).toBe(expected);
});

test('sowing the same crop again starts a cycle', () => {
  const plot = sown(plotOf('lettuce'), '2027-05-15', 'lettuce');

  expect(inWords(cycleOn(plot, '2027-05-01'))).toBe('2027-01-01 to 2027-05-14');
});

test('an annual crop with a known start is not split within eleven months', () => {
  const plot = sown(plotOf('barley'), '2027-10-01', 'lettuce');

  expect(cycleOn(plot, '2028-01-20').start).toBe('2027-10-01');
});

test('barley sown in March and left as barley has another cycle by the next spring', () => {
  const plot = sown(plotOf('sunflower'), '2027-03-15', 'barley');

  expect(inWords(cycleOn(plot, '2028-04-10'))).toBe('2028-02-15 to 2028-08-31');
});

test('maize dated from September’s ploughing is one cycle until its harvest', () => {
  const plot = sown(plotOf('barley'), '2027-09-01', 'grain-maize');

  expect(inWords(cycleOn(plot, '2028-10-20'))).toBe('2027-09-01 to 2028-12-31');
});

test('the start that the user gave the first crop counts as a sowing', () => {
  const plot = { ...plotOf('lettuce'), firstPlantedOn: '2026-11-20' };

  expect(cycleOn(plot, '2027-01-08').start).toBe('2026-11-20');
});

test('a young orchard starts its second cycle on its group’s day', () => {
  const plot = sown(plotOf('barley'), '2027-10-01', 'oil-olive');

  expect(cycleOn(plot, '2028-04-01').start).toBe('2028-03-01');
});

test('a dated change of area starts no cycle', () => {
  const plot = changePlotFrom(plotOf('soft-wheat'), '2027-03-01', { areaHa: '2' }, []);

  expect(cycleOn(plot, '2027-04-01').start).toBe('2026-09-01');
});

test.each([
  ['oil-olive', '2027-04-30', '2026-03-01'],
  ['oil-olive', '2027-05-01', '2027-03-01'],
  ['orange', '2027-07-31', '2026-03-01'],
])('%s picked on %s is the yield of the cycle from %s', (crop, date, start) => {
  expect(cycleOfRecord(plotOf(crop), { type: 'harvest', date }).start).toBe(start);
});

test('October’s fertiliser plan is for the wheat sown in November', () => {
  const plot = sown(plotOf('barley'), '2027-11-10', 'soft-wheat');

  expect(cycleOfRecord(plot, { type: 'fertiliser-plan', date: '2027-10-01' }).start).toBe(
    '2027-11-10',
  );
});

test.each([
  ['soft-wheat', '2027-08-20', 'barley', '2027-11-10'],
  ['sunflower', '2027-12-15', 'maize', '2028-03-01'],
])('after %s, a plan of %s passes the yearly day to reach the %s of %s', (old, date, crop, day) => {
  const plot = sown(plotOf(old), day, crop);

  expect(cycleOfRecord(plot, { type: 'fertiliser-plan', date }).start).toBe(day);
});

test('a plan made just after planting is not for the crop that follows', () => {
  const plot = sown(sown(plotOf('lettuce'), '2027-03-01', 'lettuce'), '2027-05-15', 'lettuce');

  expect(cycleOfRecord(plot, { type: 'fertiliser-plan', date: '2027-03-05' }).start).toBe(
    '2027-03-01',
  );
});

test('wheat that was sown in November and left as wheat still has a cycle each year', () => {
  const plot = sown(plotOf('barley'), '2027-11-10', 'soft-wheat');

  expect(
    cyclesIn(plot, { start: '2027-11-10', end: '2029-09-01' }).map(({ start }) => start),
  ).toEqual(['2027-11-10', '2028-10-10', '2029-09-01']);
});

test.each([
  ['watermelon', '2027-03-01', '2028-01-31'],
  ['pepper', '2027-05-20', '2028-06-30'],
])('a greenhouse’s %s planted on %s has a cycle until %s at most', (crop, day, end) => {
  const plot = sown(plotOf('tomato', { cover: 'greenhouse' }), day, crop);

  expect(cycleOn(plot, day).end).toBe(end);
});

test('a growing annual has no end to show until the next crop is entered', () => {
  const plot = sown(plotOf('tomato'), '2027-03-01', 'watermelon');
  const isOpen = (body) => isOpenEnded(body, cycleOn(body, '2027-04-01'), '2027-04-01');

  expect([plot, sown(plot, '2027-08-05', 'pepper')].map(isOpen)).toEqual([true, false]);
});

describe('manure on arable land', () => {
  const barley = sown(plotOf('fallow'), '2027-11-15', 'barley');
  const thenSunflower = sown(barley, '2029-04-20', 'sunflower');
  const sheepManure = 8;
  const startFor = (plot, date, kind = null, materialClass = sheepManure) =>
    cycleOfRecord(plot, { type: 'fertiliser', date, kind, materialClass }).start;

  test.each(['2028-06-01', '2028-08-10', '2028-11-20'])(
    'on %s, after barley, is for the sunflower of next spring',
    (date) => {
      expect(startFor(thenSunflower, date)).toBe('2029-04-20');
    },
  );

  test('is the barley’s until its season ends', () => {
    expect(startFor(thenSunflower, '2028-05-31', 'base-dressing')).toBe('2027-11-15');
  });

  test('is the barley’s at any time if it is a top dressing', () => {
    expect(startFor(thenSunflower, '2028-06-05', 'top-dressing')).toBe('2027-11-15');
  });

  test('is unlike a fertiliser of no stated kind, which stays with the crop of its day', () => {
    expect(startFor(thenSunflower, '2028-06-05', null, null)).toBe('2027-11-15');
  });

  test('in summer is not the barley’s, though no sowing follows yet', () => {
    expect(startFor(barley, '2028-08-10')).toBe('2028-10-15');
  });

  test('on a fallow is for the crop that ends it', () => {
    expect(startFor(barley, '2027-05-20')).toBe('2027-11-15');
  });

  test('stays with a fallow that nothing follows', () => {
    expect(startFor(plotOf('fallow'), '2027-05-20')).toBe('2027-01-01');
  });

  test('does not skip a crop whose sowing was not entered', () => {
    const plot = sown(plotOf('barley'), '2028-06-25', 'sunflower');

    expect(startFor(plot, '2027-08-10')).toBe('2027-09-01');
  });

  test.each([
    ['a second crop', '2028-06-22', '2028-09-05'],
    ['a crop dated from the land’s preparation', '2028-09-15', '2029-04-10'],
  ])('stays with %s', (_name, start, date) => {
    expect(startFor(sown(barley, start, 'sunflower'), date, 'base-dressing')).toBe(start);
  });
});
