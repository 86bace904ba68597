import { aFertiliser, anIrrigation, aPlanting, aPlot } from '../../../../../test/support/builders';
import { aMeasure, aTreatedSeed } from '../../../../../test/support/recordBuilders';
import { throughForm } from '../../../../../test/support/recordForms';

const south = aPlot({ id: 'south', planting: { areaHa: '7.5' } });
const grownNorth = aPlot({
  plantings: [aPlanting(), aPlanting({ from: '2027-06-10', areaHa: '4', continues: true })],
});
const [onBoth, onNorth, onSouth] = [['north', 'south'], ['north'], ['south']].map((plotIds) => ({
  plotIds,
}));

function areaAfter(action, record, changes, north = aPlot()) {
  return throughForm(action, record, changes, { plots: [north, south] }).areaHa;
}

describe.each([
  ['an irrigation', anIrrigation],
  ['a fertiliser', aFertiliser],
  ['treated seed', aTreatedSeed],
  ['a non-chemical measure', aMeasure],
])('the area of %s on the whole of its plot', (_, aJob) => {
  test('follows a repeat to another plot', () => {
    expect(areaAfter('repeat', aJob(), [onSouth])).toBe('7.5');
  });

  test('follows an edit that adds a plot', () => {
    expect(areaAfter('edit', aJob(), [onBoth])).toBe('10');
  });

  test('is the plot’s on the record’s date', () => {
    expect(areaAfter('edit', aJob(), [], grownNorth)).toBe('2.5');
    expect(areaAfter('edit', aJob(), [{ date: '2027-06-12' }], grownNorth)).toBe('4');
    expect(areaAfter('repeat', aJob(), [], grownNorth)).toBe('4');
  });
});

test('a typed area stays when another plot is ticked and unticked', () => {
  expect(areaAfter('repeat', anIrrigation(), [{ areaHa: '0.5' }, onBoth, onNorth])).toBe('0.5');
});

test('an area larger than the plots is refused', () => {
  const { errors } = throughForm('edit', anIrrigation(), [{ areaHa: '3' }]);

  expect(errors.areaHa).toMatch(/add up to 2.5.ha/);
});

describe('a record on part of its plot', () => {
  const part = anIrrigation({ areaHa: '1' });

  test('is repeated on that part of that plot', () => {
    expect(areaAfter('repeat', part, [])).toBe('1');
    expect(areaAfter('repeat', part, [onBoth, onNorth])).toBe('1');
  });

  test('is repeated on the whole of other plots', () => {
    expect(areaAfter('repeat', part, [onBoth, onSouth])).toBe('7.5');
  });

  test('is repeated on as much of another plot if that is typed', () => {
    expect(areaAfter('repeat', part, [onSouth, { areaHa: '1' }])).toBe('1');
  });

  test('keeps its area when an edit corrects the plot', () => {
    expect(areaAfter('edit', part, [onSouth])).toBe('1');
  });

  test('covers the whole plot once its area is emptied', () => {
    expect(areaAfter('edit', part, [{ areaHa: null }])).toBe('2.5');
  });
});
