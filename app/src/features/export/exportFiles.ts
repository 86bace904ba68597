import type { Farm } from '@notebook/domain/farms/farm';
import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import type { Geometry } from '@notebook/domain/outlines/geometry';
import { type RecordType, recordTypes } from '@notebook/domain/records/record';
import { foldText } from '@notebook/domain/values/text';

import { readInSlices } from '../../forms/runInSlices';
import {
  chapterStepsOf,
  type CopyState,
  writeNotebookHtml,
} from '../../reports/pdf/writeNotebookHtml';
import { type ReportTable, spanish } from '../../reports/tables/reportTable';
import { csvOf, writeCsv } from '../../reports/writeCsv';
import { workbookMimeType, writeWorkbook } from '../../reports/writeWorkbook';
import { rest } from '../../services/rest';
import type { Printer, SharedFile } from '../../services/sharing';

export const exportFormats = ['pdf', 'xlsx', 'csv', 'siex'] as const;
export type ExportFormat = (typeof exportFormats)[number];

/** Only letters, digits and hyphens, which any disk takes: "la-vega-2027". */
export function fileStemOf({ farm, campaign }: CampaignBook): string {
  return slugOf(`${farm.name.slice(0, 60)} ${campaign.year}`);
}

function notebookStemOf(book: CampaignBook): string {
  return `${fileStemOf(book)}-cuaderno${book.partial ? '-parcial' : ''}`;
}

export function slugOf(text: string): string {
  return foldText(text.normalize('NFKD'))
    .normalize('NFC')
    .replace(/[^\p{L}\p{N}]+/gu, '-')
    .replace(/^-|-$/g, '');
}

/** The treatment table always, and each other one that has a record. */
export function csvTypesIn({ records }: CampaignBook): RecordType[] {
  return recordTypes.filter(
    (type) => type === 'treatment' || records.some((record) => record.type === type),
  );
}

export function csvFile(book: CampaignBook, type: RecordType): SharedFile {
  return namedCsv(book, spanish.t(`terms.recordTypes.${type}`), writeCsv(book, type));
}

/** For one of the store's tables. */
export function tableCsvFile(book: CampaignBook, table: ReportTable): SharedFile {
  return namedCsv(book, table.title, csvOf(table));
}

function namedCsv(book: CampaignBook, title: string, content: string): SharedFile {
  return { name: `${fileStemOf(book)}-${slugOf(title)}.csv`, mimeType: 'text/csv', content };
}

export async function csvFiles(book: CampaignBook, store: ReportTable[]): Promise<SharedFile[]> {
  const files = [];
  for (const type of csvTypesIn(book)) {
    await rest();
    files.push(csvFile(book, type));
  }
  return [...files, ...store.map((table) => tableCsvFile(book, table))];
}

export async function pdfFile(
  book: CampaignBook,
  copy: CopyState,
  printer: Printer,
  outlines: Map<string, Geometry>,
): Promise<SharedFile> {
  const chapters = [];
  for (const steps of chapterStepsOf(book))
    chapters.push((await readInSlices(steps))?.flat() ?? []);
  await rest();
  const content = await printer.printToPdf(writeNotebookHtml(book, copy, outlines, chapters));
  return { name: `${notebookStemOf(book)}.pdf`, mimeType: 'application/pdf', content };
}

export async function workbookFile(
  book: CampaignBook,
  store: ReportTable[] = [],
): Promise<SharedFile> {
  return {
    name: `${notebookStemOf(book)}.xlsx`,
    mimeType: workbookMimeType,
    content: await writeWorkbook(book, rest, store),
  };
}

export function siexFile(book: CampaignBook, json: string): SharedFile {
  return { name: `${fileStemOf(book)}-siex.json`, mimeType: 'application/json', content: json };
}

/** Gives a folder to each farm, named with its holder, since two clients' farms may have one name. */
export function createFolderNamer(): (farm: Farm) => string {
  const taken = new Set<string>();

  return ({ holderName, name }) => {
    const parts = new Set([holderName, name].map((part) => slugOf(part.slice(0, 40))));
    const wanted = slugOf([...parts].join(' ')) || 'explotacion';
    let folder = wanted;
    for (let number = 2; taken.has(folder); number += 1) folder = `${wanted}-${number}`;
    taken.add(folder);
    return folder;
  };
}
