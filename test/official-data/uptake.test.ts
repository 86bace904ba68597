import { proposedUptake, publishedUptake } from '@notebook/domain/plans/uptake';

import { officialTable } from './officialTables';

const rows = officialTable('crops', 'crop-nutrients.csv');
const columns = { n: 'n', p: 'p2o5', k: 'k2o' };
const credits = {
  mapa: 'MAPA',
  murcia: 'Murcia',
  navigator: 'Navigator',
  lazio: 'Lazio',
  california: 'California',
};

/** A cell may credit N to one source, and "P and K" to another. */
function creditOf(cell, nutrient) {
  const parts = cell.split('P and K:');
  const part = nutrient === 'n' ? parts[0] : parts.at(-1);
  return Object.keys(credits).find((source) => part.includes(credits[source]));
}

describe.each(rows.map((row) => [row.crop, row]))('%s', (crop, row) => {
  const nutrients = Object.entries(columns).filter(
    ([name]) => name !== 'n' || !row.note.includes('Legume'),
  );
  const figuresIn = (prefixes, name, column) =>
    prefixes
      .map((prefix) => ({
        value: row[prefix + column],
        source: creditOf(row[`${prefix}source`], name),
      }))
      .filter(({ value }) => value !== '');

  test('has each source’s figures, of the whole crop and of its harvest alone', () => {
    for (const [name, column] of nutrients) {
      const whole = figuresIn(['', 'second_'], name, column);
      const harvest = name === 'n' ? [] : figuresIn(['harvest_'], name, column);

      expect(new Set(publishedUptake(crop, false)[name])).toEqual(new Set(whole));
      expect(new Set(publishedUptake(crop, true)[name])).toEqual(
        new Set(harvest.length > 0 ? harvest : whole),
      );
    }
  });

  test('leaves the choice to the user exactly where two sources disagree', () => {
    const proposed = proposedUptake(crop, false);
    const isSettled = ([name, column]) =>
      row[`second_${column}`]
        ? row.agree_within_25pct.includes(name.toUpperCase())
        : row[column] !== '';

    expect(nutrients.filter(([name]) => proposed[name] !== null)).toEqual(
      nutrients.filter(isSettled),
    );
    expect(proposed.n?.source === 'legume').toBe(row.note.includes('Legume'));
  });
});
