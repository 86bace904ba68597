import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { type RecordType, recordTypes } from '@notebook/domain/records/record';
import { foldText } from '@notebook/domain/values/text';
import { strToU8, zipSync } from 'fflate';

import { type CopyState, writeNotebookHtml } from '../../reports/pdf/writeNotebookHtml';
import { spanish } from '../../reports/tables/reportTable';
import { writeCsv } from '../../reports/writeCsv';
import type { Printer, SharedFile } from '../../services/sharing';

export const exportFormats = ['pdf', 'csv', 'siex'] as const;
export type ExportFormat = (typeof exportFormats)[number];

/** Safe on any disk and in any mail program: "la-vega-2027". */
export function fileStemOf({ farm, campaign }: CampaignBook): string {
  return slugOf(`${farm.name.slice(0, 60)} ${campaign.year}`);
}

function slugOf(text: string): string {
  return foldText(text)
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');
}

/** The treatment table always, and each other one that has a record. */
export function csvTypesIn({ records }: CampaignBook): RecordType[] {
  return recordTypes.filter(
    (type) => type === 'treatment' || records.some((record) => record.type === type),
  );
}

export function csvFile(book: CampaignBook, type: RecordType): SharedFile {
  const table = slugOf(spanish.t(`terms.recordTypes.${type}`));
  return {
    name: `${fileStemOf(book)}-${table}.csv`,
    mimeType: 'text/csv',
    content: writeCsv(book, type),
  };
}

export async function pdfFile(
  book: CampaignBook,
  copy: CopyState,
  printer: Printer,
): Promise<SharedFile> {
  const content = await printer.printToPdf(writeNotebookHtml(book, copy));
  return { name: `${fileStemOf(book)}-cuaderno.pdf`, mimeType: 'application/pdf', content };
}

export function siexFile(book: CampaignBook, json: string): SharedFile {
  return { name: `${fileStemOf(book)}-siex.json`, mimeType: 'application/json', content: json };
}

/** The share sheet takes one file at a time. */
export function zipFile(stem: string, files: SharedFile[]): SharedFile {
  const entries: Record<string, Uint8Array> = {};
  for (const [index, { name, content }] of files.entries()) {
    // Two clients' farms may have one name.
    const uniqueName = name in entries ? `${index + 1}-${name}` : name;
    entries[uniqueName] = typeof content === 'string' ? strToU8(content) : content;
  }
  // PDFs are compressed already, and compressing would hold up the screen.
  return {
    name: `${stem}.zip`,
    mimeType: 'application/zip',
    content: zipSync(entries, { level: 0 }),
  };
}
