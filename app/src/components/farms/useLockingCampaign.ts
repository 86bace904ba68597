import type { Campaign } from '@notebook/domain/farms/campaign';
import type { TableName } from '@notebook/domain/rows/tables';
import type { Bookkeeping } from '@notebook/domain/values/saved';

import { readCampaignRefusing } from '../../database/closedCampaigns';
import { useFarmQuery } from '../../database/useLiveQuery';

/** The closed campaign that holds a row, which can then be neither edited nor deleted. */
export function useLockingCampaign(table: TableName, { id, farmId }: Bookkeeping): Campaign | null {
  return useFarmQuery(readCampaignRefusing, farmId, { table, rowId: id }, null);
}
