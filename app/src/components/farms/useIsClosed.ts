import { isClosedOn } from '@notebook/domain/farms/campaign';
import type { Day } from '@notebook/domain/values/day';

import { readCampaigns } from '../../database/queries/farms';
import { useFarmQuery } from '../../database/useLiveQuery';

/** What falls in a closed campaign is read-only. */
export function useIsClosed(farmId: string, day: Day): boolean {
  return isClosedOn(useFarmQuery(readCampaigns, farmId), day);
}
