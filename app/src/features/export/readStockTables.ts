import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';

import { readStockOfBook } from '../../database/queries/stock';
import type { ReportTable } from '../../reports/tables/reportTable';
import { stockTables } from '../../reports/tables/stockTables';
import type { Database } from '../../services/databases';

/** The campaign's balance and its purchases. None for a farm with no store. */
export function readStockTables(db: Database, book: CampaignBook): ReportTable[] {
  return stockTables(book.farm, readStockOfBook(db, book), book.campaign);
}
