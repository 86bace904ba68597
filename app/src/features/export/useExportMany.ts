import type { Farm } from '@notebook/domain/farms/farm';
import { canBeMended } from '@notebook/domain/siex/part';
import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { usePestCodes } from '../../catalogue/usePestCodes';
import { useLocalData } from '../../database/localData';
import { readCampaignBook } from '../../database/queries/campaignBooks';
import { readCampaignsInUse } from '../../database/queries/campaigns';
import { isFarmPartial } from '../../database/queries/farmSyncs';
import { readOutlinesOfBook } from '../../database/queries/outlines';
import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';
import type { SharedFile } from '../../services/sharing';
import { useToday } from '../../services/useToday';
import {
  csvFile,
  csvTypesIn,
  type ExportFormat,
  pdfFile,
  siexFile,
  workbookFile,
  zipOfFarms,
} from './exportFiles';
import { readCopyState, readSiex } from './readExportState';
import { describeOmissions } from './SiexSummary';

type ExportOrder = { farms: Farm[]; year: number; format: ExportFormat };

/** A farm whose export is missing or incomplete, and why. */
type ExportRemark = { farm: Farm; text: string };

type ExportMany = UseMutationResult<ExportRemark[], Error, ExportOrder> & { doneCount: number };

/** Exports farm after farm into one ZIP file, and shares it. */
export function useExportMany(): ExportMany {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const local = useLocalData();
  const today = useToday();
  const pestCodes = usePestCodes();
  const { shareSheet, printer } = useServices();
  const [doneCount, setDoneCount] = useState(0);

  async function exportFarm(
    farm: Farm,
    { year, format }: ExportOrder,
  ): Promise<{ files: SharedFile[]; text?: string }> {
    // A pull may have begun since the export did.
    if (isFarmPartial(local.db, farm.id)) return { files: [], text: t('exporting.partial') };

    const campaign = readCampaignsInUse(local.db, farm.id, today).find(
      (used) => used.year === year,
    );
    const book = campaign ? readCampaignBook(local.db, farm.id, campaign.id) : null;
    if (book === null) return { files: [], text: t('exporting.noCampaign', { year }) };
    if (format === 'pdf') {
      const outlines = readOutlinesOfBook(local.db, book);
      return { files: [await pdfFile(book, readCopyState(local, farm.id), printer, outlines)] };
    }
    if (format === 'xlsx') return { files: [await workbookFile(book)] };
    if (format === 'csv') return { files: csvTypesIn(book).map((type) => csvFile(book, type)) };

    const siex = readSiex(local.db, book, pestCodes);
    if (siex.json === null) return { files: [], text: t('exporting.farmLacks') };
    const count = siex.leftOut.filter(({ lacks }) => canBeMended(lacks)).length;
    const incomplete = count > 0 ? [t('exporting.incomplete', { count })] : [];
    return {
      files: [siexFile(book, siex.json)],
      text: [...incomplete, ...describeOmissions(siex, words)].join(' ') || undefined,
    };
  }

  async function exportAll(order: ExportOrder): Promise<ExportRemark[]> {
    const results = [];
    for (const farm of order.farms) {
      setDoneCount(results.length);
      // Lets the progress be drawn, and a tap on Back be heard.
      await new Promise((resolve) => setTimeout(resolve, 0));
      if (!navigation.isFocused()) return [];
      results.push({ farm, ...(await exportFarm(farm, order)) });
    }

    if (results.some(({ files }) => files.length > 0))
      await shareSheet.shareFile(zipOfFarms(`cuadernos-${order.year}-${order.format}`, results));
    return results.flatMap(({ farm, text }) => (text ? { farm, text } : []));
  }

  return { ...useMutation({ mutationFn: exportAll }), doneCount };
}
