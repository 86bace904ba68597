import { isClosedOn } from '@notebook/domain/farms/campaign';
import type { Day } from '@notebook/domain/values/day';

import { readCampaigns } from '../../database/queries/farms';
import { useLiveQuery } from '../../database/useLiveQuery';

/** What falls in a closed campaign is read-only. */
export function useIsClosed(farmId: string, day: Day): boolean {
  return isClosedOn(useLiveQuery(readCampaigns, farmId), day);
}
