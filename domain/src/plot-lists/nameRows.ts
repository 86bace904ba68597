import { groupBy } from '../values/groupBy';
import { foldText, shortTextLimit } from '../values/text';
import type { PlotRow } from './readPlotRow';

/** A name for each row that no other has. Namesakes are told apart by their numbers, or else counted. */
export function distinctNames(rows: PlotRow[]): Map<PlotRow, string> {
  const namesakes = groupBy(rows, ({ listed }) => foldText(listed.name));
  const taken = new Set(namesakes.keys());
  const names = new Map(rows.map((row) => [row, row.listed.name]));

  for (const group of [...namesakes.values()].filter(({ length }) => length > 1)) {
    const places = new Set(group.map(({ numbers }) => numbers.join('/')));
    const areNumbered = places.size === group.length && !places.has('');
    let count = 1;

    for (const row of areNumbered ? group : group.slice(1)) {
      const ending = (end: string) =>
        `${row.listed.name.slice(0, shortTextLimit - end.length - 1)} ${end}`;
      let name = areNumbered ? ending(row.numbers.join('/')) : row.listed.name;
      while (taken.has(foldText(name))) name = ending(`(${(count += 1)})`);
      taken.add(foldText(name));
      names.set(row, name);
    }
  }
  return names;
}
