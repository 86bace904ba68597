import type { Plot } from '../farms/plot';
import { statesOf } from '../farms/plotStates';
import { mayBeSameLand, parcelReferenceOf } from '../farms/sigpac';
import { foldText } from '../values/text';
import type { ListedRow } from './listReading';

/** What tells a listed field from another. */
type Marks = Pick<ListedRow, 'id' | 'name' | 'listedName' | 'sigpacRef' | 'areaHa'>;

export type Match = { plot: Plot; by: 'reference' | 'name' | 'user' };

type Mark = 'sigpacRef' | 'parcel' | 'name' | 'areaHa';

/** The surest first, since plots may share an enclosure or a name, and either side may lack the enclosure. */
const rounds: Mark[][] = [
  ['sigpacRef', 'name', 'areaHa'],
  ['sigpacRef', 'name'],
  ['sigpacRef', 'areaHa'],
  ['sigpacRef'],
  ['parcel', 'name'],
  ['parcel', 'areaHa'],
  ['name', 'areaHa'],
  ['name'],
];

/** The farm's plot that each row seems to be, by the row's id. No plot is given to two rows. */
export function matchPlots(rows: Marks[], plots: Plot[]): Map<string, Match> {
  const matches = new Map<string, Match>();
  const free = new Set([...plots].sort((a, b) => Number(a.archived) - Number(b.archived)));

  for (const marks of rounds) {
    const isExact = marks.includes('sigpacRef');
    const by = isExact || marks.includes('parcel') ? 'reference' : 'name';
    const index = indexBy(marks, free);
    for (const row of index.size > 0 ? rows : []) {
      if (matches.has(row.id) || (by === 'reference' && row.sigpacRef === '')) continue;
      const plot = namesOf(row, marks)
        .map((name) => index.get(keyOf(marks, { ...row, name })))
        .map((alike) =>
          alike?.find(
            (one) => free.has(one) && (isExact || mayBeSameLand(row.sigpacRef, one.sigpacRef)),
          ),
        )
        .find((one) => one !== undefined);
      if (plot === undefined) continue;
      free.delete(plot);
      matches.set(row.id, { plot, by });
    }
  }
  return matches;
}

/** A name that was made up for the row, such as "Olivo 3", says too little by itself. */
function namesOf({ name, listedName }: Marks, marks: Mark[]): string[] {
  if (listedName !== '') return [...new Set([name, listedName])];
  return marks.length === 1 && marks.includes('name') ? [] : [name];
}

/** Under each of a plot's states: the list may be of a year in which it had another reference or area. */
function indexBy(marks: Mark[], plots: Set<Plot>): Map<string, Plot[]> {
  const index = new Map<string, Plot[]>();
  for (const plot of plots) {
    for (const { facts } of statesOf(plot)) {
      const key = keyOf(marks, { ...facts, name: plot.name });
      const alike = index.get(key);
      if (alike === undefined) index.set(key, [plot]);
      else alike.push(plot);
    }
  }
  return index;
}

function keyOf(marks: Mark[], field: Pick<Marks, Exclude<Mark, 'parcel'>>): string {
  const valueOf = (mark: Mark) => {
    if (mark === 'parcel') return parcelReferenceOf(field.sigpacRef);
    return mark === 'name' ? foldText(field.name) : field[mark];
  };
  return marks.map(valueOf).join('\n');
}
