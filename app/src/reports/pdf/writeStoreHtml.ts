import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';

import type { ReportTable } from '../tables/reportTable';
import { layOutPages, textStrip } from './layOutPages';
import { headingStrip, writePagesHtml } from './writePagesHtml';

export function writeStoreHtml(book: CampaignBook, tables: ReportTable[], madeAt: string): string {
  const { farm, campaign, partial } = book;
  const title = 'Almacén';
  const remark =
    'Solo figuran los productos usados en este cuaderno parcial. Sus cantidades son las del almacén de toda la explotación.';
  const opening = [headingStrip(title), ...(partial ? [textStrip(remark, 'warning')] : [])];
  const frame = { title, farm, years: String(campaign.year), madeAt, partialName: partial?.name };
  return writePagesHtml(frame, layOutPages(opening, [tables]));
}
