import { type } from 'arktype';

import type { TableRow } from '../plot-lists/findTable';
import type { Ask, Asked } from '../plot-lists/questions';
import { readDay } from '../plot-lists/readDay';
import { textIn, wordIn } from '../plot-lists/sheet';
import type { Day } from '../values/day';
import { remembered } from '../values/remembered';
import { shortTextShape } from '../values/text';
import type { ClientTable } from './clientTables';
import type { DetailMeaning } from './detailColumns';

/** Gives undefined for what it does not understand. */
export type Parse<Value> = (text: string) => Value | undefined;

type Extras = Omit<Asked<DetailMeaning>, 'meaning'>;

/** One row's cells. A value is null when its cell is empty, or while it is asked about. */
export type DetailReader = {
  textOf(meaning: DetailMeaning): string;
  /** With the surnames, if their columns are beside it. */
  nameOf(meaning: 'holderName' | 'personName'): string;
  read<Value>(meaning: DetailMeaning, parse: Parse<Value>, extras?: Extras): Value | null;
  /** Asks for a value that the row lacks. */
  askFor<Value>(meaning: DetailMeaning, parse: Parse<Value>, extras?: Extras): Value | null;
  dayParserOf(meaning: DetailMeaning): Parse<Day>;
};

export function parserOf<Value>(shape: (text: string) => Value | type.errors): Parse<Value> {
  return (text) => {
    const value = shape(text);
    return value instanceof type.errors ? undefined : value;
  };
}

export const parseText: Parse<string> = parserOf<string>(shortTextShape);

/** Ditto marks say "as above", and the rest "none" or "not yet known". */
const saysNothing =
  /^([-"”»?]*|0+|[ií]dem|no( tiene| consta| procede)?|n\/[ad]|s\/[nd]|sin (nif|dni|rea|ropo|roma|carn[eé]t?|datos|n[uú]mero)|ningun[oa]|pendiente|pte|en tr[aá]mite|none|pending)\.?$/i;

export function detailIn(
  { details }: ClientTable,
  { cells }: TableRow,
  meaning: DetailMeaning,
): string {
  const place = details.get(meaning);
  const text = place === undefined ? '' : textIn(cells[place]);
  return saysNothing.test(text) ? '' : text;
}

export function detailReadersFor(
  table: ClientTable,
): (row: TableRow, ask: Ask<DetailMeaning>) => DetailReader {
  const placeOf = (meaning: DetailMeaning) => table.details.get(meaning) ?? Infinity;
  const distanceTo = (meaning: DetailMeaning) => Math.abs(placeOf(meaning) - placeOf('surnames'));
  const surnamed =
    distanceTo('personName') < distanceTo('holderName') ? 'personName' : 'holderName';
  const dayParserOf = remembered((meaning: DetailMeaning): Parse<Day> => {
    const words = new Set(table.entries.map((row) => wordIn(detailIn(table, row, meaning))));
    return (text) => readDay(wordIn(text), { heading: '', words }) ?? undefined;
  });

  return (row, ask) => {
    const textOf = (meaning: DetailMeaning) => detailIn(table, row, meaning);
    const askFor: DetailReader['askFor'] = (meaning, parse, extras) => {
      const heading = table.headings[placeOf(meaning)] ?? '';
      return ask({ meaning, heading, text: textOf(meaning), canBeBlank: true, ...extras }, parse);
    };
    return {
      textOf,
      askFor,
      dayParserOf,
      nameOf: (meaning) =>
        (meaning === surnamed ? ([meaning, 'surnames', 'secondSurname'] as const) : [meaning])
          .map(textOf)
          .filter(Boolean)
          .join(' '),
      read: (meaning, parse, extras) =>
        textOf(meaning) === '' ? null : (parse(textOf(meaning)) ?? askFor(meaning, parse, extras)),
    };
  };
}
