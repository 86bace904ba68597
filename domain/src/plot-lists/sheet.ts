import { type } from 'arktype';

import { type Geometry, geometryShape } from '../outlines/geometry';
import { foldText } from '../values/text';

/** A spreadsheet's number is exact, and text has yet to be read. A date is `YYYY-MM-DD`. */
export type Cell = string | number;

export type Sheet = {
  name: string;
  rows: Cell[][];
  hidden?: boolean;
  /** Cells merged downwards, by index. Only the first row holds the value. */
  merges?: { column: number; firstRow: number; lastRow: number }[];
  /** A geographic file's: `outlines[n]` belongs to `rows[n]`, and the first row is the headings. */
  outlines?: (Geometry | null)[];
};

export const sheetShape = type({
  name: 'string',
  rows: '(string | number)[][]',
  'hidden?': 'boolean',
  'merges?': type({ column: 'number', firstRow: 'number', lastRow: 'number' }).array(),
  'outlines?': geometryShape.or('null').array(),
});

export function textIn(cell: Cell | undefined): string {
  return String(cell ?? '').trim();
}

/** Folded, and without the full stop that people leave after "Secano." or "Sec.". */
export function wordIn(cell: Cell | undefined): string {
  return foldText(textIn(cell).normalize('NFKC')).replace(/\.$/, '');
}
