import { type Cell, type Sheet, textIn, wordIn } from './sheet';

/** `above` is the heading that spans several columns, such as "Superficie" over "Cultivada". */
export type Heading = { text: string; above: string };

/** `start` is the index of the first row under the headings, of which there may be none. */
export type Table = { start: number; headings: Heading[] };

/** `index` is its place in the sheet. */
export type TableRow = { index: number; cells: Cell[] };

export const mostTitleRows = 50;
/** A title may hold a few known words, but the real headings follow it closely. */
const mostRowsAfterFalseStart = 10;

const unit = /^\(?(has?|m2|hectareas|%|s\/n|si\/no|-)\.?\)?$/;

/** `countKnown` says how many columns a row of headings names, and 0 if it is not the table sought. */
export function findTable(rows: Cell[][], countKnown: (headings: Heading[]) => number): Table {
  let best: { table: Table; known: number } | null = null;

  for (const [index, row] of rows.slice(0, mostTitleRows).entries()) {
    if (best !== null && index > best.table.start + mostRowsAfterFalseStart) break;
    if (!row.some(textIn)) continue;

    const next = rows[index + 1] ?? [];
    const oneRow = { start: index + 1, headings: headingsOf(row) };
    const twoRows = { start: index + 2, headings: joinHeadings(row, next) };
    const addsToNext = () => countKnown(twoRows.headings) > countKnown(headingsOf(next));
    const tables = holdsOnlyUnits(next)
      ? [twoRows]
      : [oneRow, ...(dividesHeadings(row, next) && addsToNext() ? [twoRows] : [])];

    for (const table of tables) {
      const known = countKnown(table.headings);
      if (known > (best?.known ?? 0)) best = { table, known };
    }
  }
  return best?.table ?? tableOfUnknownWords(rows);
}

export function headingsOf(row: Cell[]): Heading[] {
  return row.map((cell) => ({ text: textIn(cell), above: '' }));
}

export function headingText({ text, above }: Heading): string {
  return `${above} ${text}`.trim();
}

/** Without empty rows and repeated headings. A merged cell fills its rows, but for `unfilled` columns. */
export function rowsOfTable(sheet: Sheet, table: Table, unfilled: number[] = []): TableRow[] {
  const headingRows = table.headings.length > 0 ? sheet.rows.slice(0, table.start).slice(-2) : [];
  const repeatsHeadings = (cells: Cell[]) =>
    headingRows.some((row) => cells.every((cell, place) => isAlike(cell, row[place])));

  const rows = new Map<number, Cell[]>();
  for (const [index, cells] of sheet.rows.entries()) {
    const isFilled = cells.some(saysSomething) && !repeatsHeadings(cells);
    if (index >= table.start && (isFilled || sheet.outlines?.[index])) rows.set(index, [...cells]);
  }

  for (const { column, firstRow, lastRow } of sheet.merges ?? []) {
    const value = rows.get(firstRow)?.[column];
    if (value === undefined || unfilled.includes(column)) continue;
    for (let index = firstRow + 1; index <= Math.min(lastRow, sheet.rows.length); index += 1) {
      const cells = rows.get(index);
      if (cells) cells[column] = value;
    }
  }
  return [...rows].map(([index, cells]) => ({ index, cells }));
}

/** Not a ruled line or a row of dashes. */
function saysSomething(cell: Cell): boolean {
  return /[^\s`=_*.:-]/.test(String(cell));
}

function isAlike(cell: Cell, other: Cell | undefined): boolean {
  return textIn(cell).toLowerCase() === textIn(other).toLowerCase();
}

function holdsNumber(row: Cell[]): boolean {
  return row.some((cell) => /^[\d.,]+$/.test(textIn(cell)));
}

function holdsOnlyUnits(row: Cell[]): boolean {
  const words = row.filter(textIn).map(wordIn);
  return words.length > 0 && words.every((word) => unit.test(word));
}

function dividesHeadings(upper: Cell[], lower: Cell[]): boolean {
  return !holdsNumber(lower) && lower.some((cell, place) => textIn(cell) && !textIn(upper[place]));
}

function joinHeadings(upper: Cell[], lower: Cell[]): Heading[] {
  let spanning = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, place) => {
    const [top, bottom] = [textIn(upper[place]), textIn(lower[place])];
    spanning = bottom === '' ? '' : top || spanning;
    return { text: bottom || top, above: spanning };
  });
}

/** A row of words over a row with numbers is headings, whatever it says. */
function tableOfUnknownWords(rows: Cell[][]): Table {
  const first = rows.findIndex((row) => row.filter(textIn).length > 1);
  const row = rows[first] ?? [];
  return row.length > 0 && !holdsNumber(row) && holdsNumber(rows[first + 1] ?? [])
    ? { start: first + 1, headings: headingsOf(row) }
    : { start: Math.max(first, 0), headings: [] };
}
