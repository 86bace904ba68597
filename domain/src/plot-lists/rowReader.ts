import { remembered } from '../values/remembered';
import type { TableRow } from './findTable';
import type { Meaning } from './plotColumns';
import type { PlotTable } from './plotTables';
import type { Ask } from './questions';
import { areaReaderFor, type AreaReading } from './readAreas';
import type { ColumnWords } from './readCells';
import { type Cell, textIn, wordIn } from './sheet';

export type AreaMeaning = 'areaHa' | 'sigpacAreaHa';
export type WordReader<Value> = (word: string, column: ColumnWords) => Value;

/** One row's cells, by what their columns mean. A meaning with no column has an empty cell. */
export type RowReader = {
  id: string;
  ask: Ask;
  /** A decimal comma split its area over two cells, which have been joined again. */
  isSplit: boolean;
  headingOf(meaning: Meaning): string;
  textOf(meaning: Meaning): string;
  areaOf(meaning: AreaMeaning): AreaReading;
  /** Reads the cell, or `text` in its place. A column's equal texts are read once. */
  read<Value>(meaning: Meaning, reader: WordReader<Value>, text?: string): Value;
};

export function rowReadersFor(table: PlotTable): (row: TableRow, ask: Ask) => RowReader {
  const placeOf = (meaning: Meaning) => table.places.get(meaning) ?? -1;
  const headingOf = (meaning: Meaning) => table.headings[placeOf(meaning)] ?? '';
  const cellIn = (cells: Cell[], meaning: Meaning) =>
    table.places.has(meaning) ? (cells[placeOf(meaning)] ?? '') : '';
  const cellsOf = (meaning: Meaning) => table.rows.map(({ cells }) => cellIn(cells, meaning));

  const areaReaderOf = remembered((meaning: AreaMeaning) =>
    remembered(areaReaderFor(cellsOf(meaning), wordIn(headingOf(meaning)))),
  );
  const readersOf = remembered((meaning: Meaning) => {
    const words = new Set([...new Set(cellsOf(meaning))].map(wordIn));
    const column = { heading: wordIn(headingOf(meaning)), words };
    return remembered((reader: WordReader<unknown>) =>
      remembered((text: string) => reader(wordIn(text), column)),
    );
  });

  return (row, ask) => {
    const joined = joinSplitArea(row.cells, placeOf('areaHa'), table.headings.length);
    const cellOf = (meaning: Meaning) => cellIn(joined ?? row.cells, meaning);
    const textOf = (meaning: Meaning) => textIn(cellOf(meaning));
    return {
      id: `${table.index}:${row.index + 1}`,
      ask,
      isSplit: joined !== null,
      headingOf,
      textOf,
      areaOf: (meaning) => areaReaderOf(meaning)(cellOf(meaning)),
      read: <Value>(meaning: Meaning, reader: WordReader<Value>, text = textOf(meaning)) =>
        readersOf(meaning)(reader)(text) as Value,
    };
  };
}

/** As in `Cañada,2,5,cebada` under three headings. Null for any other row. */
function joinSplitArea(cells: Cell[], place: number, headingCount: number): Cell[] | null {
  const halves = [cells[place], cells[place + 1]];
  const isSplit =
    headingCount > 0 &&
    cells.slice(headingCount).some(textIn) &&
    halves.every((half) => typeof half === 'string' && /^\d+$/.test(half));
  return isSplit ? [...cells.slice(0, place), halves.join(','), ...cells.slice(place + 2)] : null;
}
