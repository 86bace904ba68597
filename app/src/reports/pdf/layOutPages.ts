import escapeHtml from 'escape-html';

import type { ReportTable } from '../tables/reportTable';
import { fitColumns } from './fitColumns';
import { paper } from './pageStyle';
import { wrapText } from './wrapText';

/** A piece of a page, and the millimetres that it takes. */
export type Strip = { html: string; height: number };

/** A longer cell, such as a page of remarks, goes on in another row. */
const mostLinesInARow = 20;

/** Each chapter starts a page. A short table stays whole, and one that runs over repeats its heads. */
export function layOutPages(opening: Strip[], chapters: ReportTable[][]): string[] {
  const pages: Strip[][] = [];
  let page: Strip[] = [];
  let room = 0;

  function place(strips: Strip[]): void {
    page.push(...strips);
    room -= heightOf(strips);
  }

  function startPage(strips: Strip[]): void {
    page = [];
    room = paper.height;
    pages.push(page);
    place(strips);
  }

  for (const chapter of chapters.filter((tables) => tables.length > 0)) {
    startPage(pages.length === 0 ? opening : []);

    for (const table of chapter) {
      const { top, again, rows } = stripsOf(table);
      const isShort = heightOf(rows) <= paper.height / 4;
      if (heightOf([...top, ...(isShort ? rows : rows.slice(0, 2))]) > room) startPage([]);
      place(top);

      for (const row of rows) {
        if (row.height > room) startPage(again);
        place([row]);
      }
    }
  }
  return pages.map((strips) => strips.map(({ html }) => html).join(''));
}

function heightOf(strips: Strip[]): number {
  return strips.reduce((total, { height }) => total + height, 0);
}

/** So that no page starts with the remarks on the last row of the one before. */
function keptTogether(strips: Strip[]): Strip {
  return { html: strips.map(({ html }) => html).join(''), height: heightOf(strips) };
}

function stripsOf({
  title,
  remark,
  columns,
  rows,
}: ReportTable): Record<'top' | 'again' | 'rows', Strip[]> {
  const intro = [titleStrip(title), ...(remark ? [textStrip(remark)] : [])];
  if (rows.length === 0)
    return { top: remark ? intro : [...intro, textStrip('Sin anotaciones.')], again: [], rows: [] };

  const printed = <Item>(items: Item[]) => items.filter((_, index) => columns[index]?.width);
  const widths = fitColumns(
    printed(columns),
    rows.map(({ cells }) => printed(cells)),
  );
  const heads = rowStrips(
    printed(columns).map(({ head }) => head),
    widths,
    'head',
  );

  return {
    top: [...intro, ...heads],
    again: [titleStrip(`${title} (continuación)`), ...heads],
    rows: rows.flatMap(({ cells, note }) => {
      const remarks = note ? rowStrips([`Observaciones: ${note}`], [paper.width], 'note') : [];
      const strips = [...rowStrips(printed(cells), widths), ...remarks];
      return [keptTogether(strips.slice(0, 2)), ...strips.slice(2)];
    }),
  };
}

function titleStrip(title: string): Strip {
  if (title === '') return { html: '<p> </p>', height: paper.lineHeight };
  return { html: `<h2>${escapeHtml(title)}</h2>`, height: paper.titleHeight };
}

export function textStrip(text: string, look = ''): Strip {
  const lines = wrapText(text, paper.width / paper.fontSize / paper.boldness);
  const height = lines.length * paper.lineHeight + 1;
  return {
    html: `<p class="${look}" style="height:${height}mm">${escapeHtml(lines.join('\n'))}</p>`,
    height,
  };
}

function rowStrips(cells: string[], widths: number[], look = ''): Strip[] {
  const letterSize = paper.fontSize * (look === 'head' ? paper.boldness : 1);
  const wrapped = widths.map((width, index) => ({
    width,
    lines: wrapText(cells[index] ?? '', (width - 2 * paper.cellPadding) / letterSize),
  }));
  const lineCount = Math.max(...wrapped.map(({ lines }) => lines.length));
  const strips = [];

  for (let first = 0; first < lineCount; first += mostLinesInARow) {
    const height =
      Math.min(mostLinesInARow, lineCount - first) * paper.lineHeight + 2 * paper.cellPadding;
    const html = wrapped.map(
      ({ width, lines }) =>
        `<p style="width:${width.toFixed(2)}mm">${escapeHtml(lines.slice(first, first + mostLinesInARow).join('\n'))}</p>`,
    );
    strips.push({
      html: `<div role="row" class="${look}" style="height:${height.toFixed(2)}mm">${html.join('')}</div>`,
      height,
    });
  }
  return strips;
}
