import { rowsOfCsv } from '../support/csv';

// The rows of the PDF and the CSV, each as an object by its column heads.

/** The PDF breaks lines where it must, so heads and cells are compared with no white space. */
export const squeezed = (text) => text.replace(/\s/g, '');

/** Of all its tables. The remarks under a row become one of its cells, as they are in a CSV. */
export function pdfRows(html) {
  const rows = [];
  let heads = [];
  for (const [, look, content] of html.matchAll(
    /<div role="row" class="(\w*)".*?>(.*?)<\/div>/gs,
  )) {
    const cells = squeezed(content.replace(/<p .*?>/g, ''))
      .split('</p>')
      .slice(0, -1);
    if (look === 'head') heads = cells;
    else if (look === 'note') rows.at(-1).Observaciones = cells[0].replace('Observaciones:', '');
    else rows.push(Object.fromEntries(heads.map((head, index) => [head, cells[index]])));
  }
  return rows;
}

export function csvRows(files) {
  return files.flatMap((text) => rowsOfCsv(text.replaceAll(' ', '')));
}
