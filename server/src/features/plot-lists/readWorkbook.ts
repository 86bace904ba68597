import type { Cell, Sheet } from '@notebook/domain/plot-lists/sheet';
import { DOMParser, type Element, onErrorStopParsing } from '@xmldom/xmldom';
import { strFromU8 } from 'fflate';
import { posix } from 'node:path';
import readExcelFile from 'read-excel-file/node';

import { unpack } from './zipFiles';

type Layout = Pick<Sheet, 'hidden' | 'merges'>;

const mostUnpackedMegabytes = 200;
const mergedRange = /<(?:\w+:)?mergeCell\s+ref=["']([A-Z]{1,3})(\d+):[A-Z]{1,3}(\d+)["']/g;

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const layouts = readLayouts(bytes);
  const sheets = await readExcelFile(bytes);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row) => row.map(cellOf)),
    ...layouts.get(sheet),
  }));
}

function cellOf(value: unknown): Cell {
  if (typeof value === 'number') return value;
  // The library gives a spreadsheet's day as midnight in UTC.
  return value instanceof Date ? (value.toJSON()?.slice(0, 10) ?? '') : String(value ?? '');
}

/** What the library that reads the cells leaves out, by sheet name. */
function readLayouts(bytes: Buffer): Map<string, Layout> {
  const files = unpack(bytes, {
    kind: 'workbook',
    mostMegabytes: mostUnpackedMegabytes,
    isWanted: (path) => /\.(xml|rels)$/.test(path),
  });
  const textOf = (path: string) => strFromU8(files[path] ?? new Uint8Array());
  const elementsIn = (path: string, name: string): Element[] =>
    Array.from(
      new DOMParser({ onError: onErrorStopParsing })
        .parseFromString(textOf(path), 'text/xml')
        .getElementsByTagNameNS('*', name),
    );

  const paths = new Map(
    elementsIn('xl/_rels/workbook.xml.rels', 'Relationship').map((link) => [
      link.getAttribute('Id'),
      posix.resolve('/xl', link.getAttribute('Target') ?? '').slice(1),
    ]),
  );
  return new Map(
    elementsIn('xl/workbook.xml', 'sheet').map((sheet) => {
      const link = Array.from(sheet.attributes).find(({ localName }) => localName === 'id');
      const layout = {
        hidden: /hidden/i.test(sheet.getAttribute('state') ?? ''),
        merges: mergesIn(textOf(paths.get(link?.value ?? '') ?? '')),
      };
      return [sheet.getAttribute('name') ?? '', layout];
    }),
  );
}

/** Searched for, since a sheet's XML is too large to hold as a tree. */
function mergesIn(sheetXml: string): Sheet['merges'] {
  return [...sheetXml.matchAll(mergedRange)]
    .map(([, letters = '', firstRow, lastRow]) => ({
      column: [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1,
      firstRow: Number(firstRow) - 1,
      lastRow: Number(lastRow) - 1,
    }))
    .filter(({ firstRow, lastRow }) => lastRow > firstRow);
}
