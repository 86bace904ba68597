import { type Decimal, toDecimal } from '@notebook/domain/values/decimal';
import { writeUngroupedDecimal } from '@notebook/domain/values/language';
import Big from 'big.js';

import { wordsIn } from '../../i18n/useWords';

/** The notebook is handed to a Spanish inspector, whatever the app's language. */
export const spanish = wordsIn.es;

export type ReportColumn<Row> = {
  head: string;
  /** The column's share of a printed page. A column with no width goes only in the CSV. */
  width?: number;
  cell: (row: Row) => string | null;
};

/** One table of the notebook, as text. */
export type ReportTable = {
  title: string;
  remark?: string;
  columns: { head: string; width?: number }[];
  rows: { cells: string[]; note: string }[];
};

export function tableOf<Row>(
  title: string,
  rows: Row[],
  columns: ReportColumn<Row>[],
  noteOf?: (row: Row) => string,
): ReportTable {
  return {
    title,
    columns: columns.map(({ head, width }) => ({ head, width })),
    rows: rows.map((row) => ({
      cells: columns.map(({ cell }) => cell(row) ?? ''),
      note: noteOf?.(row) ?? '',
    })),
  };
}

/** With every digit, a decimal comma and no thousands mark, as Spanish Excel reads a number. */
export function exact(value: Decimal | number | null | undefined): string {
  return value === null || value === undefined ? '' : writeUngroupedDecimal(toDecimal(value), 'es');
}

/** For what was worked out: three places, or three digits where those would hide the amount. */
export function rounded(value: Decimal | Big | null | undefined): string {
  if (value === null || value === undefined) return '';
  const amount = new Big(value);
  return exact(toDecimal(amount.abs().lt('0.1') ? amount.prec(3) : amount.round(3)));
}
