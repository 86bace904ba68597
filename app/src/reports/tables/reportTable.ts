import { type Day, spanishDate } from '@notebook/domain/values/day';
import { type Decimal, toDecimal } from '@notebook/domain/values/decimal';
import { writeUngroupedDecimal } from '@notebook/domain/values/language';
import Big from 'big.js';

import { wordsIn } from '../../i18n/useWords';

/** The notebook is handed to a Spanish inspector, whatever the app's language. */
export const spanish = wordsIn.es;

/** Text, even where it looks like a figure or a date, unless `exact`, `rounded` or `dated` made it. */
export type Cell = string | { figure: Decimal } | { day: Day };

export type ReportColumn<Row> = {
  head: string;
  /** The column's share of a printed page. A column with no width goes only in spreadsheets. */
  width?: number;
  /** It is left off the page where no row fills it. A spreadsheet always has it. */
  isRare?: boolean;
  cell: (row: Row) => Cell | null;
};

/** One table of the notebook. A row's `cells` are its `values` as text. */
export type ReportTable = {
  title: string;
  remark?: string;
  columns: { head: string; width?: number }[];
  rows: { values: Cell[]; cells: string[]; note: string }[];
};

export function tableOf<Row>(
  title: string,
  rows: Row[],
  columns: ReportColumn<Row>[],
  noteOf?: (row: Row) => string,
): ReportTable {
  return {
    title,
    columns: columns.map(({ head, width, isRare, cell }) => ({
      head,
      width: isRare && !rows.some((row) => cell(row)) ? undefined : width,
    })),
    rows: rows.map((row) => {
      const values = columns.map(({ cell }) => cell(row) ?? '');
      return { values, cells: values.map(textOf), note: noteOf?.(row) ?? '' };
    }),
  };
}

/** A figure has a decimal comma and no thousands mark, as Spanish Excel reads a number. */
export function textOf(cell: Cell | null): string {
  if (cell === null || typeof cell === 'string') return cell ?? '';
  return 'day' in cell ? spanishDate(cell.day) : writeUngroupedDecimal(cell.figure, 'es');
}

/** A figure with every digit. */
export function exact(value: Decimal | number | null | undefined): Cell {
  return value === null || value === undefined ? '' : { figure: toDecimal(value) };
}

/** For what was worked out: three places, or three digits where those would hide the amount. */
export function rounded(value: Decimal | Big | null | undefined): Cell {
  if (value === null || value === undefined) return '';
  const amount = new Big(value);
  return exact(toDecimal(amount.abs().lt('0.1') ? amount.prec(3) : amount.round(3)));
}

export function dated(day: Day | null | undefined): Cell {
  return day ? { day } : '';
}

/** For a remark on how to read the rows, which a table with none does without. */
export function withRemark(table: ReportTable, remark: string): ReportTable {
  return table.rows.length > 0 ? { ...table, remark } : table;
}
