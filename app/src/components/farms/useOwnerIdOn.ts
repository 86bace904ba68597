import { campaignOn } from '@notebook/domain/farms/calendar';
import { ownerIdIn } from '@notebook/domain/farms/campaign';
import type { Day } from '@notebook/domain/values/day';

import { readCalendar } from '../../database/queries/campaigns';
import { readMembers } from '../../database/queries/members';
import { useFarmQuery } from '../../database/useLiveQuery';

/** Who owns the farm, as that day's campaign knows it. */
export function useOwnerIdOn(farmId: string, day: Day): string | null {
  const campaign = campaignOn(useFarmQuery(readCalendar, farmId), day);
  return ownerIdIn(campaign, useFarmQuery(readMembers, farmId));
}
