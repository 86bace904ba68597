import { isClosedOn } from '@notebook/domain/farms/calendar';
import type { Day } from '@notebook/domain/values/day';

import { readCalendar } from '../../database/queries/campaigns';
import { useFarmQuery } from '../../database/useLiveQuery';

/** What falls in a closed campaign is read-only. */
export function useIsClosed(farmId: string, day: Day): boolean {
  return isClosedOn(useFarmQuery(readCalendar, farmId), day);
}
