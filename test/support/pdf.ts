import { writeNotebookHtml } from '../../app/src/reports/pdf/writeNotebookHtml';

// Reads back the tables of the HTML that the PDF is printed from.

const entities = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#39;': "'" };

/** A line break reads as a space, so a figure that was broken no longer equals itself. */
function textIn(html) {
  return html
    .replace(/&#?\w+;/g, (entity) => entities[entity])
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * By title, each table's rows as objects by its column heads. The remarks under a row are its
 * `Observaciones`, as in a CSV. The rows of a table with no title go with the one before it.
 */
export function tablesOfPdf(html) {
  const tables = {};
  let rows = [];
  let heads = [];

  for (const [, title, look, content] of html.matchAll(
    /<h2>(.*?)(?: \(continuación\))?<\/h2>|<div role="row" class="(\w*)".*?>(.*?)<\/div>/gs,
  )) {
    if (title !== undefined) {
      rows = tables[textIn(title)] ??= [];
      continue;
    }
    const cells = [...content.matchAll(/<p .*?>(.*?)<\/p>/gs)].map(([, cell]) => textIn(cell));
    if (look === 'head') heads = cells;
    else if (look === 'note') rows.at(-1).Observaciones = cells[0].replace('Observaciones: ', '');
    else rows.push(Object.fromEntries(heads.map((head, index) => [head, cells[index]])));
  }
  return tables;
}

const madeAt = '2027-06-15T08:00:00Z';

export function printedHtmlOf(book) {
  return writeNotebookHtml(book, { madeAt, lastSyncedAt: madeAt, unsentCount: 0, stuckCount: 0 });
}

export function printedTablesOf(book) {
  return tablesOfPdf(printedHtmlOf(book));
}
