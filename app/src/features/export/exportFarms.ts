import { campaignOfYear } from '@notebook/domain/farms/calendar';
import type { Farm } from '@notebook/domain/farms/farm';
import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { canBeMended } from '@notebook/domain/siex/part';
import type { PestCodes } from '@notebook/domain/treatments/pestCodes';
import type { Day } from '@notebook/domain/values/day';

import type { LocalData } from '../../database/localData';
import { readCampaignBook } from '../../database/queries/campaignBooks';
import { readCalendar, readCampaignYears } from '../../database/queries/campaigns';
import { isFarmPartial } from '../../database/queries/farmSyncs';
import { readOutlinesOfBook } from '../../database/queries/outlines';
import type { JobEnd } from '../../forms/runInSlices';
import type { Words } from '../../i18n/useWords';
import { rest } from '../../services/rest';
import type { Printer, SharedFile, ShareSheet } from '../../services/sharing';
import { describeFarmLacks, describeLacks, describeOmissions } from './describeOmissions';
import {
  createFolderNamer,
  csvFiles,
  type ExportFormat,
  pdfFile,
  siexFile,
  workbookFile,
} from './exportFiles';
import { readCopyState, readSiex } from './readExportState';
import { readStockTables } from './readStockTables';
import { shareZip } from './zipFile';

export type ExportOrder = { farms: Farm[]; year: number; format: ExportFormat };

/** A farm whose export is missing or incomplete, and why. */
export type ExportRemark = {
  farm: Farm;
  text: string;
  /** The campaign whose check for SIEX lists what to mend, if anything can be. */
  campaignToMend?: string;
};

type Exporter = {
  local: LocalData;
  words: Words;
  today: Day;
  pestCodes: PestCodes;
  printer: Printer;
  shareSheet: Pick<ShareSheet, 'startFile'>;
  forEachFarm(farms: Farm[], work: (farm: Farm) => Promise<void>): Promise<JobEnd>;
};

type FarmExport = { files: SharedFile[]; text?: string; campaignToMend?: string };

/** Exports farm after farm into one ZIP file, and shares it. A stop shares nothing. */
export async function exportFarms(exporter: Exporter, order: ExportOrder): Promise<ExportRemark[]> {
  const remarks: ExportRemark[] = [];
  const folderOf = createFolderNamer();

  await shareZip(exporter.shareSheet, `cuadernos-${order.year}-${order.format}`, async (zip) => {
    let fileCount = 0;
    const { stopped } = await exporter.forEachFarm(order.farms, async (farm) => {
      const { files, text, campaignToMend } = await exportFarm(exporter, farm, order);
      if (text) remarks.push({ farm, text, campaignToMend });

      const folder = folderOf(farm);
      for (const { name, content } of files) await zip.add({ name: `${folder}/${name}`, content });
      fileCount += files.length;
    });
    return !stopped && fileCount > 0;
  });
  return remarks;
}

async function exportFarm(
  exporter: Exporter,
  farm: Farm,
  { year, format }: ExportOrder,
): Promise<FarmExport> {
  const { local, words, today, printer } = exporter;
  const { db } = local;
  // A pull may have been under way when the export began.
  if (isFarmPartial(db, farm.id)) return { files: [], text: words.t('exporting.partial') };

  // A year with no entries still has a notebook, if the farm was kept before and after it.
  const years = readCampaignYears(db, farm.id, today);
  const isKept = Math.min(...years) <= year && year <= Math.max(...years);
  const campaign = isKept ? campaignOfYear(readCalendar(db, farm.id), year) : null;
  const book = campaign ? readCampaignBook(db, farm.id, campaign.id) : null;
  if (campaign === null || book === null)
    return { files: [], text: words.t('exporting.noCampaign', { year }) };

  await rest();
  if (format === 'siex') return exportSiex(exporter, book, campaign.id);
  if (format === 'xlsx') return { files: [await workbookFile(book, readStockTables(db, book))] };
  if (format === 'csv') return { files: await csvFiles(book, readStockTables(db, book)) };
  const outlines = readOutlinesOfBook(db, book);
  return { files: [await pdfFile(book, readCopyState(local, farm.id), printer, outlines)] };
}

function exportSiex(
  { local, words, pestCodes }: Exporter,
  book: CampaignBook,
  campaignToMend: string,
): FarmExport {
  const siex = readSiex(local.db, book, pestCodes);
  if (siex.json === null)
    return { files: [], text: describeFarmLacks(book, words), campaignToMend };

  const toMend = siex.leftOut.filter(({ lacks }) => canBeMended(lacks));
  const count = toMend.length;
  const needs = describeLacks([...new Set(toMend.flatMap(({ lacks }) => lacks))], words);
  const incomplete = count > 0 ? [words.t('exporting.incomplete', { count, needs })] : [];
  return {
    files: [siexFile(book, siex.json)],
    text: [...incomplete, ...describeOmissions(siex, words)].join(' ') || undefined,
    ...(count > 0 && { campaignToMend }),
  };
}
