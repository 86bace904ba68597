import { carryAlong } from '@notebook/domain/notebook/followPlots';
import { pick } from '@notebook/domain/values/pick';

import { anIrrigation, aPlot } from '../../../../../test/support/builders';
import { aRecipe } from '../../../../../test/support/fertigation';
import { holdsRecipe, outgrownDays, partsFrom, withRecipe } from './fertigationValues';
import { startFertigation } from './startFertigation';

const plots = [aPlot(), aPlot({ id: 'south' })];
const north = plots.slice(0, 1);
const opening = { today: '2027-06-30', plotIds: [], last: anIrrigation() };
const blank = startFertigation(opening);
const fortnight = { date: '2027-06-01', endDate: '2027-06-15' };
const filled = { ...blank, ...withRecipe(blank, aRecipe(), plots), ...fortnight };

const figuresOf = (changes) => {
  const [water, salt] = partsFrom({ ...filled, ...changes }, north);
  return [water.m3, salt.dose];
};

const reopened = (action, values) =>
  startFertigation({
    ...opening,
    source: { action, parts: partsFrom(values, north), plots: north },
  });

// The recipe has 40 of water and 0.8 of its first salt. The plot has 2.5 ha, and the range 15 days.
const ways = [
  [{ waterPer: 'total', saltsPer: 'litre', isDaily: true }, ['600', '192']],
  [{ waterPer: 'total', saltsPer: 'litre', isDaily: false }, ['40', '12.8']],
  [{ waterPer: 'hectare', saltsPer: 'litre', isDaily: true }, ['1500', '480']],
  [{ waterPer: 'hectare', saltsPer: 'total', isDaily: true }, ['1500', '4.8']],
  [{ waterPer: 'total', saltsPer: 'hectare', isDaily: true }, ['600', '12']],
  [{ waterPer: 'hectare', saltsPer: 'hectare', isDaily: false }, ['100', '0.8']],
];

test.each(ways)('%j comes to %j m³ and kg/ha', (way, figures) => {
  expect(figuresOf(way)).toEqual(figures);
});

test.each(ways)('an edit of %j shows what was typed', (way) => {
  const typed = { ...filled, ...way };

  expect(reopened('edit', typed)).toMatchObject(
    pick(typed, ['date', 'endDate', 'isDaily', 'water', 'waterPer', 'salts', 'saltsPer', 'areaHa']),
  );
});

test.each(ways)('%j on a corrected area equals one entered afresh', (way) => {
  const typed = { ...filled, ...way };
  const after = [aPlot({ planting: { areaHa: '0.7' } })];

  expect(partsFrom(typed, north).map((part) => carryAlong(part, { before: north, after }))).toEqual(
    partsFrom(typed, after),
  );
});

test('a repeat equals the next fortnight entered afresh', () => {
  const afresh = { ...filled, date: '2027-06-16', endDate: '2027-06-30' };

  expect(partsFrom(reopened('repeat', { ...filled, notes: 'Hot' }), north)).toEqual(
    partsFrom(afresh, north),
  );
});

test('a job whose salts no longer agree with its water opens on what each record holds', () => {
  const [water] = partsFrom({ ...filled, water: '50' }, north);
  const [, ...salts] = partsFrom(filled, north);
  const source = { action: 'edit', parts: [water, ...salts], plots: north };

  expect(figuresOf(startFertigation({ ...opening, source }))).toEqual(['750', '192']);
});

test('16 days are one entry, and 17 are not', () => {
  expect(figuresOf({ endDate: '2027-06-16' })[0]).toBe('640');
  expect(String(partsFrom({ ...filled, endDate: '2027-06-17' }, north))).toMatch(
    'over-a-fortnight',
  );
});

describe('a recipe', () => {
  const other = aRecipe({ name: 'Other', plotIds: ['south', 'gone'] });

  test('brings its plots that are in use', () => {
    expect(withRecipe(filled, other, plots).plotIds).toEqual(['south']);
  });

  test('never replaces the plots that the user chose', () => {
    expect(withRecipe({ ...blank, plotIds: ['north'] }, other, plots).plotIds).toEqual(['north']);
  });
});

test('a fortnight’s totals are questioned on one day, but not on another fortnight', () => {
  const totals = { ...blank, ...withRecipe(blank, aRecipe({ dayCount: 16 }), plots) };

  expect(outgrownDays(totals)).toEqual({ copied: 16, count: 1 });
  expect(outgrownDays({ ...totals, date: '2027-02-16', endDate: '2027-02-28' })).toBeNull();
});

test('the method follows the plot’s irrigation system', () => {
  const sprinkled = [aPlot({ planting: { irrigated: true, irrigationSystem: 'fixed-sprinkler' } })];

  expect(partsFrom(filled, sprinkled)[1].method).toBe('sprinkler-fertigation');
});

test('a recipe whose water was changed no longer shows as the one in the form', () => {
  expect(holdsRecipe(filled, aRecipe())).toBe(true);
  expect(holdsRecipe(filled, aRecipe({ water: '60' }))).toBe(false);
});

test('salts that were typed in different ways open as totals, and not as long doses', () => {
  const small = [aPlot({ planting: { areaHa: '0.37' } })];
  const partsBy = (saltsPer) => partsFrom({ ...filled, waterPer: 'total', saltsPer }, small);
  const parts = [...partsBy('litre').slice(0, 2), partsBy('hectare')[1]];

  expect(
    startFertigation({ ...opening, source: { action: 'edit', parts, plots: small } }),
  ).toMatchObject({ saltsPer: 'total', salts: [{ amount: '480' }, { amount: '4.44' }] });
});
